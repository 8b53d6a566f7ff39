import { SAMPLE_APPRAISER, seededRandom } from '../../dev/samples/valuations';
import { withAsset, withParams } from '../../src/core/edits';
import { blankOf } from '../../src/core/fields/field';
import { COST_LINE_FIELDS } from '../../src/core/fields/shared';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { blankAsset, withNewAssets } from '../../src/core/projects/edits';
import { CLASS_FIELDS, CURVE_PARAM_FIELDS, SERIES_FIELDS } from '../../src/core/projects/project';
import { projectSubjectOf } from '../../src/documents/projectFacts';
import { buildProjectReport } from '../../src/documents/report/project/buildProjectReport';
import { english, machineShop } from './cases';

export const reportJob = (project, locale = english, paperSize = 'letter') => ({
  ...projectSubjectOf(project, SAMPLE_APPRAISER, locale),
  paperSize,
  photos: new Map(),
});

export const projectReport = (...job) => buildProjectReport(reportJob(...job));

const published = (params = {}) => ({ ...blankOf(CURVE_PARAM_FIELDS), formula: 'published', ...params });
const CLASSES = [
  ['Maquinaria y equipo de producción', 'helio'],
  ['Equipo de transporte', 'ross', published()],
  ['Equipo de cómputo', 'straightLine'],
  ['Mobiliario y equipo de oficina', 'mex'],
  ['Herramientas', 'ross'],
  ['Moldes', 'mars'],
  ['Calderas', 'mex', published()],
  ['Subestaciones', 'mars', published({ interestPercent: 8 })],
  ['Grúas', 'helio', published({ maintenance: 10, workload: 15 })],
];
const TITLES = [
  'Torno paralelo',
  'Compresor de tornillo de 50 HP con secador',
  'CENTRO DE MAQUINADO VERTICAL CNC CON CAMBIADOR DE 24 HERRAMIENTAS',
  'Montacargas',
  'ESCRITORIO EJECUTIVO EN L',
  'Soldadora de microalambre',
];
const NOW = { instant: '2026-11-03T15:00:00.000Z', today: '2026-11-03' };

/** A plant's register in five classes. A varied one has a class for every curve, and assets with all kinds of figures of their own. */
export function plant(count, { seed = 1, isVaried = false, scale = 1, ...fields } = {}) {
  const random = seededRandom(seed);
  const between = (least, most) => least + Math.floor(random() * (most - least + 1));
  const oneOf = (...options) => options[between(0, options.length - 1)];
  const seldom = (value, usual = null) => (isVaried && random() < 0.15 ? value : usual);
  const amount = () => (between(200_000, 90_000_000) * scale) / 100;
  const yearly = {
    ...blankOf(SERIES_FIELDS),
    id: 'yearly',
    name: 'Inflación',
    source: 'Estimada',
    yearlyPercent: 4.3,
  };
  const indexSeries = [machineShop.indexSeries[0], yearly];
  const classes = CLASSES.slice(0, isVaried ? undefined : 5).map(
    ([name, depreciation, params = null], i) => ({
      ...blankOf(CLASS_FIELDS),
      id: `class-${i}`,
      name,
      depreciation,
      depreciationParams: params,
      usefulLifeYears: between(12, 30),
      salvagePercent: oneOf(0, 5, 10),
      condition: between(2, 3),
      indexSeriesId: indexSeries[isVaried ? i % 2 : 0].id,
      economicPercent: seldom(12.5),
      forcedPercent: seldom(40),
    }),
  );
  const project = {
    ...machineShop,
    title: 'Planta Apodaca',
    indexSeries,
    classes,
    assets: assetListOf([]),
    ...fields,
  };

  function assetAt(_, i) {
    const year = between(2010, 2025);
    const isUsed = seldom(true);
    const costLine = (currency) => ({
      ...blankOf(COST_LINE_FIELDS),
      label: 'Parte',
      amount: amount(),
      currency,
    });
    const sheet = withAsset(blankAsset(`asset-${i}`, NOW, project), {
      brand: oneOf('Haas', 'Atlas Copco', 'Miller', ''),
      serial: oneOf(`${between(1e6, 9e6)}`, ''),
      location: oneOf('Nave 1', 'Nave 2', 'Almacén de producto terminado', 'Oficinas'),
      acquisitionDate: oneOf(`${year}`, `${year}-03-15`, `${year}-07-01`, `${year}-10`),
      yearMade: isUsed && year - 4,
      usefulLifeYears: seldom(22.5),
      condition: oneOf(null, between(1, 5)),
    });
    const asset = {
      ...sheet,
      classId: classes[i % classes.length].id,
      tag: `AF-${String(i + 1).padStart(5, '0')}`,
      title: oneOf(...TITLES),
      quantity: seldom(2.5, oneOf(null, null, null, between(2, 40))),
      bookValue: amount(),
      sighting: oneOf('found', 'found', 'unchecked'),
      replacementValue: seldom(amount()),
      replacementCurrency: seldom('USD'),
      costLines: seldom([costLine(null), costLine('USD')], []),
      effectiveAgeYears: isUsed ? null : seldom(7.5),
      salvagePercent: seldom(oneOf(0, 15)),
      functionalPercent: seldom(20),
      orderlyPercent: seldom(90),
      ...(random() < 0.3 && seldom({ replacementValue: amount(), selectedMethods: ['mex', 'ross'] })),
      ...(random() < 0.3 &&
        seldom({ adopted: { value: amount(), reason: 'Oferta en firme', calculatedValue: null } })),
    };
    return withParams(
      withParams(asset, 'ross', seldom({ formula: 'published', heideckeState: 3.5 }, {})),
      'indexation',
      {
        historicalCost: amount(),
        boughtUsed: isUsed,
        conditionWhenBought: between(2, 3),
        ...seldom({ currency: 'USD', acquisitionIndex: 211.345, currentIndex: 305.7 }),
      },
    );
  }
  return withNewAssets(project, Array.from({ length: count }, assetAt));
}

export const withEachAsset = (project, change) => ({
  ...project,
  assets: assetListOf(allAssets(project.assets).map(change)),
});

export const PHOTO_FILE = 'photos/asset.jpg';

/** This many photos for each asset, all of one file. */
export const withPhotos = (project, length) =>
  withEachAsset(project, (asset) => ({
    ...asset,
    photos: Array.from({ length }, (_, i) => ({ id: `${asset.id}-${i}`, localUri: PHOTO_FILE, caption: '' })),
  }));
