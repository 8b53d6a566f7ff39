import { useValuationEditor } from '../../context/workspace';
import { HtmlPreview } from './HtmlPreview';
import { useReport } from './useReport';
import { valuationHtml } from './valuationHtml';

export function ReportScreen() {
  return <HtmlPreview report={useReport(useValuationEditor().current, valuationHtml)} />;
}
