import type { UsageUnit } from '../../../core/fields/asset';
import type { ExchangeRate } from '../../../core/fields/shared';
import type { Valuation } from '../../../core/valuation';
import type { TableChoices, TableQuestion } from '../choices';
import type { AsideReason } from '../frame/types';
import type { ShownLine, TableOutline } from '../roles/outline';

/** The columns that the user can set. `age` holds ages or years. */
export const COLUMN_ROLES = [
  'price',
  'age',
  'usage',
  'saleDate',
  'description',
  'source',
  'currency',
  'unit',
  'extraVar',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const REQUIRED_ROLES = ['price', 'age', 'usage'] as const;

export interface ReaderChoices extends TableChoices<ColumnRole> {
  /** With false, a row whose usage is absent or unusable is read without one. */
  needsUsage?: boolean;
  /** Reads a row whose price is plainly in one other currency, and names that currency. */
  takesOtherCurrencies?: boolean;
}

export interface ComparableChoices extends Omit<ReaderChoices, 'takesOtherCurrencies'> {
  /** The valuation's rates, as changed in the preview. */
  rates?: ExchangeRate[];
  /** Otherwise the prices are asking prices. */
  areSold?: boolean;
  /** Until the user chooses, a stated unit is converted, and one that is only suggested is not. */
  converts?: boolean;
  leavesOutFlagged?: boolean;
  replaces?: boolean;
}

export type RowFlag = 'duplicate' | 'usageOfOne' | 'farFromMedian' | 'farFromNewValue';

export type SkipReason =
  | AsideReason
  | 'noColumn'
  | 'unanswered'
  | 'surplusCells'
  | 'ambiguous'
  | 'noPrice'
  | 'badPrice'
  | 'otherCurrency'
  | 'noRate'
  | 'noAge'
  | 'badAge'
  | 'impossibleYear'
  | 'futureYear'
  | 'badSaleDate'
  | 'noUsage'
  | 'badUsage'
  | 'zeroUsage'
  | 'otherUnit'
  | 'badExtraVar';

export interface ReadRow extends ShownLine {
  price: number;
  /** Null is the valuation's own. */
  currency: string | null;
  ageYears: number;
  usage: number | null;
  /** Null when the table does not say. */
  unit: UsageUnit | null;
  extraVar: number | null;
  description: string;
  source: string;
  date: string | null;
}

export interface ListedLine extends ShownLine {
  reason: SkipReason;
  /** Whether it was set aside by a judgement that `takenBack` overrules. Otherwise it needs a correction or an answer. */
  canTakeBack: boolean;
  /** The `index` of the column whose cell is at fault. */
  column?: number;
}

/** What a table would do to a valuation, for the user to see before anything changes. */
export interface ComparablesPreview extends TableOutline<ColumnRole> {
  questions: TableQuestion[];
  rows: (ReadRow & { flags: RowFlag[]; isLeftOut: boolean })[];
  /** Every filled line of the sheet is in just one of `rows`, `skipped` and `heads`. */
  skipped: ListedLine[];
  /** The titles and the header, which are no loss. */
  heads: ListedLine[];
  hasYears: boolean;
  extraName: string | undefined;
  /** The unit of the usage as shown. */
  unit: UsageUnit;
  mismatch: { unit: UsageUnit; isCertain: boolean; canConvert: boolean; converts: boolean } | null;
  flaggedCount: number;
  takenCount: number;
  resultingCount: number;
  /** The table's other currencies. A row in one is skipped until it has a rate. */
  currencies: string[];
  /** The same preview under other rates, without reading the table again. */
  atRates(rates: ExchangeRate[]): ComparablesPreview;
  applyTo(open: Valuation, newId: () => string): Valuation;
}
