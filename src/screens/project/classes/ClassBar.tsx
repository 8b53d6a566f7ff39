import { View } from 'react-native';
import { ActionButton, AppText, layouts } from '../../../components/layout';
import { useStack } from '../../../context/routes';
import { useLocale } from '../../../context/settings';
import type { Totals } from '../../../core/projects/totals';
import { className, totalLabel } from '../../../locales/describeProject';
import { RunningTotal } from '../RunningTotal';
import type { ClassProps } from './useClassFields';

interface ClassBarProps extends ClassProps {
  totals: Totals;
  whole: Totals;
  isBehind: boolean;
}

/** The class's total over the project's, and the way on: to the next class or, after the last, to the results. */
export function ClassBar({ project, assetClass, totals, whole, isBehind }: ClassBarProps) {
  const locale = useLocale();
  const { t, print } = locale;
  const stack = useStack();
  const { id, currency, classes } = project;
  const next = classes[classes.indexOf(assetClass) + 1];
  return (
    <>
      <View>
        <RunningTotal
          name={className(assetClass, locale)}
          totals={totals}
          currency={currency}
          isBehind={isBehind}
        />
        <View accessible style={layouts.spread}>
          <AppText kind="caption" colour="secondary">
            {totalLabel(whole, locale, t('assetClass.wholeProject'))}
          </AppText>
          <AppText kind="badge" colour="secondary" isFigure style={layouts.trailing}>
            {`${currency} ${print.money(whole.total)}`}
          </AppText>
        </View>
      </View>
      <View style={layouts.wrap}>
        <ActionButton
          icon="format-list-bulleted"
          label={t('assetClass.itsAssets')}
          onPress={() => stack.navigate('ProjectAssets', { id, classId: assetClass.id })}
        />
        <ActionButton
          filled
          icon="arrow-right"
          label={t(next ? 'assetClass.next' : 'results.title')}
          onPress={() =>
            next
              ? stack.replace('ProjectClass', { id, classId: next.id })
              : stack.popTo('ProjectResults', { id })
          }
        />
      </View>
    </>
  );
}
