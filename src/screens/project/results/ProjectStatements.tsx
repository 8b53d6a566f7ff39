import { useUndoOffer } from '../../../components/feedback/toasts';
import { StatementsForm } from '../../../components/statements/StatementsForm';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import { projectFindings } from '../../../core/projects/breakdown';
import type { Project } from '../../../core/projects/project';
import { coverageOf } from '../../../core/projects/reconciliation';
import { ENGAGEMENT_FIELDS } from '../../../core/valuation';
import { useOwnFields } from '../overview/useOwnFields';

export function ProjectStatements({ project }: { project: Project }) {
  const { t } = useLocale();
  const { edit } = useProjectEditor();
  const offerUndo = useUndoOffer();
  const form = useOwnFields(project, ENGAGEMENT_FIELDS);
  const change = (changes: Partial<Project>) => edit((open) => ({ ...open, ...changes }));
  return (
    <StatementsForm
      report={project}
      findings={projectFindings(project)}
      form={form}
      seenOn={coverageOf(project).days}
      onChange={change}
      onRestore={(key) => offerUndo(t('results.disclaimerRestored'), () => change({ [key]: null }))}
      onReopen={() => offerUndo(t('statements.added'), () => change({ status: 'draft' }))}
    />
  );
}
