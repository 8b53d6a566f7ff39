import { useLocale } from '../../context/preferences';
import { useEdit } from '../../context/workspace';
import type { RowList } from '../../core/rowLists';
import { freshId } from '../../services/device';
import { useToast } from '../feedback/toasts';

/** Adds, changes and deletes the rows of one of the open valuation's lists. A deletion can be undone. */
export function useRowList<Row extends { id: string }>({ limit, blank, rowsOf, withRows }: RowList<Row>) {
  const { t, print } = useLocale();
  const edit = useEdit();
  const toast = useToast();
  const update = (change: (rows: Row[]) => Row[]) => edit((open) => withRows(open, change(rowsOf(open))));

  function insert(row: Row, index = Infinity) {
    update((rows) => {
      if (rows.length < limit) return [...rows.slice(0, index), row, ...rows.slice(index)];
      toast(t('form.rowLimit', { limit: print.money(limit) }));
      return rows;
    });
    return row.id;
  }

  return {
    /** Gives the new row's id. */
    add: (fields?: Partial<Row>) => insert({ ...blank, ...fields, id: freshId() } as Row),
    change: (id: string, changes: Partial<Row>) =>
      update((rows) => rows.map((row) => (row.id === id ? { ...row, ...changes } : row))),
    remove(row: Row, index: number) {
      update((rows) => rows.filter(({ id }) => id !== row.id));
      toast(t('form.rowDeleted'), () => insert(row, index));
    },
  };
}
