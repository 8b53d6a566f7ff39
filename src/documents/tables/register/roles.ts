import { mean } from '../../../core/statistics/summary';
import { saysNothing } from '../frame/lines';
import { distinct } from '../lists';
import { signsStatedIn } from '../roles/currencies';
import { isQualifier } from '../roles/figures';
import { headingScore } from '../roles/headings';
import type { ColumnProfile } from '../roles/profile';
import { isInCurrency, readMoney } from '../roles/readMoney';
import type { Casting, TableContext, TableKind } from '../roles/types';
import { anyOf, wordsOf } from '../words';
import {
  gradeIn,
  readCodes,
  readDates,
  readGrades,
  readLives,
  readQuantities,
  readTexts,
  readUsages,
  readYears,
} from './cells';
import { isProduct } from './costBasis';
import { basisNamedBy, WORDS } from './headings';
import type { RegisterRole } from './types';

/** It lacks what was bought during the year. */
const OPENING_BALANCE = anyOf('opening beginning start b_f inicial anterior jan january enero janeiro');

const isFilled = ({ isEmpty }: ColumnProfile) => !isEmpty;
const isTelling = ({ cells }: ColumnProfile) => cells.filter(saysNothing).length < cells.length / 2;
const isWorded = (column: ColumnProfile) =>
  !column.isDates && column.mostly(({ text }) => /[a-zà-ÿ]{2}/i.test(text) && !/^\S*\d\S*$/.test(text));
const textsIn = ({ cells }: ColumnProfile) => distinct(cells.map(({ text }) => text));
const isRepetitive = (column: ColumnProfile) => textsIn(column).length <= column.cells.length / 2;
/** Lines are numbered afresh in each print, so their numbers identify nothing. */
const numbersLines = ({ isFigures, cells }: ColumnProfile) => isFigures && cells[0]!.text === '1';
const isCodes = (column: ColumnProfile) =>
  !column.isDates &&
  !numbersLines(column) &&
  column.mostly(({ text }) => /\d/.test(text) && text.split(' ').length < 3);

const money = {
  fits: (column: ColumnProfile, isSure: boolean) =>
    !column.isDates && (isSure ? column.hasFigures || !isWorded(column) : column.isFigures),
  isWanted: (heading: string, context: TableContext) =>
    !OPENING_BALANCE.test(wordsOf(heading)) && isInCurrency(heading, context),
  qualifiedBy: 'currency',
  read: readMoney,
} as const;

function castByCells({ columnOf, free, assign }: Casting<RegisterRole>): void {
  const unnamed = (test: (column: ColumnProfile) => unknown) =>
    free((column) => !column.heading && test(column));
  const wordiness = (column: ColumnProfile) =>
    textsIn(column).length * mean(column.cells.map(({ text }) => text.length));
  const isHeadless = !columnOf('description');

  const mayDescribe = (column: ColumnProfile) =>
    isWorded(column) && !WORDS.description.never.test(wordsOf(column.heading));
  if (!columnOf('brand') || !columnOf('model'))
    assign(
      'description',
      free(mayDescribe).sort((a, b) => wordiness(b) - wordiness(a)),
    );
  assign(
    'currency',
    free((column) => column.mostly(({ text }) => isQualifier(text) && signsStatedIn(text).length > 0)),
  );
  const dates = free(
    ({ isDates, heading }) => isDates && !WORDS.acquisitionDate.never.test(wordsOf(heading)),
  );
  assign(
    'acquisitionDate',
    dates.length === 1 ? dates : unnamed(({ isDates, isYears }) => isDates || isYears),
  );
  if (isHeadless) {
    assign(
      'tag',
      unnamed((column) => isCodes(column) && column.place < (columnOf('description')?.place ?? 0)),
    );
    // Of several columns of bare amounts, any could be the book value.
    const amounts = unnamed((column) => column.isFigures && !column.isCounter && column.middle! >= 100);
    if (amounts.length === 1) assign('cost', amounts);
  }

  const [cost, quantity] = [columnOf('cost'), columnOf('quantity')];
  if (cost && quantity)
    assign(
      'lineCost',
      free(
        ({ heading, values }) =>
          headingScore(heading, WORDS.cost) > 0 && isProduct(values, cost.values, quantity.values),
      ),
    );
}

export const REGISTER = {
  roles: {
    acquisitionDate: {
      words: WORDS.acquisitionDate,
      // Under a heading that says so, a bare number is a spreadsheet's day.
      fits: ({ isDates, isYears, cells, heading }, isSure) =>
        isDates ||
        isYears ||
        (cells.some(({ text }) => isSure || /\d/.test(text)) &&
          /date|fecha|data|year|a[ñn]o\b|acquired/i.test(heading)),
      read: readDates,
    },
    bookValue: { ...money, words: WORDS.bookValue },
    newValue: { ...money, words: WORDS.newValue },
    cost: {
      ...money,
      words: WORDS.cost,
      isWanted: (heading, context) =>
        money.isWanted(heading, context) ?? (basisNamedBy(heading) === 'perUnit' || null),
    },
    lineCost: money,
    quantity: {
      words: WORDS.quantity,
      fits: (column, isSure) => isSure || column.isFigures,
      read: readQuantities,
    },
    usefulLife: { words: WORDS.usefulLife, fits: ({ hasFigures }) => hasFigures, read: readLives },
    yearMade: {
      words: WORDS.yearMade,
      fits: (column) =>
        column.isYears ||
        column.isDates ||
        (!/^model$/i.test(column.heading) && column.mostly(({ text }) => /^\d\d$/.test(text))),
      read: readYears,
    },
    usage: { words: WORDS.usage, fits: ({ hasFigures }) => hasFigures, read: readUsages },
    currency: { words: WORDS.currency, fits: ({ isEmpty, isFigures }) => !isEmpty && !isFigures },
    serial: { words: WORDS.serial, fits: isFilled, read: readCodes },
    description: {
      words: WORDS.description,
      fits: (column, isSure) => isTelling(column) && (isSure || isWorded(column)),
      read: readTexts,
    },
    tag: {
      words: WORDS.tag,
      fits: (column, isSure) =>
        isSure && WORDS.tag.plain.test(wordsOf(column.heading))
          ? isFilled(column)
          : isCodes(column) && (isSure || !isRepetitive(column)),
      read: readCodes,
    },
    class: {
      words: WORDS.class,
      fits: (column, isSure) => isFilled(column) && (isSure || isWorded(column) || isRepetitive(column)),
      read: readTexts,
    },
    brand: { words: WORDS.brand, fits: isFilled, read: readTexts },
    model: { words: WORDS.model, fits: isFilled, read: readTexts },
    location: {
      words: WORDS.location,
      fits: (column, isSure) => (isSure ? isFilled(column) : isWorded(column)),
      read: readTexts,
    },
    condition: {
      words: WORDS.condition,
      fits: (column, isSure) => (isSure ? isFilled(column) : column.mostly(({ text }) => gradeIn(text))),
      read: readGrades,
    },
  },
  telltales: ['description', 'tag', 'cost', 'bookValue', 'acquisitionDate', 'quantity', 'serial', 'brand'],
  required: ['description'],
  sheetName: /asset|regist|a[ct]+ivo|bienes|bens|invent|patrim|imobiliz/i,
  castByCells,
} satisfies TableKind<RegisterRole>;
