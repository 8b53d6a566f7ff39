import { withAdopted, withField } from '../edits';
import { ASSET_FIELDS } from '../fields/asset';
import { blankOf, orNull, type Field } from '../fields/field';
import { checkField } from '../fields/rules';
import { valueIn } from '../fields/valueIn';
import { METHODS } from '../methods';
import { ADOPTION_FIELDS, VALUATION_FIELDS, type Valuation } from '../valuation';
import { lineOf, resolvedOf } from './assetLine';
import { withChangedAssets } from './edits';
import { isEntered, optional, withEntered } from './entries';
import type { Project, ProjectRecord } from './project';

const { classId, replacementValue, replacementSource, salvagePercent, adopted } = VALUATION_FIELDS;
const { location, condition, usefulLifeYears, yearMade, acquisitionDate } = ASSET_FIELDS;
const { boughtUsed, conditionWhenBought } = METHODS.indexation.fields;

/** What can be set on many assets at once, beside an adopted value. A blank leaves each as it is. */
export const BULK_FIELDS = optional({
  classId,
  location,
  condition,
  usefulLifeYears,
  yearMade,
  acquisitionDate,
  boughtUsed,
  conditionWhenBought: orNull(conditionWhenBought),
  replacementValue,
  replacementSource,
});

/** Without these of its own, an asset follows its class, its acquisition date or its cost. */
const RESETTABLE = [condition, usefulLifeYears, salvagePercent, yearMade, replacementValue, adopted];

export const NO_BULK_EDIT = {
  ...blankOf(BULK_FIELDS),
  replacementCurrency: null as string | null,
  adopted: blankOf(ADOPTION_FIELDS),
  resets: [] as readonly Field[],
};

export type BulkEdit = typeof NO_BULK_EDIT;

export const adopts = (edit: BulkEdit): boolean =>
  isEntered(edit.adopted.value) || isEntered(edit.adopted.reason);

export const sets = (edit: BulkEdit, field: Field): boolean =>
  field === adopted ? adopts(edit) : isEntered(edit[field.key as keyof BulkEdit]);

export const asksForChange = (edit: BulkEdit): boolean =>
  edit.resets.length > 0 || [...Object.values(BULK_FIELDS), adopted].some((field) => sets(edit, field));

/** A year made that no acquisition date could stand in for is kept. */
const canReset = (own: Valuation, field: Field) =>
  valueIn(own, field) !== null && (field !== yearMade || own.asset.acquisitionDate !== null);

/** The fields that some of these assets could be reset in, and how many. */
export const resetsFor = (assets: readonly Valuation[]): { field: Field; count: number }[] =>
  RESETTABLE.map((field) => ({ field, count: assets.filter((own) => canReset(own, field)).length })).filter(
    ({ count }) => count > 0,
  );

/** The assets that the edit would leave acquired before they were made. */
export function acquiredTooEarly(
  { valuationDate }: ProjectRecord,
  assets: readonly Valuation[],
  edit: BulkEdit,
): Valuation[] {
  if (!sets(edit, yearMade) && !sets(edit, acquisitionDate)) return [];
  const losesYear = edit.resets.includes(yearMade);
  return assets.filter((own) => {
    const made = edit.yearMade ?? (losesYear && canReset(own, yearMade) ? null : own.asset.yearMade);
    const acquired = edit.acquisitionDate ?? own.asset.acquisitionDate;
    const around = { valuationDate, yearMade: made, today: valuationDate };
    return checkField(acquisitionDate, acquired, around) === 'beforeMade';
  });
}

function withFields(own: Valuation, edit: BulkEdit): Valuation {
  let asset = edit.resets.reduce(
    (reset, field) => (canReset(reset, field) ? withField(reset, field, null) : reset),
    own,
  );
  // A currency, a source and a date belong to the figure that they came with.
  if (sets(edit, replacementValue) || asset.replacementValue !== own.replacementValue) {
    const replacementCurrency = sets(edit, replacementValue) ? edit.replacementCurrency : null;
    asset = { ...asset, replacementCurrency, replacementSource: '', replacementDate: null };
  }
  return withEntered(asset, BULK_FIELDS, {
    ...edit,
    replacementSource: sets(edit, replacementValue) ? edit.replacementSource : '',
    conditionWhenBought: edit.boughtUsed ? edit.conditionWhenBought : null,
  });
}

export const withBulkEdit = (project: Project, ids: readonly string[], edit: BulkEdit): Project =>
  withChangedAssets(project, ids, (own) => {
    const asset = withFields(own, edit);
    if (!adopts(edit)) return asset;
    const { value, reason } = edit.adopted;
    return { ...asset, adopted: withAdopted(resolvedOf(lineOf(project, asset)), { value, reason }).adopted };
  });
