import { useValuationEditor } from '../../context/workspace';
import type { Valuation } from '../../core/valuation';
import { fileNameFor } from '../../documents/fileName';
import { printPdf } from '../../services/pdf/printPdf';
import { PdfPreview } from './PdfPreview';
import { useReport, type ReportSetup } from './useReport';
import { valuationHtml } from './valuationHtml';

async function valuationPdf(valuation: Valuation, setup: ReportSetup) {
  const { shown, photosLeftOut } = await valuationHtml(valuation, setup);
  const name = fileNameFor(valuation.title, valuation.valuationDate, 'pdf');
  return { shown: await printPdf(shown, setup.paperSize, name), photosLeftOut };
}

export function ReportScreen() {
  return <PdfPreview report={useReport(useValuationEditor().current, valuationPdf)} />;
}
