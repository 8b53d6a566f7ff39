import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../components/feedback/toasts';
import { useTask } from '../../components/feedback/useTask';
import type { RecordKind } from '../../context/editor';
import { useStack, type Routes } from '../../context/routes';
import { useLocale, useSettings } from '../../context/settings';
import { useWorkspace } from '../../context/workspace';
import { blankValuation } from '../../core/lifecycle';
import { blankProject } from '../../core/projects/edits';
import type { LibraryEntry } from '../../services/database/listing';
import { freshId, presentMoment } from '../../services/device';
import { recoverPictures } from '../../services/photos/capture';
import type { LibraryList } from './useLibraryList';

export function useLibraryActions({ search, refresh, showAdded }: LibraryList) {
  const { t, language } = useLocale();
  const { settings } = useSettings();
  const { library, editor, valuationKind, projectKind } = useWorkspace();
  const stack = useStack();
  const toast = useToast();
  const { run } = useTask();
  const recovery = useTask();

  const start = (id: string) => editor.start(valuationKind, blankValuation(id, presentMoment(), settings));
  async function showSheet(opening: Promise<boolean>, params: Routes['Asset']) {
    if (await opening) stack.navigate('Asset', params);
  }

  const kinds: Record<LibraryEntry['kind'], RecordKind<{ id: string }>> = {
    valuation: valuationKind,
    project: projectKind,
  };
  /** One that cannot be saved is open already, and no other can be opened. */
  async function opens(kind: RecordKind<{ id: string }>, id: string) {
    await editor.open(kind, id);
    return editor.current(kind)?.id === id;
  }

  const recover = useEffectEvent(() =>
    recovery.run(async () => {
      const found = await recoverPictures();
      if (!found) return;
      const { valuationId, addresses } = found;
      // A valuation that was still untouched when the camera opened was never stored.
      const [stored] = await library.getMany([valuationId]);
      await showSheet(stored ? editor.open(valuationKind, valuationId) : start(valuationId), {
        id: valuationId,
        recovered: addresses,
      });
    }),
  );
  useEffect(() => recover(), []);

  return {
    create: () =>
      run(async () => {
        const id = freshId();
        await showSheet(start(id), { id });
        showAdded();
      }),
    createProject: () =>
      run(async () => {
        const id = freshId();
        if (await editor.start(projectKind, blankProject(id, presentMoment(), settings)))
          stack.navigate('Project', { id });
        showAdded();
      }),
    open: ({ id, kind }: LibraryEntry) =>
      run(async () => {
        if (await opens(kinds[kind], id)) stack.navigate(kind === 'project' ? 'Project' : 'Asset', { id });
      }),
    openFound: (id: string, assetId?: string) =>
      run(async () => {
        if (!(await opens(projectKind, id))) return;
        if (assetId) stack.navigate('Asset', { id: assetId });
        else stack.navigate('ProjectAssets', { id, search });
      }),
    duplicate: (id: string) =>
      run(async () => {
        if (!(await editor.flush())) return;
        showAdded(await library.duplicate(id, presentMoment(), language));
        toast(t('library.duplicated'));
      }),
    remove: ({ id, kind }: LibraryEntry) =>
      run(async () => {
        await editor.delete(kinds[kind], id);
        // This also retries a failed save, for which there may now be room.
        refresh();
        toast(t(kind === 'project' ? 'library.projectDeleted' : 'library.deleted'));
      }),
  };
}
