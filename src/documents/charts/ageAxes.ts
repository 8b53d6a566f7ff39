import { CHART_LABEL } from '../../constants/tokens';
import { toDecimals } from '../../core/rounding';
import type { Locale } from '../../locales/locale';
import { inYears } from '../../locales/names';
import { level, upright, type Label, type Line, type Place, type Plot, type Sign } from './chart';

const TOP = 10;
const BASE = 170;
const LABEL_GAP = 8;
const MOST_STEPS = 5;

/** Stands in a key for the line at the subject's age. */
export const AGE_SIGN: Sign = { form: 'upright', size: 14, colour: 'subtitle' };

/** Round figures from 0 to the first that reaches the highest: 0, 5, 10 and 15 for 12. */
function ticksTo(highest: number): number[] {
  const reach = Math.max(highest, 1);
  const power = 10 ** Math.floor(Math.log10(reach / MOST_STEPS));
  const step = power * [1, 2, 5, 10].find((times) => times * power * MOST_STEPS >= reach)!;
  return Array.from({ length: Math.ceil(reach / step) + 1 }, (_, i) => i * step);
}

interface Extent {
  oldest: number;
  highest: number;
  subjectAge: number;
}

/** Axes from 0 for some figure against age, with a line at the subject's age. */
export function ageAxes({ oldest, highest, subjectAge }: Extent, { t, print }: Locale) {
  const [ages, figures] = [ticksTo(Math.max(oldest, subjectAge)), ticksTo(highest)];
  const [lastAge, lastFigure] = [ages[ages.length - 1]!, figures[figures.length - 1]!];
  const placeOf = (age: number, figure: number): Place => ({
    x: age / lastAge,
    y: BASE - ((BASE - TOP) * figure) / lastFigure,
  });
  const textOf = (tick: number) => print.significant(tick, 3);
  const beneath = (text: string, x: number, line: number): Label => ({
    text,
    x,
    y: BASE + line * CHART_LABEL.lineHeight,
    anchor: 'middle',
    colour: 'subtitle',
  });
  const widthOf = (tick: number) => textOf(tick).length * CHART_LABEL.digitWidth;

  const axes: Omit<Plot, 'marks'> = {
    height: BASE + 2.75 * CHART_LABEL.lineHeight,
    margin: {
      left: Math.max(...figures.map(widthOf)) + LABEL_GAP,
      right: Math.max(widthOf(lastAge) / 2, LABEL_GAP),
    },
    lines: [
      ...figures.map((figure): Line => ({
        ...level(placeOf(0, figure).y),
        colour: figure === 0 ? 'fieldBorder' : 'barLine',
        weight: 1,
      })),
      ...ages.map((age): Line => ({
        ...upright(age / lastAge, BASE, BASE + 4),
        colour: 'fieldBorder',
        weight: 1,
      })),
      { ...upright(subjectAge / lastAge, TOP, BASE), colour: AGE_SIGN.colour, weight: 1 },
    ],
    labels: [
      ...figures.map((figure): Label => ({
        ...placeOf(0, figure),
        text: textOf(figure),
        anchor: 'end',
        shift: -LABEL_GAP,
        colour: 'subtitle',
      })),
      ...ages.map((age) => beneath(textOf(age), age / lastAge, 1)),
      beneath(t('chart.age'), 0.5, 2.125),
    ],
  };
  return { axes, placeOf };
}

/** An age in words, to two decimals. */
export function ageText(age: number, locale: Locale): string {
  return locale.t('chart.years', inYears(toDecimals(age, 2), locale));
}
