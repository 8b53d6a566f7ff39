import isEqual from 'fast-deep-equal';
import { appraise, sharesIn } from '../../../core/appraise';
import { isForeign, rateOf } from '../../../core/exchangeRates';
import { COST_LINE_FIELDS } from '../../../core/fields/shared';
import { METHODS } from '../../../core/methods';
import type { NAMESAKES } from '../../../core/methods/curves';
import { resolvedOf, type AssetLine, type LineSource } from '../../../core/projects/assetLine';
import { classFiguresOf } from '../../../core/projects/lineFigures';
import { isValuedByClass } from '../../../core/projects/lineWorking';
import { toDecimals } from '../../../core/rounding';
import { optionWord } from '../../../locales/describeField';
import type { Fact } from '../../../locales/describeOutcome';
import type { Locale } from '../../../locales/locale';
import { methodName } from '../../../locales/names';
import { stated } from '../../facts';
import type { ProjectSubject } from '../../projectFacts';
import { statedValue } from '../inputs';
import { sharesStated } from './amounts';
import { curveFacts, factOf } from './assumptions';
import { fewestDecimals, leavesLine } from './precision';

const origin = (source: string, date: string | null, locale: Locale) =>
  [source.trim(), date && locale.shortDate(date)].filter(Boolean).join(', ');

function costLinesText(line: AssetLine, locale: Locale): string {
  const valuation = resolvedOf(line);
  const terms = valuation.costLines.map((row) => {
    const named = [row.label.trim(), origin(row.source, row.date, locale)].filter(Boolean).join(', ');
    return [
      statedValue(COST_LINE_FIELDS.amount, { valuation, locale }, row),
      isForeign(valuation, row.currency) &&
        `× ${locale.print.asRead(rateOf(valuation, row.currency) as number)}`,
      named && `(${named})`,
    ];
  });
  return terms.map((term) => term.filter(Boolean).join(' ')).join(' + ');
}

function averageText(line: AssetLine, locale: Locale): string {
  const { t, print } = locale;
  const valuation = resolvedOf(line);
  const { averaged, results } = appraise(valuation);
  const { average, weights, methods } = averaged!;
  const decimals = fewestDecimals(
    2,
    (count) => !average || leavesLine(line, toDecimals(average, count) / average),
  );
  const figure = (value: number) => print.money(toDecimals(value, decimals));
  const members = sharesIn(averaged!).map(
    ({ method, weight }) =>
      `${methodName(method, valuation.params, locale)} ${figure(results[method].value!)}` +
      (weights ? ` (${t('schedule.weight', { weight: print.asRead(weight) })})` : ''),
  );
  return [...members, ...(methods.length > 1 ? [t('schedule.mean', { value: figure(average) })] : [])].join(
    '; ',
  );
}

/** What each source of value has to say that the schedule's columns do not. */
const SOURCE_TEXT: Record<LineSource, (line: AssetLine, locale: Locale) => string> = {
  newValue: ({ own }, locale) => origin(own.replacementSource, own.replacementDate, locale),
  costLines: costLinesText,
  indexedCost: ({ own }) => own.params.indexation.historicalSource,
  methods: averageText,
  adopted: ({ own, unitValue }, { print }) => `${print.money(unitValue!)} (${own.adopted!.reason.trim()})`,
};

/** An asset's curve and its inputs, where they are not its class's. */
function ownCurve(line: AssetLine, locale: Locale): Fact[] {
  const { assetClass, params: usual } = line.terms;
  const method = assetClass.depreciation as keyof typeof NAMESAKES;
  const { params } = resolvedOf(line);
  if (params[method] === usual[method]) return [];
  const facts = curveFacts(method, params, locale);
  return isEqual(facts, curveFacts(method, usual, locale)) ? [] : facts;
}

/** Where an asset that its class values departs from that class. */
function departures(line: AssetLine, locale: Locale): Fact[] {
  const { t, print } = locale;
  const { own, source } = line;
  const { indexSource, indexDate, conditionWhenBought, currentIndex } = own.params.indexation;
  const { whenBought } = classFiguresOf(line);
  return [
    ...ownCurve(line, locale),
    ...stated([
      [
        t('field.indexSource'),
        source === 'indexedCost' && currentIndex !== null && origin(indexSource, indexDate, locale),
      ],
      [
        t('field.boughtUsed'),
        whenBought !== undefined &&
          t('schedule.whenBought', {
            age: print.short(whenBought.age, 10),
            condition: optionWord(METHODS.indexation.fields.conditionWhenBought, conditionWhenBought, locale),
            percent: print.short(whenBought.percentGood * 100, 8),
          }),
      ],
      [t('obsolete.functionalReason'), own.functionalPercent !== null && own.functionalReason],
      [t('obsolete.economicReason'), own.economicPercent !== null && own.economicReason],
    ]),
  ];
}

/** All else that a reader needs to recompute a line. Most lines have nothing here. */
export function notesOf(line: AssetLine, subject: ProjectSubject): Fact[] {
  const { locale } = subject;
  return [
    ...stated([[locale.t(`lineSource.${line.source!}`), SOURCE_TEXT[line.source!](line, locale)]]),
    ...(isValuedByClass(line) ? departures(line, locale) : []),
    ...sharesStated(subject).flatMap((share) => factOf(share, line.own[share.key], locale)),
  ];
}
