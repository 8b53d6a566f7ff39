import { FieldEntry } from '../../../components/fields/FieldEntry';
import { useRecordFields } from '../../../components/fields/useFields';
import { Pair, Panel } from '../../../components/layout';
import { useLocale } from '../../../context/settings';
import { RATE_FIELDS, type ExchangeRate } from '../../../core/fields/shared';

interface TableRateProps {
  entry: ExchangeRate;
  /** The valuation's currency. */
  to: string;
  onChange(entry: ExchangeRate): void;
}

/** Asks for the rate that lets a table's rows in one currency come in. */
export function TableRate({ entry, to, onChange }: TableRateProps) {
  const { t } = useLocale();
  const form = useRecordFields(RATE_FIELDS, entry, (changes) => onChange({ ...entry, ...changes }));
  const codes = { from: entry.currency, to };
  return (
    <Panel icon="swap-horizontal" title={t('table.pricesIn', codes)}>
      <FieldEntry
        {...form.wire(RATE_FIELDS.rate)}
        label={t('table.rate', codes)}
        hint={t('table.rateHint', codes)}
      />
      {entry.rate !== null && (
        <Pair>
          <FieldEntry {...form.wire(RATE_FIELDS.date)} />
          <FieldEntry {...form.wire(RATE_FIELDS.source)} />
        </Pair>
      )}
    </Panel>
  );
}
