import { useState } from 'react';
import { FieldEntry } from '../../components/fields/FieldEntry';
import type { Form } from '../../components/fields/useFields';
import { Pair, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { hasAmounts, withOwnCurrency } from '../../core/amounts';
import { VALUATION_FIELDS, type Valuation } from '../../core/valuation';
import { CurrencyQuestion } from './CurrencyQuestion';

export function DateAndCurrencyPanel({ form, valuation }: { form: Form; valuation: Valuation }) {
  const { t } = useLocale();
  const edit = useEdit();
  const [asked, setAsked] = useState<string | null>(null);

  function choose(currency: string) {
    if (currency === valuation.currency) return;
    if (hasAmounts(valuation)) setAsked(currency);
    else edit((open) => withOwnCurrency(open, currency, 'new'));
  }

  return (
    <Panel icon="calendar-check-outline" title={t('asset.valuation')}>
      <Pair>
        <FieldEntry {...form.wire(VALUATION_FIELDS.valuationDate)} />
        <FieldEntry
          {...form.wire(VALUATION_FIELDS.currency)}
          hint={t('ownCurrency.hint')}
          onChange={(currency) => choose(currency as string)}
        />
      </Pair>
      {asked && <CurrencyQuestion valuation={valuation} to={asked} onClose={() => setAsked(null)} />}
    </Panel>
  );
}
