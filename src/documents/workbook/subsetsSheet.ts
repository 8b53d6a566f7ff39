import type { Appraisal } from '../../core/appraise';
import { averageOf, combinations, distanceFrom, EQUAL_MEANS } from '../../core/average';
import { COEFFICIENTS } from '../../core/coefficients';
import type { MethodId } from '../../core/methods';
import { median } from '../../core/statistics/summary';
import { methodName } from '../../locales/names';
import { onlyIf } from './formulas';
import { columnLetter, formulaCell, Grid, headerCells, spanningCell, textCell, type GridCell } from './grid';
import type { WorkbookContext } from './inputsSheet';

const [VALUE_ROW, HAS_VALUE_ROW, VALUE_OR_ZERO_ROW] = [5, 6, 7];
const [COUNT, MEDIAN, LARGEST, BEST_SCORE, LOWEST_MEAN, WINNER] = [10, 11, 12, 13, 14, 15].map(
  (row) => `$B$${row}`,
);
const FIRST_ROW = 18;

/** Every group of the ticked methods, largest first, with the figures that its formulas will give. */
function foundByApp(appraisal: Appraisal) {
  const { selected, pool, recommendation } = appraisal;
  const middle = pool.length ? median(pool.map(({ value }) => value)) : null;
  const largest = recommendation && recommendation.rule !== 'medianPair' ? recommendation.methods.length : 0;

  const groups = selected
    .flatMap((_, i) => combinations(selected, selected.length - i))
    .map((methods) => {
      const size = methods.length;
      const members = pool.filter(({ method }) => methods.includes(method));
      if (members.length < size) return { methods, mean: null, variation: null, agreeing: 0, score: null };
      const { average, variation } = averageOf(members);
      const agreeing =
        size >= Math.min(2, pool.length) && variation <= COEFFICIENTS.average.maxVariation ? size : 0;
      const distance = () =>
        size === 2
          ? distanceFrom(
              middle!,
              members.map(({ value }) => value),
            )
          : null;
      const score = largest === 0 ? distance() : agreeing === largest ? variation : null;
      return { methods, mean: average, variation, agreeing, score };
    });
  const winnerIndex = groups.findIndex(({ methods }) => String(methods) === String(recommendation?.methods));
  return { groups, middle, largest, winnerIndex, winner: groups[winnerIndex] };
}

/** The search for the recommended methods, with each group as a mask of ones and zeros. */
export function subsetsSheet(
  valueCells: Map<MethodId, string>,
  { valuation, appraisal, locale, constants }: WorkbookContext,
) {
  const { t } = locale;
  const { selected, results, pool, recommendation } = appraisal;
  const { groups, middle, largest, winnerIndex, winner } = foundByApp(appraisal);

  const lastLetter = columnLetter(selected.length);
  const letters = [1, 2, 3, 4, 5, 6, 7].map((offset) => columnLetter(selected.length + offset));
  const down = (letter: string) => `${letter}${FIRST_ROW}:${letter}${FIRST_ROW + groups.length - 1}`;
  const across = (row: number) => `$B$${row}:$${lastLetter}$${row}`;
  const [, , , agreeingColumn, scoreColumn, tiedColumn, chosenColumn] = letters.map(down);
  const values = across(VALUE_OR_ZERO_ROW);

  const grid = new Grid(t('workbook.subsets'), [30, ...selected.map(() => 23), 14, 23, 16, 16, 20, 23, 12]);
  const addPerMethod = (
    label: string,
    cellOf: (letter: string, method: MethodId, value: number | null) => GridCell,
  ) =>
    grid.add(
      textCell(label),
      ...selected.map((method, j) => cellOf(columnLetter(j + 1), method, results[method].value)),
    );
  const names = selected.map((method) => methodName(method, valuation.params, locale));
  const ifAnyValue = (expression: string) => onlyIf(`${COUNT}>0`, expression);

  grid.add(spanningCell(t('results.recommendedAverage'), 'title'));
  grid.add(spanningCell(t('workbook.subsetsLegend'), 'quiet'));
  grid.add();
  grid.add(...headerCells([t('report.method'), ...names]));
  addPerMethod(t('step.value'), (_, method, value) => formulaCell(valueCells.get(method)!, value, 'money'));
  addPerMethod(t('workbook.hasValue'), (letter, _, value) =>
    formulaCell(`COUNT(${letter}${VALUE_ROW})`, Number(value !== null)),
  );
  addPerMethod(t('workbook.valueOrZero'), (letter, _, value) =>
    formulaCell(`N(${letter}${VALUE_ROW})`, value ?? 0, 'money'),
  );
  const recommendedRow = addPerMethod(t('results.recommended'), (letter, method) =>
    formulaCell(
      `IF(${COUNT}>0,INDEX(${down(letter)},${WINNER}),0)`,
      recommendation?.methods.includes(method) ? 1 : 0,
      'figure',
      'amount',
    ),
  );
  grid.add();
  grid.add(textCell(t('workbook.valued')), formulaCell(`COUNT(${across(VALUE_ROW)})`, pool.length));
  grid.add(
    textCell(t('workbook.median')),
    formulaCell(ifAnyValue(`MEDIAN(${across(VALUE_ROW)})`), middle, 'money'),
  );
  grid.add(textCell(t('workbook.largestGroup')), formulaCell(`MAX(${agreeingColumn})`, largest));
  grid.add(
    textCell(t('workbook.bestScore')),
    formulaCell(ifAnyValue(`MIN(${scoreColumn})`), winner?.score, 'factor'),
  );
  grid.add(
    textCell(t('workbook.lowestMean')),
    formulaCell(ifAnyValue(`MIN(${tiedColumn})`), winner?.mean, 'money'),
  );
  grid.add(
    textCell(t('workbook.winner'), 'strong'),
    formulaCell(ifAnyValue(`MATCH(1,${chosenColumn},0)`), winner && winnerIndex + 1, 'figure', 'amount'),
  );
  grid.add();

  const headings = (['members', 'mean', 'variation', 'agreeing', 'score', 'tiedMean', 'chosen'] as const).map(
    (key) => t(`workbook.${key}`),
  );
  grid.headingRow = grid.add(...headerCells([t('workbook.group'), ...names, ...headings]));
  groups.forEach((group, i) => {
    const [size, mean, variation, agreeing, score, tied] = letters.map((letter) => `${letter}${grid.next}`);
    const mask = `B${grid.next}:${lastLetter}${grid.next}`;
    const rounded = (expression: string) => `ROUND(${expression},${constants.comparedDecimals})`;
    const deviation = `SQRT(SUMPRODUCT(${mask},(${values}-${mean})^2)/(${size}-1))`;
    const distance = rounded(`SUMPRODUCT(${mask},ABS(${values}-${MEDIAN}))/${MEDIAN}`);
    const tiedMean = group.score !== null && group.score === winner?.score ? group.mean : null;
    const isChosen = tiedMean !== null && tiedMean * (1 - EQUAL_MEANS) <= winner!.mean!;
    grid.add(
      { value: i + 1, format: 'text', look: 'quiet' },
      ...selected.map((method): GridCell => {
        const isMember = group.methods.includes(method);
        return { value: Number(isMember), format: 'figure', look: isMember ? 'section' : 'quiet' };
      }),
      formulaCell(`SUM(${mask})`, group.methods.length),
      formulaCell(
        onlyIf(
          `SUMPRODUCT(${mask},${across(HAS_VALUE_ROW)})=${size}`,
          `SUMPRODUCT(${mask},${values})/${size}`,
        ),
        group.mean,
        'money',
      ),
      formulaCell(
        onlyIf(`ISNUMBER(${mean})`, `IF(OR(${size}=1,${mean}=0),0,${rounded(`${deviation}/${mean}`)})`),
        group.variation,
        'percent',
      ),
      formulaCell(
        `IF(AND(ISNUMBER(${variation}),${variation}<=${constants.maxVariation},${size}>=MIN(2,${COUNT})),${size},0)`,
        group.agreeing,
      ),
      formulaCell(
        `IF(${LARGEST}>0,${onlyIf(`${agreeing}=${LARGEST}`, variation!)},${onlyIf(`AND(${size}=2,ISNUMBER(${mean}))`, distance)})`,
        group.score,
        'factor',
      ),
      formulaCell(onlyIf(`AND(ISNUMBER(${score}),${score}=${BEST_SCORE})`, mean!), tiedMean, 'money'),
      formulaCell(
        `IF(ISNUMBER(${tied}),IF(${tied}*(1-${EQUAL_MEANS})<=${LOWEST_MEAN},1,0),0)`,
        Number(isChosen),
      ),
    );
  });
  return {
    grid,
    recommendedCells: selected.map((_, j) => grid.reference(`${columnLetter(j + 1)}${recommendedRow}`)),
  };
}
