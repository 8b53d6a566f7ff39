import { OwnCurrencyQuestion } from '../../../components/fields/OwnCurrencyQuestion';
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
    adopted > 0 && t(`projectCurrency.${answer}Adopted`, { ...codes, ...counted(adopted, locale) }),
    book > 0 && t(`projectCurrency.${answer}Book`, { ...codes, ...counted(book, locale) }),
    project.indexSeries.length > 0 && t(`projectCurrency.${answer}Series`, codes),
  ];
  return (
    <OwnCurrencyQuestion {...codes} consequencesOf={consequences} onAnswer={onAnswer} onClose={onClose} />
  );
}
