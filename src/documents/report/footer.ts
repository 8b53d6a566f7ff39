import { PALETTE } from '../../constants/tokens';
import { shortened } from '../../core/text';
import type { Locale } from '../../locales/locale';
import { cssString, html, Markup } from './html';
import { FOOTER } from './paper';
import { FONT } from './stylesheet';

/** In characters, so that the widest still fit the footer's three lines. Page one has both in full. */
const LONGEST = { reportNumber: 40, title: 90 };

const LOOK = `font: ${FOOTER.fontSize}pt/${FOOTER.lineHeight}pt ${FONT}; color: ${PALETTE.subtitle}; overflow-wrap: anywhere;`;
const IN_MARGIN = `${LOOK} vertical-align: top; padding-top: ${FOOTER.gap}pt;`;

export interface ReportHeading {
  title: string;
  reportNumber: string;
  isDraft: boolean;
}

/** What ties each inner page to its valuation, and marks a draft's. A browser prints it in the margin, beside the page's number. */
export function footer(heading: ReportHeading, { t }: Locale): { rules: Markup; stamp: Markup } {
  const number = shortened(heading.reportNumber, LONGEST.reportNumber);
  const title = shortened(heading.title, LONGEST.title);
  const text = [
    heading.isDraft && t('status.draft'),
    number && `${t('field.reportNumber')}: ${number}`,
    title,
  ]
    .filter(Boolean)
    .join(' · ');
  const rules = new Markup(`
    @page {
      @bottom-left { content: ${cssString(text)}; ${IN_MARGIN} }
      @bottom-right { content: counter(page) " / " counter(pages); width: ${FOOTER.numberWidth}pt; ${IN_MARGIN} }
    }
    @page :first { @bottom-left { content: ""; } }
    .stamp { display: none; margin-right: ${FOOTER.numberWidth}pt; break-after: page; ${LOOK} }`);
  return { rules, stamp: html`<div class="stamp">${text}</div>` };
}
