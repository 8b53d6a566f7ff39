import { useState } from 'react';
import { Notice } from '../../../components/feedback/Notice';
import { StateView } from '../../../components/feedback/StateView';
import { Columns, Shell } from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject } from '../../../context/workspace';
import { withoutClass } from '../../../core/projects/classEdits';
import { totalsOf, totalsOfClass } from '../../../core/projects/totals';
import { className } from '../../../locales/describeProject';
import { counted } from '../../../locales/names';
import { useAssetsCommit } from '../assets/useAssetsCommit';
import { useTalliedProject } from '../useTalliedProject';
import { AssumptionsPanel } from './AssumptionsPanel';
import { ClassActions } from './ClassActions';
import { ClassBar } from './ClassBar';
import { ClassLiquidationPanel } from './ClassLiquidationPanel';
import { ClassObsolescencePanel } from './ClassObsolescencePanel';
import { describeLack } from './describeLack';
import { NamePanel } from './NamePanel';

/** What a class's assets assume, with its total following the typing. */
export function ClassScreen({ navigation, route }: RouteProps<'ProjectClass'>) {
  const { id, classId } = route.params;
  const locale = useLocale();
  const { t, print } = locale;
  const project = useOpenProject();
  const { tallied, isBehind } = useTalliedProject();
  const { commit, dialog } = useAssetsCommit();
  const [isLeaving, setLeaving] = useState(false);
  const place = project.classes.findIndex((one) => one.id === classId);
  const assetClass = project.classes[place];

  if (!assetClass)
    return (
      <Shell title={t('field.classId')} subtitle={project.title} isFixed>
        {!dialog && !isLeaving && (
          <StateView
            icon="shape-outline"
            title={t('assetClass.gone')}
            hint={t('assetClass.goneHint')}
            action={{ label: t('action.back'), onPress: navigation.goBack }}
          />
        )}
      </Shell>
    );

  const remove = (into: string | null) =>
    commit({
      change: (open) => withoutClass(open, classId, into),
      done: t(into ? 'assetClass.merged' : 'assetClass.deleted'),
      onDone() {
        setLeaving(true);
        navigation.popTo('Project', { id });
      },
    });

  const of = { project, assetClass };
  const totals = totalsOfClass(tallied, classId);
  const lack = describeLack(tallied, classId, totals, locale);
  const standing = t('assetClass.place', {
    place: print.money(place + 1),
    total: print.money(project.classes.length),
  });
  return (
    <Shell
      key={classId}
      title={className(assetClass, locale)}
      subtitle={[standing, project.title.trim()].filter(Boolean).join(' · ')}
      actions={<ClassActions {...of} onRemove={remove} />}
      bar={<ClassBar {...of} totals={totals} whole={totalsOf(tallied)} isBehind={isBehind} />}
    >
      <Columns
        first={
          <>
            <NamePanel {...of} totals={totals} />
            <AssumptionsPanel {...of} />
          </>
        }
        second={
          <>
            {lack && (
              <Notice
                text={`${t('projects.unvalued', counted(totals.unvalued, locale))}. ${lack}`}
                action={{
                  label: t('projectResults.showThem', { count: totals.unvalued }),
                  onPress: () => navigation.navigate('ProjectAssets', { id, classId, show: 'attention' }),
                }}
              />
            )}
            <ClassObsolescencePanel {...of} />
            <ClassLiquidationPanel {...of} />
          </>
        }
      />
      {dialog}
    </Shell>
  );
}
