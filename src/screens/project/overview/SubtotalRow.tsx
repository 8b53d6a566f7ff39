import { View } from 'react-native';
import { AppText, Icon, layouts, Touchable } from '../../../components/layout';
import type { Colour } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import type { Totals } from '../../../core/projects/totals';
import { describeCounts } from '../../../locales/describeProject';
import { DASH } from '../../../locales/printNumber';

interface SubtotalRowProps {
  name: string;
  totals: Totals;
  /** Further figures, beneath the counts. */
  remark?: string;
  /** What to settle first. */
  lack?: string;
  onPress?(): void;
}

/** A class or a place, with what it counts and what it comes to. */
export function SubtotalRow({ name, totals, remark, lack, onPress }: SubtotalRowProps) {
  const locale = useLocale();
  const hasValue = totals.valued > 0;
  const caption = (text: string | undefined, colour: Colour, isFigure = false) =>
    text ? (
      <AppText kind="caption" colour={colour} isFigure={isFigure}>
        {text}
      </AppText>
    ) : null;
  const content = (
    <View style={layouts.fill}>
      <View style={layouts.spread}>
        <AppText kind="strong" numberOfLines={3}>
          {name}
        </AppText>
        <AppText kind="strong" colour={hasValue ? 'green' : 'secondary'} isFigure style={layouts.trailing}>
          {hasValue ? locale.print.money(totals.total) : DASH}
        </AppText>
      </View>
      {caption(describeCounts(totals, locale), 'secondary')}
      {caption(remark, 'secondary', true)}
      {caption(lack, 'amber')}
    </View>
  );
  const style = [layouts.ruled, layouts.row];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-right" size="title" colour="secondary" />
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}
