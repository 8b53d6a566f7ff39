import { useLongJob, useLongUndoOffer } from '../../../components/feedback/useLongJob';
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
  const say = useLongUndoOffer();
  const { run } = useTask();
  const { withProgress, dialog } = useLongJob();

  const commit = ({ change, done, canUndo = true, onDone }: Commit) =>
    run(async () => {
      const written = await withProgress(t('bulk.saving'), t('bulk.failed'), async (checkpoint) => ({
        undo: await editor.commit(change, checkpoint),
      }));
      if (!written) return;
      onDone?.();
      say(written.undo ? done : t('bulk.alreadySo'), canUndo ? written.undo : null);
    });

  return { commit, dialog };
}
