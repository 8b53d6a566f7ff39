import { View } from 'react-native';
import { LabelledProgress } from '../../../components/feedback/LabelledProgress';
import { ActionButton, layouts } from '../../../components/layout';
import { useLocale } from '../../../context/settings';

/** Stands in for the preview's action while a long register is being read. */
export function ReadingBar({ progress, onCancel }: { progress: number; onCancel(): void }) {
  const { t } = useLocale();
  return (
    <>
      <LabelledProgress label={t('table.reading')} progress={progress} />
      <View style={layouts.wrap}>
        <ActionButton label={t('action.cancel')} onPress={onCancel} />
      </View>
    </>
  );
}
