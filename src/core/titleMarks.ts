import type { Language } from './settings';
import { fitLine } from './text';

/** The words that end a copy's title. They stand here because a title marked in one language is read in the other. */
const MARK_WORDS = {
  copy: { en: 'copy', es: 'copia' },
  imported: { en: 'imported', es: 'importado' },
} satisfies Record<string, Record<Language, string>>;

export type TitleMark = keyof typeof MARK_WORDS;

const ANY_WORD = Object.values(MARK_WORDS).flatMap(Object.values).join('|');
const CLOSING_MARKS = new RegExp(`(?:(?:^| )\\((?:${ANY_WORD})(?: \\d{1,6})?\\))+$`);

/** "Lathe (copy 2) (imported)" gives "Lathe" and " (copy 2) (imported)". Documents print the name alone. */
export function splitTitle(title: string): { name: string; marks: string } {
  const marks = CLOSING_MARKS.exec(title)?.[0] ?? '';
  return { name: title.slice(0, title.length - marks.length), marks };
}

/** The title with this mark in place of any of its kind, and its name shortened so that the marks fit. */
function markedTitle(title: string, mark: TitleMark, language: Language, number: number): string {
  const { name, marks } = splitTitle(title);
  const ownWords = Object.values(MARK_WORDS[mark]);
  const other = marks
    .match(/\(.+?\)/g)
    ?.filter((text) => !ownWords.some((word) => text.includes(word)))
    .pop();
  const added = ` (${MARK_WORDS[mark][language]}${number > 1 ? ` ${number}` : ''})`;
  return fitLine(name, other ? ` ${other}${added}` : added);
}

/** Gives a function that marks titles, each with the lowest number that sets it apart from all the others. */
export function titleMarker(existing: string[], mark: TitleMark, language: Language) {
  const taken = new Set(existing);
  // So that thousands of copies of one title do not each count from 1.
  const lastNumbers = new Map<string, number>();
  return (title: string): string => {
    let number = lastNumbers.get(title) ?? 1;
    while (taken.has(markedTitle(title, mark, language, number))) number++;
    const marked = markedTitle(title, mark, language, number);
    lastNumbers.set(title, number);
    taken.add(marked);
    return marked;
  };
}
