import { actualAge } from '../core/age';
import type { Appraiser } from '../core/settings';
import type { Figure, Valuation } from '../core/valuation';
import type { Fact } from '../locales/describeOutcome';
import { detailLabel } from '../locales/detailLabels';
import type { Locale } from '../locales/locale';
import { conditionName, inYears } from '../locales/names';
import { shown } from '../locales/printNumber';

/** What the report and the workbook are made from. */
export interface DocumentSubject {
  valuation: Valuation;
  appraiser: Appraiser;
  locale: Locale;
}

type Entry = [label: string, text: string | null | false];

/** Empty fields leave no gaps. */
export const stated = (entries: Entry[]): Fact[] =>
  entries.flatMap(([label, text]) => (text && text.trim() ? [{ label, text }] : []));

export const yearsText = (figure: Figure, locale: Locale): string =>
  shown(figure, (years) => locale.t('unit.yearCount', inYears(years, locale)));

export function actualAgeText({ valuation, locale }: DocumentSubject): string {
  const age = actualAge(valuation);
  return typeof age === 'number' ? yearsText(age, locale) : '';
}

export function engagementFacts({ valuation, locale: { t, longDate } }: DocumentSubject): Fact[] {
  const { reportNumber, client, owner, purpose, basisOfValue, inspectionDate } = valuation;
  return stated([
    [t('field.reportNumber'), reportNumber],
    [t('field.client'), client],
    [t('field.owner'), owner],
    [t('field.purpose'), purpose],
    [t('field.basisOfValue'), basisOfValue && t(`basis.${basisOfValue}`)],
    [t('field.inspectionDate'), inspectionDate && longDate(inspectionDate)],
  ]);
}

/** What identifies the asset and enters no calculation. */
export function identityFacts({ valuation: { asset }, locale }: DocumentSubject): Fact[] {
  const { t, longDate } = locale;
  return stated([
    [t('field.type'), t(`assetType.${asset.type}`)],
    [t('field.brand'), asset.brand],
    [t('field.model'), asset.model],
    [t('field.serial'), asset.serial],
    ...asset.details.map(({ label, value }): Entry => [detailLabel(label, locale), value]),
    [t('field.location'), asset.location],
    [t('field.acquisitionDate'), asset.acquisitionDate && longDate(asset.acquisitionDate)],
  ]);
}

export function ageAndUseFacts(subject: DocumentSubject): Fact[] {
  const { valuation, locale } = subject;
  const { t, print } = locale;
  const { yearMade, usefulLifeYears, usageValue, usageUnit, condition } = valuation.asset;
  return stated([
    [t('field.yearMade'), shown(yearMade, print.asRead)],
    [t('field.ageYears'), actualAgeText(subject)],
    [t('field.usefulLifeYears'), yearsText(usefulLifeYears, locale)],
    [
      t('field.usageValue'),
      shown(usageValue, (usage) => `${print.asRead(usage, 'amount')} ${t(`unit.${usageUnit}`)}`),
    ],
    [
      t('field.condition'),
      condition && `${conditionName(condition, locale)} · ${t(`conditionHint.${condition}`)}`,
    ],
  ]);
}

export function appraiserFacts({ appraiser, locale: { t } }: DocumentSubject): Fact[] {
  return stated([
    [t('report.appraiser'), appraiser.appraiserName],
    [t('settings.appraiserTitle'), appraiser.appraiserTitle],
    [t('settings.firm'), appraiser.firm],
    [t('settings.licenceNumber'), appraiser.licenceNumber],
  ]);
}

export function termsFacts({ valuation, locale: { t } }: DocumentSubject): Fact[] {
  return stated([
    [t('field.assumptions'), valuation.assumptions],
    [
      t('field.disclaimer'),
      valuation.disclaimer?.trim() ? valuation.disclaimer : t('results.standardDisclaimer'),
    ],
  ]);
}
