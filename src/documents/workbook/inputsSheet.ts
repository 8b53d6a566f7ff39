import type { Field, Figure, FigureRule } from '../../core/fields/field';
import { valueIn } from '../../core/fields/valueIn';
import { evaluate } from '../../core/formulas/evaluate';
import { termsOf, type Expression, type Input, type Step, type Term } from '../../core/formulas/expression';
import { written } from '../../core/formulas/operators';
import { fieldText, labelOf, unitOf } from '../../locales/describeField';
import { capitalised, describeRange } from '../../locales/describeReason';
import { stepName } from '../../locales/describeStep';
import type { Locale } from '../../locales/locale';
import type { DocumentSubject } from '../facts';
import type { ConstantNames } from './constantsSheet';
import { lookedUp, oneOf, onlyIf, within } from './formulas';
import {
  formulaCell,
  Grid,
  headerCells,
  inputCell,
  spanningCell,
  textCell,
  type GridCell,
  type Live,
} from './grid';
import type { CellFormat } from './styles';

/** Days from 30 December 1899, where spreadsheets start counting, to 1 January 1970. */
const EPOCH_SERIAL = 25_569;
const DAY_MS = 86_400_000;

const FORMAT_OF_UNIT: Partial<Record<string, CellFormat>> = {
  money: 'money',
  usage: 'grouped',
  percent: 'percent',
};

export const formatOfField = (field: Field): CellFormat =>
  FORMAT_OF_UNIT[(field as FigureRule).unit ?? ''] ?? 'figure';

/** A field's value in a cell that the reader can change. A spreadsheet holds 15% as 0.15, and reads a typed 15 as that. */
export function enteredCell(field: Field, value: unknown): GridCell {
  if (field.kind === 'day') return inputCell(Date.parse(value as string) / DAY_MS + EPOCH_SERIAL, 'date');
  const format = formatOfField(field);
  return inputCell(
    format === 'percent' && typeof value === 'number' ? value / 100 : (value as Figure),
    format,
  );
}

function whatItTakes(field: Field, locale: Locale): string {
  if (field.kind === 'choice')
    return field.options.map((option) => fieldText(field, option, undefined, locale)).join(' · ');
  const range = capitalised(describeRange(field as FigureRule, locale));
  return formatOfField(field) === 'percent' ? range.replace(/\d+/g, '$&%') : range;
}

/**
 * Each input stands beside the figure used, which is a dash when the input is blank or out of range. A row is
 * added when a formula first asks for it, so the sheet holds only what the ticked methods need.
 */
export function inputsSheet(
  { valuation, locale }: DocumentSubject,
  constants: ConstantNames,
  taken: Set<string>,
) {
  const { t, word } = locale;
  const grid = new Grid(t('methods.inputs'), [34, 24, 24, 58]);
  grid.add(spanningCell(grid.title, 'title'));
  grid.add(spanningCell(`${t('workbook.legend')} ${t('workbook.inputsLegend')}`, 'quiet'));
  grid.frozenRows = grid.add(
    ...headerCells([
      `${t('field.currency')}: ${valuation.currency}`,
      t('workbook.entered'),
      t('workbook.used'),
    ]),
    textCell(t('workbook.remark'), 'header'),
  );

  function addRow(
    label: string,
    name: string,
    entered: GridCell,
    used: (cell: string) => GridCell,
    remark = '',
  ) {
    const row = grid.add(textCell(label), entered, used(`B${grid.next}`), textCell(remark, 'quiet'));
    return grid.name(taken, name, `C${row}`);
  }

  function addInput(part: Input): string {
    const { field, otherwise, atMost } = part;
    const [bound, followed] = [atMost, otherwise].map((other) =>
      other === undefined ? '' : formulaOf(other),
    );
    const label = labelOf(field, locale);
    const name = word(`workbook.nameOf.${field.name}`) || label;
    const unit =
      !followed && formatOfField(field) !== 'percent' && unitOf(field as FigureRule, valuation, locale);
    function used(cell: string) {
      const own =
        field.kind === 'day'
          ? onlyIf(`ISNUMBER(${cell})`, `YEAR(${cell})`)
          : field.kind === 'choice'
            ? oneOf(field.options, cell)
            : within(field as FigureRule, cell, ...(bound ? [`${cell}<=${bound}`] : []));
      return formulaCell(
        followed ? `IF(ISBLANK(${cell}),${followed},${own})` : own,
        evaluate(part, valuation),
        formatOfField(field),
      );
    }
    const remark = word(`workbook.remarkOn.${field.name}`) || whatItTakes(field, locale);
    return addRow(
      unit ? `${label} (${unit})` : followed ? name : label,
      name,
      enteredCell(field, valueIn(valuation, field)),
      used,
      remark,
    );
  }

  function addStep(part: Step): string {
    const cells = termsOf(part.formula).map(cellOf);
    const formula = onlyIf(`COUNT(${cells})=${cells.length}`, formulaOf(part.formula));
    const label = stepName(part, locale);
    return addRow(label, label, textCell(''), () => formulaCell(formula, evaluate(part, valuation)));
  }

  const added = new Map<Field | Step, string>();
  function cellOf(term: Term): string {
    if (typeof term === 'number') return String(term);
    if (term.kind === 'constant') return constants[term.id];
    if (term.kind === 'lookup') return lookedUp(formulaOf(term.key), constants[term.table], term.isBanded);
    const key = term.kind === 'input' ? term.field : (term as Step);
    if (!added.has(key)) added.set(key, term.kind === 'input' ? addInput(term) : addStep(term as Step));
    return added.get(key)!;
  }
  const formulaOf = (expression: Expression): string => written(expression, 'cell', cellOf);

  const inputs = {
    live: (expression: Expression): Live => ({
      ref: formulaOf(expression),
      value: evaluate(expression, valuation),
    }),
    /** Adds a choice of yes or no, and gives its name. */
    addSwitch: (label: string, isOn: boolean) =>
      addRow(
        label,
        label,
        inputCell(Number(isOn)),
        (cell) => formulaCell(`IF(${cell}=1,1,0)`, Number(isOn)),
        t('workbook.yesOrNo'),
      ),
  };
  return { grid, inputs };
}

/** What each calculating sheet is built from. */
export interface WorkbookContext extends DocumentSubject {
  constants: ConstantNames;
  inputs: ReturnType<typeof inputsSheet>['inputs'];
}
