import type { Locale } from '../../locales/locale';
import { counted } from '../../locales/names';
import type { LibraryEntry } from '../../services/database/listing';
import { shownTitle } from './shownTitle';

/** "1 project, 3 valuations". */
export const describeContents = (total: number, projects: number, locale: Locale): string =>
  [
    projects > 0 && locale.t('library.projects', counted(projects, locale)),
    total > projects && locale.t('library.count', counted(total - projects, locale)),
  ]
    .filter(Boolean)
    .join(', ');

export function deletionWarning(
  entry: Pick<LibraryEntry, 'kind' | 'title'> & { assetCount?: number },
  locale: Locale,
) {
  const { t } = locale;
  const title = shownTitle(entry, locale).whole;
  const assets = entry.assetCount ?? 0;
  return {
    title: t(entry.kind === 'project' ? 'library.deleteProjectTitle' : 'library.deleteTitle'),
    text:
      assets > 0
        ? t('library.deleteProjectWarning', { title, ...counted(assets, locale) })
        : t('library.deleteWarning', { title }),
  };
}
