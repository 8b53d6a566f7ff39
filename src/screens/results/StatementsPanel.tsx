import { useUndoableEdit } from '../../components/feedback/toasts';
import { useValuationFields } from '../../components/fields/useFields';
import { StatementsForm } from '../../components/statements/StatementsForm';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { appraise } from '../../core/appraise';
import { findingsOf } from '../../core/statements';
import { ENGAGEMENT_FIELDS, type Valuation } from '../../core/valuation';

const FIELDS = Object.values(ENGAGEMENT_FIELDS);

/** The open valuation's report details and statements. */
export function StatementsPanel({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const edit = useEdit();
  const editUndoably = useUndoableEdit();
  const form = useValuationFields(valuation, FIELDS);
  return (
    <StatementsForm
      report={valuation}
      findings={findingsOf(appraise(valuation))}
      form={form}
      onChange={(changes) => edit((open) => ({ ...open, ...changes }))}
      onRestore={(key) => editUndoably(t('results.disclaimerRestored'), (open) => ({ ...open, [key]: null }))}
      onReopen={() => editUndoably(t('statements.added'), (open) => ({ ...open, status: 'draft' }))}
    />
  );
}
