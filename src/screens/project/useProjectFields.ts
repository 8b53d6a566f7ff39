import { useMemo } from 'react';
import { useRecordFields } from '../../components/fields/useFields';
import type { Fields } from '../../core/fields/field';
import { blankValuation } from '../../core/lifecycle';
import type { ProjectRecord } from '../../core/projects/project';

const NEVER = { instant: '', today: '' };

/** A form over a project or a part of it, such as a class, in the project's currency and year. */
export function useProjectFields<Row extends object>(
  project: ProjectRecord,
  fields: Fields,
  row: Row,
  onChange: (changes: Partial<Row>) => void,
) {
  const { currency, valuationDate, roundingMode } = project;
  const units = useMemo(
    () => ({ ...blankValuation('', NEVER, { currency, roundingMode }), valuationDate }),
    [currency, valuationDate, roundingMode],
  );
  return useRecordFields(fields, row, onChange, units);
}
