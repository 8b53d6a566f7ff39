import { seededRandom } from '../../dev/samples/valuations';
import { withAsset, withParams } from '../../src/core/edits';
import { blankOf } from '../../src/core/fields/field';
import { COST_LINE_FIELDS } from '../../src/core/fields/shared';
import { DEPRECIATIONS, NAMESAKES } from '../../src/core/methods/curves';
import { assetListOf } from '../../src/core/projects/assetList';
import { blankAsset, withNewAssets } from '../../src/core/projects/edits';
import { CLASS_FIELDS, CURVE_PARAM_FIELDS, SERIES_FIELDS } from '../../src/core/projects/project';
import { machineShop } from './cases';

const NAMES = ['*', 'A*', 'A?', 'Ab', 'Ab', '=1+1', '>0', '~', '007', '<b>&"', '_x0041_', ''];

const monthly = Array.from({ length: 210 }, (_, i) => ({
  period: `${2010 + Math.floor(i / 12)}-${String((i % 12) + 1).padStart(2, '0')}`,
  value: 70 + i * 0.37 + (i % 5),
}));
const yearly = Array.from({ length: 15 }, (_, i) => ({ period: String(2010 + i), value: 50 + i * i }));

const SERIES = [
  { points: monthly },
  { points: monthly.filter(({ period }, i) => period < '2025-06' && i % 7 && !period.startsWith('2014')) },
  { points: yearly.filter(({ period }) => period !== '2016').reverse() },
  { yearlyPercent: 4.5 },
  { yearlyPercent: 0 },
  { points: yearly, currency: 'USD', yearlyPercent: 9 },
  {},
  { points: [...yearly, ...monthly] },
  { points: [...yearly, yearly[3]] },
  { points: [...yearly, { period: '2025', value: null }] },
  { points: [{ period: '2027', value: 100 }], yearlyPercent: 3 },
].map((series, i) => ({ ...blankOf(SERIES_FIELDS), id: `series-${i}`, name: NAMES[i], ...series }));

/** A project with every curve, source and kind of series, awkward names, and here and there a figure that is lacking or wrong. */
export function seededProject(seed, count) {
  const random = seededRandom(seed);
  const pick = (options) => options[Math.floor(random() * options.length)];
  const mostly = (usual, ...odd) => (random() < 0.94 ? usual : pick(odd));
  const seldom = (...options) => (random() < 0.8 ? null : pick(options));
  const grade = () => pick([1, 2, 3, 4, 5]);
  const option = (key) => pick(CURVE_PARAM_FIELDS[key].options);
  const currency = () => mostly(seldom('MXN', 'USD'), 'EUR');
  const percentages = () => ({
    functionalPercent: mostly(seldom(0, 12.5), 100, 5),
    economicPercent: seldom(0, 30),
    orderlyPercent: seldom(100, 99.99, 60),
    forcedPercent: seldom(40, 33.3),
  });

  const curves = [
    ...DEPRECIATIONS.map((id) => [id, 'standard']),
    ...Object.keys(NAMESAKES).map((id) => [id, 'published']),
  ];
  const classes = [...curves, ...curves, [null, 'standard']].map(([depreciation, formula], i) => ({
    ...blankOf(CLASS_FIELDS),
    ...percentages(),
    id: `class-${i}`,
    name: pick(NAMES),
    usefulLifeYears: mostly(pick([7.5, 15, 30]), null, 0),
    salvagePercent: mostly(pick([0, 10, 12.5]), null, 51),
    condition: mostly(grade(), null),
    indexSeriesId: mostly(SERIES[(i + seed) % (i < curves.length ? 5 : SERIES.length)].id, null),
    depreciation,
    depreciationParams: {
      formula,
      conditionFactor: seldom(option('conditionFactor')),
      obsolescence: seldom(option('obsolescence')),
      heideckeState: seldom(option('heideckeState')),
      interestPercent: mostly(pick([0, 8, 12]), null),
      maintenance: mostly(option('maintenance'), null),
      workload: option('workload'),
    },
  }));
  const project = {
    ...machineShop,
    classes,
    indexSeries: SERIES,
    roundingMode: seed % 2 ? 'auto' : 'none',
    forcedPercent: pick([55, null]),
    basisOfValue: pick(['market', 'orderlyLiquidation']),
    assets: assetListOf([]),
  };

  function asset(_, i) {
    const year = 2008 + Math.floor(random() * 19);
    const acquired = mostly(pick([`${year}`, `${year}-0${pick([1, 5, 9])}`, `${year}-10-20`]), null);
    const blank = blankAsset(
      `asset-${i}`,
      { instant: project.createdAt, today: project.valuationDate },
      project,
    );
    const costLine = () => ({
      ...blankOf(COST_LINE_FIELDS),
      amount: mostly(random() * 9000, null, 0),
      currency: currency(),
    });
    const own = withAsset(
      {
        ...blank,
        ...percentages(),
        title: pick(NAMES),
        tag: `00${i}`,
        classId: mostly(pick(classes).id, null, classes[0].id),
        quantity: mostly(seldom(6, 2.5), 0, { typed: '1,2,3' }, 1e12, 1),
        bookValue: seldom(1200.5, -30),
        sighting: mostly(pick(['found', 'unchecked']), 'missing', 'excluded'),
        replacementValue: mostly(pick([null, null, Math.round(10 ** (2 + random() * 5))]), 0),
        replacementCurrency: currency(),
        costLines: random() < 0.15 ? [costLine(), costLine()] : [],
        salvagePercent: seldom(0, 25),
        effectiveAgeYears: mostly(null, 0, 6, 40, -1),
        selectedMethods: mostly([], ['ross', 'indexation']),
        adopted: mostly(null, {
          value: pick([1234.565, 98_765.43, null]),
          reason: 'A firm offer',
          calculatedValue: null,
        }),
      },
      {
        location: pick(NAMES),
        acquisitionDate: acquired,
        yearMade: mostly(pick([null, year, year - 1, year - 4]), 2031, 1800, year),
        usefulLifeYears: seldom(3, 36),
        condition: pick([null, grade()]),
      },
    );
    const indexed = withParams(own, 'indexation', {
      historicalCost: mostly(Math.round(10 ** (4 + random() * 4)) / 100, null, 0),
      currency: currency(),
      boughtUsed: pick([null, true, false]),
      conditionWhenBought: grade(),
      ...mostly(
        {},
        { acquisitionIndex: 80, currentIndex: 120 },
        { currentIndex: 120 },
        { acquisitionIndex: 80 },
      ),
    });
    return mostly(
      indexed,
      withParams(indexed, 'ross', { formula: 'published', heideckeState: 3.5 }),
      withParams(indexed, 'mars', { interestPercent: 20 }),
    );
  }
  return withNewAssets(project, Array.from({ length: count }, asset));
}
