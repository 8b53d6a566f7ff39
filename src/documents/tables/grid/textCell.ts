import type { ShownCell } from './grid';

/** Spaces and joiners without width, marks of direction and soft hyphens, which come along from web pages. */
const UNSEEN = '\\u00AD\\u200B\\u200E\\u200F\\u202A-\\u202E\\u2060\\u2066-\\u2069\\uFEFF';
const NEEDS_CLEANING = new RegExp(`[${UNSEEN}０-９\\u0300-\\u036F]`);
const UNSEEN_MARKS = new RegExp(`[${UNSEEN}]`, 'g');
const FULL_WIDTH = /[！-～￠-￦\u3000]+/g;

/** What some text shows as, if anything, with its accents composed and its digits in the usual width. */
export function textCell(written: string): ShownCell | undefined {
  const text = (
    NEEDS_CLEANING.test(written)
      ? written
          .normalize()
          .replace(UNSEEN_MARKS, '')
          .replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
      : written
  ).trim();
  return text ? { text } : undefined;
}
