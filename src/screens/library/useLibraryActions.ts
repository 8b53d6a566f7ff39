import { useEffect, useEffectEvent } from 'react';
import { useToast } from '../../components/feedback/toasts';
import { useTask } from '../../components/feedback/useTask';
import { useLocale, useSettings } from '../../context/settings';
import { useStack, type Routes } from '../../context/routes';
import { useWorkspace } from '../../context/workspace';
import { blankValuation } from '../../core/lifecycle';
import { freshId, presentMoment } from '../../services/device';
import { recoverPictures } from '../../services/photos/capture';
import type { LibraryList } from './useLibraryList';

export function useLibraryActions({ refresh, showAdded }: LibraryList) {
  const { t, language } = useLocale();
  const { settings } = useSettings();
  const { library, editor } = useWorkspace();
  const stack = useStack();
  const toast = useToast();
  const { run } = useTask();
  const recovery = useTask();

  const start = (id: string) => editor.start(blankValuation(id, presentMoment(), settings));
  async function showSheet(opening: Promise<boolean>, params?: Routes['Asset']) {
    if (await opening) stack.navigate('Asset', params);
  }

  const recover = useEffectEvent(() =>
    recovery.run(async () => {
      const found = await recoverPictures();
      if (!found) return;
      const { valuationId, addresses } = found;
      // A valuation that was still untouched when the camera opened was never stored.
      const [stored] = await library.getMany([valuationId]);
      await showSheet(stored ? editor.open(valuationId) : start(valuationId), { recovered: addresses });
    }),
  );
  useEffect(() => recover(), []);

  return {
    create: () =>
      run(async () => {
        await showSheet(start(freshId()));
        showAdded();
      }),
    // One that cannot be saved is open already, and no other can be opened.
    open: (id: string) => run(() => showSheet(editor.open(id).then(() => editor.valuation()?.id === id))),
    duplicate: (id: string) =>
      run(async () => {
        if (!(await editor.flush())) return;
        showAdded(await library.duplicate(id, presentMoment(), language));
        toast(t('library.duplicated'));
      }),
    remove: (id: string) =>
      run(async () => {
        await editor.delete(id);
        // This also retries a failed save, for which there may now be room.
        refresh();
        toast(t('library.deleted'));
      }),
  };
}
