import { LIMITS } from './limits';
import type { Comparable, CostLine, TechnicalDetail, Valuation } from './valuation';

/** One of a valuation's lists of rows that the user types. */
export interface RowList<Row> {
  limit: number;
  blank: Omit<Row, 'id'>;
  rowsOf(valuation: Valuation): Row[];
  withRows(valuation: Valuation, rows: Row[]): Valuation;
}

export const COMPARABLE_ROWS: RowList<Comparable> = {
  limit: LIMITS.comparables,
  blank: { price: null, ageYears: null, usage: null, extraVar: null, description: '' },
  rowsOf: ({ comparables }) => comparables,
  withRows: (valuation, comparables) => ({ ...valuation, comparables }),
};

export const COST_ROWS: RowList<CostLine> = {
  limit: LIMITS.costLines,
  blank: { label: '', amount: null },
  rowsOf: ({ costLines }) => costLines,
  withRows: (valuation, costLines) => ({ ...valuation, costLines }),
};

export const DETAIL_ROWS: RowList<TechnicalDetail> = {
  limit: LIMITS.technicalDetails,
  blank: { label: '', value: '' },
  rowsOf: ({ asset }) => asset.details,
  withRows: (valuation, details) => ({ ...valuation, asset: { ...valuation.asset, details } }),
};
