import { AGE, USEFUL_LIFE, VALUATION_YEAR } from '../../core/age';
import { ASSET_FIELDS } from '../../core/fields/asset';
import type { Field, FigureRule } from '../../core/fields/field';
import { SHARED_FIELDS } from '../../core/fields/shared';
import { valueIn } from '../../core/fields/valueIn';
import { evaluate } from '../../core/formulas/evaluate';
import {
  input,
  termsOf,
  type Expression,
  type Input,
  type Rate,
  type Step,
  type Term,
} from '../../core/formulas/expression';
import { max, minus, written } from '../../core/formulas/operators';
import { METHODS } from '../../core/methods';
import { LATE_AFTER_YEARS } from '../../core/methods/indexation';
import { fieldText, labelOf, unitOf } from '../../locales/describeField';
import { capitalised, describeRange } from '../../locales/describeReason';
import { stepName } from '../../locales/describeStep';
import type { Locale } from '../../locales/locale';
import type { DocumentSubject } from '../facts';
import { answerIn, isOnSaleBy, whenUnanswered } from './boughtUsed';
import type { ConstantNames } from './constantsSheet';
import { enteredCell, formatOfField } from './fieldCells';
import { allOf, lookedUp, onlyIf, orDash, within } from './formulas';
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

const { fields: INDEXATION } = METHODS.indexation;

/** Where an input came from or why it was given, and when. */
const PROVENANCE = new Map<Field, Field[]>([
  [SHARED_FIELDS.replacementValue, [SHARED_FIELDS.replacementSource, SHARED_FIELDS.replacementDate]],
  [ASSET_FIELDS.usefulLifeYears, [ASSET_FIELDS.usefulLifeSource]],
  [SHARED_FIELDS.functionalPercent, [SHARED_FIELDS.functionalReason]],
  [SHARED_FIELDS.economicPercent, [SHARED_FIELDS.economicReason]],
  [INDEXATION.historicalCost, [INDEXATION.historicalSource]],
  [INDEXATION.acquisitionIndex, [INDEXATION.indexSource]],
  [INDEXATION.currentIndex, [INDEXATION.indexSource, INDEXATION.indexDate]],
]);

const YEARS_LEFT = max(minus(USEFUL_LIFE, AGE), 0);

/** What formulas call an input's figure. */
export const nameOfInput = (field: Field, locale: Locale): string =>
  locale.word(`workbook.nameOf.${field.name}`) || labelOf(field, locale);

export function whatItTakes(field: Field, locale: Locale): string {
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
  { valuation, locale, constants, rateIn }: Omit<WorkbookContext, 'inputs'>,
  taken: Set<string>,
): { grid: Grid; inputs: Inputs } {
  const { t, word } = locale;
  const grid = new Grid(t('methods.inputs'), [36, 22, 22, 64, 40, 14]);
  grid.add(spanningCell(grid.title, 'title'));
  grid.add(spanningCell(`${t('workbook.legend')} ${t('workbook.inputsLegend')}`, 'quiet'));
  grid.frozenRows = grid.add(
    ...headerCells([
      `${t('field.currency')}: ${valuation.currency}`,
      t('workbook.entered'),
      t('workbook.used'),
    ]),
    textCell(t('workbook.remark'), 'header'),
    ...headerCells([t('workbook.provenance'), t('field.sourceDate')]),
  );

  function addRow(
    label: string,
    name: string,
    entered: GridCell,
    used: (cell: string) => GridCell,
    remark = '',
    provenance: Field[] = [],
  ) {
    const row = grid.add(
      textCell(label),
      entered,
      used(`B${grid.next}`),
      textCell(remark, 'quiet'),
      ...provenance.map((field): GridCell => ({
        ...enteredCell(field, valueIn(valuation, field)),
        look: 'plain',
      })),
    );
    return grid.name(taken, name, `C${row}`);
  }

  const enteredCells = new Map<Field, string>();

  /** Of a date, a year, or a year and month, if it is possible. Comes after the age, which asks for its bounds. */
  function yearAcquired(cell: string): string {
    const ifDate = (ofDate: string, ofPeriod: string) => `IF(N(${cell})>2999,${ofDate},${ofPeriod})`;
    const typedYear = `VALUE(LEFT(${cell},4))`;
    const year = ifDate(`YEAR(${cell})`, typedYear);
    const firstDay = ifDate(cell, `DATE(${typedYear},VALUE(MID(${cell}&"-01",6,2)),1)`);
    const isPossible = allOf(
      `${firstDay}<=${enteredCells.get(VALUATION_YEAR.field)}`,
      isOnSaleBy(year, enteredCells.get(ASSET_FIELDS.yearMade)!, cellOf(VALUATION_YEAR)),
    );
    return orDash(onlyIf(isPossible, year));
  }

  function addInput(part: Input, wrap = (formula: string) => formula): string {
    const { field, otherwise, atMost } = part;
    const [bound, followed] = [atMost, otherwise].map((other) =>
      other === undefined ? '' : formulaOf(other),
    );
    const label = labelOf(field, locale);
    const name = nameOfInput(field, locale);
    const unit =
      !followed && formatOfField(field) !== 'percent' && unitOf(field as FigureRule, valuation, locale);
    function used(cell: string) {
      enteredCells.set(field, grid.reference(cell));
      const own =
        field.kind === 'day'
          ? field.isPartial
            ? yearAcquired(cell)
            : onlyIf(`ISNUMBER(${cell})`, orDash(`YEAR(${cell})`))
          : within(field, cell, ...(bound ? [`${cell}<=${bound}`] : []));
      return formulaCell(
        wrap(followed ? `IF(ISBLANK(${cell}),${followed},${own})` : own),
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
      PROVENANCE.get(field),
    );
  }

  function workedCell(formula: Expression): GridCell {
    const cells = termsOf(formula)
      .filter((term) => typeof term !== 'number')
      .map(cellOf);
    return formulaCell(
      onlyIf(`COUNT(${cells})=${cells.length}`, formulaOf(formula)),
      evaluate(formula, valuation),
    );
  }

  function addStep(part: Step): string {
    const cell = workedCell(part.formula);
    const label = stepName(part, locale);
    return addRow(label, label, textCell(''), () => cell);
  }

  /** The useful life, and under it the remaining life, which sets it once typed. */
  function addLives() {
    const age = cellOf(AGE);
    const left = `B${grid.next + 1}`;
    const fromLeft = onlyIf(
      allOf(`COUNT(${age},${left})=2`, `${left}>0`),
      within(USEFUL_LIFE.field, `${age}+${left}`),
    );
    added.set(
      USEFUL_LIFE.field,
      addInput(USEFUL_LIFE, (own) => `IF(ISBLANK(${left}),${own},${fromLeft})`),
    );
    const label = t('field.remainingLifeYears');
    addRow(
      `${label} (${t('unit.years')})`,
      label,
      inputCell(null),
      () => workedCell(YEARS_LEFT),
      t('workbook.remarkOn.remainingLifeYears'),
    );
  }

  const addCurrency = (part: Rate): string =>
    addRow(
      word(`workbook.currencyOf.${part.of.name}`),
      nameOfInput(part.of, locale),
      enteredCell(part.of, valueIn(valuation, part.of) ?? valuation.currency),
      (cell) => formulaCell(rateIn(cell), evaluate(part, valuation)),
      t('workbook.currencyLegend'),
    );

  /** Comes after the age, which asks for the year made. */
  function addBoughtUsed(): string {
    const { boughtUsed } = INDEXATION;
    const label = labelOf(boughtUsed, locale);
    const acquired = cellOf(input(ASSET_FIELDS.acquisitionDate));
    const blank = whenUnanswered(
      enteredCells.get(ASSET_FIELDS.acquisitionDate)!,
      acquired,
      enteredCells.get(ASSET_FIELDS.yearMade)!,
    );
    return addRow(
      label,
      label,
      enteredCell(boughtUsed, valueIn(valuation, boughtUsed)),
      (cell) => formulaCell(`IF(ISBLANK(${cell}),${blank},${within(boughtUsed, cell)})`, answerIn(valuation)),
      `${t('workbook.yesOrNo')}. ${t('workbook.remarkOn.boughtUsed', { years: LATE_AFTER_YEARS })}`,
    );
  }

  const added = new Map<Field | Step, string>();
  function cellOf(term: Term): string {
    if (typeof term === 'number') return String(term);
    if (term.kind === 'constant') return constants[term.id];
    if (term.kind === 'lookup') return lookedUp(formulaOf(term.key), constants[term.table], term.isBanded);
    const key = term.kind === 'input' ? term.field : term.kind === 'rate' ? term.of : (term as Step);
    if (added.has(key)) return added.get(key)!;
    if (key === USEFUL_LIFE.field) addLives();
    else if (term.kind === 'input') added.set(key, addInput(term));
    else added.set(key, term.kind === 'rate' ? addCurrency(term) : addStep(term as Step));
    return added.get(key)!;
  }
  const formulaOf = (expression: Expression): string => written(expression, 'cell', cellOf);

  const inputs: Inputs = {
    cellsOf: (field) => ({ entered: enteredCells.get(field)!, used: added.get(field)! }),
    live: (expression) => ({
      ref: formulaOf(expression),
      value: evaluate(expression, valuation),
    }),
    addBoughtUsed,
    addSwitch: (label, isOn) =>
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

interface Inputs {
  live(expression: Expression): Live;
  /** For an input that was asked for already. */
  cellsOf(field: Field): { entered: string; used: string };
  /** Adds a choice of yes or no, and gives its name. */
  addSwitch(label: string, isOn: boolean): string;
  addBoughtUsed(): string;
}

/** What each calculating sheet is built from. */
export interface WorkbookContext extends DocumentSubject {
  constants: ConstantNames;
  /** The exchange rate of the currency whose code is in a cell. */
  rateIn(cell: string): string;
  inputs: Inputs;
}
