import { LIMITS } from './limits';

/** Shortens text so that, with its suffix, it fits a one-line field. An emoji is never cut in half. */
export function fitLine(text: string, suffix = ''): string {
  const room = LIMITS.lineLength - suffix.length;
  return (text.length > room ? text.slice(0, room).replace(/[\uD800-\uDBFF]$/, '') : text) + suffix;
}

/** Lower case without accents, for matching: "Querétaro" gives "queretaro". */
export const fold = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
