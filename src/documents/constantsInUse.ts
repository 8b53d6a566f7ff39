import { appraise } from '../core/appraise';
import { CONDITIONS, HEIDECKE_STATES, type MethodId } from '../core/choices';
import { COEFFICIENTS } from '../core/coefficients';
import type { CurveId } from '../core/methods/curves/curve';
import { curveOfMethod } from '../core/methods/depreciate';
import type { Valuation } from '../core/valuation';
import type { Locale } from '../locales/locale';
import { conditionName } from '../locales/names';

const { bands, ...roundingScalars } = COEFFICIENTS.rounding;

const SCALARS = {
  ...COEFFICIENTS.formula,
  ...COEFFICIENTS.average,
  ...roundingScalars,
  collinearBelow: COEFFICIENTS.regression.collinearBelow,
};

interface TableRow {
  label: string;
  /** What a formula looks the row up by: a grade, a state, or the bound where its band begins. */
  key: number;
  value: number;
}

const byCondition = (table: Record<number, number>) => (locale: Locale) =>
  CONDITIONS.map((key) => ({ label: conditionName(key, locale), key, value: table[key]! }));

const TABLES = {
  mexScore: byCondition(COEFFICIENTS.mexScore),
  helioShare: byCondition(COEFFICIENTS.helioShare),
  conditionFactor: byCondition(COEFFICIENTS.conditionFactor),
  heideckeStateOfCondition: byCondition(COEFFICIENTS.heideckeStateOfCondition),
  heideckeShare: ({ print }) =>
    HEIDECKE_STATES.map((key) => ({ label: print.asRead(key), key, value: COEFFICIENTS.heideckeShare[key] })),
  obsolescenceByAge: ({ t }) =>
    COEFFICIENTS.obsolescenceByAge.map(({ upToYears, factor }, i, all) => {
      const key = all[i - 1]?.upToYears ?? 0;
      const bound = `${upToYears === Infinity ? key : upToYears} ${t('unit.years')}`;
      return {
        label: t(upToYears === Infinity ? 'constants.over' : 'constants.upTo', { bound }),
        key,
        value: factor,
      };
    }),
  bands: ({ t, print }) =>
    bands.map(({ step }, i) => {
      const key = bands[i - 1]?.below ?? 0;
      return { label: t('constants.from', { bound: print.money(key) }), key, value: step };
    }),
} satisfies Record<string, (locale: Locale) => TableRow[]>;

type ScalarId = keyof typeof SCALARS;
type TableId = keyof typeof TABLES;
export type ConstantId = ScalarId | TableId;

export interface ConstantGroup {
  title: string;
  scalars: { id: ScalarId; label: string; value: number }[];
  tables: { id: TableId; label: string; rows: TableRow[] }[];
}

const OF_CURVE: Record<CurveId, ConstantId[]> = {
  mex: ['mexBestScore', 'mexSurcharge', 'mexScore'],
  ross: ['rossWeight'],
  mars: ['marsExponent'],
  helio: ['rossWeight', 'helioShare'],
  straightLine: [],
  mexicano: ['ageWeight', 'conditionWeight', 'obsolescenceWeight', 'conditionFactor', 'obsolescenceByAge'],
  rossHeidecke: ['rossWeight', 'heideckeShare', 'heideckeStateOfCondition'],
  marstonAgg: [],
  caires: [
    'cairesNumerator',
    'cairesDenominator',
    'cairesRate',
    'wearScale',
    'wearByWorkload',
    'wearByMaintenance',
    'wearByBoth',
  ],
};

const isScalar = (id: ConstantId): id is ScalarId => id in SCALARS;
const isTable = (id: ConstantId): id is TableId => id in TABLES;

/** The rows of the constants table that these methods draw on, each listed once. */
export function constantsInUse(
  valuation: Valuation,
  locale: Locale,
  methods: MethodId[] = appraise(valuation).selected,
): ConstantGroup[] {
  const { t } = locale;
  const owners = methods.map((method): [string, ConstantId[]] => {
    if (method === 'regression') return [t('method.regression'), ['collinearBelow']];
    const curve = curveOfMethod(method, valuation.params);
    return curve ? [t(`method.${curve}`), OF_CURVE[curve]] : ['', []];
  });
  owners.push(
    [t('constants.average'), ['maxVariation', 'comparedDecimals']],
    [t('field.roundingMode'), ['settledDecimals', 'unroundedStep', 'bands']],
  );

  const listed = new Set<ConstantId>();
  return owners.flatMap(([title, ids]) => {
    const fresh = ids.filter((id) => !listed.has(id) && listed.add(id));
    if (fresh.length === 0) return [];
    return {
      title,
      scalars: fresh.filter(isScalar).map((id) => ({ id, label: t(`constants.${id}`), value: SCALARS[id] })),
      tables: fresh
        .filter(isTable)
        .map((id) => ({ id, label: t(`constants.${id}`), rows: TABLES[id](locale) })),
    };
  });
}
