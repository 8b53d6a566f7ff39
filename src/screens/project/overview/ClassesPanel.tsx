import { View } from 'react-native';
import { FieldRemark } from '../../../components/fields/Labelled';
import { AppText, LinkButton, Panel, usePaging } from '../../../components/layout';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import { LIMITS } from '../../../core/limits';
import { withNewClass } from '../../../core/projects/classEdits';
import { CLASS_FIELDS, type Project } from '../../../core/projects/project';
import { classTotals } from '../../../core/projects/totals';
import { className } from '../../../locales/describeProject';
import { freshId } from '../../../services/device';
import { describeLack } from '../classes/describeLack';
import { SubtotalRow } from './SubtotalRow';

export function ClassesPanel({ project }: { project: Project }) {
  const locale = useLocale();
  const { t, print } = locale;
  const { edit } = useProjectEditor();
  const stack = useStack();
  const { id } = project;
  const { shown, pager } = usePaging(classTotals(project));

  function add() {
    const classId = freshId();
    edit((open) => withNewClass(open, classId));
    stack.navigate('ProjectClass', { id, classId, field: CLASS_FIELDS.name.name });
  }

  return (
    <Panel icon="shape-outline" title={t('overview.classes')}>
      {shown.length === 0 && <AppText colour="secondary">{t('overview.noClasses')}</AppText>}
      <View>
        {shown.map(({ row: { assetClass, totals } }) => (
          <SubtotalRow
            key={assetClass?.id ?? ''}
            name={className(assetClass, locale)}
            totals={totals}
            lack={describeLack(project, assetClass?.id ?? null, totals, locale)}
            onPress={() =>
              assetClass
                ? stack.navigate('ProjectClass', { id, classId: assetClass.id })
                : stack.navigate('ProjectAssets', { id, classId: null })
            }
          />
        ))}
        {pager}
        {project.classes.length < LIMITS.classes ? (
          <LinkButton icon="plus" label={t('overview.addClass')} onPress={add} />
        ) : (
          <FieldRemark hint={t('overview.classLimit', { limit: print.money(LIMITS.classes) })} />
        )}
      </View>
    </Panel>
  );
}
