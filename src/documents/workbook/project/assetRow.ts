import type { CurveId } from '../../../core/methods/curves';
import type { AssetLine, LineSource } from '../../../core/projects/assetLine';
import type { Valuation } from '../../../core/valuation';
import { quoted } from '../formulas';
import type { IndexFigures } from './indexFigures';
import type { ProjectContext } from './projectInputs';
import type { Table, TableColumn } from './table';

export interface AssetRow extends AssetLine {
  number: number;
  resolved: Valuation;
  curve: CurveId | null;
}

export type AssetColumn = TableColumn<AssetRow>;

/** The sources from which an asset is valued by its class. */
export const CLASS_SOURCES = ['newValue', 'costLines', 'indexedCost'] as const;

/** What the columns of the Assets sheet are built from. */
export interface AssetsContext extends ProjectContext {
  assets: Table<AssetRow>;
  classes: Table;
  indices: Table;
  figures: IndexFigures;
  /** Absent where no asset has any. */
  costLines: Table | undefined;
}

/** The key of the column in which an asset's own figure is entered. The figure used has the bare key. */
export const ownKey = (key: string): string => `own.${key}`;

/** Something about a row, as the sheet tells it and as the app does. */
export interface RowTest {
  formula(): string;
  holds: (...row: Parameters<AssetColumn['value']>) => boolean;
}

export const isAnyOf = (cell: string, words: readonly string[]): string =>
  words.length === 1 ? `${cell}=${quoted(words[0]!)}` : `OR(${words.map((word) => isAnyOf(cell, [word]))})`;

export const isFrom = (sources: readonly LineSource[], { assets, locale }: AssetsContext): RowTest => ({
  formula: () =>
    isAnyOf(
      assets.cell('source'),
      sources.map((source) => locale.t(`lineSource.${source}`)),
    ),
  holds: ({ source }) => sources.includes(source!),
});

export const isBy = (curve: CurveId, { assets, locale }: AssetsContext): RowTest => ({
  formula: () => isAnyOf(assets.cell('depreciation'), [locale.t(`method.${curve}`)]),
  holds: (row) => row.curve === curve,
});

export const isBoughtUsed = ({ assets }: AssetsContext): RowTest => ({
  formula: () => `${assets.cell('boughtUsed')}=1`,
  holds: (_, beside) => beside('boughtUsed') === 1,
});

/** A worked column that stays empty in the rows to which it does not apply. */
export const onlyWhere = (test: RowTest, column: AssetColumn): AssetColumn => ({
  ...column,
  formula: () => `IF(${test.formula()},${column.formula!()},"")`,
  value: (row, beside) => (test.holds(row, beside) ? column.value(row, beside) : ''),
});
