import { View } from 'react-native';
import { AppText, layouts } from '../../components/layout';
import { useLocale } from '../../context/settings';
import type { Totals } from '../../core/projects/totals';
import { totalLabel } from '../../locales/describeProject';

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
  return (
    <View role="status" aria-live="polite" aria-busy={isBehind} accessible style={layouts.spread}>
      <AppText kind="strong" numberOfLines={2}>
        {totalLabel(totals, locale, name)}
      </AppText>
      <AppText kind="section" colour={isBehind ? 'secondary' : 'green'} isFigure style={layouts.trailing}>
        {`${currency} ${locale.print.money(totals.total)}`}
      </AppText>
    </View>
  );
}
