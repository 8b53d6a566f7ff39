import { yearOf } from '../../../core/days';
import { usable } from '../../../core/fields/rules';
import type { CurveId } from '../../../core/methods/curves';
import { PROJECT_FIELDS, type Project } from '../../../core/projects/project';
import { labelOf } from '../../../locales/describeField';
import type { Locale } from '../../../locales/locale';
import type { ConstantNames } from '../constantsSheet';
import { enteredCell } from '../fieldCells';
import { onlyIf, orDash, within } from '../formulas';
import { formulaCell, Grid, headerCells, inputCell, spanningCell, textCell, type GridCell } from '../grid';

export const monthOf = (period: string): number | null => Number(period.slice(5, 7)) || null;

/** The sheet of what holds for the whole project, and the names that formulas know its figures by. */
export function projectInputsSheet(project: Project, locale: Locale, taken: Set<string>) {
  const { t } = locale;
  const { valuationDate } = project;
  const grid = new Grid(t('methods.inputs'), [36, 18, 18, 60]);
  grid.add(spanningCell(grid.title, 'title'));
  grid.add(spanningCell(t('workbook.legend'), 'quiet'));
  grid.add(
    ...headerCells([
      `${t('field.currency')}: ${project.currency}`,
      t('workbook.entered'),
      t('workbook.used'),
    ]),
    textCell(t('workbook.remark'), 'header'),
  );
  const addRow = (label: string, entered: GridCell, used: GridCell, remark = '') =>
    grid.name(taken, label, `C${grid.add(textCell(label), entered, used, textCell(remark, 'quiet'))}`);

  const date = `B${grid.add(textCell(t('field.valuationDate')), enteredCell(PROJECT_FIELDS.valuationDate, valuationDate))}`;
  const addDatePart = (label: string, part: string, found: number | null) =>
    addRow(label, textCell(''), formulaCell(onlyIf(`ISNUMBER(${date})`, orDash(`${part}(${date})`)), found));

  function addShare(key: 'orderlyPercent' | 'forcedPercent') {
    const field = PROJECT_FIELDS[key];
    return addRow(
      labelOf(field, locale),
      enteredCell(field, project[key]),
      formulaCell(within(field, `B${grid.next}`), Number(usable(project[key], field)) / 100, 'percent'),
      t('projectWorkbook.sharesRemark'),
    );
  }

  const isAutomatic = Number(project.roundingMode === 'auto');
  const names = {
    date: grid.reference(date),
    year: addDatePart(t('workbook.nameOf.valuationDate'), 'YEAR', yearOf(valuationDate)),
    month: addDatePart(t('projectWorkbook.valuationMonth'), 'MONTH', monthOf(valuationDate)),
    isAutomatic: addRow(
      t('workbook.autoRounding'),
      inputCell(isAutomatic),
      formulaCell(`IF(B${grid.next}=1,1,0)`, isAutomatic),
      t('workbook.yesOrNo'),
    ),
    orderlyPercent: addShare('orderlyPercent'),
    forcedPercent: addShare('forcedPercent'),
  };
  return { grid, names };
}

/** What each of a project's tables is built from. */
export interface ProjectContext {
  project: Project;
  locale: Locale;
  curves: CurveId[];
  /** The workbook's names. */
  taken: Set<string>;
  constants: ConstantNames;
  inputs: ReturnType<typeof projectInputsSheet>['names'];
  /** The exchange rate of the currency whose code is in a cell. */
  rateIn(cell: string): string;
}
