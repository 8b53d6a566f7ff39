import { Dialog } from '../../components/feedback/Dialog';
import { useUndoableEdit } from '../../components/feedback/toasts';
import { RadioRows } from '../../components/fields/choices';
import { useLocale } from '../../context/settings';
import { withOwnCurrency } from '../../core/amounts';
import type { Valuation } from '../../core/valuation';
import { shown } from '../../locales/printNumber';

interface CurrencyQuestionProps {
  valuation: Valuation;
  to: string;
  onClose(): void;
}

/** Asks what a change of the valuation's currency means for its amounts. Nothing changes without an answer. */
export function CurrencyQuestion({
  valuation: { currency: from, adopted },
  to,
  onClose,
}: CurrencyQuestionProps) {
  const { t, print } = useLocale();
  const editUndoably = useUndoableEdit();
  const question = t('ownCurrency.question', { from, to });
  const amount = shown(adopted?.value ?? null, print.money);
  return (
    <Dialog title={question} text={t('ownCurrency.consequence')} onDismiss={onClose}>
      <RadioRows
        label={question}
        options={['old', 'new'] as const}
        value={null}
        nameOf={(answer) => t('ownCurrency.answer', { currency: answer === 'old' ? from : to })}
        hintOf={(answer) =>
          [
            t(`ownCurrency.${answer}`, { from, to }),
            amount && t(`ownCurrency.${answer}Adopted`, { from, to, amount }),
          ]
            .filter(Boolean)
            .join(' ')
        }
        onChange={(answer) => {
          onClose();
          editUndoably(t('ownCurrency.changed', { currency: to }), (open) =>
            withOwnCurrency(open, to, answer),
          );
        }}
      />
    </Dialog>
  );
}
