import { Segments } from '../../components/fields/choices';
import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { ROUNDING_MODES } from '../../core/rounding';
import type { Valuation } from '../../core/valuation';

/** A project's asset has no choice of its own. */
export function RoundingChoice({ valuation }: { valuation: Valuation }) {
  const { t } = useLocale();
  const edit = useEdit();
  if (valuation.projectId) return null;
  return (
    <Segments
      label={t('field.roundingMode')}
      options={ROUNDING_MODES}
      value={valuation.roundingMode}
      nameOf={(mode) => t(`rounding.${mode}`)}
      onChange={(mode) => edit((open) => ({ ...open, roundingMode: mode }))}
    />
  );
}
