import { withField } from '../edits';
import type { Fields } from '../fields/field';
import type { Valuation } from '../valuation';

/** The same fields under the same rules, for a form in which each may be left blank. */
export const optional = <Of extends Fields>(fields: Of) =>
  Object.fromEntries(
    Object.entries(fields).map(([key, field]) => [key, { ...field, isRequired: false }]),
  ) as unknown as Of;

export const isEntered = (value: unknown): boolean =>
  typeof value === 'string' ? value.trim() !== '' : value !== null && value !== undefined;

/** Gives an asset what a flat form holds in these fields, passing over its blanks. */
export const withEntered = (asset: Valuation, fields: Fields, form: Record<string, unknown>): Valuation =>
  Object.values(fields).reduce((edited, field) => {
    const value = form[field.key];
    return isEntered(value)
      ? withField(edited, field, typeof value === 'string' ? value.trim() : value)
      : edited;
  }, asset);
