import { LIMITS } from './limits';

/** The start of a text. An emoji is never cut in half. */
export const cutText = (text: string, length: number): string =>
  text.length > length ? text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '') : text;

/** On one line, and with an ellipsis where it is cut. */
export function shortened(text: string, length: number): string {
  const line = text.trim().replace(/\s+/g, ' ');
  return line.length > length ? `${cutText(line, length).trimEnd()}…` : line;
}

/** Shortens text so that, with its suffix, it fits a one-line field. */
export const fitLine = (text: string, suffix = ''): string =>
  cutText(text, LIMITS.lineLength - suffix.length) + suffix;

/**
 * Lower case without accents, for matching: "Querétaro" gives "queretaro". ASCII is not normalised, since on
 * Android each such call goes out to Java.
 */
export const fold = (text: string): string =>
  (/[\u0080-\uffff]/.test(text) ? text.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : text).toLowerCase();

/** Whether a text holds every word of a search, whatever their case and accents. */
export function holdsEveryWord(text: string, search: string): boolean {
  const folded = fold(text);
  return fold(search)
    .split(/\s+/)
    .every((word) => folded.includes(word));
}
