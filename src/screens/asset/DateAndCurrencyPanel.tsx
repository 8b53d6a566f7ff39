import { FieldEntry } from '../../components/fields/FieldEntry';
import type { Form } from '../../components/fields/useFields';
import { Pair, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { VALUATION_FIELDS } from '../../core/valuation';

export function DateAndCurrencyPanel({ form }: { form: Form }) {
  const { t } = useLocale();
  return (
    <Panel icon="calendar-check-outline" title={t('asset.valuation')}>
      <Pair>
        <FieldEntry {...form.wire(VALUATION_FIELDS.valuationDate)} />
        <FieldEntry {...form.wire(VALUATION_FIELDS.currency)} hint={t('asset.currencyHint')} />
      </Pair>
    </Panel>
  );
}
