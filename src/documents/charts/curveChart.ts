import { depreciationAge, USEFUL_LIFE } from '../../core/age';
import { COEFFICIENTS } from '../../core/coefficients';
import { evaluate } from '../../core/formulas/evaluate';
import { partsOf, type Step } from '../../core/formulas/expression';
import { METHODS, type MethodId } from '../../core/methods';
import { CURVES, type CurveId } from '../../core/methods/curves';
import { stepsOfCurve } from '../../core/methods/percentGood';
import { isReason } from '../../core/reasons';
import { toDecimals } from '../../core/rounding';
import type { Valuation } from '../../core/valuation';
import type { Locale } from '../../locales/locale';
import { AGE_SIGN, ageAxes, ageText } from './ageAxes';
import type { Chart, Line, Sign } from './chart';

const SIGNS: Sign[] = [
  { form: 'disc', size: 9, colour: 'blue' },
  { form: 'square', size: 8, colour: 'text', isHollow: true },
  { form: 'diamond', size: 8, colour: 'plum' },
  { form: 'disc', size: 9, colour: 'teal', isHollow: true },
  { form: 'square', size: 8, colour: 'secondary' },
  { form: 'diamond', size: 8, colour: 'blue', isHollow: true },
];

/** In shares of the useful life. */
const SIGNS_AT = { starts: [0.1, 0.4, 0.7], stagger: 0.3, clearOfToday: 0.04 };

const SEGMENTS = 24;
const INSTANT = 1e-9;

/** The ages on each side of a drop, where a curve takes a factor from bands of age. */
const dropsOf = (g: Step): number[] =>
  partsOf('lookup', [g])
    .flatMap(({ table, isBanded }) => (isBanded ? Object.keys(COEFFICIENTS.tables[table]).map(Number) : []))
    .flatMap((age) => [age, age + INSTANT]);

/** The curves that these methods depreciate by, each once, with today's percent good where it can be told. */
function curvesOf(valuation: Valuation, methods: readonly MethodId[]) {
  const chosen = methods.flatMap((method) => METHODS[method].depreciationIn?.(valuation)?.curve ?? []);
  return [...new Set<CurveId>(chosen)].flatMap((id) => {
    const { g } = stepsOfCurve(CURVES[id]);
    const today = evaluate(g, valuation);
    const at = (age: number) => evaluate(g, { ...valuation, effectiveAgeYears: age }) as number;
    return isReason(today) ? [] : { id, today, at, drops: dropsOf(g) };
  });
}

/** Percent good from new to the end of the useful life, or to today if that is later. Null without a curve. */
export function curveChart(valuation: Valuation, methods: readonly MethodId[], locale: Locale): Chart | null {
  const curves = curvesOf(valuation, methods);
  if (curves.length === 0) return null;
  const { t, print } = locale;
  const subjectAge = depreciationAge(valuation) as number;
  const life = evaluate(USEFUL_LIFE, valuation) as number;
  const oldest = Math.max(life, subjectAge);
  const { axes, placeOf } = ageAxes({ oldest, highest: 100, subjectAge }, locale);
  const evenAges = Array.from({ length: SEGMENTS }, (_, i) => (oldest * i) / SEGMENTS);
  // Curves run close together, so each carries its sign at ages of its own, where none can be taken for today's.
  const signAges = (curve: number) =>
    curves.length === 1
      ? [subjectAge]
      : SIGNS_AT.starts
          .map((start) => life * (start + (SIGNS_AT.stagger * curve) / curves.length))
          .filter((age) => Math.abs(age - subjectAge) > SIGNS_AT.clearOfToday * life);

  const drawn = curves.map(({ id, today, at, drops }, i) => {
    const sign = SIGNS[i % SIGNS.length]!;
    const placeAt = (age: number) => placeOf(age, 100 * at(age));
    const ages = new Set([...evenAges, life, subjectAge, ...drops.filter((age) => age < oldest)]);
    const places = [...ages].sort((a, b) => a - b).map(placeAt);
    return {
      lines: places.slice(1).map((to, j): Line => ({ from: places[j]!, to, colour: sign.colour, weight: 2 })),
      marks: signAges(i).map((age) => ({ ...placeAt(age), sign })),
      entry: {
        sign,
        text: t('chart.curve.today', { curve: t(`method.${id}`), percent: print.percent(today, 1) }),
      },
    };
  });
  const ageName = valuation.effectiveAgeYears === null ? 'age' : 'effectiveAge';
  const key = [
    ...drawn.map(({ entry }) => entry),
    { sign: AGE_SIGN, text: t(`chart.curve.${ageName}`, { age: ageText(subjectAge, locale) }) },
  ];
  const notes = [
    curves.some(({ at }) => toDecimals(at(0), 3) < 1) && t('chart.curve.sameCondition'),
    (valuation.functionalPercent || valuation.economicPercent) && t('chart.curve.beforeObsolescence'),
  ];

  return {
    title: t('chart.curve.title'),
    measure: t('chart.curve.measure'),
    alternative: [
      t('chart.curve.span', { life: ageText(life, locale) }),
      ...key.map(({ text }) => text),
    ].join('. '),
    plot: {
      ...axes,
      lines: [...axes.lines, ...drawn.flatMap(({ lines }) => lines)],
      marks: drawn.flatMap(({ marks }) => marks),
    },
    key,
    note: notes.filter(Boolean).join(' ') || null,
  };
}
