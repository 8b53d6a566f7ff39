import { useMemo, useState } from 'react';
import { useTableChoices } from '../../../components/tables/useTableChoices';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import { yearOf } from '../../../core/days';
import type { CellGrid } from '../../../documents/tables/grid/grid';
import { planImport, type ImportChoices } from '../../../documents/tables/register/import/planImport';
import { readRegister } from '../../../documents/tables/register/readRegister';
import type { RegisterChoices } from '../../../documents/tables/register/types';
import { freshId } from '../../../services/device';

/** A register as read under the user's choices, and what it would do to the project as it was when the preview opened. */
export function useRegister(grids: CellGrid[]) {
  const locale = useLocale();
  const [project] = useState(useProjectEditor().current);
  const context = {
    valuationYear: yearOf(project.valuationDate),
    currency: project.currency,
    decimalSep: locale.decimalSep,
  };
  const table = useTableChoices((choices: RegisterChoices) => readRegister(grids, context, choices));
  const [decisions, setDecisions] = useState<ImportChoices>({});
  const plan = useMemo(
    () => planImport(project, table.reading, decisions, locale, freshId),
    [project, table.reading, decisions, locale],
  );
  return {
    ...table,
    project,
    plan,
    decisions,
    hasWork: table.hasWork || Object.keys(decisions).length > 0,
    /** These choices do not read the table again. */
    decide: (changes: ImportChoices) => setDecisions({ ...decisions, ...changes }),
  };
}

export type RegisterState = ReturnType<typeof useRegister>;
