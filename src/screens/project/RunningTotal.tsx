import { View } from 'react-native';
import { AppText, layouts } from '../../components/layout';
import { useLocale } from '../../context/settings';
import type { Totals } from '../../core/projects/totals';
import { totalLabel } from '../../locales/describeProject';

/** The total in a screen's bar, with how many assets it lacks. */
export function RunningTotal({
  name,
  totals,
  currency,
}: {
  name?: string;
  totals: Totals;
  currency: string;
}) {
  const locale = useLocale();
  return (
    <View role="status" aria-live="polite" accessible style={layouts.spread}>
      <AppText kind="strong" numberOfLines={2}>
        {totalLabel(totals, locale, name)}
      </AppText>
      <AppText kind="section" colour="green" isFigure style={layouts.trailing}>
        {`${currency} ${locale.print.money(totals.total)}`}
      </AppText>
    </View>
  );
}
