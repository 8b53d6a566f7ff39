import { useLocale } from '../../context/settings';
import { Dialog } from '../feedback/Dialog';
import { RadioRows } from './choices';

type AmountsAreIn = 'old' | 'new';

interface OwnCurrencyQuestionProps {
  from: string;
  to: string;
  /** What else follows from an answer. */
  consequencesOf(answer: AmountsAreIn): (string | false)[];
  onAnswer(answer: AmountsAreIn): void;
  onClose(): void;
}

/** Asks what a change of a record's currency means for its amounts. Nothing changes without an answer. */
export function OwnCurrencyQuestion({
  from,
  to,
  consequencesOf,
  onAnswer,
  onClose,
}: OwnCurrencyQuestionProps) {
  const { t } = useLocale();
  const question = t('ownCurrency.question', { from, to });
  return (
    <Dialog title={question} text={t('ownCurrency.consequence')} onDismiss={onClose}>
      <RadioRows<AmountsAreIn>
        label={question}
        options={['old', 'new']}
        value={null}
        nameOf={(answer) => t('ownCurrency.answer', { currency: answer === 'old' ? from : to })}
        hintOf={(answer) =>
          [t(`ownCurrency.${answer}`, { from, to }), ...consequencesOf(answer)].filter(Boolean).join(' ')
        }
        onChange={(answer) => {
          onClose();
          onAnswer(answer);
        }}
      />
    </Dialog>
  );
}
