import { depreciationAge, USEFUL_LIFE } from '../../core/age';
import { evaluate } from '../../core/formulas/evaluate';
import { METHODS, type MethodId } from '../../core/methods';
import { CURVES, type CurveId } from '../../core/methods/curves';
import { stepsOfCurve } from '../../core/methods/percentGood';
import { isReason } from '../../core/reasons';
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

const SEGMENTS = 24;

/** The curves that these methods depreciate by, each once, with today's percent good where it can be told. */
function curvesOf(valuation: Valuation, methods: readonly MethodId[]) {
  const chosen = methods.flatMap((method) => METHODS[method].depreciationIn?.(valuation)?.curve ?? []);
  return [...new Set<CurveId>(chosen)].flatMap((id) => {
    const { g } = stepsOfCurve(CURVES[id]);
    const today = evaluate(g, valuation);
    const at = (age: number) => evaluate(g, { ...valuation, effectiveAgeYears: age }) as number;
    return isReason(today) ? [] : { id, today, at };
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
  const ages = [...new Set([...evenAges, life, subjectAge])].sort((a, b) => a - b);

  const drawn = curves.map(({ id, today, at }, i) => {
    const sign = SIGNS[i % SIGNS.length]!;
    const placeAt = (age: number) => placeOf(age, 100 * at(age));
    const places = ages.map(placeAt);
    // Curves run close together, so each carries its sign at ages of its own.
    const signAges =
      curves.length > 1
        ? [0, 1, 2].map((third) => (life * (third + (i + 0.5) / curves.length)) / 3.3)
        : [subjectAge];
    return {
      lines: places.slice(1).map((to, j): Line => ({ from: places[j]!, to, colour: sign.colour, weight: 2 })),
      marks: signAges.map((age) => ({ ...placeAt(age), sign })),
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
  const isObsolete = valuation.functionalPercent || valuation.economicPercent;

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
    note: isObsolete ? t('chart.curve.beforeObsolescence') : null,
  };
}
