import type { Valuation } from '../../core/valuation';
import type { Locale } from '../../locales/locale';
import { reportTitle } from '../facts';
import { Grid, spanningCell } from './grid';

/** The start of a valuation's or a project's Summary sheet: its title, and whether it is a draft. */
export function headedSummary(
  record: Pick<Valuation, 'title' | 'status'>,
  widths: number[],
  locale: Locale,
): Grid {
  const { t } = locale;
  const { status } = record;
  const grid = new Grid(t('workbook.summary'), widths);
  grid.add(spanningCell(reportTitle({ valuation: record, locale }), 'title'));
  grid.add(
    spanningCell(`${t('report.title')} · ${t(`status.${status}`)}`, status === 'draft' ? 'caution' : 'quiet'),
  );
  grid.add();
  return grid;
}
