import { useShowToast } from '../../../components/feedback/toasts';
import { useLongJob } from '../../../components/feedback/useLongJob';
import type { ProjectChange } from '../../../context/projectEditor';
import { useLocale } from '../../../context/settings';
import { useProjectEditor } from '../../../context/workspace';

/** An edit of many assets: one transaction under a progress dialog, which the screen shows, and then one Undo. */
export function useUndoableCommit() {
  const { t } = useLocale();
  const editor = useProjectEditor();
  const { withProgress, dialog } = useLongJob();
  const show = useShowToast();

  /** `leave` comes before the message, which would otherwise go with its screen. */
  const commit = (done: string, change: ProjectChange, leave?: () => void) =>
    void withProgress(t('overview.working'), t('overview.failed'), async (checkpoint) => {
      const undo = await editor.commit(change, checkpoint);
      leave?.();
      if (undo) show(done, undo);
    });
  return { commit, dialog };
}
