import { PDFDocument } from '@cantoo/pdf-lib';

/** A real PDF of three pages. It holds the HTML uncompressed, so that a test can find the report's text in it. */
export async function pdfOf({ html, width, height }) {
  const pdf = await PDFDocument.create();
  for (const text of ['Stamp', 'Cover', 'Inner page']) pdf.addPage([width, height]).drawText(text);
  pdf.context.register(pdf.context.stream(new TextEncoder().encode(html)));
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
