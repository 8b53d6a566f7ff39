import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../components/feedback/toasts';
import { useTask } from '../../components/feedback/useTask';
import { useStack, type Routes } from '../../context/routes';
import { useLocale, useSettings } from '../../context/settings';
import { useWorkspace } from '../../context/workspace';
import { blankValuation } from '../../core/lifecycle';
import type { LibraryEntry } from '../../services/database/listing';
import { freshId, presentMoment } from '../../services/device';
import { recoverPictures } from '../../services/photos/capture';
import type { LibraryList } from './useLibraryList';

export function useLibraryActions({ refresh, showAdded }: LibraryList) {
  const { t, language } = useLocale();
  const { settings } = useSettings();
  const { library, editor, valuationKind, projectKind } = useWorkspace();
  const stack = useStack();
  const toast = useToast();
  const { run, runAs } = useTask();
  const recovery = useTask();

  const start = (id: string) => editor.start(valuationKind, blankValuation(id, presentMoment(), settings));
  async function showSheet(opening: Promise<boolean>, params: Routes['Asset']) {
    if (await opening) stack.navigate('Asset', params);
  }

  const recover = useEffectEvent(() =>
    recovery.run(async () => {
      const found = await recoverPictures();
      if (!found) return;
      const { valuationId, walk, addresses } = found;
      // A valuation that was still untouched when the camera opened was never stored.
      const [stored] = await library.getMany([valuationId]);
      const owner = stored?.projectId;
      const reopen = () =>
        owner ? editor.open(projectKind, owner) : editor.open(valuationKind, valuationId);
      if (owner && walk) {
        if (!(await reopen())) return;
        stack.navigate('Project', { id: owner });
        const resumed = { view: walk, assetId: valuationId };
        return stack.navigate('Visit', { id: owner, resumed, recovered: addresses });
      }
      await showSheet(stored ? reopen() : start(valuationId), {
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
    // One that cannot be saved is open already, and no other can be opened.
    open: ({ id }: LibraryEntry) =>
      run(async () => {
        await editor.open(valuationKind, id);
        if (editor.current(valuationKind)?.id === id) stack.navigate('Asset', { id });
      }),
    duplicate: (id: string) =>
      runAs(`duplicate ${id}`, async () => {
        if (!(await editor.flush())) return;
        showAdded(await library.duplicate(id, presentMoment(), language));
        toast(t('library.duplicated'));
      }),
    remove: (id: string) =>
      runAs(`remove ${id}`, async () => {
        await editor.delete(valuationKind, id);
        // This also retries a failed save, for which there may now be room.
        refresh();
        toast(t('library.deleted'));
      }),
  };
}
