import * as fc from 'fast-check';
import { readComparables } from '../../../src/documents/tables/comparables/readComparables';
import { SEEDED } from '../../support/arbitraries';
import { CONTEXT } from './reading';

const WIDTH = 9;

const anyCell = fc.constantFrom(
  '',
  '',
  ...'Hilux|Total|Promedio|USD|en miles|Nuevo|n/a|45k|19|2021 | 41.200 km|900 h|06/2021|1250.000|0'.split(
    /(?<! )\|/,
  ),
);
const record = fc.tuple(
  fc.constantFrom('Hilux', 'STD', ''),
  fc.integer({ min: 1, max: 900_000 }),
  fc.integer({ min: 1995, max: 2028 }),
  fc.nat(200_000),
);
const header = fc.constantFrom(
  ['Unit', 'Price', 'Year', 'Km'],
  ['', 'Precio', 'Año', 'Km/Horas'],
  ['', 'USD', '', 'km'],
);
const cells = (length) => fc.array(anyCell, { minLength: length, maxLength: length });
const left = fc.oneof({ arbitrary: record, weight: 5 }, header, cells(4), cells(1));
const right = fc.oneof(
  { arbitrary: fc.constant([]), weight: 5 },
  record,
  cells(2),
  fc.constant(['Lot', 'Sold', 'Age', 'Hours']),
);
const seldom = fc.nat(9).map((n) => n === 9);

const grid = fc
  .record({
    lines: fc.array(fc.record({ left, right, isHidden: seldom, isEmpty: seldom }), {
      minLength: 1,
      maxLength: 25,
      size: 'max',
    }),
    hiddenColumns: fc.array(seldom, { minLength: WIDTH, maxLength: WIDTH }),
    delimiter: fc.constantFrom(',', undefined),
  })
  .map(({ lines, hiddenColumns, delimiter }) => ({
    name: '',
    delimiter,
    columns: hiddenColumns.map((isHidden, index) => ({ index, isHidden })),
    lines: lines
      .map(({ left, right, isHidden, isEmpty }, i) => ({
        line: i + 1,
        isHidden,
        cells: (isEmpty ? [] : [...left, '', ...right]).map((text) =>
          text === '' ? undefined : { text: String(text) },
        ),
      }))
      .filter(({ cells }) => cells.some(Boolean)),
  }));

const lineNumber = fc.integer({ min: 1, max: 25 });
const choices = fc.record(
  {
    block: fc.nat(3),
    headerLine: fc.option(lineNumber),
    takesHidden: fc.boolean(),
    columns: fc.record({ price: fc.option(fc.nat(WIDTH)), extraVar: fc.nat(WIDTH) }, { requiredKeys: [] }),
    takenBack: fc.array(lineNumber),
    corrections: fc.dictionary(lineNumber.map(String), fc.dictionary(fc.nat(WIDTH).map(String), anyCell)),
  },
  { requiredKeys: [] },
);

test('whatever the table and the choices, each filled line is read or listed, and none twice', () => {
  let readCount = 0;
  fc.assert(
    fc.property(grid, choices, (sheet, chosen) => {
      const { rows, skipped, heads } = readComparables([sheet], CONTEXT, chosen);
      const accounted = [...rows, ...skipped, ...heads].map(({ line }) => line).sort((a, b) => a - b);
      expect(accounted).toEqual(sheet.lines.map(({ line }) => line));
      expect(rows.every(({ price, ageYears, usage }) => price > 0 && ageYears >= 0 && usage >= 0)).toBe(true);
      readCount += rows.length;
    }),
    { ...SEEDED, numRuns: 1000 },
  );
  expect(readCount).toBeGreaterThan(500);
});
