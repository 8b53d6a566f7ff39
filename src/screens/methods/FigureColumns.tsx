import { StyleSheet, View } from 'react-native';
import { AppText, useScreenWidth } from '../../components/layout';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import type { Comparable } from '../../core/fields/shared';
import { comparableFigure } from '../../locales/describeRegression';
import type { Locale } from '../../locales/locale';

const FIELDS = ['price', 'ageYears', 'usage', 'extraVar'] as const;
/** Of price, age and usage. A fourth column would leave no room for a long price. */
const WIDTH_SHARES = [11, 4, 7];

type Figures = Pick<Comparable, (typeof FIELDS)[number] | 'currency'>;

export interface ColumnNames {
  unit: string;
  /** The extra variable's name, while there is one. */
  extraName?: string;
}

export const figuresOf = (row: Figures, extraName: string | undefined, locale: Locale): string[] =>
  FIELDS.slice(0, extraName === undefined ? -1 : undefined).map(
    (field) =>
      (field === 'price' && row.currency ? `${row.currency} ` : '') + comparableFigure(row, field, locale),
  );

/** A comparable's figures in columns or, without a row, their headings. A figure with no column gets a line. */
export function FigureColumns({ row, unit, extraName }: ColumnNames & { row?: Figures }) {
  const locale = useLocale();
  const shares = useScreenWidth().fitsTables ? WIDTH_SHARES : [];
  const headings = [locale.t('field.price'), locale.t('field.ageYears'), unit, extraName];
  const figures = row && figuresOf(row, extraName, locale);
  return (
    <>
      <View style={styles.columns}>
        {shares.map((flex, j) => (
          <AppText
            key={j}
            {...(!figures && { kind: 'label', colour: 'subtitle', numberOfLines: 1 })}
            style={[styles.cell, { flex }]}
          >
            {(figures ?? headings)[j]}
          </AppText>
        ))}
      </View>
      {figures?.slice(shares.length).map((figure, j) => (
        <AppText key={j} isFigure style={styles.cell}>
          <AppText kind="caption" colour="subtitle">{`${headings[shares.length + j]}: `}</AppText>
          {figure}
        </AppText>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.xs / 2 },
  cell: { textAlign: 'right' },
});
