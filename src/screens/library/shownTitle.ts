import { shortened } from '../../core/text';
import { splitTitle } from '../../core/titleMarks';
import type { Locale } from '../../locales/locale';
import { titleOf } from '../../locales/names';
import type { LibraryEntry } from '../../services/database/listing';

/** About two lines of a card. */
const SHORT_NAME_LENGTH = 40;

/** A title as the library shows it. Only its name is ever cut, since its marks tell a copy from its original. */
export function shownTitle({ title, kind }: Pick<LibraryEntry, 'title' | 'kind'>, locale: Locale) {
  const parts = splitTitle(title);
  const name =
    kind === 'project' && !parts.name.trim()
      ? locale.t('library.untitledProject')
      : titleOf({ title: parts.name }, locale);
  const marks = parts.marks.trim();
  const cut = shortened(name, SHORT_NAME_LENGTH);
  return { name, marks, whole: marks ? `${name} ${marks}` : name, short: marks ? `${cut} ${marks}` : name };
}
