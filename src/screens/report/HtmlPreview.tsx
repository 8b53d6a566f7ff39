import { useRef } from 'react';
import { useLocale } from '../../context/settings';
import { ReportFrame } from './ReportFrame';
import type { Report } from './useReport';

/** A browser shows the report's HTML, and makes the PDF through its own print dialog. The frame runs no script. */
export function HtmlPreview({ report }: { report: Report<string> }) {
  const { t } = useLocale();
  const frame = useRef<HTMLIFrameElement>(null);
  return (
    <ReportFrame
      report={report}
      action={{
        icon: 'printer',
        label: t('report.print'),
        onPress: () => frame.current?.contentWindow?.print(),
      }}
    >
      <iframe
        ref={frame}
        title={t('report.title')}
        srcDoc={report.shown}
        sandbox="allow-same-origin allow-modals"
        style={{ flex: 1, border: 0 }}
      />
    </ReportFrame>
  );
}
