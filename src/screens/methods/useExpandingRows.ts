import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { RowEditing } from '../../components/fields/ExpandingRow';
import { useRowList, type RowList } from '../../components/fields/useRowList';
import { usePaging } from '../../components/layout';
import { useSoughtField } from '../../context/routes';
import { appraise } from '../../core/appraise';
import { valueIn } from '../../core/fields/valueIn';
import type { MethodId } from '../../core/methods';
import type { Valuation } from '../../core/valuation';

/** A paged list with one row open at a time. It starts at the row that the method's reason names. */
export function useExpandingRows<Row extends { id: string }>(
  kind: RowList<Row>,
  valuation: Valuation,
  method: MethodId,
) {
  const list = useRowList(kind);
  const rows: Row[] = valueIn(valuation, kind);
  const [named] = useState(() => (appraise(valuation).results[method].reason?.row ?? 0) - 1);
  const { shown, show, pager } = usePaging(rows, named);
  const [open, setOpen] = useState({ id: rows[named]?.id, isNew: false });

  const sought = (useSoughtField().row ?? 0) - 1;
  const soughtId = rows[sought]?.id;
  if (soughtId && !(open.id === soughtId && shown.some(({ index }) => index === sought))) {
    setOpen({ id: soughtId, isNew: false });
    show(sought);
  }

  const add = useLatestCallback(() => {
    setOpen({ id: list.add(), isNew: true });
    show(Infinity);
  });
  const removeOpen = useLatestCallback(() => open.id && list.remove(open.id));

  return {
    shown,
    pager,
    add,
    openId: open.id,
    toggle: (id: string) => setOpen((last) => ({ id: last.id === id ? undefined : id, isNew: false })),
    editingOf: (row: Row): RowEditing<Row> => ({
      row,
      valuation,
      isNew: open.isNew,
      onChange: (changes) => list.change(row.id, changes),
      onDelete: removeOpen,
      onAddAnother: add,
    }),
  };
}
