import { useShare } from '../../components/feedback/useShare';
import { useTask } from '../../components/feedback/useTask';
import { useLocale } from '../../context/settings';
import type { Settings } from '../../core/settings';
import type { Valuation } from '../../core/valuation';
import { fileNameFor } from '../../documents/fileName';
import { printPdf } from '../../services/pdf/printPdf';
import { PdfPages } from './PdfPages';
import { ReportFrame } from './ReportFrame';
import { useReport } from './useReport';

const toPdf = (html: string, { title, valuationDate }: Valuation, { paperSize }: Settings) =>
  printPdf(html, paperSize, fileNameFor(title, valuationDate, 'pdf'));

/** On a phone the preview is the real PDF, the same file that is shared. */
export function ReportScreen() {
  const { t } = useLocale();
  const share = useShare();
  const { run } = useTask();
  const report = useReport(toPdf);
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
