import { useState } from 'react';
import { useRowList } from '../../components/fields/useRowList';
import { usePaging } from '../../components/layout/Pager';
import { useSoughtField } from '../../context/routes';
import type { Reason } from '../../core/reasons';
import type { RowList } from '../../core/rowLists';
import type { RowEditing } from './ExpandingRow';

/** A paged list with one row open at a time. It starts at the row that the method's reason names. */
export function useExpandingRows<Row extends { id: string }>(
  kind: RowList<Row>,
  rows: Row[],
  reason: Reason | null,
) {
  const list = useRowList(kind);
  const faulty = reason && 'field' in reason && reason.row ? reason.row - 1 : -1;
  const { shown, show, pager } = usePaging(rows, faulty);
  const [open, setOpen] = useState({ id: rows[faulty]?.id, isNew: false });

  const sought = (useSoughtField().row ?? 0) - 1;
  const soughtId = rows[sought]?.id;
  if (soughtId && !(open.id === soughtId && shown.some(({ index }) => index === sought))) {
    setOpen({ id: soughtId, isNew: false });
    show(sought);
  }

  function add() {
    setOpen({ id: list.add(), isNew: true });
    show(Infinity);
  }

  return {
    shown,
    pager,
    add,
    openId: open.id,
    toggle: (id: string) => setOpen((last) => ({ id: last.id === id ? undefined : id, isNew: false })),
    editingOf: (row: Row): RowEditing<Row> => ({
      row,
      isNew: open.isNew,
      onChange: (changes) => list.change(row.id, changes),
      onDelete: () => list.remove(row),
      onAddAnother: add,
    }),
  };
}
