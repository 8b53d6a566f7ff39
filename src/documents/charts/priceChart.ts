import { depreciationAge } from '../../core/age';
import { appraise } from '../../core/appraise';
import { evaluator } from '../../core/formulas/evaluate';
import type { MethodId } from '../../core/methods';
import { adjustmentGrid } from '../../core/methods/comparison';
import { MARKET_PRICE } from '../../core/methods/marketPrice';
import { isReason } from '../../core/reasons';
import type { Valuation } from '../../core/valuation';
import type { Locale } from '../../locales/locale';
import { counted } from '../../locales/names';
import { AGE_SIGN, ageAxes, ageText } from './ageAxes';
import type { Chart, Mark, Sign } from './chart';
import { gatherMarks } from './gatherMarks';

const ALIKE: Sign = { form: 'disc', size: 7, colour: 'blue' };
const UNLIKE: Sign = { form: 'disc', size: 9, colour: 'amber', isHollow: true };
const SUBJECT: Sign = { form: 'diamond', size: 15, colour: 'green', isHollow: true };

/** Up to this many rows are drawn over the subject, which then hides none. More would bury it. */
const FEW_ROWS = 20;

const MILLION = 1e6;

/** The comparables as a method took them. */
interface Evidence {
  prices: number[];
  ages: number[];
  subjectAge: number;
  unlike: boolean[];
}

const marketPrice = evaluator([MARKET_PRICE]);

const EVIDENCE: Partial<Record<MethodId, (valuation: Valuation) => Evidence | null>> = {
  regression(valuation) {
    const model = appraise(valuation).regression;
    return (
      model && { prices: model.prices, ages: model.columns[0]!, subjectAge: model.subject[0]!, unlike: [] }
    );
  },
  comparison(valuation) {
    const grid = adjustmentGrid(valuation);
    if (isReason(grid)) return null;
    return {
      prices: valuation.comparables.map((row) => marketPrice(valuation, row) as number),
      ages: valuation.comparables.map(({ ageYears }) => ageYears as number),
      subjectAge: depreciationAge(valuation) as number,
      unlike: grid.rows.map(({ isUnlike }) => isUnlike),
    };
  },
};

/** Each comparable's price against its age, with the subject at the method's value. Null until the rows can be used. */
export function priceChart(valuation: Valuation, method: MethodId, locale: Locale): Chart | null {
  const evidence = EVIDENCE[method]?.(valuation);
  if (!evidence) return null;
  const { t, print } = locale;
  const { currency, askingDiscountPercent, comparables } = valuation;
  const { prices, ages, subjectAge, unlike } = evidence;
  const { value } = appraise(valuation).results[method];

  const [oldest, dearest] = [Math.max(...ages), Math.max(...prices)];
  const highest = Math.max(dearest, value ?? 0);
  const unit = highest > MILLION ? MILLION : 1;
  const { axes, placeOf } = ageAxes({ oldest, highest: highest / unit, subjectAge }, locale);
  const markAt = (age: number, price: number, sign: Sign): Mark => {
    const { x, y } = placeOf(age, price / unit);
    return { x, y, sign };
  };
  const rows = gatherMarks(prices.map((price, i) => markAt(ages[i]!, price, unlike[i] ? UNLIKE : ALIKE)));
  const subject = value === null ? [] : [markAt(subjectAge, value, SUBJECT)];

  const money = (amount: number) => `${currency}\u00a0${print.cents(amount)}`;
  const leftOut = unlike.filter(Boolean).length;
  const used = prices.length - leftOut;
  const key = [
    used > 0 && { sign: ALIKE, text: t('chart.price.used', counted(used, locale)) },
    leftOut > 0 && { sign: UNLIKE, text: t('chart.price.unlike', counted(leftOut, locale)) },
    value !== null && { sign: SUBJECT, text: t('chart.price.subject', { value: money(value) }) },
    { sign: AGE_SIGN, text: t('chart.price.subjectAge', { age: ageText(subjectAge, locale) }) },
  ].filter((entry) => entry !== false);
  const spread = t('chart.price.spread', {
    count: prices.length,
    cheapest: money(Math.min(...prices)),
    dearest: money(dearest),
    youngest: print.short(Math.min(...ages), 2),
    oldest: ageText(oldest, locale),
  });
  const notes = [
    askingDiscountPercent && comparables.some(({ sold }) => !sold) && t('chart.price.discounted'),
    rows.length < prices.length && t('chart.price.gathered'),
  ];

  return {
    title: t('chart.price.title'),
    measure: t(unit === MILLION ? 'chart.price.inMillions' : 'chart.price.measure', { currency }),
    alternative: [spread, ...key.map(({ text }) => text)].join('. '),
    plot: { ...axes, marks: prices.length <= FEW_ROWS ? [...subject, ...rows] : [...rows, ...subject] },
    key,
    note: notes.filter(Boolean).join(' ') || null,
  };
}
