import { withField } from '../edits';
import type { Field } from '../fields/field';
import { heldIn, valueIn } from '../fields/valueIn';
import { METHODS } from '../methods';
import type { Valuation } from '../valuation';
import type { AssetLine } from './assetLine';
import type { AssetClass } from './project';
import { resolveAsset, type Terms } from './resolve';

export type Origin = 'class' | 'series' | 'project' | 'acquisition';

/** What a blank in one of an asset's fields stands for. */
export interface Inheritance {
  value: unknown;
  from: Origin;
  /** Otherwise the asset has a value of its own. */
  isFollowed: boolean;
}

const { acquisitionIndex, currentIndex } = METHODS.indexation.fields;
const INDICES: Field[] = [acquisitionIndex, currentIndex];

/** The two indices are inherited together or not at all. */
const inheritedWith = (field: Field) => (INDICES.includes(field) ? INDICES : [field]);

const isBlank = (value: unknown) => value === null || value === '';

function originOf(terms: Terms, field: Field): Origin | null {
  const { assetClass } = terms;
  const { holder, key } = field;
  if (INDICES.includes(field)) return 'series';
  if (key === 'yearMade') return 'acquisition';
  if (holder === assetClass.depreciation) return 'class';
  if (!(key in assetClass)) return null;
  if (assetClass[key as keyof AssetClass] !== null) return 'class';
  return key in terms ? 'project' : null;
}

/** With the field blank again, so that it follows what it inherits. */
export const withoutOwn = (own: Valuation, field: Field): Valuation =>
  inheritedWith(field).reduce((asset, one) => withField(asset, one, one.blank === '' ? '' : null), own);

/** Null where a blank would stay blank. The value is the resolver's own, so a form shows what is calculated with. */
export function inheritanceOf({ terms, own }: AssetLine, field: Field): Inheritance | null {
  const from = originOf(terms, field);
  if (!from) return null;
  const value = valueIn(resolveAsset(terms, withoutOwn(own, field)), field);
  const isFollowed = inheritedWith(field).every((one) => isBlank(heldIn(own, one)));
  return isBlank(value) ? null : { value, from, isFollowed };
}
