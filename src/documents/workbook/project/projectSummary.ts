import { shareFieldOf } from '../../../core/liquidation';
import { allAssets } from '../../../core/projects/assetList';
import { PROJECT_FIELDS } from '../../../core/projects/project';
import { coverageOf } from '../../../core/projects/reconciliation';
import { totalsOf } from '../../../core/projects/totals';
import type { Appraiser } from '../../../core/settings';
import { splitTitle } from '../../../core/titleMarks';
import type { Valuation } from '../../../core/valuation';
import { className } from '../../../locales/describeProject';
import { statedText } from '../../../locales/describeStatements';
import { titleOf } from '../../../locales/names';
import { appraiserFacts, engagementFacts, stated } from '../../facts';
import { enteredCell } from '../fieldCells';
import { NO_FIGURE, onlyIf, quoted } from '../formulas';
import { formulaCell, Grid, spanningCell, textCell, type GridCell } from '../grid';
import { ownKey, type AssetsContext } from './assetRow';
import type { Places } from './places';
import { subtotalCells, subtotalHeadings, SUBTOTALS } from './subtotals';

interface Group {
  name: string;
  assets: Valuation[];
  where: Parameters<typeof subtotalCells>[1];
}

function classGroups({ project, locale }: AssetsContext): Group[] {
  const groups = new Map(
    project.classes.map((one, i): [string | null, Group] => [
      one.id,
      { name: className(one, locale), assets: [], where: [ownKey('class'), i + 1] },
    ]),
  );
  const without: Group = { name: className(null, locale), assets: [], where: ['classRow', NO_FIGURE] };
  for (const asset of allAssets(project.assets)) (groups.get(asset.classId) ?? without).assets.push(asset);
  return [...groups.values(), ...(without.assets.length > 0 ? [without] : [])];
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
  const { status, premise } = project;
  const grid = new Grid(t('workbook.summary'), [48, 28, 14, 22, 22, 22, 22]);
  grid.add(spanningCell(titleOf({ title: splitTitle(project.title).name }, locale), 'title'));
  grid.add(
    spanningCell(`${t('report.title')} · ${t(`status.${status}`)}`, status === 'draft' ? 'caution' : 'quiet'),
  );
  grid.add();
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
