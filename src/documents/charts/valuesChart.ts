import { appraise } from '../../core/appraise';
import { toDecimals } from '../../core/rounding';
import type { Valuation } from '../../core/valuation';
import { finalValueText } from '../../locales/describeOutcome';
import type { Locale } from '../../locales/locale';
import { methodName } from '../../locales/names';
import { DASH } from '../../locales/printNumber';
import { level, type Chart, type Label, type Line, type Sign } from './chart';

const AVERAGED: Sign = { form: 'disc', size: 11, colour: 'green' };
const LEFT_OUT: Sign = { form: 'disc', size: 11, colour: 'secondary', isHollow: true };
const FINAL: Sign = { form: 'upright', size: 16, colour: 'text' };

/** In points. A row has its name above its track. */
const ROW = { height: 42, name: 14, track: 33 };
const CENTRE = 0.5;
/** How far from the centre the farthest mark lies, as a share of the width. */
const SWING = 0.47;
/** The track reaches at least this share of the final value each way, so that close values look close. */
const LEAST_REACH = 0.2;
const MOST_PRINTED = 9.99;

function differenceText(value: number, finalValue: number, { print }: Locale): string {
  if (finalValue === 0) return DASH;
  const share = toDecimals(value / finalValue - 1, 3);
  if (share > MOST_PRINTED) return `>\u00a0${print.percent(MOST_PRINTED, 0)}`;
  return ['−', '', '+'][Math.sign(share) + 1] + print.percent(Math.abs(share), 1);
}

/** How far each method's value lies from the final one. Null where a lone method would only meet its own rounding. */
export function valuesChart(valuation: Valuation, locale: Locale): Chart | null {
  const appraisal = appraise(valuation);
  const { pool, averaged, finalValue } = appraisal;
  if (finalValue === null || pool.length < (valuation.adopted ? 1 : 2)) return null;
  const { t, print } = locale;
  const reach =
    Math.max(finalValue * LEAST_REACH, ...pool.map(({ value }) => Math.abs(value - finalValue))) || 1;
  const final = {
    sign: FINAL,
    text: t('chart.values.final', { value: finalValueText(valuation, appraisal, locale)! }),
  };
  const inAverage = { sign: AVERAGED, text: t('chart.values.averaged') };
  const leftOut = { sign: LEFT_OUT, text: t('chart.values.leftOut') };

  const rows = pool.map(({ method, value }, i) => ({
    value,
    name: methodName(method, valuation.params, locale),
    difference: differenceText(value, finalValue, locale),
    standing: averaged?.methods.includes(method) ? inAverage : leftOut,
    x: CENTRE + (SWING * (value - finalValue)) / reach,
    y: i * ROW.height + ROW.track,
    nameY: i * ROW.height + ROW.name,
  }));

  return {
    title: t('chart.values.title'),
    measure: t('chart.values.measure'),
    alternative: [
      final.text,
      ...rows.map(
        ({ name, value, difference, standing }) =>
          `${name}: ${print.cents(value)} (${difference}). ${standing.text}`,
      ),
    ].join('. '),
    plot: {
      height: rows.length * ROW.height,
      margin: { left: 0, right: 0 },
      lines: rows.flatMap(({ x, y, standing }): Line[] => [
        { ...level(y), colour: 'rule', weight: 1 },
        { ...level(y, CENTRE, x), colour: standing.sign.colour, weight: 3 },
      ]),
      marks: rows.flatMap(({ x, y, standing }) => [
        { x: CENTRE, y, sign: FINAL },
        { x, y, sign: standing.sign },
      ]),
      labels: rows.flatMap(({ name, difference, nameY }): Label[] => [
        { text: name, x: 0, y: nameY, anchor: 'start', colour: 'text' },
        { text: difference, x: 1, y: nameY, anchor: 'end', colour: 'text', isStrong: true },
      ]),
    },
    key: [final, ...[inAverage, leftOut].filter((entry) => rows.some(({ standing }) => standing === entry))],
    note: null,
  };
}
