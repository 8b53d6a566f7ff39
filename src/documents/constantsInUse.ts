import { COEFFICIENTS } from '../core/coefficients';
import { partsOf, type Input, type Lookup, type TableId } from '../core/formulas/expression';
import { METHODS, type MethodId } from '../core/methods';
import { CURVES } from '../core/methods/curves';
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
  /** A formula looks a row up by its key: a grade, a state, or the bound where its band begins. */
  rows: { label: string; key: number; value: number }[];
}

export interface ConstantGroup {
  title: string;
  scalars: { id: ScalarId; label: string; value: number }[];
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

/** The rows of the constants table that these methods draw on, each listed once. */
export function constantsInUse(methods: MethodId[], { valuation, locale }: DocumentSubject): ConstantGroup[] {
  const { t, print } = locale;
  const listed = new Set<ConstantName>();
  const isFresh = (id: ConstantName) => !listed.has(id) && listed.add(id);
  const groupOf = (title: string, ids: readonly string[], tables: ConstantTable[] = []): ConstantGroup => ({
    title,
    scalars: (Object.keys(SCALARS) as ScalarId[])
      .filter((id) => ids.includes(id) && isFresh(id))
      .map((id) => ({ id, label: t(`constants.${id}`), value: SCALARS[id] })),
    tables: tables
      .filter(({ id }) => isFresh(id))
      .map((table) => ({ ...table, label: t(`constants.${table.id}`) })),
  });
  const steps = bands.map(({ step }, i) => {
    const key = bands[i - 1]?.below ?? 0;
    return { label: t('constants.from', { bound: print.money(key) }), key, value: step };
  });

  return [
    ...methods.flatMap((id) => {
      const { constants = [], depreciationIn } = METHODS[id];
      const way = depreciationIn?.(valuation);
      const own = groupOf(t(`method.${id}`), constants);
      if (!way) return own;
      const parts = [CURVES[way.curve].factor];
      const ofCurve = groupOf(
        t(`method.${way.curve}`),
        partsOf('constant', parts).map((part) => part.id),
        partsOf('lookup', parts)
          .sort((a, b) => TABLE_IDS.indexOf(a.table) - TABLE_IDS.indexOf(b.table))
          .map((lookup) => tableOf(lookup, locale)),
      );
      return [ofCurve, own];
    }),
    groupOf(t('constants.average'), Object.keys(COEFFICIENTS.average)),
    groupOf(t('field.roundingMode'), Object.keys(roundingScalars), [{ id: 'bands', rows: steps }]),
  ].filter(({ scalars, tables }) => scalars.length + tables.length > 0);
}
