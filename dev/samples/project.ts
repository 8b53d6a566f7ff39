import { withAsset, withParams } from '../../src/core/edits';
import type { Asset } from '../../src/core/fields/asset';
import { blankOf } from '../../src/core/fields/field';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { blankAsset, blankProject, withNewAssets } from '../../src/core/projects/edits';
import { CLASS_FIELDS, SERIES_FIELDS, type AssetClass, type Project } from '../../src/core/projects/project';
import { sum } from '../../src/core/statistics/summary';
import type { Valuation } from '../../src/core/valuation';
import { SAMPLE_APPRAISER, seededRandom } from './valuations';

// Every name and figure here is invented.

const NOW = { today: '2026-11-03', instant: '2026-11-03T15:30:00.000Z' };
const FIRST_YEAR = 2010;

interface Kind extends Pick<AssetClass, 'id' | 'name' | 'depreciation' | 'salvagePercent'> {
  usefulLifeYears: number;
  type: Asset['type'];
  places: string[];
  /** Each with what a new one costs. */
  goods: Record<string, number>;
}

const KINDS: Kind[] = [
  {
    id: 'machinery',
    name: 'Machinery',
    depreciation: 'helio',
    usefulLifeYears: 20,
    salvagePercent: 10,
    type: 'machine',
    places: ['Bay 1', 'Bay 2'],
    goods: { 'CNC lathe': 1_480_000, 'Milling machine': 720_000, 'Press brake': 940_000, 'Band saw': 96_000 },
  },
  {
    id: 'plant',
    name: 'Plant services',
    depreciation: 'ross',
    usefulLifeYears: 18,
    salvagePercent: 10,
    type: 'equipment',
    places: ['Bay 2', 'Utilities room'],
    goods: { 'Screw compressor': 260_000, 'Diesel generator': 890_000, 'Overhead crane': 610_000 },
  },
  {
    id: 'vehicles',
    name: 'Vehicles',
    depreciation: 'helio',
    usefulLifeYears: 15,
    salvagePercent: 10,
    type: 'vehicle',
    places: ['Yard'],
    goods: { 'Pickup truck': 620_000, 'Flatbed truck': 1_150_000, Forklift: 540_000 },
  },
  {
    id: 'computers',
    name: 'Computers',
    depreciation: 'straightLine',
    usefulLifeYears: 5,
    salvagePercent: 0,
    type: 'equipment',
    places: ['Office', 'Design room'],
    goods: { Laptop: 24_000, 'CAD workstation': 58_000, 'Laser printer': 9_500 },
  },
  {
    id: 'furniture',
    name: 'Furniture',
    depreciation: 'straightLine',
    usefulLifeYears: 10,
    salvagePercent: 5,
    type: 'equipment',
    places: ['Office', 'Store'],
    goods: { Desk: 6_800, 'Office chair': 2_900, 'Steel shelving': 4_200, Workbench: 11_500 },
  },
];

/** By month, up to September 2026. */
const PRODUCER_PRICES = {
  ...blankOf(SERIES_FIELDS),
  id: 'producer-prices',
  name: 'Producer prices',
  source: 'Invented for this sample',
  points: Array.from({ length: (2026 - FIRST_YEAR) * 12 + 9 }, (_, month) => ({
    period: new Date(Date.UTC(FIRST_YEAR, month)).toISOString().slice(0, 7),
    value: Math.round(7200 * 1.0033 ** month) / 100,
  })),
};

function sampleAsset(project: Project, place: number, random: () => number): Valuation {
  const anyOf = <Item>(items: readonly Item[]) => items[Math.floor(random() * items.length)]!;
  const { id: classId, name, type, places, goods, usefulLifeYears } = KINDS[place % KINDS.length]!;
  const [title, newValue] = anyOf(Object.entries(goods));
  const age = 1 + Math.floor(random() * usefulLifeYears * 0.75);
  const asset = withAsset(withAsset(blankAsset(`${project.id}-${place + 1}`, NOW, project), { type }), {
    serial: classId === 'furniture' ? '' : `DEMO${String(place + 1).padStart(6, '0')}`,
    acquisitionDate: new Date(Date.UTC(2026 - age, 0, 1 + random() * 364)).toISOString().slice(0, 10),
    location: anyOf(places),
    condition: anyOf([2, 2, 2, 3, 3, 4] as const),
  });
  const historicalCost = Math.round((newValue * (0.85 + 0.3 * random())) / 1.04 ** age / 10) * 10;
  const quantity = classId === 'furniture' ? anyOf([1, 2, 6, 12]) : 1;
  return {
    ...withParams(asset, 'indexation', { historicalCost }),
    title,
    classId,
    tag: `${name[0]}-${String(Math.floor(place / KINDS.length) + 1).padStart(4, '0')}`,
    quantity,
    bookValue: Math.round(historicalCost * quantity * Math.max(0, 1 - age / Math.min(10, usefulLifeYears))),
    sighting: 'found',
  };
}

/** A draft of five classes, ready to complete, whose assets are all valued by their indexed costs. */
export function sampleProject(count: number): Project {
  const project: Project = {
    ...blankProject('sample-plant', NOW, { currency: 'MXN', roundingMode: 'auto' }),
    title: 'Metalworking plant',
    reportNumber: '2026-0151',
    client: 'Banco del Altiplano',
    owner: 'Manufacturas El Mezquite',
    purpose: 'Loan collateral',
    basisOfValue: 'market',
    premise: 'inUse',
    inspection: 'inspected',
    inspectionDate: '2026-11-02',
    inspectedBy: SAMPLE_APPRAISER.appraiserName,
    orderlyPercent: 75,
    forcedPercent: 55,
    indexSeries: [PRODUCER_PRICES],
    classes: KINDS.map(({ type, places, goods, ...own }) => ({
      ...blankOf(CLASS_FIELDS),
      ...own,
      indexSeriesId: PRODUCER_PRICES.id,
    })),
  };
  const random = seededRandom(1);
  return withNewAssets(
    project,
    Array.from({ length: count }, (_, place) => sampleAsset(project, place, random)),
  );
}

const WALKED = ['Yard', 'Office', 'Design room', 'Store'];

/** The plant part-way through its site visit. What has not been seen takes its class's assumed condition. */
export function plantUnderWay(): Project {
  const project = sampleProject(120);
  function asFarAsSeen(asset: Valuation, place: number): Valuation {
    const unseen = withAsset(asset, { condition: null });
    if (!WALKED.includes(asset.asset.location)) return { ...unseen, sighting: 'unchecked' };
    if (place % 40 === 13) return { ...unseen, sighting: 'missing' };
    return place === 7 ? { ...unseen, sighting: 'excluded', exclusionReason: 'Leased' } : asset;
  }
  return {
    ...project,
    classes: project.classes.map((one) => ({ ...one, condition: 2 })),
    assets: assetListOf(allAssets(project.assets).map(asFarAsSeen)),
  };
}

/** A project's assets as its client would list them: under a title, each line with its whole cost, over a total. */
export function clientsRegisterOf({ owner, classes, assets }: Project): string {
  const costOf = ({ params, quantity }: Valuation) =>
    Number(params.indexation.historicalCost) * Number(quantity);
  return [
    [`${owner}: fixed assets`],
    ['Asset no.', 'Description', 'Category', 'Location', 'Qty', 'Acquired', 'Cost'],
    ...allAssets(assets).map((own) => [
      own.tag,
      own.title,
      classes.find(({ id }) => id === own.classId)!.name,
      own.asset.location,
      own.quantity,
      own.asset.acquisitionDate,
      `"${costOf(own).toLocaleString('en', { minimumFractionDigits: 2 })}"`,
    ]),
    ['', 'Total', '', '', '', '', sum(allAssets(assets).map(costOf))],
  ].join('\n');
}
