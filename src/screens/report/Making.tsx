import { View } from 'react-native';
import { JobProgress } from '../../components/feedback/JobProgress';
import { WaitingView } from '../../components/feedback/StateView';
import { ActionButton, layouts } from '../../components/layout';
import { useStack } from '../../context/routes';
import { useLocale } from '../../context/settings';

/** The wait for a report. One that tells its progress shows it, with Cancel: leaving the screen stops the work. */
export function Making({ progress }: { progress: number | undefined }) {
  const { t } = useLocale();
  const stack = useStack();
  return (
    <WaitingView label={t('report.making')}>
      {progress !== undefined && (
        <>
          <JobProgress label={t('projectReport.progress')} progress={progress} />
          <View style={layouts.row}>
            <ActionButton label={t('action.cancel')} onPress={() => stack.goBack()} />
          </View>
        </>
      )}
    </WaitingView>
  );
}
