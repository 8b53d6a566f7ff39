import { useLongJob } from '../../components/feedback/useLongJob';
import { useShare } from '../../components/feedback/useShare';
import { useLocale, useSettings } from '../../context/settings';
import { useProjectEditor } from '../../context/workspace';
import { fileNameFor } from '../../documents/fileName';
import { outgoingFileOf } from '../../services/outgoingFileOf';

/** `shareWorkbook` makes the workbook of the route's project as it then stands, and shares it. The screen shows `dialog`. */
export function useProjectWorkbook() {
  const locale = useLocale();
  const { t } = locale;
  const { settings } = useSettings();
  const { current } = useProjectEditor();
  const { withProgress, dialog } = useLongJob();
  const share = useShare();

  async function shareWorkbook(): Promise<void> {
    const project = current();
    const file = await withProgress(
      t('projectWorkbook.making'),
      t('projectWorkbook.failed'),
      async (checkpoint) => {
        const { buildProjectWorkbook } =
          await import('../../documents/workbook/project/buildProjectWorkbook');
        const bytes = await buildProjectWorkbook(project, settings, locale, checkpoint);
        return outgoingFileOf(bytes, fileNameFor(project.title, project.valuationDate, 'xlsx'), 'xlsx');
      },
    );
    if (file) await share(file);
  }
  return { shareWorkbook, dialog };
}
