import { yearOf } from '../../../core/days';
import { anyOf, LONGEST_PHRASE, wordsOf } from '../words';
import { INDEX } from './naming';
import type { FoundSeries, Run } from './types';

type Points = FoundSeries['points'];

const CHANGE = anyOf(
  'var variac\\w+ variation changes? percent\\w* per_cent porcent\\w+ pct pch rch incidencia',
);
/** These also turn up in the names of true indices. */
const PERHAPS_CHANGE = anyOf(
  'infla\\w+ rates? tasas? taxas? growth crecimiento acumulad\\w+ interanual yoy mom pc',
);
const BOTH = anyOf('(?:indices?|index|indexes)_(?:y|e|and)');
const NO_PRICE = anyOf('ponderac\\w+ ponderador weights? tipo_de_cambio exchange_rate');

const saysChange = (text: string) => /(?<!\d ?)%/.test(text) || CHANGE.test(wordsOf(text));

/** A heading may be a long path that ends in its unit, while a long note may say anything. */
const phrasesIn = (texts: string[]) =>
  texts.flatMap((text) => text.split(' > ')).filter(({ length }) => length <= LONGEST_PHRASE);

/** As "Variaciones mensuales" or "12-Month Percent Change" does. */
function announcesChanges(title: string): boolean {
  const words = wordsOf(title);
  return CHANGE.test(words.split(' ', 3).join(' ')) && !/ (?:y|e|and) /.test(words.split(INDEX)[0]! + ' ');
}

/** An index is based at 100 or so, and few rates of change come near that. */
const LEVELS = { low: 50, nearBase: 90 };

/** Prices seldom fall far from one period to the next, while their rate of change often does. */
function movesOf(points: Points) {
  const shareFallingTo = (ratio: number) =>
    points.filter(({ value }, i) => i > 0 && value < points[i - 1]!.value * ratio).length / points.length;
  return {
    top: points.reduce((most, { value }) => Math.max(most, value), 0),
    slips: shareFallingTo(points[0]!.period.includes('-') ? 0.97 : 0.9),
    plunges: shareFallingTo(0.8),
  };
}

/** Whether a run holds percentage changes. Its own headings settle it; the more its titles suggest it, the less its figures must. */
export function isChange({ labels, titles, entries }: Run, sheet: string, points: Points): boolean {
  const [own, shared] = [phrasesIn(labels), phrasesIn([...titles, sheet])];
  if (points.filter(({ value }) => value < 0).length > points.length / 50) return true;
  if (entries.filter(({ cell }) => cell.text.includes('%')).length > entries.length / 2) return true;
  if (own.some((label) => saysChange(label) && !BOTH.test(wordsOf(label)))) return true;

  const { top, slips, plunges } = movesOf(points.filter(({ value }) => value > 0));
  if (shared.some(announcesChanges)) return top < LEVELS.nearBase || slips > 0.02;
  const mention = (texts: string[], words: RegExp) => texts.some((text) => words.test(wordsOf(text)));
  const all = [...own, ...shared];
  if (
    all.some(saysChange) ||
    mention(own, PERHAPS_CHANGE) ||
    (mention(shared, PERHAPS_CHANGE) && !mention(own, INDEX))
  )
    return top < LEVELS.low || plunges > 0.04 || (top < LEVELS.nearBase && slips > 0.1);
  return plunges > 0.25 || (top < LEVELS.low && slips > 0.15);
}

/** Whether a run is only a code, a line number, a weight, or its own period over again. */
export function isIncidental({ name }: Run, points: Points): boolean {
  const first = points[0]!.value;
  const isCounting = (step: number) => points.every(({ value }, i) => value === first + i * step);
  return (
    NO_PRICE.test(wordsOf(name)) ||
    (points.length > 1 && first !== 100 && isCounting(0)) ||
    (isCounting(1) && first <= 1) ||
    (isCounting(-1) && first <= points.length) ||
    points.every(({ period, value }) => value === yearOf(period) || value === Number(period.slice(5)))
  );
}
