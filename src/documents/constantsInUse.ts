import { COEFFICIENTS } from '../core/coefficients';
import { partsOf, type Input, type Lookup, type TableId } from '../core/formulas/expression';
import { METHODS, type MethodId } from '../core/methods';
import { CURVES, type CurveId } from '../core/methods/curves';
import type { Valuation } from '../core/valuation';
import { fieldText } from '../locales/describeField';
import type { Locale } from '../locales/locale';
import type { DocumentSubject } from './facts';

const { bands, ...roundingScalars } = COEFFICIENTS.rounding;

const SCALARS = {
  ...COEFFICIENTS.formula,
  collinearBelow: COEFFICIENTS.regression.collinearBelow,
  ...COEFFICIENTS.comparison,
  ...COEFFICIENTS.average,
  ...roundingScalars,
};

const TABLE_IDS = Object.keys(COEFFICIENTS.tables);

type ScalarId = keyof typeof SCALARS;
export type ConstantName = ScalarId | TableId | 'bands';

interface ConstantTable {
  id: TableId | 'bands';
  label?: string;
  /** A formula looks a row up by its key: a grade, a state, or the bound where its band begins. */
  rows: { label: string; key: number; value: number }[];
}

export interface ConstantGroup {
  title: string;
  scalars: { id: ScalarId; label: string; value: number; isPercentage: boolean }[];
  tables: (ConstantTable & { label: string })[];
}

function tableOf({ table: id, key: by, isBanded }: Lookup, locale: Locale): ConstantTable {
  const { t, print } = locale;
  const { field } = by as Input;
  const values: Record<number, number> = COEFFICIENTS.tables[id];
  const keys = Object.keys(values)
    .map(Number)
    .sort((a, b) => a - b);
  const nameOf = (key: number) => fieldText(field, key, undefined, locale);
  function labelAt(key: number, next: number | undefined) {
    if (isBanded) return t(next ? 'constants.upTo' : 'constants.over', { bound: nameOf(next ?? key) });
    // More names than five would not fit across a page.
    return keys.length > 5 ? print.asRead(key) : nameOf(key);
  }
  return { id, rows: keys.map((key, i) => ({ label: labelAt(key, keys[i + 1]), key, value: values[key]! })) };
}

/** Gives the groups of the constants table, leaving out of each the rows that an earlier one has listed. */
export function constantLister(locale: Locale) {
  const { t, print } = locale;
  const listed = new Set<ConstantName>();
  const isFresh = (id: ConstantName) => !listed.has(id) && listed.add(id);
  const groupOf = (title: string, ids: readonly string[], tables: ConstantTable[] = []): ConstantGroup[] =>
    [
      {
        title,
        scalars: (Object.keys(SCALARS) as ScalarId[])
          .filter((id) => ids.includes(id) && isFresh(id))
          .map((id) => ({
            id,
            label: t(`constants.${id}`),
            value: SCALARS[id],
            isPercentage: id === 'maxVariation',
          })),
        tables: tables
          .filter(({ id }) => isFresh(id))
          .map((table) => ({ ...table, label: table.label ?? t(`constants.${table.id}`) })),
      },
    ].filter((group) => group.scalars.length + group.tables.length > 0);
  const steps = bands.map(({ step }, i) => {
    const key = bands[i - 1]?.below ?? 0;
    return { label: t('constants.from', { bound: print.money(key) }), key, value: step };
  });

  function ofCurve(curve: CurveId) {
    const parts = [CURVES[curve].factor];
    return groupOf(
      t(`method.${curve}`),
      partsOf('constant', parts).map((part) => part.id),
      partsOf('lookup', parts)
        .sort((a, b) => TABLE_IDS.indexOf(a.table) - TABLE_IDS.indexOf(b.table))
        .map((lookup) => tableOf(lookup, locale)),
    );
  }

  return {
    ofCurve,
    ofMethod(id: MethodId, valuation: Valuation) {
      const { constants = [], depreciationIn } = METHODS[id];
      const way = depreciationIn?.(valuation);
      return [...(way ? ofCurve(way.curve) : []), ...groupOf(t(`method.${id}`), constants)];
    },
    ofAverage: () => groupOf(t('constants.average'), Object.keys(COEFFICIENTS.average)),
    ofRounding: (label?: string) =>
      groupOf(t('field.roundingMode'), Object.keys(roundingScalars), [{ id: 'bands', label, rows: steps }]),
  };
}

/** The rows of the constants table that these methods draw on, each listed once. */
export function constantsInUse(methods: MethodId[], { valuation, locale }: DocumentSubject): ConstantGroup[] {
  const { ofMethod, ofAverage, ofRounding } = constantLister(locale);
  return [...methods.flatMap((id) => ofMethod(id, valuation)), ...ofAverage(), ...ofRounding()];
}
