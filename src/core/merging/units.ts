import isEqual from 'fast-deep-equal';
import { ASSET_FIELDS } from '../fields/asset';
import type { Field, Fields } from '../fields/field';
import { RATE_FIELDS, type ExchangeRate } from '../fields/shared';
import { groupedBy } from '../groupedBy';
import { METHODS, type MethodId } from '../methods';
import { CLASS_FIELDS, PROJECT_FIELDS, SERIES_FIELDS, type ProjectRecord } from '../projects/project';
import { PROJECT_WIDE } from '../projects/resolve';
import { remembered } from '../remembered';
import { PHOTO_FIELDS, VALUATION_FIELDS, type Valuation } from '../valuation';

/** Fields that merge as one, because one side's figure would be misread with the other side's unit or currency. */
export interface Unit {
  name: string;
  fields: Field[];
}

/** How one kind of record is compared and merged. */
export interface Kind<Item = never> {
  name: 'project' | 'class' | 'series' | 'rate' | 'asset' | 'photo';
  units: Unit[];
  /** Its lists whose rows merge one by one. Any other list merges whole. */
  lists: Record<string, Kind>;
  idOf(item: Item): string;
  /** The part of it in which a holder's fields are. */
  partOf(item: Item, holder: string): object;
  write(item: Item, field: Field, value: unknown): object;
}

const TOGETHER = [
  ['quantity', 'bookValue', 'splitInto'],
  ['sighting', 'exclusionReason', 'inspectionDate'],
  ['replacementValue', 'replacementCurrency'],
  ['historicalCost', 'historicalCurrency'],
  ['acquisitionIndex', 'currentIndex'],
  ['usageValue', 'usageUnit'],
  ['override', 'weights'],
  ['points', 'yearlyPercent'],
];

/** Units with a history each that are still chosen as one: a citation is of one life, and params are of one curve. */
const PAIRS = [
  ['usefulLifeYears', 'usefulLifeSource'],
  ['depreciation', 'depreciationParams'],
];

/** No edit of the user's: a merge that changes anything makes a draft. */
const UNMERGED = [
  'id',
  'projectId',
  'createdAt',
  'updatedAt',
  'status',
  'wasComplete',
  'signer',
  'completedOn',
  'localUri',
  'changes',
  'deletedAssets',
  'awaitedAssets',
];

function unitsOf(groups: Fields[], leftOut: readonly string[]): Unit[] {
  const units = new Map<string, Field[]>();
  for (const field of groups.flatMap((fields) => Object.values(fields))) {
    if (UNMERGED.includes(field.name) || leftOut.includes(field.name)) continue;
    const first = TOGETHER.find((names) => names.includes(field.name))?.[0] ?? field.key;
    const name = field.holder in METHODS ? `${field.holder}.${first}` : first;
    units.set(name, [...(units.get(name) ?? []), field]);
  }
  return [...units].map(([name, fields]) => ({ name, fields }));
}

const flat = (name: Kind['name'], fields: Fields, lists: Kind['lists'] = {}): Kind<{ id: string }> => ({
  name,
  lists,
  units: unitsOf([fields], Object.keys(lists)),
  idOf: ({ id }) => id,
  partOf: (item) => item,
  write: (item, { key }, value) => ({ ...item, [key]: value }),
});

export const PROJECT: Kind<ProjectRecord> = flat('project', PROJECT_FIELDS, {
  classes: flat('class', CLASS_FIELDS),
  indexSeries: flat('series', SERIES_FIELDS),
  exchangeRates: {
    ...flat('rate', {}),
    units: [{ name: 'rate', fields: [RATE_FIELDS.rate, RATE_FIELDS.date, RATE_FIELDS.source] }],
    idOf: ({ currency }: ExchangeRate) => currency,
  },
});

export const ASSET: Kind<Valuation> = {
  name: 'asset',
  lists: { photos: flat('photo', PHOTO_FIELDS) },
  units: unitsOf(
    [VALUATION_FIELDS, ASSET_FIELDS, ...Object.values(METHODS).map(({ fields }) => fields)],
    [...PROJECT_WIDE, 'photos'],
  ),
  idOf: ({ id }) => id,
  partOf: (asset, holder) =>
    holder === 'valuation' ? asset : holder === 'asset' ? asset.asset : asset.params[holder as MethodId],
  write(asset, { holder, key }, value) {
    if (holder === 'valuation') return { ...asset, [key]: value };
    if (holder === 'asset') return { ...asset, asset: { ...asset.asset, [key]: value } };
    const params: Record<string, object> = asset.params;
    return { ...asset, params: { ...params, [holder]: { ...params[holder], [key]: value } } };
  },
};

export const readField = <Item>(kind: Kind<Item>, item: Item, { holder, key }: Field): unknown =>
  kind.partOf(item, holder)[key as never];

export const withFieldsOf = <Item>(kind: Kind<Item>, item: Item, source: Item, fields: Field[]): Item =>
  fields.reduce((soFar, field) => kind.write(soFar, field, readField(kind, source, field)) as Item, item);

/** Each field's key beside its unit, under their holder. */
const keysByHolder = remembered((units: Unit[]) => [
  ...groupedBy(
    units.flatMap((unit) => unit.fields.map(({ holder, key }) => ({ holder, key, unit }))),
    ({ holder }) => holder,
  ).values(),
]);

/** The units in which two versions of a record differ. */
export function unitsApart<Item>({ units, partOf }: Kind<Item>, a: Item, b: Item): Unit[] {
  const apart: Unit[] = [];
  for (const keys of keysByHolder(units)) {
    const { holder } = keys[0]!;
    const one = partOf(a, holder) as Record<string, unknown>;
    const other = partOf(b, holder) as Record<string, unknown>;
    if (one === other) continue;
    for (const { key, unit } of keys)
      if (one[key] !== other[key] && !isEqual(one[key], other[key]) && !apart.includes(unit))
        apart.push(unit);
  }
  return apart.sort((x, y) => units.indexOf(x) - units.indexOf(y));
}

/** What there is to choose between two versions of a record: each unit that differs, with any that it pairs with. */
export function choicesApart<Item>(kind: Kind<Item>, a: Item, b: Item): Unit[][] {
  const choices = new Map<object, Unit[]>();
  for (const unit of unitsApart(kind, a, b)) {
    const pair = PAIRS.find((names) => names.includes(unit.name));
    choices.set(pair ?? unit, pair ? kind.units.filter(({ name }) => pair.includes(name)) : [unit]);
  }
  return [...choices.values()];
}

/** One of a record's lists, by its rows' ids and in their order. */
export const rowsOf = (item: unknown, key: string, kind: Kind) =>
  new Map((item as Record<string, never[]>)[key]!.map((row) => [kind.idOf(row), row]));

/** The id of the first row that is out of its earlier order, among the rows that both lists have. */
export function firstMoved(earlier: Map<string, unknown>, later: Map<string, unknown>): string | undefined {
  const kept = [...earlier.keys()].filter((id) => later.has(id));
  return [...later.keys()].filter((id) => earlier.has(id)).find((id, i) => id !== kept[i]);
}
