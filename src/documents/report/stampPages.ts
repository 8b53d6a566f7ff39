import { colorString, ParseSpeeds, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { PALETTE } from '../../constants/tokens';
import { FOOTER, PAGE_MARGIN } from './paper';

const STAMP_PAGE_RULES = `<style>
  @page { @bottom-left { content: none; } @bottom-right { content: none; } }
  .stamp { display: block; }
</style>`;

/**
 * WebKit prints nothing in a page's margins, and pdf-lib's fonts have Western letters only. So a phone prints
 * the footer's text on a page of its own before the report, in the system's fonts, for `stampPages` to copy.
 */
export const withStampPage = (report: string): string =>
  report.replace('</head>', `${STAMP_PAGE_RULES}</head>`);

/** Takes the stamp page off a printed report, sets its text under each inner page, and numbers every page. */
export async function stampPages(printed: Uint8Array): Promise<Uint8Array> {
  // At any slower speed pdf-lib yields through timers, which Android stops in the background.
  const pdf = await PDFDocument.load(printed, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });
  const stampPage = pdf.getPage(0);
  const pages = pdf.getPages().slice(1);
  const top = stampPage.getHeight() - PAGE_MARGIN;
  const right = stampPage.getWidth() - PAGE_MARGIN;
  const stamp = await pdf.embedPage(stampPage, { left: 0, right, top, bottom: top - FOOTER.height });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const footerTop = PAGE_MARGIN - FOOTER.gap;

  pages.forEach((page, i) => {
    if (i > 0) page.drawPage(stamp, { y: footerTop - FOOTER.height });
    const number = `${i + 1} / ${pages.length}`;
    page.drawText(number, {
      x: right - font.widthOfTextAtSize(number, FOOTER.fontSize),
      y: footerTop - FOOTER.baseline,
      font,
      size: FOOTER.fontSize,
      color: colorString(PALETTE.subtitle).rgb,
    });
  });
  await stamp.embed();
  pdf.removePage(0);
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
