import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { withField } from '../../src/core/edits';
import { ASSET_FIELDS } from '../../src/core/fields/asset';
import { blankOf } from '../../src/core/fields/field';
import { COMPARABLE_FIELDS } from '../../src/core/fields/shared';
import { METHODS } from '../../src/core/methods';
import { assetListOf } from '../../src/core/projects/assetList';
import { withNewAssets } from '../../src/core/projects/edits';
import { PROJECT_FIELDS } from '../../src/core/projects/project';
import { VALUATION_FIELDS } from '../../src/core/valuation';
import { readFields } from '../../src/documents/exchange/readFields';
import { readValuation } from '../../src/documents/exchange/readRecords';
import { localeFor } from '../../src/locales/locale';

export const english = localeFor('en', '.');
export const spanish = localeFor('es', ',');

export const casePath = (name) => join(__dirname, '../cases', name);
export const readCase = (name) => JSON.parse(readFileSync(casePath(name), 'utf8'));
export const valuationsIn = (name) =>
  readCase(name).valuations.map((record) => readValuation(record, name, readCase(name).formatVersion));

export const [pickup] = valuationsIn('pickup.json');

/** The pickup with some fields, and some of its asset's and methods' fields, changed. */
export function pickupWith({ asset = {}, params = {}, ...fields } = {}) {
  const merged = Object.entries(pickup.params).map(([method, own]) => [
    method,
    { ...own, ...params[method] },
  ]);
  for (const list of ['comparables', 'costLines'])
    if (fields[list])
      fields[list] = fields[list].map((row) => ({ ...blankOf(VALUATION_FIELDS[list].fields), ...row }));
  return { ...pickup, ...fields, asset: { ...pickup.asset, ...asset }, params: Object.fromEntries(merged) };
}

/** Changes fields of the valuation or its asset, by key. */
export const withFields = (valuation, changes) =>
  Object.entries(changes).reduce(
    (changed, [key, value]) => withField(changed, ASSET_FIELDS[key] ?? VALUATION_FIELDS[key], value),
    valuation,
  );

export const comparablesOf = (rows) =>
  rows.map(([price, ageYears, usage, extraVar = null], i) => ({
    ...blankOf(COMPARABLE_FIELDS),
    id: `row-${i}`,
    price,
    ageYears,
    usage,
    extraVar,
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

const withInner = (fields) =>
  Object.values(fields).flatMap((field) => [field, ...withInner(field.fields ?? {})]);

/** Every declared field of a valuation, by name. */
export const FIELDS = Object.fromEntries(
  [VALUATION_FIELDS, ASSET_FIELDS, ...Object.values(METHODS).map(({ fields }) => fields)]
    .flatMap(withInner)
    .map((field) => [field.name, field]),
);

export const machineShop = withNewAssets(
  { ...readFields(PROJECT_FIELDS, readCase('machine-shop.json').projects[0], ''), assets: assetListOf([]) },
  valuationsIn('machine-shop.json'),
);

/** Five years into a life of ten, with a cost that is indexed to 100,000. */
export const pickupAcquired = (acquisitionDate, boughtUsed, fields) =>
  pickupWith({
    ...fields,
    valuationDate: '2026-11-03',
    asset: { acquisitionDate, yearMade: 2021, usefulLifeYears: 10 },
    params: {
      indexation: {
        historicalCost: 80_000,
        acquisitionIndex: 100,
        currentIndex: 125,
        depreciation: 'ross',
        boughtUsed,
      },
    },
  });
