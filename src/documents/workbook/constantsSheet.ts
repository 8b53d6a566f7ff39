import type { Locale } from '../../locales/locale';
import type { ConstantGroup, ConstantName } from '../constantsInUse';
import { Grid, inputCell, spanningCell, textCell, type GridCell } from './grid';

/** The name that formulas know a constant by. A table's name covers its keys and its values. */
export type ConstantNames = Record<ConstantName, string>;

const formatOf = (value: number) => (Number.isInteger(value) ? 'grouped' : 'figure');

export function constantsSheet(groups: ConstantGroup[], { t }: Locale, taken: Set<string>) {
  const grid = new Grid(t('constants.title'), [38, 16, 18]);
  const names = {} as ConstantNames;
  grid.add(spanningCell(grid.title, 'title'));

  for (const { title, scalars, tables } of groups) {
    grid.add();
    grid.add(spanningCell(title, 'header'));
    for (const { id, label, value, isPercentage } of scalars) {
      const format = isPercentage ? 'percent' : formatOf(value);
      names[id] = grid.name(
        taken,
        label,
        `C${grid.add(textCell(label), textCell(''), inputCell(value, format))}`,
      );
    }
    for (const { id, label, rows } of tables) {
      const first = grid.add(spanningCell(label, 'section')) + 1;
      for (const { label: rowLabel, key, value } of rows) {
        const keyCell: GridCell = { value: key, format: formatOf(key), look: 'quiet' };
        grid.add(textCell(rowLabel), keyCell, inputCell(value, formatOf(value)));
      }
      names[id] = grid.name(taken, label, `B${first}:C${grid.next - 1}`);
    }
  }
  return { grid, names };
}
