import { PALETTE } from '../../constants/tokens';
import type { PaperSize } from '../../core/settings';
import { Markup } from './html';
import { PAGE_MARGIN, PAPER, SCHEDULE } from './paper';

const { text, subtitle, green, greenTint, amber, amberTint, tonal, rule, barLine, surface } = PALETTE;
export const FONT = `-apple-system, Roboto, "Segoe UI", Helvetica, Arial, sans-serif`;

/** On a screen, any after these are laid out only as they come into view, or a long report would freeze the page. */
const LAID_OUT_SECTIONS = 20;

const pageRule = (paper: PaperSize) => `@page { size: ${paper}; margin: ${PAGE_MARGIN}pt; }`;

export const stylesheet = (paper: PaperSize, printerSetsPage = false): Markup =>
  new Markup(`${printerSetsPage ? '' : pageRule(paper)}
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { background: ${surface}; -webkit-text-size-adjust: 100%; }
body { font: 9.5pt/1.4 ${FONT}; color: ${text}; font-variant-numeric: tabular-nums; font-variant-ligatures: none; }
h1 { font-size: 23pt; line-height: 1.15; }
h1.long { font-size: 14pt; }
h2 { font-size: 13.5pt; margin: 22pt 0 7pt; padding-bottom: 3pt; border-bottom: 1pt solid ${text}; }
h3 { font-size: 11pt; margin: 14pt 0 4pt; }
h2, h3 { break-after: avoid; }
p { margin-top: 5pt; orphans: 3; widows: 3; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 3.2pt 6pt; text-align: left; vertical-align: top; border-bottom: 0.75pt solid ${barLine}; }
tr, figure, .data, .strip, .whole { break-inside: avoid; }
.typed { white-space: pre-wrap; overflow-wrap: anywhere; }
.quiet, dt, figcaption, .facts th { color: ${subtitle}; font-weight: 400; }
.amount { color: ${green}; font-weight: 700; }
.facts th { width: 30%; }
.data { margin-top: 7pt; }
.data th { background: ${tonal}; font-size: 8.5pt; vertical-align: bottom; white-space: pre-wrap; overflow-wrap: anywhere; }
.figure { text-align: right; }
.source { width: 100%; }
.source ~ .figure { min-width: 64pt; }
td.figure { white-space: nowrap; }
.step { width: 26%; }
.index { width: 30pt; min-width: 30pt; color: ${subtitle}; }
.strip { display: flex; flex-wrap: wrap; gap: 4pt 20pt; margin: 7pt 6pt; }
.strip div { max-width: 100%; }
.strip dt { font-size: 8pt; }
.strip dd { font-weight: 600; }
.flag { margin-top: 7pt; padding: 6pt 9pt; background: ${amberTint}; border-left: 2.5pt solid ${amber}; }
.marked { color: ${amber}; font-weight: 700; }
.total { margin-top: 7pt; border-top: 1.5pt solid ${green}; }
.total th { font-weight: 400; }
.total tr:last-child > * { border: 0; }
.total .headline { font-size: 13pt; }
.total small { margin-left: 4pt; font-size: 9pt; }
.grid table { font-size: 8.5pt; }
.grid th, .grid td { padding-inline: 4pt; text-align: right; }
.grid th:first-child { text-align: left; }
.grid thead th:nth-child(n + 3) { width: var(--column); }
.grid tbody th { background: none; color: ${subtitle}; font-weight: 400; vertical-align: top; }
.data.grid th { overflow-wrap: normal; }
.grid .words td { font-size: 7.5pt; }
.grid .subtotal > * { border-top: 0.75pt solid ${subtitle}; color: ${text}; font-weight: 700; }
.grid .marked { display: block; font-size: 7.5pt; }
.cover { break-after: page; }
.cover + section h2 { margin-top: 0; }
.masthead { display: flex; justify-content: space-between; gap: 12pt; margin-bottom: 14pt; padding-bottom: 6pt;
  border-bottom: 2pt solid ${text}; font-size: 11pt; font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase; }
.lead { margin-top: 12pt; text-align: center; }
.lead img { max-width: 100%; max-height: var(--room); border-radius: 4pt; vertical-align: top; }
.conclusion { margin: 14pt 0; padding: 12pt 16pt; background: ${greenTint}; border-bottom: 2pt solid ${green}; text-align: center; }
.conclusion .amount { font-size: 26pt; line-height: 1.25; }
.conclusion .strip { justify-content: center; column-gap: 32pt; margin-bottom: 0; }
.conclusion dd { font-size: 12pt; }
.cover > .strip { gap: 7pt 12pt; }
.cover > .strip div { width: calc(33.3% - 8pt); }
.cover > .strip div:last-child { flex: auto; }
.cover .strip + .strip { margin-top: 10pt; padding-top: 10pt; border-top: 0.75pt solid ${rule}; }
.crowded .conclusion { margin-block: 8pt; padding-block: 6pt; }
.crowded .colophon { margin-top: 4pt; }
.crowded > .strip { row-gap: 4pt; }
.crowded > .strip dd { font-size: 7.5pt; font-weight: 400; line-height: 1.2; }
.photos { display: flex; gap: 14pt; margin-top: 10pt; }
.photos figure { width: calc(50% - 7pt); text-align: center; }
.photos img { max-width: 100%; max-height: 172pt; border-radius: 3pt; }
.signature { width: 250pt; max-width: 100%; margin-top: 58pt; padding-top: 4pt; border-top: 0.75pt solid ${text}; }
.constants { display: flex; }
.constants h3 { flex: none; width: 88pt; margin-top: 7pt; }
.constants > div { flex: 1; min-width: 0; }
.lookup { table-layout: fixed; margin-bottom: 4pt; }
.lookup caption { padding: 5pt 6pt 2pt; text-align: left; color: ${subtitle}; }
.lookup th { background: ${tonal}; font-size: 8.5pt; font-weight: 400; }
.colophon { margin-top: 12pt; font-size: 8pt; }
.fresh, .sheet.next { break-before: page; }
.fresh h2 { margin-top: 0; }
.compact .data th, .compact .data td { padding: 2.2pt 4pt; font-size: min(8pt, var(--fitting, 8pt)); }
.compact .data th { overflow-wrap: normal; }
.compact .data .figure + .typed { padding-left: 14pt; }
.summed .data:last-child tbody tr:last-child td { border-top: 1.5pt solid ${green}; border-bottom: 0; font-weight: 700; }
.reconciled td.typed { white-space: nowrap; }
.formulas { margin-top: 5pt; }
.formulas th { width: 88pt; }
.formulas th, .formulas td { padding-block: 2pt; }
.assumed { display: flex; border-bottom: 0.75pt solid ${barLine}; font-size: 8.5pt; }
.assumed > b { flex: none; width: 92pt; margin: 4pt 0; }
.assumed .strip div { min-width: 36pt; }
.assumed .strip { flex: 1; min-width: 0; gap: 2pt 12pt; margin: 4pt 0 4pt 8pt; }
.assumed dt { font-size: 7pt; }
.sheet { font-size: ${SCHEDULE.fontSize}pt; line-height: ${SCHEDULE.lineHeight}pt; }
.sheet table, .sheet thead, .sheet tbody { display: block; }
.sheet thead .line { padding-bottom: ${SCHEDULE.padding}pt; background: ${text}; color: ${surface}; }
.sheet tbody { break-inside: avoid; }
.sheet tr { display: grid; align-items: start; column-gap: ${SCHEDULE.gap}pt; padding-inline: ${SCHEDULE.band}pt; }
.sheet tr:first-child { padding-top: ${SCHEDULE.padding}pt; }
.sheet tr:last-child { padding-bottom: ${SCHEDULE.padding}pt; border-bottom: ${SCHEDULE.rule}pt solid ${rule}; }
.sheet th, .sheet td { min-width: 0; padding: 0; border: 0; text-align: right; }
.sheet thead th { align-self: end; white-space: pre-line; }
.sheet td { white-space: nowrap; }
.sheet .words { text-align: left; white-space: normal; overflow-wrap: anywhere; }
.sheet .line { grid-template-columns: var(--line); }
.sheet .inputs { grid-template-columns: var(--inputs-1); font-size: var(--inputs-size); }
.sheet .inputs + .inputs { grid-template-columns: var(--inputs-2); }
.sheet .inputs, .sheet .note { padding-left: var(--indent); background: ${tonal}; color: ${subtitle}; }
.sheet .inputs th { font-weight: 400; }
.sheet .note, .sheet .key { font-size: ${SCHEDULE.smallSize}pt; }
.sheet .key { margin-top: ${SCHEDULE.band}pt; }
.sheet tr.band { padding-block: ${SCHEDULE.band}pt; font-weight: 700; }
.sheet tr.group { border-bottom-color: ${text}; font-size: 8.5pt; }
.sheet tr.sum { background: ${greenTint}; border-bottom-color: ${green}; }
.annexed { margin-top: 18pt; padding: 4pt 6pt; background: ${tonal}; }
.photos.small { gap: 10pt; min-height: 142pt; font-size: 7.5pt; line-height: 9pt; }
.photos.small figure { width: calc((100% - 20pt) / 3); }
.photos.small img { max-height: 112pt; }
@media screen {
  .sheet { margin-bottom: 14pt; overflow-x: auto; }
  .sheet table { min-width: ${PAPER[paper].width - 2 * PAGE_MARGIN}pt; }
  .fresh h2 { margin-top: 22pt; }
  body { max-width: ${PAPER[paper].width}pt; margin: auto; padding: min(${PAGE_MARGIN}pt, 4vw); }
  section, .data { overflow-x: auto; }
  section:nth-of-type(n + ${LAID_OUT_SECTIONS + 1}) { content-visibility: auto; contain-intrinsic-size: auto 400pt; }
  .data .typed { min-width: 52pt; }
  .data .source { min-width: 116pt; }
  .data th { overflow-wrap: normal; }
  .cover { margin-bottom: 22pt; padding-bottom: 22pt; border-bottom: 0.75pt solid ${rule}; }
  .conclusion .amount { font-size: min(26pt, 7.5vw); }
}
@media screen and (max-width: 480px) {
  .data th, .data td { padding-inline: 3pt; font-size: 8.5pt; }
}
`);
