import { isForeign, rateOf } from '../../../core/exchangeRates';
import { ASSET_FIELDS } from '../../../core/fields/asset';
import type { Figure } from '../../../core/fields/field';
import { isConditionAssumed, resolvedOf, type AssetLine } from '../../../core/projects/assetLine';
import { classFiguresOf, quantityOf, unitCostNew } from '../../../core/projects/lineFigures';
import { isValuedByClass } from '../../../core/projects/lineWorking';
import { toCents, toDecimals } from '../../../core/rounding';
import type { Valuation } from '../../../core/valuation';
import { wasInspected } from '../../../core/projects/reconciliation';
import { optionWord } from '../../../locales/describeField';
import type { Locale } from '../../../locales/locale';
import { shown } from '../../../locales/printNumber';
import { reportTitle } from '../../facts';
import type { ProjectSubject } from '../../projectFacts';
import { valuesStated, valueText } from './amounts';
import { fewestDecimals, leavesLine } from './precision';
import { notesOf } from './scheduleNotes';

export const MARKS = { notInspected: '†', assumed: '‡', own: '*' } as const;

/** What stands beneath a line, in order, each with its symbol in the formulas. */
export const INPUTS = {
  acquired: '',
  cost: 'C',
  acquisitionIndex: 'I₀',
  currentIndex: 'I₁',
  rate: 'r',
  costNew: 'V',
  age: 'e',
  life: 'T',
  condition: '',
  salvage: 's %',
  percentGood: 'g %',
  functional: 'o₁ %',
  economic: 'o₂ %',
  bookValue: '',
};

export type InputKey = keyof typeof INPUTS;
type Inputs = Partial<Record<InputKey, string>>;

/** An asset's line in words and figures, before it is set on a page. */
export interface ScheduleEntry {
  tag: string;
  title: string;
  details: string;
  /** The quantity, and then each value stated. */
  results: string[];
  inputs: Inputs;
  note: string;
}

/** What identifies an asset beyond its tag and title. */
export const detailsOf = (
  { title, asset: { brand, model, serial, location } }: Valuation,
  { t }: Locale,
): string =>
  [
    [brand, model].filter((part) => !title.includes(part.trim())).join(' '),
    serial.trim() && `${t('schedule.serial')} ${serial}`,
    location,
  ]
    .filter((part) => part.trim())
    .join(' · ');

const ownMark = (own: unknown) => (own === null ? '' : MARKS.own);

/** An index that is a mean or a power is cut short, where that moves neither the cost new nor the line. */
function indexInputs(line: AssetLine, { print }: Locale): Inputs {
  const { asset, params } = resolvedOf(line);
  const [then, now] = [params.indexation.acquisitionIndex, params.indexation.currentIndex] as [
    number,
    number,
  ];
  const { costNew } = classFiguresOf(line);
  const decimals = fewestDecimals(4, (count) => {
    const error = toDecimals(now, count) / now / (toDecimals(then, count) / then);
    return error === 1 || (toCents(costNew * error) === toCents(costNew) && leavesLine(line, error));
  });
  const mark = ownMark(line.own.params.indexation.currentIndex);
  return {
    acquired: asset.acquisitionDate?.slice(0, 7) ?? shown(asset.yearMade, String),
    acquisitionIndex: print.short(then, decimals) + mark,
    currentIndex: print.short(now, decimals) + mark,
  };
}

/** Cost lines have no one cost or rate, and are listed in the note. */
function costInputs(line: AssetLine, locale: Locale): Inputs {
  if (line.source === 'costLines') return {};
  const { print } = locale;
  const valuation = resolvedOf(line);
  const { indexation } = valuation.params;
  const isIndexed = line.source === 'indexedCost';
  const cost = shown(isIndexed ? indexation.historicalCost : valuation.replacementValue, print.money);
  const currency = isIndexed ? indexation.currency : valuation.replacementCurrency;
  return {
    cost,
    ...(isForeign(valuation, currency) && {
      cost: `${currency} ${cost}`,
      rate: print.asRead(rateOf(valuation, currency) as number),
    }),
    ...(isIndexed && indexInputs(line, locale)),
  };
}

function depreciationInputs(line: AssetLine, { print }: Locale): Inputs {
  const { own } = line;
  const valuation = resolvedOf(line);
  const { age, percentGood, hasSalvage } = classFiguresOf(line);
  const percent = percentGood * 100;
  const inherited = (figureIn: (asset: Valuation) => Figure) =>
    shown(figureIn(valuation), print.asRead) + ownMark(figureIn(own));
  return {
    age: print.asRead(age) + ownMark(own.effectiveAgeYears),
    life: inherited(({ asset }) => asset.usefulLifeYears),
    salvage: hasSalvage ? inherited(({ salvagePercent }) => salvagePercent) : '',
    percentGood: print.fixed(
      percent,
      fewestDecimals(2, (count) => percent === 0 || leavesLine(line, toDecimals(percent, count) / percent)),
    ),
    functional: inherited(({ functionalPercent }) => functionalPercent),
    economic: inherited(({ economicPercent }) => economicPercent),
  };
}

/** For a line that has a value. */
export function scheduleEntry(line: AssetLine, subject: ProjectSubject): ScheduleEntry {
  const { project, locale } = subject;
  const { print } = locale;
  const { own } = line;
  const { condition } = resolvedOf(line).asset;
  const isInspected = wasInspected(project, own);
  const assumed = isInspected && !isConditionAssumed(own) ? '' : MARKS.assumed;
  const inputs: Inputs = {
    costNew: shown(unitCostNew(line), print.cents),
    condition: condition ? optionWord(ASSET_FIELDS.condition, condition, locale) + assumed : '',
    bookValue: shown(own.bookValue, print.money),
  };
  if (isValuedByClass(line))
    Object.assign(inputs, costInputs(line, locale), depreciationInputs(line, locale));
  return {
    tag: own.tag.trim(),
    title: reportTitle({ valuation: own, locale }) + (isInspected ? '' : `\u00a0${MARKS.notInspected}`),
    details: detailsOf(own, locale),
    results: [
      print.asRead(quantityOf(line), 'amount'),
      ...valuesStated(subject).map(({ key }) => valueText(line[key]!, subject)),
    ],
    inputs,
    note: notesOf(line, subject)
      .map(({ label, text }) => `${label}: ${text}`)
      .join(' · '),
  };
}
