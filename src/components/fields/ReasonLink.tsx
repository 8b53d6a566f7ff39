import { useLocale } from '../../context/preferences';
import type { Reason } from '../../core/reasons';
import { describeReason } from '../../locales/describeReason';
import { arrange } from '../layout/arrange';
import { Glyph } from '../layout/Glyph';
import { Touch } from '../layout/Touch';
import { Txt } from '../layout/Txt';

/** Why there is no value, as the way to where that is settled. */
export function ReasonLink({ reason, onPress }: { reason: Reason; onPress(): void }) {
  const locale = useLocale();
  return (
    <Touch onPress={() => onPress()} style={arrange.row}>
      <Txt kind="cardTitle" colour="amber">
        {describeReason(reason, locale)}
      </Txt>
      <Glyph name="chevron-right" colour="amber" />
    </Touch>
  );
}
