import { coefficientOfVariation, mean, median } from '../../../core/statistics/summary';
import { readDigits } from '../../../locales/readNumber';
import type { GridLine, ShownCell } from '../grid/grid';
import { anyOf, wordsOf } from '../words';
import { isFigure, saysNothing } from './lines';

const SUM = '(?:sub)?tota(?:l|ls|les|is) s[uo]mas? sum suman s[uo]matori[ao]';
const MEAN = 'averages? avg mean promedios? prom medi[ao]s?';
const STATISTIC = `${MEAN} median mediana moda min minimum minimo max maximum
  maximo highest lowest deviation desviacion desvio stdev stddev std?_dev desv_est variance varianza count`;
const NAMES_A_SUM = anyOf(SUM);
const NAMES_A_MEAN = anyOf(MEAN);
const NAMES_A_TOTAL = anyOf(`${SUM} ${STATISTIC}`);
/** The words that a label may have and still be no more than a total. */
const OF_A_LABEL =
  anyOf(`${SUM} ${STATISTIC} grand? sub general geral overall global final weighted ponderad[ao]
  simple aritmetic[ao] std? dev desv est standard estandar padrao of the all de del la las los el d[ao]s? en in em
  prices? precios? precos? values? valor valores market mercado samples? muestras? amostras? comparables? listings?
  ofertas? units? unidades items? itens rows? registros page pagina usd mxn eur brl pesos`);
/** Under these headings, "Average", "Media" and "Max" describe the thing itself. */
const OF_GRADES =
  anyOf(`condition condicion condicao estado conservacion conservacao band grade gama trim version
  versao variant acabado size tamano tamanho porte segment segmento`);

/** The statistics that running sums do not give, by the word that opens their label. */
const OF_ALL_AMOUNTS: [RegExp, (amounts: number[]) => number][] = [
  [/^median/, median],
  [/^min/, (amounts) => amounts.reduce((a, b) => Math.min(a, b))],
  [/^max/, (amounts) => amounts.reduce((a, b) => Math.max(a, b))],
  [/^(?:std|sd|desv)/, (amounts) => coefficientOfVariation(amounts) * mean(amounts)],
];

/** A total may have been rounded to the unit. */
export const agree = (a: number, b: number): boolean => Math.abs(a - b) <= 0.5;

function amountIn(cell: ShownCell | undefined): number | null {
  if (!cell || cell.day || !isFigure(cell)) return null;
  if (cell.value !== undefined) return cell.value;
  if (/^\d{1,15}$/.test(cell.text)) return Number(cell.text);
  const reading = readDigits(/\d(?:.{0,30}\d)?/.exec(cell.text)?.[0] ?? '');
  return reading.status === 'read' ? reading.value : reading.status === 'ask' ? reading.choices[0] : null;
}

/** "2019 Ford" is a name, though it opens with a number. */
const NAME = /^(?:19|20)\d\d +[a-z]{3}|[a-z]{3} +[a-z]{3}/i;

const isWords = (cell: ShownCell | undefined) =>
  cell !== undefined && (isFigure(cell) ? NAME.test(cell.text) : !saysNothing(cell));

const isBareLabel = (words: string) => words.split(' ').every((word) => OF_A_LABEL.test(word));

/** How a line stands among the others. */
interface Standing {
  /** It has fewer filled cells than is usual. */
  isSparse: boolean;
  /** It is among the table's last few. */
  isClosing: boolean;
  isBeforeBreak: boolean;
}

/** Gives a test for totals, to be put to a table's lines in order. It takes those that fail it for records. */
export function totalsTest(headings: string[]) {
  const records: GridLine[] = [];
  let groupStart = 0;
  // A sparse line may be a subtotal that does not add up, which must not hide the next one.
  let afterSparse = 0;
  let wasTotal = false;
  let hasSubtotals = false;
  const tallies: { amounts: number[]; sums: number[]; counts: number[] }[] = [];

  /** A column's running sums, brought up to date only when a line calls for them. */
  function tallyOf(place: number) {
    const tally = (tallies[place] ??= { amounts: [], sums: [0], counts: [0] });
    for (let i = tally.sums.length - 1; i < records.length; i++) {
      const amount = amountIn(records[i]!.cells[place]);
      if (amount !== null) tally.amounts.push(amount);
      tally.sums.push(tally.sums[i]! + (amount ?? 0));
      tally.counts.push(tally.amounts.length);
    }
    return tally;
  }

  /** Whether a line's two largest figures are a statistic of its group, or of all the records above it. */
  function isBorneOut({ cells }: GridLine, label: string, { isSparse, isClosing }: Standing): boolean {
    const namesSum = NAMES_A_SUM.test(label);
    const largest = cells
      .flatMap((cell, place) => ({ place, amount: amountIn(cell) ?? 0 }))
      .filter(({ amount }) => amount > 0)
      .sort((a, b) => b.amount - a.amount)
      .slice(0, namesSum && isSparse ? 1 : 2);
    const isLabelled = NAMES_A_TOTAL.test(label);
    if (largest.length < (isLabelled || isSparse ? 1 : 2)) return false;
    // The more that speaks for a total, the fewer records it takes to rule out chance.
    const fewest =
      isSparse && (namesSum || hasSubtotals) ? 1 : isLabelled || (isSparse && label === '') ? 2 : 3;
    const named = isClosing ? OF_ALL_AMOUNTS.find(([words]) => words.test(label))?.[1] : undefined;

    return [groupStart, afterSparse, 0].some((start) => {
      const enough = start === groupStart ? fewest : Math.max(fewest, 2);
      const columns = largest.map(({ place, amount }) => {
        const { amounts, sums, counts } = tallyOf(place);
        const [sum, count] = [sums[records.length]! - sums[start]!, amounts.length - counts[start]!];
        return { amount, sum, count, above: () => amounts.slice(counts[start]) };
      });
      const allAre = (statistic: (column: (typeof columns)[number]) => number) =>
        columns.every((column) => column.count >= enough && agree(column.amount, statistic(column)));
      if (allAre(({ sum }) => sum)) return true;
      if (named) return allAre(({ above }) => named(above()));
      if (!allAre(({ sum, count }) => sum / count)) return false;
      if (isLabelled) return NAMES_A_MEAN.test(label);
      // A record that repeats those above it is their mean too.
      const mayBeMean = isClosing && (largest.length > 1 || label === '');
      return mayBeMean && !columns.every(({ amount, above }) => above().includes(amount));
    });
  }

  function isTotal(line: GridLine, standing: Standing): boolean {
    const place = line.cells.findIndex(isWords);
    const label = wordsOf(line.cells[place]?.text);
    if (!NAMES_A_TOTAL.test(label)) {
      const { isSparse, isClosing, isBeforeBreak } = standing;
      return (isSparse || isClosing || isBeforeBreak) && isBorneOut(line, label, standing);
    }
    const isGrade =
      !NAMES_A_SUM.test(label) && !label.includes(' ') && OF_GRADES.test(wordsOf(headings[place]));
    const saysNoMore = () => line.cells.filter(isWords).every((cell) => isBareLabel(wordsOf(cell!.text)));
    const isLabel = isBareLabel(label) && !isGrade && (standing.isSparse || saysNoMore());
    return isLabel || isBorneOut(line, label, standing);
  }

  return {
    startGroup() {
      groupStart = records.length;
    },
    isTotal(line: GridLine, standing: Standing): boolean {
      const followsTotal = wasTotal;
      wasTotal = isTotal(line, standing);
      if (wasTotal) return true;
      if (followsTotal) {
        groupStart = records.length;
        hasSubtotals = groupStart > 0;
      }
      records.push(line);
      if (standing.isSparse) afterSparse = records.length;
      return false;
    },
  };
}
