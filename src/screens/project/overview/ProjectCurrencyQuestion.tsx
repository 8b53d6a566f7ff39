import { Dialog } from '../../../components/feedback/Dialog';
import { RadioRows } from '../../../components/fields/choices';
import { useLocale } from '../../../context/settings';
import { amountsWithoutCurrency } from '../../../core/projects/ownCurrency';
import type { Project } from '../../../core/projects/project';
import { counted } from '../../../locales/names';

type Answer = 'old' | 'new';

interface ProjectCurrencyQuestionProps {
  project: Project;
  to: string;
  onAnswer(amountsAreIn: Answer): void;
  onClose(): void;
}

/** Asks what a change of currency means for the assets' amounts, with all that follows from each answer. */
export function ProjectCurrencyQuestion({ project, to, onAnswer, onClose }: ProjectCurrencyQuestionProps) {
  const locale = useLocale();
  const { t } = locale;
  const codes = { from: project.currency, to };
  const { adopted, book } = amountsWithoutCurrency(project);
  const consequences = (answer: Answer) => [
    t(`ownCurrency.${answer}`, codes),
    adopted > 0 && t(`projectCurrency.${answer}Adopted`, { ...codes, ...counted(adopted, locale) }),
    book > 0 && t(`projectCurrency.${answer}Book`, { ...codes, ...counted(book, locale) }),
    project.indexSeries.length > 0 && t(`projectCurrency.${answer}Series`, codes),
  ];
  return (
    <Dialog title={t('ownCurrency.question', codes)} text={t('ownCurrency.consequence')} onDismiss={onClose}>
      <RadioRows<Answer>
        label={t('ownCurrency.question', codes)}
        options={['old', 'new']}
        value={null}
        nameOf={(answer) => t('ownCurrency.answer', { currency: answer === 'old' ? codes.from : to })}
        hintOf={(answer) => consequences(answer).filter(Boolean).join(' ')}
        onChange={(answer) => {
          onClose();
          onAnswer(answer);
        }}
      />
    </Dialog>
  );
}
