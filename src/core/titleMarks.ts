import type { Language } from './settings';
import { fitLine } from './text';

/** The words that end a copy's title. They stand here because a title marked in one language is read in the other. */
const MARK_WORDS = {
  copy: { en: 'copy', es: 'copia' },
  imported: { en: 'imported', es: 'importado' },
} satisfies Record<string, Record<Language, string>>;

const ANY_WORD = Object.values(MARK_WORDS).flatMap(Object.values).join('|');
const CLOSING_MARKS = new RegExp(`(?:(?:^| )\\((?:${ANY_WORD})(?: \\d+)?\\))+$`);

/** "Lathe (copy 2) (imported)" gives "Lathe" and " (copy 2) (imported)". Documents print the name alone. */
export function splitTitle(title: string): { name: string; marks: string } {
  const marks = CLOSING_MARKS.exec(title)?.[0] ?? '';
  return { name: title.slice(0, title.length - marks.length), marks };
}

/** The title with one more mark, shortened so that every mark fits. A number tells several copies apart. */
export function markedTitle(title: string, mark: keyof typeof MARK_WORDS, language: Language, number = 1) {
  const { name, marks } = splitTitle(title);
  const added = ` (${MARK_WORDS[mark][language]}${number > 1 ? ` ${number}` : ''})`;
  return fitLine(name + marks, added);
}
