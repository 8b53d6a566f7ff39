import { FIGURE_RULES, type FigureField } from '../../core/figures';
import { usable } from '../../core/reasons';
import type { Figure } from '../../core/valuation';
import { capitalised, describeRange } from '../../locales/describeReason';
import type { Locale } from '../../locales/locale';
import { oneOf, within } from './formulas';
import { formulaCell, inputCell, textCell, type Grid, type GridCell, type Live } from './grid';
import type { CellFormat } from './styles';

interface InputRow {
  label: string;
  /** What formulas call the figure used, where that is not the label. */
  name?: string;
  entered: GridCell;
  /** The formula for the figure used, given the entered cell's address. */
  formulaFor(cell: string): string;
  found: unknown;
  remark: string;
}

/** A row is added when a formula first asks for it, so the sheet holds only what the ticked methods need. */
export type LiveInput = () => Live;

const asFraction = <Other>(percent: number | Other) =>
  typeof percent === 'number' ? percent / 100 : percent;

/** The kinds of row on the inputs sheet. */
export function inputRows(grid: Grid, locale: Locale) {
  function row(describe: () => InputRow): LiveInput {
    let live: Live | undefined;
    return () => {
      if (live) return live;
      const { label, name = label, entered, formulaFor, found, remark } = describe();
      const format = entered.format === 'date' || entered.format === 'text' ? 'figure' : entered.format;
      const used = formulaCell(formulaFor(`B${grid.next}`), found, format);
      const number = grid.add(textCell(label), entered, used, textCell(remark, 'quiet'));
      return (live = { ref: grid.name(name, `C${number}`), value: typeof found === 'number' ? found : null });
    };
  }

  return {
    row,

    figure: (field: FigureField, value: Figure, format?: CellFormat, unit?: string) =>
      row(() => {
        const name = locale.t(`field.${field}`);
        return {
          label: unit ? `${name} (${unit})` : name,
          name,
          entered: inputCell(value, format),
          formulaFor: (cell) => within(field, cell),
          found: usable(value, field),
          remark: capitalised(describeRange(field, locale)),
        };
      }),

    /** A spreadsheet holds 15% as 0.15, and reads a 15 typed in such a cell as 15%. */
    percentage: (field: FigureField, value: Figure) =>
      row(() => {
        const { min, max } = FIGURE_RULES[field];
        return {
          label: locale.t(`field.${field}`),
          entered: inputCell(asFraction(value), 'percent'),
          formulaFor: (cell) => within(field, cell),
          found: asFraction(usable(value, field)),
          remark: capitalised(locale.t('range.between', { min: `${min}%`, max: `${max}%` })),
        };
      }),

    choice: <Option extends number>(
      label: string,
      value: Option | null,
      options: readonly Option[],
      nameOf: (option: Option, locale: Locale) => string,
    ) =>
      row(() => ({
        label,
        entered: inputCell(value),
        formulaFor: (cell) => oneOf(options, cell),
        found: value,
        remark: options.map((option) => nameOf(option, locale)).join(' · '),
      })),

    flag: (label: string, isOn: boolean) =>
      row(() => ({
        label,
        entered: inputCell(Number(isOn)),
        formulaFor: (cell) => `IF(${cell}=1,1,0)`,
        found: Number(isOn),
        remark: locale.t('workbook.yesOrNo'),
      })),

    /** An input that, left blank, follows another figure. */
    following: (fallback: () => string, own: InputRow) =>
      row(() => {
        const whenBlank = fallback();
        return { ...own, formulaFor: (cell) => `IF(ISBLANK(${cell}),${whenBlank},${own.formulaFor(cell)})` };
      }),
  };
}
