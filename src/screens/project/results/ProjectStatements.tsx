import { useUndoOffer } from '../../../components/feedback/toasts';
import { StatementsForm } from '../../../components/statements/StatementsForm';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import type { Project } from '../../../core/projects/project';
import type { Totals } from '../../../core/projects/totals';
import { ENGAGEMENT_FIELDS } from '../../../core/valuation';
import { useOwnFields } from '../overview/useOwnFields';
import type { SlowFigures } from './useSlowFigures';

interface ProjectStatementsProps {
  project: Project;
  totals: Totals;
  figures: SlowFigures;
}

export function ProjectStatements({ project, totals, figures }: ProjectStatementsProps) {
  const { t } = useLocale();
  const { edit } = useProjectEditor();
  const offerUndo = useUndoOffer();
  const form = useOwnFields(project, ENGAGEMENT_FIELDS);
  const { orderlyTotal, forcedTotal } = totals;
  const change = (changes: Partial<Project>) => edit((open) => ({ ...open, ...changes }));
  return (
    <StatementsForm
      report={project}
      findings={{ approaches: figures.approaches, orderlyValue: orderlyTotal, forcedValue: forcedTotal }}
      form={form}
      seenOn={figures.seenOn}
      onChange={change}
      onRestore={(key) => offerUndo(t('results.disclaimerRestored'), () => change({ [key]: null }))}
      onReopen={() => offerUndo(t('statements.added'), () => change({ status: 'draft' }))}
    />
  );
}
