import { useState } from 'react';
import { useUndoableEdit } from '../../components/feedback/toasts';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { OwnCurrencyQuestion } from '../../components/fields/OwnCurrencyQuestion';
import type { Form } from '../../components/fields/useFields';
import { Pair, Panel } from '../../components/layout';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { hasAmounts, withOwnCurrency } from '../../core/amounts';
import { VALUATION_FIELDS, type Valuation } from '../../core/valuation';
import { shown } from '../../locales/printNumber';

export function DateAndCurrencyPanel({ form, valuation }: { form: Form; valuation: Valuation }) {
  const { t, print } = useLocale();
  const edit = useEdit();
  const editUndoably = useUndoableEdit();
  const from = valuation.currency;
  const amount = shown(valuation.adopted?.value ?? null, print.money);
  const [asked, setAsked] = useState<string | null>(null);

  function choose(currency: string) {
    if (currency === from) return;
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
      {asked && (
        <OwnCurrencyQuestion
          from={from}
          to={asked}
          consequencesOf={(answer) => [
            amount && t(`ownCurrency.${answer}Adopted`, { from, to: asked, amount }),
          ]}
          onAnswer={(answer) =>
            editUndoably(t('ownCurrency.changed', { currency: asked }), (open) =>
              withOwnCurrency(open, asked, answer),
            )
          }
          onClose={() => setAsked(null)}
        />
      )}
    </Panel>
  );
}
