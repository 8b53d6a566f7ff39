import { useState } from 'react';
import { View } from 'react-native';
import {
  ActionButton,
  AppText,
  Columns,
  layouts,
  LinkButton,
  Panel,
  Shell,
  TileButton,
  type IconButtonSpec,
} from '../../../components/layout';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject } from '../../../context/workspace';
import { totalsOf } from '../../../core/projects/totals';
import { ActionMenu } from '../../library/ActionMenu';
import { RegisterSourceDialog } from '../register/RegisterSourceDialog';
import { RunningTotal } from '../RunningTotal';
import { useTalliedProject } from '../useTalliedProject';
import { describeProgress } from '../visit/describeFinding';
import { ClassesPanel } from './ClassesPanel';
import { CountTiles } from './CountTiles';
import { DetailsPanel } from './DetailsPanel';
import { IndicesLink } from './IndicesLink';
import { LinkCard } from './LinkCard';
import { ProjectMenu } from './ProjectMenu';

export function ProjectScreen({ navigation, route }: RouteProps<'Project'>) {
  const { id } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const project = useOpenProject();
  const { tallied, isBehind } = useTalliedProject();
  const totals = totalsOf(tallied);
  const [dialog, setDialog] = useState<'sources' | 'register' | null>(null);
  const close = () => setDialog(null);
  const isEmpty = totals.assets === 0;
  const sources: IconButtonSpec[] = [
    { icon: 'table-arrow-down', label: t('overview.importRegister'), onPress: () => setDialog('register') },
    {
      icon: 'pencil-plus-outline',
      label: t('overview.addByHand'),
      onPress: () => navigation.navigate('ProjectAssets', { id, isAdding: true }),
    },
  ];
  const moveIn: IconButtonSpec = {
    icon: 'folder-move-outline',
    label: t('assetList.fromLibrary'),
    onPress: () => navigation.navigate('MoveIn', { id, classId: null }),
  };

  return (
    <Shell
      title={project.title.trim() || t(isEmpty ? 'library.newProject' : 'library.untitledProject')}
      subtitle={project.client}
      actions={!isEmpty && <ProjectMenu />}
      bar={
        !isEmpty && (
          <>
            <RunningTotal totals={totals} currency={tallied.currency} isBehind={isBehind} />
            <View style={layouts.wrap}>
              <ActionButton
                icon="table-plus"
                label={t('overview.addAssets')}
                onPress={() => setDialog('sources')}
              />
              <ActionButton
                filled
                icon="arrow-right"
                label={t('results.title')}
                onPress={() => navigation.navigate('ProjectResults', { id })}
              />
            </View>
          </>
        )
      }
    >
      <Columns
        first={
          <>
            <DetailsPanel project={project} />
            {isEmpty ? (
              <Panel icon="format-list-bulleted" title={t('overview.empty')}>
                <AppText colour="secondary">{t('overview.emptyHint')}</AppText>
                <View style={layouts.wrap}>
                  {sources.map((source) => (
                    <TileButton key={source.icon} {...source} />
                  ))}
                </View>
                <LinkButton {...moveIn} />
              </Panel>
            ) : (
              <>
                <CountTiles totals={totals} />
                <LinkCard
                  icon="clipboard-check-outline"
                  label={t('visit.title')}
                  aside={describeProgress(totals.assets - totals.unchecked, totals.assets, locale)}
                  onPress={() => navigation.navigate('Visit', { id })}
                />
              </>
            )}
          </>
        }
        second={
          <>
            <ClassesPanel project={tallied} />
            <IndicesLink project={project} />
          </>
        }
      />
      {dialog === 'sources' && (
        <ActionMenu title={t('overview.addAssets')} items={[...sources, moveIn]} onDismiss={close} />
      )}
      <RegisterSourceDialog visible={dialog === 'register'} onClose={close} />
    </Shell>
  );
}
