import { StyleSheet, View } from 'react-native';
import { arrange } from '../../components/layout/arrange';
import { Txt } from '../../components/layout/Txt';
import { useRoom } from '../../components/layout/useRoom';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import type { Comparable } from '../../core/valuation';
import { comparableFigure } from '../../locales/describeRegression';
import type { Locale } from '../../locales/locale';

const FIELDS = ['price', 'ageYears', 'usage', 'extraVar'] as const;
const WIDTH_SHARES = [11, 4, 7, 5];

type Figures = Pick<Comparable, (typeof FIELDS)[number]>;

export interface ColumnNames {
  unit: string;
  /** The extra variable's name, while there is one. */
  extraName?: string;
}

export const figuresOf = (row: Figures, extraName: string | undefined, locale: Locale): string[] =>
  FIELDS.slice(0, extraName === undefined ? -1 : undefined).map((field) =>
    comparableFigure(row, field, locale),
  );

/** A comparable's figures in columns or, without a row, their headings. Where columns would not fit, each gets a line. */
export function FigureColumns({ row, unit, extraName }: ColumnNames & { row?: Figures }) {
  const locale = useLocale();
  const { fitsTables, isCramped } = useRoom();
  const headings = [
    locale.t('field.price'),
    locale.t('field.ageYears'),
    unit,
    ...(extraName === undefined ? [] : [extraName]),
  ];
  const figures = row && figuresOf(row, extraName, locale);

  if (!fitsTables || (isCramped && extraName !== undefined)) {
    return figures?.map((figure, j) => (
      <View key={j} style={arrange.spread}>
        <Txt kind="label" colour="subtitle" numberOfLines={1}>
          {headings[j]}
        </Txt>
        <Txt isFigure style={arrange.trailing}>
          {figure}
        </Txt>
      </View>
    ));
  }
  return (
    <View style={styles.columns}>
      {(figures ?? headings).map((text, j) => (
        <Txt
          key={j}
          {...(!figures && { kind: 'label', colour: 'subtitle', numberOfLines: 1 })}
          style={[styles.cell, { flex: WIDTH_SHARES[j] }]}
        >
          {text}
        </Txt>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACE.xs / 2 },
  cell: { textAlign: 'right' },
});
