import type { PaperSize } from '../../core/settings';
import type { Locale } from '../../locales/locale';
import { footer, type ReportHeading } from './footer';
import { html, Markup, together, type Content } from './html';
import { stylesheet } from './stylesheet';

export interface PageSetup {
  locale: Locale;
  paperSize: PaperSize;
  /** iOS's printer is given the margins itself, and the page's own might be added to them. */
  printerSetsPage?: boolean;
  /** Its photos are blobs of the page that shows it. Any other report holds its own. */
  hasBlobPhotos?: boolean;
}

/** WebKit ignores "break-after: avoid", so a heading is wrapped with the first block that follows it. */
export const section = (heading: string, [first, ...rest]: Content[], startsPage = false) =>
  html`<section${startsPage && html` class="fresh"`}>${together(html`<h2>${heading}</h2>`, first)}${rest}</section>`;

/** Numbers the sections that have something to show. Each is told its number, for its own headings. */
export function numberedSections(
  sections: [title: string, blocksOf: (number: number) => Content[]][],
): Markup[] {
  const shown: Markup[] = [];
  for (const [title, blocksOf] of sections) {
    const blocks = blocksOf(shown.length + 1);
    if (blocks.length > 0) shown.push(section(`${shown.length + 1}. ${title}`, blocks));
  }
  return shown;
}

/** A report as one self-contained page of HTML, which can load nothing and run nothing. */
export function reportPage(
  heading: ReportHeading,
  { locale, paperSize, printerSetsPage, hasBlobPhotos }: PageSetup,
  body: Content,
): string {
  const { rules, stamp } = footer(heading, locale);
  return html`<!doctype html>
    <html lang="${locale.language}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:${hasBlobPhotos && ' blob:'}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${locale.t('report.title')} · ${heading.title}</title>
        <style>${stylesheet(paperSize, printerSetsPage)}${rules}</style>
      </head>
      <body>
        ${stamp}
        ${body}
      </body>
    </html>`.source;
}
