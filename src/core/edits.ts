import { depreciationAge } from './age';
import { appraise } from './appraise';
import { METHODS, type AssetType, type MethodId, type UsageUnit } from './choices';
import { isReason } from './reasons';
import { toDecimals } from './rounding';
import { fitLine } from './text';
import type { AdoptedValue, Asset, MethodParams, Valuation } from './valuation';

const USUAL_UNIT: Record<AssetType, UsageUnit> = { vehicle: 'km', machine: 'hours', equipment: 'hours' };

function titleFor({ brand, model, yearMade }: Asset): string {
  const year = typeof yearMade === 'number' ? String(yearMade) : '';
  return fitLine([brand.trim(), model.trim(), year].filter(Boolean).join(' '));
}

/**
 * The title follows brand, model and year until the user writes their own, and the usage unit follows
 * the type until a usage is entered in it or another unit is picked.
 */
export function withAsset(valuation: Valuation, changes: Partial<Asset>): Valuation {
  const before = valuation.asset;
  const asset = { ...before, ...changes };
  const isUnitUnused = asset.usageValue === null && valuation.comparables.length === 0;
  if (asset.type !== before.type && isUnitUnused && asset.usageUnit === USUAL_UNIT[before.type]) {
    asset.usageUnit = USUAL_UNIT[asset.type];
  }
  const title = valuation.title === titleFor(before) ? titleFor(asset) : valuation.title;
  return { ...valuation, asset, title };
}

/** For a form that shows the valuation's fields beside its asset's: each change goes where it belongs. */
export const withFields = (valuation: Valuation, changes: Partial<Valuation & Asset>): Valuation =>
  Object.entries(changes).reduce(
    (changed, [name, value]) =>
      name in changed.asset ? withAsset(changed, { [name]: value }) : { ...changed, [name]: value },
    valuation,
  );

export function withParams<Method extends MethodId>(
  valuation: Valuation,
  method: Method,
  changes: Partial<MethodParams[Method]>,
): Valuation {
  const { params } = valuation;
  return { ...valuation, params: { ...params, [method]: { ...params[method], ...changes } } };
}

/** Sets the extra variable, in every row and the subject, to what another version had. Null removes it. */
export function withExtraVariableOf(valuation: Valuation, version: Valuation | null): Valuation {
  const figures = new Map(version?.comparables.map(({ id, extraVar }) => [id, extraVar]));
  const comparables = valuation.comparables.map((row) => ({ ...row, extraVar: figures.get(row.id) ?? null }));
  const { subjectExtraVar = null, extraVarName = '' } = version?.params.regression ?? {};
  return withParams({ ...valuation, comparables }, 'regression', { subjectExtraVar, extraVarName });
}

const setMembers = (list: readonly MethodId[], methods: readonly MethodId[], isMember: boolean) =>
  METHODS.filter((method) => (methods.includes(method) ? isMember : list.includes(method)));

/** Unticking a method also takes it out of an override. */
export function withSelected(
  valuation: Valuation,
  methods: readonly MethodId[],
  isSelected: boolean,
): Valuation {
  const { selectedMethods, override } = valuation;
  if (methods.every((method) => selectedMethods.includes(method) === isSelected)) return valuation;
  return {
    ...valuation,
    selectedMethods: setMembers(selectedMethods, methods, isSelected),
    override: override && !isSelected ? setMembers(override, methods, false) : override,
  };
}

/** Puts a method into the average or takes it out, by hand. The first change starts from the recommendation. */
export function withAveraged(valuation: Valuation, method: MethodId, isAveraged: boolean): Valuation {
  const current = valuation.override ?? appraise(valuation).recommendation?.methods ?? [];
  return { ...valuation, override: setMembers(current, [method], isAveraged) };
}

/** Notes the calculated value whenever the figure itself is set. With both fields blank nothing is adopted. */
export function withAdopted(
  valuation: Valuation,
  changes: Partial<Pick<AdoptedValue, 'value' | 'reason'>>,
): Valuation {
  const calculatedValue = appraise(valuation).calculated?.value ?? null;
  const adopted = { value: null, reason: '', calculatedValue, ...valuation.adopted, ...changes };
  if ('value' in changes) adopted.calculatedValue = calculatedValue;
  return { ...valuation, adopted: adopted.value === null && adopted.reason === '' ? null : adopted };
}

/** Sets the useful life to the asset's age plus the years that it has left. */
export function withRemainingLife(valuation: Valuation, years: number): Valuation {
  const age = depreciationAge(valuation);
  return isReason(age) ? valuation : withAsset(valuation, { usefulLifeYears: toDecimals(age + years, 9) });
}
