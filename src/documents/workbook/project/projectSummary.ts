import { groupedBy } from '../../../core/groupedBy';
import { shareFieldOf } from '../../../core/liquidation';
import { allAssets } from '../../../core/projects/assetList';
import { PROJECT_FIELDS } from '../../../core/projects/project';
import { coverageOf } from '../../../core/projects/reconciliation';
import { termsFor } from '../../../core/projects/resolve';
import { totalsOf } from '../../../core/projects/totals';
import type { Appraiser } from '../../../core/settings';
import type { Valuation } from '../../../core/valuation';
import { className } from '../../../locales/describeProject';
import { statedText } from '../../../locales/describeStatements';
import { appraiserFacts, engagementFacts, stated } from '../../facts';
import { enteredCell } from '../fieldCells';
import { NO_FIGURE, onlyIf, quoted } from '../formulas';
import { formulaCell, spanningCell, textCell, type Grid, type GridCell } from '../grid';
import { headedSummary } from '../headedSummary';
import { ownKey, type AssetsContext } from './assetRow';
import type { Places } from './places';
import { subtotalCells, subtotalHeadings, SUBTOTALS } from './subtotals';

interface Group {
  name: string;
  assets: Valuation[];
  where: Parameters<typeof subtotalCells>[1];
}

function classGroups({ project, locale }: AssetsContext): Group[] {
  const byClass = groupedBy(
    allAssets(project.assets),
    ({ classId }) => termsFor(project, classId).assetClass.id,
  );
  const groups = project.classes.map((one, i): Group => ({
    name: className(one, locale),
    assets: byClass.get(one.id) ?? [],
    where: [ownKey('class'), i + 1],
  }));
  const without = byClass.get('');
  if (without)
    groups.push({ name: className(null, locale), assets: without, where: ['classRow', NO_FIGURE] });
  return groups;
}

/** Gives the row of the total. */
function addSubtotals(grid: Grid, heading: string, groups: Group[], context: AssetsContext): number {
  grid.add();
  grid.add(...subtotalHeadings(heading, context));
  for (const { name, assets, where } of groups)
    grid.add(textCell(name), ...subtotalCells(assets, where, grid.next, context));
  const totals = subtotalCells(allAssets(context.project.assets), null, grid.next, context);
  return grid.add(
    ...[textCell(context.locale.t('projects.total')), ...totals].map((cell): GridCell => ({
      ...cell,
      look: 'section',
    })),
  );
}

/** The three totals, with that of the basis of value as the headline. Gives a function that ties them to the row that adds them up. */
function addHeadline(grid: Grid, { project, locale: { t } }: AssetsContext) {
  const totals = totalsOf(project);
  const lines = (
    [
      ['total', t('projectWorkbook.totalValue'), undefined],
      ['orderlyTotal', t('basis.orderlyLiquidation'), 'orderlyPercent'],
      ['forcedTotal', t('basis.forcedLiquidation'), 'forcedPercent'],
    ] as const
  ).map(([key, label, share]) => {
    const isHeadline = share === shareFieldOf(project)?.key;
    const cell = formulaCell('', totals.valued > 0 && totals[key], 'money', isHeadline ? 'total' : 'amount');
    grid.add(textCell(`${label} (${project.currency})`, isHeadline ? 'total' : 'plain'), cell);
    return { key, cell };
  });
  return (row: number) => {
    for (const { key, cell } of lines)
      cell.formula = onlyIf(`${SUBTOTALS.assets}${row}>${SUBTOTALS.unvalued}${row}`, SUBTOTALS[key] + row);
  };
}

/** What the totals lack, and what stands outside them. */
function addCounts(grid: Grid, { project, locale: { t }, assets }: AssetsContext) {
  const totals = totalsOf(project);
  const look = totals.unvalued > 0 ? 'caution' : 'quiet';
  grid.add(
    textCell(t('projectWorkbook.count.unvalued'), look),
    formulaCell(
      `SUM(${assets.range('counted')})-COUNT(${assets.range('value')})`,
      totals.unvalued,
      'grouped',
      look,
    ),
  );
  for (const sighting of ['missing', 'excluded', 'unchecked'] as const)
    grid.add(
      textCell(t(`projectWorkbook.count.${sighting}`), 'quiet'),
      formulaCell(
        `COUNTIF(${assets.range('sighting')},${quoted(t(`sighting.${sighting}`))})`,
        totals[sighting],
        'grouped',
        'quiet',
      ),
    );
}

export function projectSummary(places: Places, appraiser: Appraiser, context: AssetsContext): Grid {
  const { project, locale } = context;
  const { t } = locale;
  const { premise } = project;
  const grid = headedSummary(project, [48, 28, 14, 22, 22, 22, 22], locale);
  const tieHeadline = addHeadline(grid, context);
  const date = enteredCell(PROJECT_FIELDS.valuationDate, project.valuationDate);
  grid.add(textCell(t('field.valuationDate')), formulaCell(context.inputs.date, date.value, date.format));
  addCounts(grid, context);
  tieHeadline(addSubtotals(grid, t('field.classId'), classGroups(context), context));
  const byPlace = places.groups.map((group, i): Group => ({ ...group, where: ['place', i + 1] }));
  if (byPlace.length > 0) addSubtotals(grid, t('field.location'), byPlace, context);

  const terms = stated([[t('field.premise'), premise && t(`premise.${premise}`)]]);
  for (const facts of [
    [...engagementFacts({ valuation: project, locale }, coverageOf(project).days), ...terms],
    appraiserFacts({ appraiser, locale }),
  ]) {
    if (facts.length > 0) grid.add();
    for (const { label, text } of facts) grid.add(textCell(label, 'quiet'), spanningCell(text));
  }
  grid.add();
  for (const note of [
    `${t('workbook.legend')} ${t('projectWorkbook.summaryLegend')}`,
    statedText('disclaimer', project, locale),
    t('report.madeWith'),
  ])
    grid.add(spanningCell(note, 'quiet'));
  return grid;
}
