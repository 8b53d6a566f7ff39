import { appraise } from '../../../core/appraise';
import type { Field } from '../../../core/fields/field';
import type { MethodParams } from '../../../core/methods';
import { curveFor, CURVES, type Depreciation } from '../../../core/methods/curves';
import { resolvedOf, type AssetLine } from '../../../core/projects/assetLine';
import { isOutOfDate, pointsUpTo } from '../../../core/projects/indexSeries';
import {
  CLASS_FIELDS,
  SERIES_FIELDS,
  type AssetClass,
  type IndexSeries,
} from '../../../core/projects/project';
import { termsFor } from '../../../core/projects/resolve';
import { fieldText, labelOf } from '../../../locales/describeField';
import type { Fact } from '../../../locales/describeOutcome';
import { className } from '../../../locales/describeProject';
import type { Locale } from '../../../locales/locale';
import { DASH } from '../../../locales/printNumber';
import { stated } from '../../facts';
import type { ProjectSubject } from '../../projectFacts';
import {
  compactTable,
  factStrip,
  figureColumn,
  hint,
  html,
  textColumn,
  together,
  type Content,
} from '../html';
import { citedTables, currenciesUsed, ratesCited } from '../sources';
import { sharesStated } from './amounts';
import { headedTable } from './headedTable';

/** A filled field, followed by its source or reason. */
export const factOf = (field: Field, value: unknown, locale: Locale, grounds = ''): Fact[] =>
  value === null
    ? []
    : stated([[labelOf(field, locale), fieldText(field, value, undefined, locale)]]).map((fact) =>
        grounds.trim() ? { ...fact, text: `${fact.text} (${grounds.trim()})` } : fact,
      );

/** The curve that a choice of depreciation stands for, with whichever of its own inputs are set. */
export function curveFacts(depreciation: Depreciation, params: MethodParams, locale: Locale): Fact[] {
  const curve = curveFor(depreciation, params);
  const inputs: Record<string, unknown> = params[depreciation as keyof MethodParams];
  return [
    { label: locale.t('field.depreciation'), text: locale.t(`method.${curve}`) },
    ...Object.values<Field>(CURVES[curve].fields).flatMap((field) =>
      factOf(field, inputs[field.key], locale),
    ),
  ];
}

const seriesName = (series: IndexSeries, { project, locale }: ProjectSubject) =>
  series.name.trim() || `${locale.t('field.indexSeriesId')} ${project.indexSeries.indexOf(series) + 1}`;

function classFacts(of: AssetClass, subject: ProjectSubject): Fact[] {
  const { project, locale } = subject;
  const { params, series } = termsFor(project, of.id);
  const fact = (key: keyof AssetClass, grounds?: string) =>
    factOf(CLASS_FIELDS[key], of[key], locale, grounds);
  const hasSalvage = !of.depreciation || !CURVES[curveFor(of.depreciation, params)].leavesNoSalvage;
  return [
    ...(of.depreciation ? curveFacts(of.depreciation, params, locale) : []),
    ...fact('usefulLifeYears', of.usefulLifeSource),
    ...(hasSalvage ? fact('salvagePercent') : []),
    ...fact('condition'),
    ...(series ? [{ label: locale.t('field.indexSeriesId'), text: seriesName(series, subject) }] : []),
    ...fact('functionalPercent', of.functionalReason),
    ...fact('economicPercent', of.economicReason),
    ...sharesStated(subject).flatMap(({ key }) => fact(key)),
  ];
}

export function classBlocks(subject: ProjectSubject): Content[] {
  const { locale } = subject;
  const { t } = locale;
  const [first, ...rest] = subject.classes.flatMap(({ of: assetClass }) => {
    const facts = factStrip(classFacts(assetClass, subject));
    return facts
      ? html`<div class="assumed whole"><b class="typed">${className(assetClass, locale)}</b>${facts}</div>`
      : [];
  });
  return first
    ? [
        together(html`<h3>${t('projectReport.classes')}</h3>`, hint(t('projectReport.classesHint')), first),
        ...rest,
      ]
    : [];
}

/** Each series that a class uses, with its source and how far it goes. */
export function seriesBlocks(subject: ProjectSubject): Content[] {
  const { project, classes, locale } = subject;
  const { t } = locale;
  const { valuationDate } = project;
  const used = project.indexSeries.filter(({ id }) => classes.some(({ of }) => of.indexSeriesId === id));
  const figure = (field: Field, value: unknown) => fieldText(field, value, undefined, locale);
  const isYearly = ({ points, yearlyPercent }: IndexSeries) => points.length === 0 && yearlyPercent !== null;
  const rows = used.map((series) => {
    const last = pointsUpTo(series, valuationDate).pop();
    const yearly = t('projectReport.yearly', {
      percent: figure(SERIES_FIELDS.yearlyPercent, series.yearlyPercent),
    });
    return [
      seriesName(series, subject),
      series.source.trim() || DASH,
      series.currency ?? project.currency,
      last ? locale.shortDate(last.period) : DASH,
      isYearly(series) ? yearly : figure(SERIES_FIELDS.points.fields.value, last?.value ?? null) || DASH,
    ];
  });
  const columns = [
    textColumn(t('field.name')),
    textColumn(t('field.source')),
    ...[t('field.currency'), t('projectReport.lastPeriod'), t('field.currentIndex')].map(figureColumn),
  ];
  const hints = [
    used.some(({ points }) => points[0]?.period.includes('-')) && t('projectReport.meanHint'),
    used.some(isYearly) && t('projectReport.yearlyHint'),
  ];
  return [
    ...headedTable(t('projectReport.series'), compactTable(columns, rows), hints.filter(Boolean).join(' ')),
    // The reader is told, though the appraiser has confirmed it.
    ...used
      .filter((series) => isOutOfDate({ ...series, confirmedFor: null }, valuationDate))
      .map(
        (series) =>
          html`<p class="flag typed">${t('projectReport.stale', { name: seriesName(series, subject) })}</p>`,
      ),
  ];
}

function currenciesOf(line: AssetLine, locale: Locale): (string | null)[] {
  const { own, source } = line;
  if (source === 'newValue') return [own.replacementCurrency];
  if (source === 'indexedCost') return [own.params.indexation.currency];
  if (source === 'costLines') return own.costLines.map(({ currency }) => currency);
  const valuation = resolvedOf(line);
  return currenciesUsed({ valuation, appraisal: appraise(valuation), locale });
}

/** The rates that some line was converted at. */
export function rateBlocks({ lines, locale }: ProjectSubject): Content[] {
  if (!lines[0]) return [];
  const currencies = lines.flatMap((line) => currenciesOf(line, locale));
  // Every asset has the project's rates.
  const rates = ratesCited(currencies, { valuation: resolvedOf(lines[0]), locale });
  return headedTable(locale.t('rates.title'), citedTables(rates, locale));
}
