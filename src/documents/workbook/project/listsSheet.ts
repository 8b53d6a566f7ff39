import { lineOf } from '../../../core/projects/assetLine';
import type { Project } from '../../../core/projects/project';
import { LISTS, type ListName } from '../../../core/projects/reconciliation';
import { firstOf, NO_FIGURE, quoted } from '../formulas';
import { isAnyOf, type AssetColumn, type AssetsContext } from './assetRow';
import { assetsInOrder } from './rowOrder';
import { numberColumn, Table, type TableColumn } from './table';

const NAMES = Object.keys(LISTS) as ListName[];
/** An entry's key is its list's base plus its asset's number, so keys in order give list after list. */
const LIST_SPAN = 100_000;
const baseOf = (name: ListName) => (NAMES.indexOf(name) + 1) * LIST_SPAN;
/** For assets that the reader's changes add to a list. */
const SPARE_ROWS = 20;

/** Each list's assets, by their place on the Assets sheet. */
function listEntries(project: Project) {
  const lines = assetsInOrder(project).map((asset) => lineOf(project, asset));
  return NAMES.flatMap((name) => lines.flatMap((line, index) => (LISTS[name](line) ? { name, index } : [])));
}

/** The keys of an asset's entries, for the Assets sheet. */
export function listKeyColumns({ locale: { t }, assets: { cell } }: AssetsContext): AssetColumn[] {
  function testOf(name: ListName) {
    if (name === 'unregistered') return `${cell('inRegister')}<>1`;
    if (name === 'unvalued') return `${cell('value')}=${NO_FIGURE}`;
    return isAnyOf(cell('sighting'), [t(`sighting.${name}`)]);
  }
  const column = (key: 'listKey' | 'extraKey', names: ListName[]): AssetColumn => ({
    key,
    heading: t(`reconciliation.sheet.${key}`),
    look: 'quiet',
    formula: () =>
      firstOf(
        names.map((name) => [testOf(name), `${baseOf(name)}+${cell('number')}`]),
        '""',
      ),
    value(row) {
      const name = names.find((one) => LISTS[one](row));
      return name ? baseOf(name) + row.number : '';
    },
  });
  return [column('listKey', ['missing', 'excluded', 'unvalued']), column('extraKey', ['unregistered'])];
}

interface Entry {
  name: ListName;
  index: number;
  /** What a column of the Assets sheet holds for it. */
  ofAsset(key: string): unknown;
}

interface ListRow {
  number: number;
  entry: Entry | undefined;
}

/** The assets not found, excluded, not in the register and unvalued, by name and live from the Assets sheet. */
export function listsSheet({ project, locale: { t }, assets, taken }: AssetsContext): Table<ListRow> {
  const entries = listEntries(project);
  function rowAt(place: number): ListRow {
    const entry = entries[place];
    return { number: place + 1, entry: entry && { ...entry, ofAsset: assets.readerAt(entry.index) } };
  }
  const table = new Table(t('reconciliation.sheet.lists'), entries.length + SPARE_ROWS, rowAt, taken);
  const { cell } = table;
  const isIn = (name: ListName) => `${cell('key')}-MOD(${cell('key')},${LIST_SPAN})=${baseOf(name)}`;
  const ofAsset = (key: string) => assets.at(key, cell('assetRow'));

  /** A column that stays empty in the spare rows. */
  const filled = (
    column: Omit<TableColumn<ListRow>, 'value'>,
    formula: () => string,
    value: (entry: Entry) => unknown,
  ): TableColumn<ListRow> => ({
    ...column,
    formula: () => `IF(${cell('key')}="","",${formula()})`,
    value: ({ entry }) => (entry ? value(entry) : ''),
  });
  function copied(key: string) {
    const { heading, format, width } = assets.columns.find((column) => column.key === key)!;
    return filled(
      { key, heading, format, width },
      // An empty cell would otherwise be copied as 0.
      () => ofAsset(key) + (format === 'text' ? '&""' : ''),
      (entry) => entry.ofAsset(key),
    );
  }
  const reasons = new Map<ListName, string>([
    ['excluded', 'remark'],
    ['unvalued', 'lack'],
  ]);

  table.add(
    filled(
      { key: 'list', heading: t('reconciliation.sheet.list'), format: 'text', look: 'strong', width: 30 },
      () => firstOf(NAMES.map((name) => [isIn(name), quoted(t(`projectReport.list.${name}`))])),
      ({ name }) => t(`projectReport.list.${name}`),
    ),
    ...['tag', 'title', 'location', 'units', 'lineCost', 'costCurrency'].map(copied),
    filled(
      { key: 'reason', heading: t('field.reason'), format: 'text', width: 48 },
      () =>
        firstOf(
          [...reasons].map(([name, key]) => [isIn(name), `${ofAsset(key)}&""`]),
          '""',
        ),
      (entry) => (reasons.has(entry.name) ? entry.ofAsset(reasons.get(entry.name)!) : ''),
    ),
    {
      ...numberColumn(t('projectWorkbook.number'), ({ number }: ListRow) => number),
      opens: t('projectWorkbook.working'),
      width: 22,
    },
    {
      key: 'key',
      heading: t('reconciliation.sheet.listKey'),
      look: 'quiet',
      formula: () => `IFERROR(SMALL(${assets.range('listKey', 'extraKey')},${cell('number')}),"")`,
      value: ({ entry }) => (entry ? baseOf(entry.name) + entry.index + 1 : ''),
    },
    filled(
      { key: 'assetRow', heading: t('reconciliation.sheet.assetRow'), look: 'quiet' },
      () => assets.positionOf(`MOD(${cell('key')},${LIST_SPAN})`),
      ({ index }) => index + 1,
    ),
  );
  return table.finish(t('reconciliation.sheet.listsLegend'), 'list', 'reason');
}
