import { useToast } from '../../../components/feedback/toasts';
import { useLongJob } from '../../../components/feedback/useLongJob';
import { useTask } from '../../../components/feedback/useTask';
import type { ProjectChange } from '../../../context/projectEditor';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';

interface Commit {
  change: ProjectChange;
  /** What is said once it is written. */
  done: string;
  canUndo?: boolean;
  onDone?(): void;
}

/** Writes a change to the assets whole or not at all, under a progress dialog, and offers its one Undo. */
export function useAssetsCommit() {
  const { t } = useLocale();
  const editor = useProjectEditor();
  const showToast = useToast();
  const { run } = useTask();
  const { withProgress, dialog } = useLongJob();

  const commit = ({ change, done, canUndo = true, onDone }: Commit) =>
    run(async () => {
      const written = await withProgress(t('bulk.saving'), t('bulk.failed'), async (checkpoint) => ({
        undo: await editor.commit(change, checkpoint),
      }));
      if (!written) return;
      onDone?.();
      if (written.undo) showToast(done, canUndo ? written.undo : undefined);
      else showToast(t('bulk.alreadySo'));
    });

  return { commit, dialog };
}
