import { cutText } from '../../core/text';
import { splitTitle } from '../../core/titleMarks';
import type { Locale } from '../../locales/locale';
import { titleOf } from '../../locales/names';

/** About two lines of a card. */
const SHORT_NAME_LENGTH = 40;

/** A title as the library shows it. Only its name is ever cut, since its marks tell a copy from its original. */
export function shownTitle({ title }: { title: string }, locale: Locale) {
  const parts = splitTitle(title);
  const name = titleOf({ title: parts.name }, locale);
  const marks = parts.marks.trim();
  const cut = name.length > SHORT_NAME_LENGTH ? `${cutText(name, SHORT_NAME_LENGTH).trimEnd()}…` : name;
  return { name, marks, whole: marks ? `${name} ${marks}` : name, short: marks ? `${cut} ${marks}` : name };
}
