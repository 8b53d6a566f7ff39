import { useLocale } from '../../context/settings';
import type { Reason } from '../../core/reasons';
import { describeReason } from '../../locales/describeReason';
import { layouts } from '../layout/layouts';
import { Icon } from '../layout/Icon';
import { Touchable } from '../layout/Touchable';
import { AppText } from '../layout/AppText';

/** Why there is no value, as the way to where that is settled. */
export function ReasonLink({ reason, onPress }: { reason: Reason; onPress(): void }) {
  const locale = useLocale();
  return (
    <Touchable onPress={() => onPress()} style={layouts.row}>
      <AppText kind="cardTitle" colour="amber">
        {describeReason(reason, locale)}
      </AppText>
      <Icon name="chevron-right" colour="amber" />
    </Touchable>
  );
}
