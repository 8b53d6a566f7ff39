import { colorString, ParseSpeeds, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { PALETTE } from '../../constants/tokens';
import type { Checkpoint } from '../../core/checkpoint';
import { FOOTER, PAGE_MARGIN } from './paper';

const withRules = (page: string, rules: string) => page.replace('</head>', `<style>${rules}</style></head>`);

/** For any part that will be stamped. Android's web view would number its pages from 1. */
export const withBlankMargins = (part: string): string =>
  withRules(part, '@page { @bottom-left { content: none; } @bottom-right { content: none; } }');

/**
 * WebKit prints nothing in a page's margins, and pdf-lib's fonts have Western letters only. So a phone prints
 * the footer's text on a page of its own before the report, in the system's fonts, for `stampPages` to copy.
 */
export const withStampPage = (report: string): string =>
  withRules(withBlankMargins(report), '.stamp { display: block; }');

// At any slower speed pdf-lib yields through timers, which Android stops in the background.
const load = (printed: Uint8Array) =>
  PDFDocument.load(printed, { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false });

/**
 * Joins any later parts to a printed report, takes its stamp page off, sets that page's text under each inner
 * page, and numbers every page.
 */
export async function stampPages(
  printed: Uint8Array,
  laterParts: Uint8Array[] = [],
  checkpoint?: Checkpoint,
): Promise<Uint8Array> {
  const pdf = await load(printed);
  for (const [i, bytes] of laterParts.entries()) {
    const part = await load(bytes);
    for (const page of await pdf.copyPages(part, part.getPageIndices())) pdf.addPage(page);
    await checkpoint?.((i + 1) / laterParts.length / 2);
  }
  const stampPage = pdf.getPage(0);
  const pages = pdf.getPages().slice(1);
  const top = stampPage.getHeight() - PAGE_MARGIN;
  const right = stampPage.getWidth() - PAGE_MARGIN;
  const stamp = await pdf.embedPage(stampPage, { left: 0, right, top, bottom: top - FOOTER.height });
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const footerTop = PAGE_MARGIN - FOOTER.gap;

  for (const [i, page] of pages.entries()) {
    if (i > 0) page.drawPage(stamp, { y: footerTop - FOOTER.height });
    const number = `${i + 1} / ${pages.length}`;
    page.drawText(number, {
      x: right - font.widthOfTextAtSize(number, FOOTER.fontSize),
      y: footerTop - FOOTER.baseline,
      font,
      size: FOOTER.fontSize,
      color: colorString(PALETTE.subtitle).rgb,
    });
    await checkpoint?.((1 + (i + 1) / pages.length) / 2);
  }
  await stamp.embed();
  pdf.removePage(0);
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
