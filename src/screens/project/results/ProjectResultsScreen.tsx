import { View } from 'react-native';
import { LabelledProgress } from '../../../components/feedback/LabelledProgress';
import { StateView } from '../../../components/feedback/StateView';
import {
  ActionButton,
  Columns,
  HomeButton,
  layouts,
  Shell,
  useScreenWidth,
} from '../../../components/layout';
import { SignerPanel } from '../../../components/statements/signing';
import type { RouteProps } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import { useOpenProject, useProjectEditor } from '../../../context/workspace';
import { totalsOf } from '../../../core/projects/totals';
import { useTalliedProject } from '../useTalliedProject';
import { ByClassPanel, ByPlacePanel } from './Ledgers';
import { ProjectNotices } from './ProjectNotices';
import { ProjectStatements } from './ProjectStatements';
import { ReconciliationPanel } from './ReconciliationPanel';
import { AnnexesPanel, PremisePanel, SharesPanel } from './TermsPanels';
import { TotalCard } from './TotalCard';
import { useProjectConclusion } from './useProjectConclusion';
import { useSlowFigures } from './useSlowFigures';

export function ProjectResultsScreen({ navigation, route }: RouteProps<'ProjectResults'>) {
  const { t } = useLocale();
  const { isWide } = useScreenWidth();
  const project = useOpenProject();
  const { tallied, isBehind } = useTalliedProject();
  const { figures, progress } = useSlowFigures(project);
  const { sign } = useProjectEditor();
  const { save, deliver, dialog } = useProjectConclusion();
  const heading = { title: t('results.title'), subtitle: project.title, actions: <HomeButton /> };

  if (project.assets.places.size === 0)
    return (
      <Shell {...heading} isFixed>
        <StateView
          icon="sigma"
          title={t('projectResults.empty')}
          hint={t('projectResults.emptyHint')}
          action={{
            label: t('projectResults.toProject'),
            onPress: () => navigation.popTo('Project', { id: route.params.id }),
          }}
        />
      </Shell>
    );

  return (
    <Shell
      {...heading}
      bar={
        <>
          {progress !== null && <LabelledProgress label={t('projectResults.adding')} progress={progress} />}
          <View style={layouts.wrap}>
            <ActionButton icon="file-pdf-box" label={t('results.pdf')} onPress={() => deliver('pdf')} />
            <ActionButton
              icon="file-excel-outline"
              label={t('results.excel')}
              onPress={() => deliver('excel')}
            />
            <View style={[layouts.row, { width: isWide ? '33%' : '100%' }]}>
              <ActionButton
                filled
                colour="green"
                icon="check-circle"
                label={t('action.save')}
                onPress={save}
              />
            </View>
          </View>
        </>
      }
    >
      <Columns
        first={
          <>
            <TotalCard project={tallied} isBehind={isBehind} />
            <ProjectNotices project={tallied} />
            <ByClassPanel project={tallied} figures={figures} />
            {figures && <ByPlacePanel project={project} figures={figures} />}
            {figures && <ReconciliationPanel figures={figures} />}
          </>
        }
        second={
          figures && (
            <>
              <PremisePanel project={project} />
              <SharesPanel project={project} totals={totalsOf(tallied)} />
              <ProjectStatements project={project} totals={totalsOf(tallied)} figures={figures} />
              <AnnexesPanel project={project} />
              <SignerPanel report={project} onSign={sign} />
            </>
          )
        }
      />
      {dialog}
    </Shell>
  );
}
