import type { ShownCell } from './grid';

/** Spaces and joiners without width, marks of direction and soft hyphens, which come along from web pages. */
const UNSEEN = '\\u00AD\\u200B\\u200E\\u200F\\u202A-\\u202E\\u2060\\u2066-\\u2069\\uFEFF';
const NEEDS_CLEANING = new RegExp(`[${UNSEEN}０-９]`);
const UNSEEN_MARKS = new RegExp(`[${UNSEEN}]`, 'g');
const FULL_WIDTH = /[！-～￠-￦\u3000]+/g;

/** What some text shows as, if anything. Digits in full width, and the signs among them, become the usual ones. */
export function textCell(written: string): ShownCell | undefined {
  const text = (
    NEEDS_CLEANING.test(written)
      ? written.replace(UNSEEN_MARKS, '').replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'))
      : written
  ).trim();
  return text ? { text } : undefined;
}
