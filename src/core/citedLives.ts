import { LIFE_TABLES, type LifeTable } from './lifeTables';
import type { Language } from './settings';
import { holdsEveryWord } from './text';

export interface CitedLife {
  table: LifeTable['id'];
  /** Of its class, in the reader's language. */
  name: string;
  years: number;
  /** Quotes the class as it was published, so that a reviewer can find it. */
  source: string;
}

/** The lives whose class holds every word in either language, whatever its case and accents. */
export function citedLives(search: string, language: Language): CitedLife[] {
  return LIFE_TABLES.flatMap(({ id, citation, publishedIn, classes }) =>
    classes
      .filter(([, ...names]) => holdsEveryWord(names.join(' '), search))
      .map(([years, asPublished, translated]) => ({
        table: id,
        name: language === publishedIn ? asPublished : translated,
        years,
        source: `${citation}: “${asPublished}”`,
      })),
  );
}

export const isCitation = (source: string): boolean =>
  LIFE_TABLES.some(({ citation }) => source.startsWith(citation));
