import { View } from 'react-native';
import { useAnnouncement } from '../../../components/feedback/useAnnouncement';
import { AppText, layouts, LinkButton } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { assetName } from '../../../locales/describeProject';
import { useSingleUse } from './useSingleUse';
import type { ToldStep } from './useSteps';

export function LastStep({ step, onUndo }: { step: ToldStep; onUndo(step: ToldStep): void }) {
  const locale = useLocale();
  // On one line, a quantity could be cut to a smaller number.
  const name = assetName({ ...step.after, quantity: null }, locale);
  useAnnouncement(`${name}: ${step.done}`);
  const { key, press } = useSingleUse(() => onUndo(step));
  return (
    <View style={layouts.row}>
      <View accessible role="status" style={layouts.fill}>
        <AppText kind="strong" numberOfLines={1}>
          {name}
        </AppText>
        <AppText kind="caption" colour="subtitle" numberOfLines={1}>
          {step.done}
        </AppText>
      </View>
      <LinkButton key={key} icon="undo" label={locale.t('action.undo')} onPress={press} />
    </View>
  );
}
