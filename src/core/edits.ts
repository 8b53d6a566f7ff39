import { depreciationAge } from './age';
import { appraise, methodsToAverage } from './appraise';
import { isCitation } from './citedLives';
import { convertedTo } from './distance';
import type { Asset, AssetType, UsageUnit } from './fields/asset';
import { blankOf, type Field, type Figure } from './fields/field';
import { valueIn } from './fields/valueIn';
import { METHOD_IDS, type MethodId, type MethodParams } from './methods';
import { isReason } from './reasons';
import { toDecimals } from './rounding';
import { fitLine } from './text';
import { splitTitle } from './titleMarks';
import { WEIGHT_FIELDS, type AdoptedValue, type Valuation } from './valuation';

const USUAL_UNIT: Record<AssetType, UsageUnit> = { vehicle: 'km', machine: 'hours', equipment: 'hours' };

function titleFor({ brand, model, yearMade }: Asset, marks: string): string {
  const year = typeof yearMade === 'number' ? String(yearMade) : '';
  return fitLine([brand.trim(), model.trim(), year].filter(Boolean).join(' '), marks);
}

/**
 * The title follows brand, model and year unless the user has written their own, and the usage unit
 * follows the type until a usage is entered in it or another unit is picked.
 */
export function withAsset(valuation: Valuation, changes: Partial<Asset>): Valuation {
  const before = valuation.asset;
  const asset = { ...before, ...changes };
  const isUnitUnused = asset.usageValue === null && valuation.comparables.length === 0;
  if (asset.type !== before.type && isUnitUnused && asset.usageUnit === USUAL_UNIT[before.type]) {
    asset.usageUnit = USUAL_UNIT[asset.type];
  }
  // A citation belongs to the life that it gave. A source that was typed is the user's to change.
  if (asset.usefulLifeYears !== before.usefulLifeYears && isCitation(before.usefulLifeSource))
    asset.usefulLifeSource = changes.usefulLifeSource ?? '';
  const { name, marks } = splitTitle(valuation.title);
  const [was, now] = [titleFor(before, marks), titleFor(asset, marks)];
  const follows = now !== was && (valuation.title === was || name.trim() === '');
  return { ...valuation, asset, title: follows ? now : valuation.title };
}

/** Sets a field of the valuation, its asset, its conclusion or a method, with all that follows from that. */
export function withField(before: Valuation, field: Field, value: unknown): Valuation {
  const { holder, key, usual } = field;
  const isSingle = before.projectId === null;
  // Picking again what a complete valuation holds is only looking.
  if (isSingle && before.status === 'complete' && valueIn(before, field) === value) return before;
  // Whatever the appraiser sets is their own answer, even if an upgrade gave the same.
  const valuation = { ...before, unconfirmed: before.unconfirmed.filter((answer) => answer !== key) };
  // Only a project's asset needs to tell the usual option from a blank, which follows its class.
  const change = { [key]: isSingle && value === usual ? null : value };
  if (holder === 'valuation') return { ...valuation, ...change };
  if (holder === 'weights') return withWeights(valuation, change);
  if (holder === 'asset') return withAsset(valuation, change);
  return holder === 'adopted'
    ? withAdopted(valuation, change)
    : withParams(valuation, holder as MethodId, change);
}

/** Setting one of these fields looks at the results, and so at all that an asset inherits. */
export const dependsOnResults = ({ holder }: Field): boolean => holder === 'weights' || holder === 'adopted';

export function withParams<Method extends MethodId>(
  valuation: Valuation,
  method: Method,
  changes: Partial<MethodParams[Method]>,
): Valuation {
  const { params } = valuation;
  return { ...valuation, params: { ...params, [method]: { ...params[method], ...changes } } };
}

/** Takes the extra variable out of every row and the subject. */
export function withoutExtraVariable(valuation: Valuation): Valuation {
  const comparables = valuation.comparables.map((row) => ({ ...row, extraVar: null }));
  return withParams({ ...valuation, comparables }, 'regression', { subjectExtraVar: null, extraVarName: '' });
}

/** Changes between miles and kilometres, converting every usage so that it stays the same distance. */
export function withDistancesIn(valuation: Valuation, usageUnit: 'km' | 'miles'): Valuation {
  if (usageUnit === valuation.asset.usageUnit) return valuation;
  const convert = (figure: Figure) => (typeof figure === 'number' ? convertedTo(usageUnit, figure) : figure);
  const comparables = valuation.comparables.map((row) => ({ ...row, usage: convert(row.usage) }));
  const converted = withAsset(
    { ...valuation, comparables },
    { usageUnit, usageValue: convert(valuation.asset.usageValue) },
  );
  return withParams(converted, 'regression', {
    subjectUsage: convert(valuation.params.regression.subjectUsage),
  });
}

const setMembers = (list: readonly MethodId[], methods: readonly MethodId[], isMember: boolean) =>
  METHOD_IDS.filter((method) => (methods.includes(method) ? isMember : list.includes(method)));

/** Arriving back at the recommended methods, with no weights, ends the override. */
function withOverride(valuation: Valuation, override: MethodId[], weights: Valuation['weights']): Valuation {
  const isRecommended = String(override) === String(appraise(valuation).recommendation?.methods ?? []);
  return { ...valuation, weights, override: isRecommended && !weights ? null : override };
}

/** Unticking a method also takes it out of an override. */
export function withSelected(
  valuation: Valuation,
  methods: readonly MethodId[],
  isSelected: boolean,
): Valuation {
  const { selectedMethods, override } = valuation;
  if (methods.every((method) => selectedMethods.includes(method) === isSelected)) return valuation;
  const changed = { ...valuation, selectedMethods: setMembers(selectedMethods, methods, isSelected) };
  return override && !isSelected
    ? withOverride(changed, setMembers(override, methods, false), valuation.weights)
    : changed;
}

/** Puts a method into the average or takes it out, by hand. */
export const withAveraged = (valuation: Valuation, method: MethodId, isAveraged: boolean): Valuation =>
  withOverride(valuation, setMembers(methodsToAverage(valuation), [method], isAveraged), valuation.weights);

/** A first weight makes an override of the recommended methods. */
function withWeights(valuation: Valuation, changes: Partial<Valuation['weights']>): Valuation {
  const weights = { ...blankOf(WEIGHT_FIELDS), ...valuation.weights, ...changes };
  const hasAny = Object.values(weights).some((weight) => weight !== null);
  return withOverride(valuation, methodsToAverage(valuation), hasAny ? weights : null);
}

export const withRecommendation = (valuation: Valuation): Valuation => ({
  ...valuation,
  override: null,
  weights: null,
  overrideReason: '',
});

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
export function withRemainingLife(
  valuation: Valuation,
  years: number,
  age = depreciationAge(valuation),
): Valuation {
  return isReason(age) ? valuation : withAsset(valuation, { usefulLifeYears: toDecimals(age + years, 9) });
}
