import { useLocale } from '../../context/settings';
import { useEdit } from '../../context/workspace';
import type { RowList } from '../../core/rowLists';
import type { Valuation } from '../../core/valuation';
import { freshId } from '../../services/device';
import { useToast, useUndoableEdit } from '../feedback/toasts';

/** Adds, changes and deletes the rows of one of the open valuation's lists. A deletion can be undone. */
export function useRowList<Row extends { id: string }>({ limit, blank, rowsOf, withRows }: RowList<Row>) {
  const { t, print } = useLocale();
  const edit = useEdit();
  const toast = useToast();
  const editUndoably = useUndoableEdit();
  const toRows = (change: (rows: Row[]) => Row[]) => (open: Valuation) =>
    withRows(open, change(rowsOf(open)));

  return {
    /** Gives the new row's id. */
    add(fields?: Partial<Row>) {
      const row = { ...blank, ...fields, id: freshId() } as Row;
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
    remove: (row: Row) =>
      editUndoably(
        t('form.rowDeleted'),
        toRows((rows) => rows.filter(({ id }) => id !== row.id)),
      ),
  };
}
