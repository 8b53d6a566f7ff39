import { inParts } from '../../core/parts';
import type { Fact } from '../../locales/describeOutcome';

/** Markup that is safe as it stands. Any plain string that joins it is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Content = Markup | string | number | null | undefined | false | readonly Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

const SPECIAL = /[&<>"']/g;
const entityOf = (character: string) => ENTITIES[character]!;

function render(content: Content): string {
  if (!content) return content === 0 ? '0' : '';
  if (typeof content !== 'object') return String(content).replace(SPECIAL, entityOf);
  return content instanceof Markup ? content.source : content.map(render).join('');
}

export function html(parts: TemplateStringsArray, ...contents: Content[]): Markup {
  let source = parts[0]!;
  for (let i = 0; i < contents.length; i++) source += render(contents[i]) + parts[i + 1];
  return new Markup(source);
}

/** A plain cell for each content. */
export const cells = (contents: Content[]): Content =>
  contents.length > 0 && new Markup(`<td>${contents.map(render).join('</td><td>')}</td>`);

/** Any text as a CSS string that can close neither itself nor its style element. */
export const cssString = (text: string): string =>
  `"${text.replace(/[^\w ]/gu, (character) => `\\${character.codePointAt(0)!.toString(16)} `)}"`;

/**
 * From a browser's blob address, or from base64. That comes from the device's encoder or has passed the import's
 * check, so it is not scanned again.
 */
export function jpegImage(jpeg: string, description: string): Markup {
  const address = jpeg.startsWith('blob:') ? jpeg : new Markup(`data:image/jpeg;base64,${jpeg}`);
  return html`<img src="${address}" alt="${description}" />`;
}

export const factTable = (facts: Fact[]): Content =>
  facts.length > 0 &&
  html`<table class="facts">${facts.map(({ label, text }) => html`<tr><th scope="row" class="typed">${label}</th><td class="typed">${text}</td></tr>`)}</table>`;

/** Facts side by side, where a table of them would be mostly air. */
export const factStrip = (facts: Fact[]): Content =>
  facts.length > 0 &&
  html`<dl class="strip">${facts.map(({ label, text }) => html`<div><dt class="typed">${label}</dt><dd class="typed">${text}</dd></div>`)}</dl>`;

export interface Column {
  heading: string;
  /** The class of its cells: figures are right-aligned and never wrap. */
  kind: 'figure' | 'typed' | 'typed source' | 'typed step' | 'index' | 'step';
}

export const figureColumn = (heading: string): Column => ({ heading, kind: 'figure' });
export const textColumn = (heading: string): Column => ({ heading, kind: 'typed' });
export const INDEX_COLUMN: Column = { heading: '#', kind: 'index' };

/** Estimates in points. Two parts fit on a page, so one that moves to the next leaves less than half empty. */
const SIZE = { part: 280, rowPadding: 7, line: 13.5, table: 460, figure: 64, character: 4.6 };
/** The same for a table in small type, whose parts are longer so that a summary is seldom cut. */
const COMPACT = { part: 330, rowPadding: 5, line: 11.2, table: 470, figure: 56, character: 3.9 };

/** WebKit repeats no header on a new page, so a long table is printed in unbroken parts that each have one. */
function inTableParts(columns: Column[], rows: Content[][], size: typeof SIZE): Content[][][] {
  const textWidth = size.table - size.figure * columns.filter(({ kind }) => kind === 'figure').length;
  const linesOf = (cell: Content) =>
    typeof cell === 'string' ? Math.ceil((cell.length * size.character) / textWidth) : 1;
  return inParts(rows, size.part, (row) => size.rowPadding + size.line * Math.max(...row.map(linesOf)));
}

export function dataTable(columns: Column[], rows: Content[][], size = SIZE): Markup[] {
  const header = columns.map(({ heading, kind }) => html`<th scope="col" class="${kind}">${heading}</th>`);
  const line = (row: Content[]) =>
    html`<tr>${row.map((cell, j) => html`<td class="${columns[j]!.kind}">${cell}</td>`)}</tr>`;
  return inTableParts(columns, rows, size).map(
    (part) =>
      html`<div class="data"><table><thead><tr>${header}</tr></thead><tbody>${part.map(line)}</tbody></table></div>`,
  );
}

export const compactTable = (columns: Column[], rows: Content[][]): Markup[] =>
  dataTable(columns, rows, COMPACT);

/** How to read what stands above it. */
export const hint = (text: string): Markup => html`<p class="quiet">${text}</p>`;

/** Kept on one page. */
export const together = (...contents: Content[]) => html`<div class="whole">${contents}</div>`;
