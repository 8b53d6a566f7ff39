import { actualAge } from './age';
import { appraise } from './appraise';
import { ASSET_FIELDS } from './fields/asset';
import { blankOf, type Field, type Surroundings } from './fields/field';
import { checkField } from './fields/rules';
import { valueIn } from './fields/valueIn';
import { wordingOf, type Wording } from './fields/wording';
import { shareFieldOf } from './liquidation';
import { METHOD_IDS, METHODS, type MethodParams } from './methods';
import { isReason } from './reasons';
import type { Appraiser, Settings } from './settings';
import { namedSigner } from './signer';
import { answersToConfirm, withoutPresumedAnswers } from './unconfirmed';
import { ENGAGEMENT_FIELDS, VALUATION_FIELDS, type Report, type Valuation } from './valuation';

/** The present, which the device supplies: an ISO instant, and the date on the user's own calendar. */
export interface Moment {
  instant: string;
  today: string;
}

export const BLANK_PARAMS = Object.fromEntries(
  METHOD_IDS.map((id) => [id, blankOf(METHODS[id].fields)]),
) as MethodParams;

export function blankValuation(
  id: string,
  now: Moment,
  { currency, roundingMode, ...own }: Pick<Settings, 'currency' | 'roundingMode'> & Partial<Wording>,
): Valuation {
  return {
    ...blankOf(VALUATION_FIELDS),
    ...wordingOf(own),
    id,
    createdAt: now.instant,
    updatedAt: now.instant,
    currency,
    valuationDate: now.today,
    roundingMode,
    asset: blankOf(ASSET_FIELDS),
    params: BLANK_PARAMS,
  };
}

/** The valuation and its rows under new ids. Photos are left to the caller, who copies their files. */
export function withNewIds(valuation: Valuation, newId: () => string): Valuation {
  const renew = <Row extends { id: string }>(rows: Row[]) => rows.map((row) => ({ ...row, id: newId() }));
  return {
    ...valuation,
    id: newId(),
    asset: { ...valuation.asset, details: renew(valuation.asset.details) },
    comparables: renew(valuation.comparables),
    costLines: renew(valuation.costLines),
  };
}

/** What any edit does to a report. */
export const UNSIGNED = { status: 'draft', signer: null, completedOn: null } satisfies Partial<Report>;

/** What a duplicate drops, because it was true of the old report alone. */
const NEW_REPORT = {
  ...UNSIGNED,
  wasComplete: false,
  reportNumber: '',
  reportDate: null,
  inspection: null,
  inspectionDate: null,
  inspectedBy: '',
} satisfies Partial<Report>;

/** A draft dated today, without the judgements that belonged to the original's date and report. */
export function duplicateOf(valuation: Valuation, newId: () => string, now: Moment): Valuation {
  const original = withoutPresumedAnswers(valuation);
  const { params } = original;
  const isSameMonth = original.valuationDate.slice(0, 7) === now.today.slice(0, 7);
  return {
    ...withNewIds(original, newId),
    createdAt: now.instant,
    updatedAt: now.instant,
    valuationDate: now.today,
    ...NEW_REPORT,
    override: null,
    weights: null,
    overrideReason: '',
    keptValue: null,
    adopted: null,
    effectiveAgeYears: null,
    params: {
      ...params,
      regression: { ...params.regression, subjectAgeYears: null },
      indexation: { ...params.indexation, ...(!isSameMonth && { currentIndex: null, indexDate: null }) },
    },
  };
}

export const surroundingsOf = ({ valuationDate, asset }: Valuation, today: string): Surroundings => ({
  valuationDate,
  yearMade: asset.yearMade,
  today,
});

const { yearMade, usefulLifeYears, usageValue, ...others } = ASSET_FIELDS;
const CHECKED_FIELDS: Field[] = [
  VALUATION_FIELDS.title,
  ...Object.values({ yearMade, usefulLifeYears, usageValue, ...others }),
  VALUATION_FIELDS.currency,
  VALUATION_FIELDS.orderlyPercent,
  VALUATION_FIELDS.forcedPercent,
  ...Object.values(ENGAGEMENT_FIELDS),
];

const refusedFields = (valuation: Valuation, around?: Surroundings) =>
  CHECKED_FIELDS.filter((field) =>
    checkField(
      field === shareFieldOf(valuation) ? { ...field, isRequired: true } : field,
      valueIn(valuation, field),
      around,
    ),
  );

/** The fields to put right before a draft can be completed. */
export const fieldsToCorrect = (valuation: Valuation, today: string): Field[] =>
  refusedFields(valuation, surroundingsOf(valuation, today));

function isConcluded(valuation: Valuation): boolean {
  const { headline, questions } = appraise(valuation);
  return headline !== null && questions.length === 0;
}

/** What every release has asked of a complete valuation, so that a stored one keeps its status. */
export const canStayComplete = (valuation: Valuation): boolean =>
  isConcluded(valuation) && !isReason(actualAge(valuation)) && refusedFields(valuation).length === 0;

export const canComplete = (valuation: Valuation, today: string): boolean =>
  isConcluded(valuation) &&
  fieldsToCorrect(valuation, today).length + answersToConfirm(valuation).length === 0;

/** Without a day, as for what an earlier release completed, the report makes no statements and has no date. */
export const asComplete = <Of extends Report>(
  report: Of,
  device: Appraiser,
  completedOn: string | null = null,
): Of => ({
  ...report,
  completedOn,
  status: 'complete',
  wasComplete: true,
  signer: namedSigner(device),
});
