import { useState } from 'react';
import { usePaced } from '../../../components/feedback/usePaced';
import { useTableEdits } from '../../../components/tables/useTableChoices';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';
import { yearOf } from '../../../core/days';
import type { CellGrid } from '../../../documents/tables/grid/grid';
import { planImportPaced, type ImportChoices } from '../../../documents/tables/register/import/planImport';
import { readRegisterPaced, type Register } from '../../../documents/tables/register/readRegister';
import type { RegisterChoices } from '../../../documents/tables/register/types';
import { freshId } from '../../../services/device';
import { stageOf } from '../../../services/transfer/pacing';

interface Wanted {
  choices: RegisterChoices;
  decisions: ImportChoices;
  onRead?(reading: Register): void;
}

/**
 * A register as last read under the user's choices, and what it would do to the project as it was when the preview
 * opened. A long one takes seconds, so each reading follows its choice, in slices.
 */
export function useRegisterReading(grids: CellGrid[]) {
  const locale = useLocale();
  const [project] = useState(useProjectEditor().current);
  const [wanted, setWanted] = useState<Wanted>({ choices: {}, decisions: {} });
  const context = {
    valuationYear: yearOf(project.valuationDate),
    currency: project.currency,
    decimalSep: locale.decimalSep,
  };
  const paced = usePaced(wanted, async (checkpoint) => {
    const reading = await readRegisterPaced(grids, context, wanted.choices, stageOf(checkpoint, 0, 0.7));
    const plan = await planImportPaced(
      project,
      reading,
      wanted.decisions,
      locale,
      freshId,
      stageOf(checkpoint, 0.7, 1),
    );
    wanted.onRead?.(reading);
    return { reading, plan };
  });
  return { ...paced, project, wanted, setWanted };
}

type Reading = ReturnType<typeof useRegisterReading>;
/** Once it has been read for the first time. */
export type ReadRegister = Reading & { done: NonNullable<Reading['done']> };

export function useRegister({ project, wanted, setWanted, done }: ReadRegister) {
  const { choices, decisions } = wanted;
  const table = useTableEdits(choices, done.result.reading, (next, onRead) =>
    setWanted({ choices: next, decisions, onRead }),
  );
  return {
    ...table,
    project,
    plan: done.result.plan,
    decisions,
    hasWork: table.hasWork || Object.keys(decisions).length > 0,
    /** The lines of the table being left must take no corrections meanwhile. */
    isChangingTable: (['sheet', 'block'] as const).some(
      (key) => wanted !== done.input && (choices[key] ?? table.reading[key]) !== table.reading[key],
    ),
    decide: (changes: ImportChoices) => setWanted({ choices, decisions: { ...decisions, ...changes } }),
    /** Goes back to the choices that were last read. */
    cancelReading: () => setWanted(done.input),
  };
}

export type RegisterState = ReturnType<typeof useRegister>;
