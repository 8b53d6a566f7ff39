import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import { withField } from '../../core/edits';
import { blankOf, type FieldOf } from '../../core/fields/field';
import { valueIn } from '../../core/fields/valueIn';
import type { Valuation } from '../../core/valuation';
import { freshId } from '../../services/device';
import { useToast, useUndoableEdit } from '../feedback/toasts';

export type RowList<Row> = FieldOf<'rows'> & { blank: Row[] };

/** Adds, changes and deletes the rows of one of the open valuation's lists. A deletion can be undone. */
export function useRowList<Row extends { id: string }>(list: RowList<Row>) {
  const { limit } = list;
  const { t, print } = useLocale();
  const edit = useEdit();
  const toast = useToast();
  const editUndoably = useUndoableEdit();
  const toRows = (change: (rows: Row[]) => Row[]) => (open: Valuation) =>
    withField(open, list, change(valueIn(open, list)));

  return {
    /** Gives the new row's id. */
    add(fields?: Partial<Row>) {
      const row = { ...blankOf(list.fields), ...fields, id: freshId() } as Row;
      edit(
        toRows((rows) => {
          if (rows.length < limit) return [...rows, row];
          toast(t('form.rowLimit', { limit: print.money(limit) }));
          return rows;
        }),
      );
      return row.id;
    },
    change: (id: string, changes: Partial<Row>) =>
      edit(toRows((rows) => rows.map((row) => (row.id === id ? { ...row, ...changes } : row)))),
    remove: (id: string) =>
      editUndoably(
        t('form.rowDeleted'),
        toRows((rows) => rows.filter((row) => row.id !== id)),
      ),
  };
}
