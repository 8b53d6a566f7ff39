import { useLongJob } from '../../components/feedback/useLongJob';
import { useTask } from '../../components/feedback/useTask';
import { useStack } from '../../context/routes';
import { useLocale, useSettings } from '../../context/settings';
import { useWorkspace } from '../../context/workspace';
import type { Checkpoint } from '../../core/checkpoint';
import { modelledOn } from '../../core/projects/duplicate';
import { blankProject } from '../../core/projects/edits';
import type { LibraryEntry, ProjectEntry } from '../../services/database/listing';
import { freshId, presentMoment } from '../../services/device';
import { useWholeProject } from '../project/useWholeProject';
import type { MenuSpec } from './ActionMenu';
import { shownTitle } from './shownTitle';
import type { LibraryList } from './useLibraryList';

/** A project with more assets takes long enough to read for its progress to be shown. */
const ASSETS_READ_AT_ONCE = 500;

/** What the library does with a whole project, and the dialog that shows its progress. */
export function useProjectActions({ search, listing, refresh, showAdded }: LibraryList) {
  const locale = useLocale();
  const { t } = locale;
  const { settings } = useSettings();
  const { library, editor, projectKind } = useWorkspace();
  const stack = useStack();
  const whole = useWholeProject(showAdded, refresh);
  const { run } = useTask();
  const { withProgress, dialog } = useLongJob();

  const whenOpen = ({ id, assetCount }: ProjectEntry, show: () => void) =>
    run(async () => {
      const open = (checkpoint?: Checkpoint) => editor.open(projectKind, id, checkpoint);
      await (assetCount > ASSETS_READ_AT_ONCE
        ? withProgress(t('library.opening'), t('library.openFailed'), open)
        : open());
      // One that cannot be saved is open already, and no other can be opened.
      if (editor.current(projectKind)?.id === id) show();
    });

  async function create(earlierId?: string) {
    const blank = blankProject(freshId(), presentMoment(), settings);
    const [earlier] = earlierId ? await library.summaries([earlierId]) : [];
    if (await editor.start(projectKind, earlier ? modelledOn(blank, earlier) : blank))
      stack.navigate('Project', { id: blank.id });
    showAdded();
  }

  const startingPoints = (earlier: LibraryEntry[]): MenuSpec => ({
    title: t('library.newProject'),
    text: t('library.newProjectHint'),
    items: [
      { icon: 'folder-plus-outline', label: t('library.emptyProject'), onPress: () => run(create) },
      ...earlier.map((entry) => ({
        icon: 'factory' as const,
        label: t('library.likeProject', {
          title: shownTitle(entry, locale).whole,
          date: locale.shortDate(entry.valuationDate),
        }),
        onPress: () => run(() => create(entry.id)),
      })),
    ],
  });

  return {
    dialog: dialog || whole.dialog,
    /** The first project starts at once; a later one asks what to start from. */
    start: (ask: (menu: MenuSpec) => void) =>
      run(async () => {
        const earlier = await library.list({
          search: '',
          only: 'project',
          order: 'date',
          limit: listing?.projects ?? 0,
        });
        await (earlier.length > 0 ? ask(startingPoints(earlier)) : create());
      }),
    open: (entry: ProjectEntry) => whenOpen(entry, () => stack.navigate('Project', { id: entry.id })),
    openFound: (entry: ProjectEntry, assetId?: string) =>
      whenOpen(entry, () => {
        // An asset's screens lead back to these two.
        stack.navigate('Project', { id: entry.id });
        stack.navigate('ProjectAssets', { id: entry.id, search });
        if (assetId) stack.navigate('Asset', { id: assetId });
      }),
    duplicate: whole.duplicate,
    remove: whole.remove,
  };
}
