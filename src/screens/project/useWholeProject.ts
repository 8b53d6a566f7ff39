import { useToast } from '../../components/feedback/toasts';
import { useLongJob } from '../../components/feedback/useLongJob';
import { useTask } from '../../components/feedback/useTask';
import { useLocale } from '../../context/settings';
import { useWorkspace } from '../../context/workspace';
import type { Project } from '../../core/projects/project';
import { presentMoment } from '../../services/device';

/** Duplicates or deletes a project. The screen shows `dialog`. */
export function useWholeProject(onDuplicated: (copy: Project) => void, onDeleted: () => void) {
  const { t, language } = useLocale();
  const { library, editor, projectKind } = useWorkspace();
  const toast = useToast();
  const { run } = useTask();
  const { withProgress, dialog } = useLongJob();

  return {
    dialog,
    duplicate: (id: string) =>
      run(async () => {
        if (!(await editor.flush())) return;
        const copy = await withProgress(
          t('library.duplicating'),
          t('library.duplicateFailed'),
          (checkpoint) => library.duplicateProject(id, presentMoment(), language, checkpoint),
        );
        if (!copy) return;
        onDuplicated(copy);
        toast(t('library.duplicated'));
      }),
    remove: (id: string) =>
      run(() =>
        withProgress(t('library.deleting'), t('library.deleteFailed'), async (checkpoint) => {
          await editor.delete(projectKind, id, checkpoint);
          onDeleted();
          toast(t('library.projectDeleted'));
        }),
      ),
  };
}
