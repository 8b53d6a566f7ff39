import { useShare } from '../../components/feedback/useShare';
import { useTask } from '../../components/feedback/useTask';
import { useLocale } from '../../context/settings';
import type { PrintedPdf } from '../../services/pdf/printPdf';
import { PdfPages } from './PdfPages';
import { ReportFrame } from './ReportFrame';
import type { Report } from './useReport';

/** On a phone the preview is the real PDF, the same file that is shared. */
export function PdfPreview({ report }: { report: Report<PrintedPdf> }) {
  const { t } = useLocale();
  const share = useShare();
  const { run } = useTask();
  const pdf = report.shown;
  return (
    <ReportFrame
      report={report}
      action={{
        icon: 'share-variant',
        label: t('report.share'),
        onPress: () => pdf && run(() => share(pdf.file)),
      }}
    >
      {pdf && <PdfPages base64={pdf.base64} />}
    </ReportFrame>
  );
}
