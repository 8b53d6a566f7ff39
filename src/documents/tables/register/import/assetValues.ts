import type { Figure } from '../../../../core/fields/field';
import { LIMITS } from '../../../../core/limits';
import type { Valuation } from '../../../../core/valuation';

const paired = <Unit>(figure: Figure, unit: Unit) => (figure === null ? null : ([figure, unit] as const));

/** All of an asset that a register can set. An amount goes with its currency, so that neither changes alone. */
export const valuesOf = ({ asset, params: { indexation }, ...own }: Valuation) => ({
  title: own.title,
  tag: own.tag,
  class: own.classId,
  quantity: own.quantity,
  bookValue: own.bookValue,
  cost: paired(indexation.historicalCost, indexation.currency),
  newValue: paired(own.replacementValue, own.replacementCurrency),
  brand: asset.brand,
  model: asset.model,
  serial: asset.serial,
  location: asset.location,
  acquisitionDate: asset.acquisitionDate,
  yearMade: asset.yearMade,
  condition: asset.condition,
  notes: asset.notes,
  usefulLife: asset.usefulLifeYears,
  usage: paired(asset.usageValue, asset.usageUnit),
});

export type AssetValues = ReturnType<typeof valuesOf>;
export type ValueKey = keyof AssetValues;

export function withValues(own: Valuation, values: AssetValues): Valuation {
  const {
    title,
    tag,
    class: classId,
    quantity,
    bookValue,
    cost,
    newValue,
    usefulLife,
    usage,
    ...ofAsset
  } = values;
  const { asset, params } = own;
  return {
    ...own,
    title,
    tag,
    classId,
    quantity,
    bookValue,
    replacementValue: newValue && newValue[0],
    replacementCurrency: newValue ? newValue[1] : own.replacementCurrency,
    asset: {
      ...asset,
      ...ofAsset,
      usefulLifeYears: usefulLife,
      usageValue: usage && usage[0],
      usageUnit: usage?.[1] ?? asset.usageUnit,
    },
    params: {
      ...params,
      indexation: {
        ...params.indexation,
        historicalCost: cost && cost[0],
        currency: cost ? cost[1] : params.indexation.currency,
      },
    },
  };
}

export type Detail = [label: string, value: string];

export const detailOf = ({ asset }: Valuation, label: string): string =>
  asset.details.find((detail) => detail.label === label)?.value ?? '';

/** An empty value removes its detail. */
export function withDetails(own: Valuation, given: Detail[], newId: () => string): Valuation {
  if (given.length === 0) return own;
  const details = [...own.asset.details];
  for (const [label, value] of given) {
    const place = details.findIndex((detail) => detail.label === label);
    if (place >= 0) details.splice(place, 1, ...(value ? [{ ...details[place]!, value }] : []));
    else if (value && details.length < LIMITS.technicalDetails) details.push({ id: newId(), label, value });
  }
  return { ...own, asset: { ...own.asset, details } };
}
