import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { layouts } from './layouts';
import { IconButton } from './buttons';
import { AppText } from './AppText';

const ROWS_PER_PAGE = 15;

/** Long lists inside a card show a page at a time, so that the cards after them stay within reach. */
export function usePaging<Row>(rows: readonly Row[], firstShown = 0) {
  const pageOf = (index: number) => Math.max(0, Math.floor(index / ROWS_PER_PAGE));
  const [wanted, setPage] = useState(pageOf(firstShown));
  const last = pageOf(rows.length - 1);
  const page = Math.min(wanted, last);
  const from = page * ROWS_PER_PAGE;
  return {
    shown: rows.slice(from, from + ROWS_PER_PAGE).map((row, i) => ({ row, index: from + i })),
    show: (index: number) => setPage(pageOf(index)),
    pager: last > 0 && <Pager page={page} last={last} total={rows.length} onChange={setPage} />,
  };
}

function Pager({
  page,
  last,
  total,
  onChange,
}: {
  page: number;
  last: number;
  total: number;
  onChange(page: number): void;
}) {
  const { t, print } = useLocale();
  const from = print.money(page * ROWS_PER_PAGE + 1);
  const to = print.money(Math.min(total, (page + 1) * ROWS_PER_PAGE));
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center' }}>
      <IconButton
        icon="page-first"
        label={t('form.firstPage')}
        disabled={page === 0}
        onPress={() => onChange(0)}
      />
      <IconButton
        icon="chevron-left"
        label={t('form.previousPage')}
        disabled={page === 0}
        onPress={() => onChange(page - 1)}
      />
      <AppText kind="caption" colour="secondary" style={[layouts.fill, layouts.centred]}>
        {t('form.page', { from, to, total: print.money(total) })}
      </AppText>
      <IconButton
        icon="chevron-right"
        label={t('form.nextPage')}
        disabled={page === last}
        onPress={() => onChange(page + 1)}
      />
      <IconButton
        icon="page-last"
        label={t('form.lastPage')}
        disabled={page === last}
        onPress={() => onChange(last)}
      />
    </View>
  );
}
