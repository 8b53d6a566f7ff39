import { useState } from 'react';
import { useLocale } from '../../context/settings';
import type { Answer, TableChoices } from '../../documents/tables/choices';
import { useToast } from '../feedback/toasts';
import type { TableReading } from './reading';

/** The choices that mean something in one block only, and then in one sheet only. */
const OF_BLOCK = ['headerLine', 'columns', 'answers', 'takenBack', 'leftOut'] as const;
const OF_SHEET = [...OF_BLOCK, 'corrections'] as const;

const picked = (keys: readonly (keyof TableChoices)[], choices: TableChoices = {}): TableChoices =>
  Object.fromEntries(keys.map((key) => [key, choices[key]]));

const holdsWork = (choices: TableChoices) =>
  OF_SHEET.map((key) => choices[key]).some((choice) =>
    choice instanceof Object ? Object.keys(choice).length > 0 : choice !== undefined,
  );

/**
 * What the user can choose about a table. Typed cells wait in a draft, so that a keystroke never reads
 * the table again. Any other choice applies the draft too.
 */
export function useTableEdits<Choices extends TableChoices, Reading extends TableReading>(
  choices: Partial<Choices>,
  reading: Reading,
  readUnder: (choices: Partial<Choices>, onRead?: (reading: Reading) => void) => void,
) {
  const { t } = useLocale();
  const toast = useToast();
  /** The choices under which other sheets and blocks were left, the latest first. */
  const [visited, setVisited] = useState<TableChoices[]>([]);
  const [openLine, setOpenLine] = useState<number | null>(null);
  const [draft, setDraft] = useState<{ line: number; cells: Record<number, string> } | null>(null);

  // A change to one table must not make another the proposed one.
  const here = { sheet: reading.sheet, block: reading.block };
  const drafted = draft && {
    ...here,
    corrections: {
      ...choices.corrections,
      [draft.line]: { ...choices.corrections?.[draft.line], ...draft.cells },
    },
  };

  /** Says what became of a line, which may have moved to another list. */
  function tellOf(line: number, { skipped, heads }: Reading) {
    const listed = [...skipped, ...heads].find((other) => other.line === line);
    toast(
      listed
        ? t('table.nowListed', { line: String(line), reason: t(`skip.${listed.reason}`) })
        : t('table.nowRead', { line: String(line) }),
    );
  }

  function change(changes: TableChoices, changedLine?: number) {
    const line = changedLine ?? draft?.line;
    readUnder({ ...choices, ...drafted, ...changes }, (read) => line !== undefined && tellOf(line, read));
    setDraft(null);
  }

  function settle(line: number, changes: TableChoices) {
    change({ ...here, ...changes }, line);
    setOpenLine(null);
  }

  function moveTo(sheet: number, changes: TableChoices = {}) {
    const all = [{ ...choices, ...drafted, ...here }, ...visited];
    const inSheet = all.filter((visit) => visit.sheet === sheet);
    const place = { sheet, block: inSheet[0]?.block, ...changes };
    const earlier = inSheet.find((visit) => visit.block === place.block);
    setVisited(all.filter((visit) => visit !== earlier));
    readUnder({ ...choices, ...picked(OF_SHEET, inSheet[0]), ...picked(OF_BLOCK, earlier), ...place });
    setDraft(null);
    setOpenLine(null);
  }

  return {
    reading,
    choices,
    openLine,
    draft,
    hasWork: draft !== null || [choices, ...visited].some(holdsWork),

    choose: (changes: Partial<Choices>) => change(changes),
    takeHidden(takesHidden: boolean) {
      const { sheets } = reading;
      const visible = [...visited.map(({ sheet }) => sheet!), ...sheets.keys()].find(
        (sheet) => !sheets[sheet]!.isHidden,
      );
      const leavesSheet = !takesHidden && choices.sheet !== undefined && sheets[here.sheet]!.isHidden;
      if (leavesSheet && visible !== undefined) moveTo(visible, { takesHidden });
      else change({ takesHidden });
    },
    chooseSheet: (sheet: number) => moveTo(sheet),
    chooseBlock: (block: number) => moveTo(here.sheet, { block }),
    chooseHeader: (headerLine: number | null) => change({ ...here, headerLine }),
    chooseColumn: (role: string, index: number | null) =>
      change({ ...here, columns: { ...choices.columns, [role]: index } }),
    answer: (id: string, answer: Answer) =>
      change({ ...here, answers: { ...choices.answers, [id]: answer } }),

    toggleLine(line: number) {
      if (draft) change({});
      setOpenLine(line === openLine ? null : line);
    },
    typeCell: (line: number, column: number, text: string) =>
      setDraft((last) => ({ line, cells: { ...last?.cells, [column]: text } })),
    applyDraft: () => draft && settle(draft.line, {}),
    dropDraft: () => setDraft(null),
    restoreLine(line: number) {
      const corrections: TableChoices['corrections'] = { ...choices.corrections };
      delete corrections[line];
      settle(line, { corrections });
    },
    takeBack: (line: number) => settle(line, { takenBack: [...(choices.takenBack ?? []), line] }),
    leaveOut(line: number, isLeftOut: boolean) {
      change({ ...here, leftOut: { ...choices.leftOut, [line]: isLeftOut } });
      setOpenLine(null);
    },
  };
}

/** A table that is short enough to be read again within each tap. */
export function useTableChoices<Choices extends TableChoices, Reading extends TableReading>(
  read: (choices: Partial<Choices>) => Reading,
) {
  const readUnder = (choices: Partial<Choices>) => ({ choices, reading: read(choices) });
  const [{ choices, reading }, setTable] = useState(() => readUnder({}));
  return useTableEdits(choices, reading, (next, onRead) => {
    const table = readUnder(next);
    setTable(table);
    onRead?.(table.reading);
  });
}

/** What the shared parts of a preview work with, whatever the table holds. */
export type TableState<Role extends string = string> = Omit<
  ReturnType<typeof useTableChoices<TableChoices, TableReading<Role>>>,
  'choose'
>;
