import { CurrencyEntry } from '../../components/fields/CurrencyEntry';
import { DayEntry } from '../../components/fields/DayEntry';
import { Pair } from '../../components/layout/Columns';
import { Panel } from '../../components/layout/Panel';
import { useLocale } from '../../context/settings';
import type { AssetForm } from './useAssetForm';

export function DateAndCurrencyPanel({ form }: { form: AssetForm }) {
  const { t } = useLocale();
  return (
    <Panel icon="calendar-check-outline" title={t('asset.valuation')}>
      <Pair>
        <DayEntry {...form.day('valuationDate')} label={t('field.valuationDate')} />
        <CurrencyEntry {...form.choice('currency')} isRequired hint={t('asset.currencyHint')} />
      </Pair>
    </Panel>
  );
}
