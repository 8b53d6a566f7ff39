import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { WaitingView } from '../../components/feedback/StateView';
import { ActionButton, layouts } from '../../components/layout';
import { PALETTE } from '../../constants/tokens';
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
          <View style={styles.bar}>
            <ProgressBar
              style={styles.track}
              animatedValue={progress}
              aria-label={t('projectReport.progress')}
            />
          </View>
          <View style={layouts.row}>
            <ActionButton label={t('action.cancel')} onPress={() => stack.goBack()} />
          </View>
        </>
      )}
    </WaitingView>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', height: 4 },
  track: { backgroundColor: PALETTE.rule },
});
