import { useState } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../context/settings';
import { layouts } from './layouts';
import { IconButton } from './buttons';
import type { IconName } from './Icon';
import { AppText } from './AppText';

const ROWS_PER_PAGE = 15;

/** Long lists inside a card show a page at a time, so that the cards after them stay within reach. */
export function usePaging<Row>(rows: readonly Row[], firstShown = 0) {
  const { t, print } = useLocale();
  const pageOf = (index: number) => Math.max(0, Math.floor(index / ROWS_PER_PAGE));
  const [wanted, setPage] = useState(pageOf(firstShown));
  const last = pageOf(rows.length - 1);
  const page = Math.min(wanted, last);
  const from = page * ROWS_PER_PAGE;
  const to = Math.min(rows.length, from + ROWS_PER_PAGE);
  const turn = (icon: IconName, label: string, target: number) => (
    <IconButton icon={icon} label={label} disabled={target === page} onPress={() => setPage(target)} />
  );
  return {
    shown: rows.slice(from, to).map((row, i) => ({ row, index: from + i })),
    show: (index: number) => setPage(pageOf(index)),
    pager: last > 0 && (
      <View style={{ flexDirection: 'row', alignItems: 'center' }}>
        {turn('page-first', t('form.firstPage'), 0)}
        {turn('chevron-left', t('form.previousPage'), Math.max(page - 1, 0))}
        <AppText kind="caption" colour="secondary" style={[layouts.fill, layouts.centred]}>
          {t('form.page', {
            from: print.money(from + 1),
            to: print.money(to),
            total: print.money(rows.length),
          })}
        </AppText>
        {turn('chevron-right', t('form.nextPage'), Math.min(page + 1, last))}
        {turn('page-last', t('form.lastPage'), last)}
      </View>
    ),
  };
}
