import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { rateEntry, withRate } from '../../core/exchangeRates';
import type { ExchangeRate } from '../../core/fields/shared';
import { layouts, Pair } from '../layout';
import { FieldEntry } from './FieldEntry';
import { rateFormOf } from './forms';
import { FieldRemark } from './Labelled';
import { useRecordFields } from './useFields';

interface RateRowProps {
  entry: ExchangeRate;
  own: string;
  onChange(changes: Partial<ExchangeRate>): void;
}

function RateRow({ entry, own, onChange }: RateRowProps) {
  const { t, print } = useLocale();
  const { currency, rate } = entry;
  const [fields] = useState(() => rateFormOf(currency));
  const form = useRecordFields(fields, entry, onChange);
  return (
    <View style={layouts.inset}>
      <FieldEntry {...form.wire(fields.rate)} label={t('rates.rateOf', { currency })} unit={own} />
      {/* Apart from the field, so that an error does not hide which way the rate goes. */}
      <FieldRemark
        hint={
          typeof rate === 'number'
            ? t('rates.reading', { currency, own, rate: print.asRead(rate) })
            : t('rates.direction', { currency, own })
        }
      />
      <Pair least={200}>
        <FieldEntry {...form.wire(fields.source)} label={t('rates.sourceOf', { currency })} />
        <FieldEntry {...form.wire(fields.date)} label={t('rates.dateOf', { currency })} />
      </Pair>
    </View>
  );
}

interface RateListProps {
  /** The currency that the rates lead to. */
  own: string;
  /** Those to ask for. The rates of any others are kept as they are. */
  currencies: string[];
  rates: ExchangeRate[];
  onChange(rates: ExchangeRate[]): void;
}

/** The rate, source and date of each currency. */
export const RateList = ({ own, currencies, rates, onChange }: RateListProps) =>
  currencies.map((currency) => (
    <RateRow
      key={currency}
      entry={rateEntry({ exchangeRates: rates }, currency)}
      own={own}
      onChange={(changes) => onChange(withRate(rates, currency, changes))}
    />
  ));
