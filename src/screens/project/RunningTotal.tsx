import { View } from 'react-native';
import { AppText, layouts } from '../../components/layout';
import { useLocale } from '../../context/settings';
import type { Totals } from '../../core/projects/totals';
import { shortened } from '../../core/text';
import { totalLabel } from '../../locales/describeProject';

/** A longer name gives way, so that what the total lacks always shows. */
const SHOWN_NAME_LENGTH = 24;

interface RunningTotalProps {
  name?: string;
  totals: Totals;
  currency: string;
  /** It has yet to follow the last keystroke. */
  isBehind?: boolean;
}

/** The total in a screen's bar, with how many assets it lacks. */
export function RunningTotal({ name, totals, currency, isBehind }: RunningTotalProps) {
  const locale = useLocale();
  const label = totalLabel(totals, locale, name && shortened(name, SHOWN_NAME_LENGTH));
  const amount = `${currency} ${locale.print.money(totals.total)}`;
  return (
    // Without a label, Android would go on reading "busy" in the total's place.
    <View
      role="status"
      aria-live="polite"
      aria-label={`${label}: ${amount}`}
      aria-busy={isBehind}
      accessible
      style={layouts.spread}
    >
      <AppText kind="strong">{label}</AppText>
      <AppText kind="section" colour={isBehind ? 'secondary' : 'green'} isFigure style={layouts.trailing}>
        {amount}
      </AppText>
    </View>
  );
}
