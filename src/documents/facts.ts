import { actualAge } from '../core/age';
import { appraise, type Appraisal } from '../core/appraise';
import { ASSET_FIELDS } from '../core/fields/asset';
import type { Field } from '../core/fields/field';
import { valueIn } from '../core/fields/valueIn';
import { isReason } from '../core/reasons';
import type { Appraiser } from '../core/settings';
import { signerOf } from '../core/signer';
import { findingsOf, inspectionOf } from '../core/statements';
import { splitTitle } from '../core/titleMarks';
import type { Report, Valuation } from '../core/valuation';
import { fieldText, labelOf, optionHint } from '../locales/describeField';
import type { Fact } from '../locales/describeOutcome';
import { reportDateText, validityText } from '../locales/describeStatements';
import { detailLabel } from '../locales/detailLabels';
import type { Locale } from '../locales/locale';
import { inYears, titleOf } from '../locales/names';
import { statementFacts, type Statements } from './statementFacts';

/** What the report and the workbook are made from. */
export interface DocumentSubject {
  valuation: Valuation;
  appraisal: Appraisal;
  appraiser: Appraiser;
  statements: Statements;
  locale: Locale;
}

/** A valuation with its results, and with whoever signs it on a device that has these Settings. */
export const subjectOf = (valuation: Valuation, device: Appraiser, locale: Locale): DocumentSubject => ({
  valuation,
  appraisal: appraise(valuation),
  appraiser: signerOf(valuation, device),
  statements: statementFacts(valuation, findingsOf(appraise(valuation)), locale),
  locale,
});

export const reportTitle = ({
  valuation,
  locale,
}: {
  valuation: { title: string };
  locale: Locale;
}): string => titleOf({ title: splitTitle(valuation.title).name }, locale);

export type Entry = [label: string, text: string | null | false];

const isStated = (text: Entry[1]): text is string => Boolean(text && text.trim());

/** Empty fields leave no gaps. */
export const stated = (entries: Entry[]): Fact[] =>
  entries.flatMap(([label, text]) => (isStated(text) ? [{ label, text }] : []));

export const fieldFacts = (fields: readonly Field[], { valuation, locale }: DocumentSubject): Fact[] =>
  stated(
    fields.map((field) => [
      labelOf(field, locale),
      fieldText(field, valueIn(valuation, field), valuation, locale),
    ]),
  );

/** Long texts are passages of their own. */
const isShort = ({ kind }: Field) => kind !== 'longText';

export function engagementFacts(
  {
    valuation: report,
    locale,
  }: {
    valuation: Report;
    locale: Locale;
  },
  seenOn?: string[],
): Fact[] {
  const { t } = locale;
  const inspection = inspectionOf(report, seenOn);
  const [date = '', last] = [inspection?.date, inspection?.last].map((day) =>
    day ? locale.longDate(day) : '',
  );
  return stated([
    [t('field.reportNumber'), report.reportNumber],
    [t('field.client'), report.client],
    [t('field.owner'), report.owner],
    [t('field.purpose'), report.purpose],
    [t('field.basisOfValue'), report.basisOfValue && t(`basis.${report.basisOfValue}`)],
    [t('field.inspectionDate'), last ? t('reconciliation.period', { date, last }) : date],
    [t('field.inspection'), report.inspection === 'notInspected' && t('inspection.notInspected')],
    [t('field.reportDate'), reportDateText(report, locale)],
    [t('field.validity'), validityText(report, locale)],
  ]);
}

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

export const contactLines = ({ address, phone, email, website }: Appraiser): string[] =>
  [address, phone, email, website].filter(isStated);

export const appraiserFacts = ({
  appraiser,
  locale: { t },
}: Pick<DocumentSubject, 'appraiser' | 'locale'>): Fact[] =>
  stated([
    [t('report.appraiser'), appraiser.appraiserName],
    [t('field.appraiserTitle'), appraiser.appraiserTitle],
    [t('field.firm'), appraiser.firm],
    [t('field.licenceNumber'), appraiser.licenceNumber],
    [t('statements.contact'), contactLines(appraiser).join(' · ')],
  ]);

/** Every statement in one list, labelled to be understood without the report's headings. */
export function termsFacts({
  statements,
  locale: { t },
}: Pick<DocumentSubject, 'statements' | 'locale'>): Fact[] {
  const { scope, inspection, definitions, notUsed, terms, certification } = statements;
  return [
    ...scope,
    ...inspection,
    ...definitions.map(({ label, text }) => ({
      label: t('statements.definitionLabel', { value: label }),
      text,
    })),
    ...notUsed.map(({ label, text }) => ({ label: t('statements.notUsedLabel', { approach: label }), text })),
    ...terms,
    ...certification,
  ];
}
