import { useEffect, useRef } from 'react';
import { useLocale } from '../../context/settings';
import { ReportFrame } from './ReportFrame';
import type { Report } from './useReport';

/** A browser shows the report's HTML, and makes the PDF through its own print dialog. The frame runs no script. */
export function HtmlPreview({ report }: { report: Report<string> }) {
  const { t } = useLocale();
  const frame = useRef<HTMLIFrameElement>(null);
  const { shown } = report;

  // As a file, since a srcdoc is held several times over and a report may be many megabytes.
  useEffect(() => {
    if (!shown || !frame.current) return;
    const address = URL.createObjectURL(new Blob([shown], { type: 'text/html' }));
    frame.current.contentWindow?.location.replace(address);
    return () => URL.revokeObjectURL(address);
  }, [shown]);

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
        sandbox="allow-same-origin allow-modals"
        style={{ flex: 1, border: 0 }}
      />
    </ReportFrame>
  );
}
