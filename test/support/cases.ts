import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'valibot';
import { fromRecord } from '../../src/documents/exchange/record';
import { valuationRecordSchema } from '../../src/documents/exchange/recordSchema';
import { localeFor } from '../../src/locales/locale';

export const english = localeFor('en', '.');
export const spanish = localeFor('es', ',');

export const casePath = (name) => join(__dirname, '../cases', name);
export const readCase = (name) => JSON.parse(readFileSync(casePath(name), 'utf8'));
export const valuationsIn = (name) =>
  readCase(name).valuations.map((record) => fromRecord(parse(valuationRecordSchema, record)));

export const [pickup] = valuationsIn('pickup.json');

/** The pickup with some fields, and some of its asset's and methods' fields, changed. */
export function pickupWith({ asset = {}, params = {}, ...fields } = {}) {
  const merged = Object.entries(pickup.params).map(([method, own]) => [
    method,
    { ...own, ...params[method] },
  ]);
  return { ...pickup, ...fields, asset: { ...pickup.asset, ...asset }, params: Object.fromEntries(merged) };
}

export const comparablesOf = (rows) =>
  rows.map(([price, ageYears, usage, extraVar = null], i) => ({
    id: `row-${i}`,
    price,
    ageYears,
    usage,
    extraVar,
    description: '',
  }));

/** Other people's data, kept outside the project. Tests that need it are skipped without it. */
export const hasReferenceData = existsSync(process.env.REFERENCE_DATA ?? '');
export const referencePath = (name) => join(process.env.REFERENCE_DATA, name);
export const readReference = (name) => JSON.parse(readFileSync(referencePath(name), 'utf8'));
export const referenceRows = (name) =>
  readFileSync(referencePath(name), 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(',').map(Number));

export { sourceOf } from '../../dev/samples/bytes';
