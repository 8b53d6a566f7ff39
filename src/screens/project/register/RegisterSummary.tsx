import { View } from 'react-native';
import { CountTile } from '../../../components/CountTile';
import { Notice } from '../../../components/feedback/Notice';
import { FigureLine, layouts, PlainCard } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { LINE_FILTERS, type LineFilter } from './AssetLinesPanel';
import type { RegisterState } from './useRegister';

interface RegisterSummaryProps {
  state: RegisterState;
  /** Brings a count's lines into view. */
  onShow(list: LineFilter | 'skipped'): void;
}

/** The count of assets and units and the sum of costs, beside the file's own total. */
export function RegisterSummary({ state: { reading, project }, onShow }: RegisterSummaryProps) {
  const { t, print } = useLocale();
  const { rows, skipped, takenCount, sums, control, roles } = reading;
  const isAnswered = reading.questions.every(({ answer }) => answer);
  const repeated = rows.filter(LINE_FILTERS.repeated).length;
  const foreign = sums.costs.flatMap(({ currency }) => currency ?? []);
  const lacksCosts =
    rows.length > 0 && [roles.cost, roles.lineCost, roles.newValue].every((index) => index === undefined);
  const tile = (list: 'all' | 'attention' | 'skipped', count: number, tone: 'green' | 'amber' | 'text') => (
    <CountTile name={t(`register.count.${list}`)} count={count} tone={tone} onPress={() => onShow(list)} />
  );
  const bookValues = roles.bookValue !== undefined && (
    <FigureLine label={t('register.bookValues')} figure={print.money(sums.bookValue)} />
  );

  const verdictOn = (difference: number) =>
    difference === 0
      ? ({ colour: 'green', remark: t('register.control.agrees') } as const)
      : ({
          colour: 'amber',
          remark: t(`register.control.${difference > 0 ? 'over' : 'under'}`, {
            amount: print.money(Math.abs(difference)),
          }),
        } as const);

  return (
    <PlainCard>
      <View style={layouts.wrap}>
        {tile('all', takenCount, 'green')}
        {tile('attention', rows.filter(LINE_FILTERS.attention).length, 'amber')}
        {tile('skipped', skipped.length, 'text')}
      </View>
      <View>
        <FigureLine label={t('register.units')} figure={print.money(sums.units)} />
        {sums.costs.map(({ currency, total }) => (
          <FigureLine
            key={currency}
            label={t('register.costs')}
            figure={`${currency ?? project.currency} ${print.money(total)}`}
            remark={isAnswered ? undefined : t('register.provisional')}
          />
        ))}
        {control?.of === 'bookValue' && bookValues}
        {control && (
          <FigureLine
            label={t(`register.control.${control.of}`)}
            figure={print.money(control.total)}
            {...(isAnswered && verdictOn(control.difference))}
          />
        )}
        {control?.of !== 'bookValue' && bookValues}
      </View>
      {lacksCosts && <Notice text={t('register.noCosts')} />}
      {foreign.length > 0 && (
        <Notice text={t('register.foreign', { currencies: foreign.join(', '), own: project.currency })} />
      )}
      {repeated > 0 && (
        <Notice
          text={t('register.repeats', { count: repeated, total: print.money(repeated) })}
          action={{ label: t('register.showRepeats'), onPress: () => onShow('repeated') }}
        />
      )}
    </PlainCard>
  );
}
