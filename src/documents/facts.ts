import { actualAge } from '../core/age';
import { appraise, type Appraisal } from '../core/appraise';
import { ASSET_FIELDS } from '../core/fields/asset';
import type { Field } from '../core/fields/field';
import { valueIn } from '../core/fields/valueIn';
import { isReason } from '../core/reasons';
import { APPRAISER_FIELDS, type Appraiser } from '../core/settings';
import { signerOf } from '../core/signer';
import { splitTitle } from '../core/titleMarks';
import { ENGAGEMENT_FIELDS, type Valuation } from '../core/valuation';
import { fieldText, labelOf, optionHint } from '../locales/describeField';
import type { Fact } from '../locales/describeOutcome';
import { detailLabel } from '../locales/detailLabels';
import type { Locale } from '../locales/locale';
import { inYears, titleOf } from '../locales/names';

/** What the report and the workbook are made from. */
export interface DocumentSubject {
  valuation: Valuation;
  appraisal: Appraisal;
  appraiser: Appraiser;
  locale: Locale;
}

/** A valuation with its results, and with whoever signs it on a device that has these Settings. */
export const subjectOf = (valuation: Valuation, device: Appraiser, locale: Locale): DocumentSubject => ({
  valuation,
  appraisal: appraise(valuation),
  appraiser: signerOf(valuation, device),
  locale,
});

export const reportTitle = ({ valuation, locale }: DocumentSubject): string =>
  titleOf({ title: splitTitle(valuation.title).name }, locale);

type Entry = [label: string, text: string | null | false];

/** Empty fields leave no gaps. */
export const stated = (entries: Entry[]): Fact[] =>
  entries.flatMap(([label, text]) => (text && text.trim() ? [{ label, text }] : []));

export const fieldFacts = (fields: readonly Field[], { valuation, locale }: DocumentSubject): Fact[] =>
  stated(
    fields.map((field) => [
      labelOf(field, locale),
      fieldText(field, valueIn(valuation, field), valuation, locale),
    ]),
  );

/** Long texts are passages of their own. */
const isShort = ({ kind }: Field) => kind !== 'longText';

export const engagementFacts = (subject: DocumentSubject): Fact[] =>
  fieldFacts(Object.values(ENGAGEMENT_FIELDS).filter(isShort), subject);

/** The technical sheet: a line for each of the asset's fields, but for these few that say more or less. */
export function assetFacts(subject: DocumentSubject): Fact[] {
  const { valuation, locale } = subject;
  const { details, condition } = valuation.asset;
  const age = actualAge(valuation);
  return Object.values(ASSET_FIELDS)
    .filter(isShort)
    .flatMap((field) => {
      if (field.key === 'usageUnit') return [];
      if (field.key === 'details')
        return stated(details.map(({ label, value }) => [detailLabel(label, locale), value]));
      const facts = fieldFacts([field], subject);
      if (field.key === 'condition')
        return facts.map((fact) => ({
          ...fact,
          text: `${fact.text} · ${optionHint(field, condition, locale)}`,
        }));
      if (field.key !== 'yearMade' || isReason(age)) return facts;
      return [
        ...facts,
        { label: locale.t('field.ageYears'), text: locale.t('unit.yearCount', inYears(age, locale)) },
      ];
    });
}

export const appraiserFacts = ({ appraiser, locale }: DocumentSubject): Fact[] =>
  stated(
    Object.values(APPRAISER_FIELDS).map((field, i) => [
      i ? labelOf(field, locale) : locale.t('report.appraiser'),
      appraiser[field.key],
    ]),
  );

export function termsFacts({ valuation, locale: { t } }: DocumentSubject): Fact[] {
  return stated([
    [t('field.assumptions'), valuation.assumptions],
    [
      t('field.disclaimer'),
      valuation.disclaimer?.trim() ? valuation.disclaimer : t('results.standardDisclaimer'),
    ],
  ]);
}
