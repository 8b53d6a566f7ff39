import { yearOf } from '../../../core/days';
import { anyOf, LONGEST_PHRASE, wordsOf } from '../words';
import type { FoundSeries, Run } from './types';

type Points = FoundSeries['points'];

const CHANGE = anyOf('var variac\\w+ variation changes? percent\\w* per_cent porcent\\w+ pct pch incidencia');
/** These also turn up in the names of true indices. */
const PERHAPS_CHANGE = anyOf(
  'infla\\w+ rates? tasas? taxas? growth crecimiento acumulad\\w+ interanual yoy mom pc',
);
const BOTH = anyOf('(?:indices?|index|indexes)_(?:y|e|and)');
const NO_PRICE = anyOf('ponderac\\w+ ponderador weights? tipo_de_cambio exchange_rate');

const saysChange = (text: string) =>
  text.length <= LONGEST_PHRASE && (/(?<!\d ?)%/.test(text) || CHANGE.test(wordsOf(text)));

/** Prices hardly ever lose a fifth from one period to the next, while their rate of change often does. */
const STEEP_FALL = 0.8;
/** An index is based at 100 or so, and few rates of change come near that. */
const LEAST_LEVEL = 50;

const shareOfFalls = (points: Points) =>
  points.filter(({ value }, i) => i > 0 && value < points[i - 1]!.value * STEEP_FALL).length / points.length;

/** Whether a run holds percentage changes, by its own headings or else by how its figures move. */
export function isChange({ labels, titles, entries }: Run, sheet: string, all: Points): boolean {
  if (all.filter(({ value }) => value < 0).length > all.length / 50) return true;
  if (entries.filter(({ cell }) => cell.text.includes('%')).length > entries.length / 2) return true;
  if (labels.some((label) => saysChange(label) && !BOTH.test(wordsOf(label)))) return true;
  const points = all.filter(({ value }) => value > 0);
  const isLow = points.every(({ value }) => value < LEAST_LEVEL);
  const falls = shareOfFalls(points);
  const isSuspect = [...labels, ...titles, sheet].some(
    (text) => saysChange(text) || PERHAPS_CHANGE.test(wordsOf(text)),
  );
  return isSuspect ? isLow || falls > 0.04 : falls > (isLow ? 0.1 : 0.25);
}

/** Whether a run is only a code, a line number, a weight, or its own period over again. */
export function isIncidental({ name }: Run, points: Points): boolean {
  const first = points[0]!.value;
  const isCounting = (step: number) => points.every(({ value }, i) => value === first + i * step);
  return (
    NO_PRICE.test(wordsOf(name)) ||
    (points.length > 1 && isCounting(0)) ||
    (isCounting(1) && first <= 1) ||
    (isCounting(-1) && first <= points.length) ||
    points.every(({ period, value }) => value === yearOf(period) || value === Number(period.slice(5)))
  );
}
