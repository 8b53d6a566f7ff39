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

function render(content: Content): string {
  if (content instanceof Markup) return content.source;
  if (Array.isArray(content)) return content.map(render).join('');
  if (!content && content !== 0) return '';
  return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character]!);
}

export const html = (parts: TemplateStringsArray, ...contents: Content[]): Markup =>
  new Markup(
    contents.reduce<string>((source, content, i) => source + render(content) + parts[i + 1], parts[0]!),
  );

/** The base64 comes from the device's encoder or has passed the import's check, so it is not scanned again. */
export const jpegImage = (base64: string, description: string): Markup =>
  html`<img src="data:image/jpeg;base64,${new Markup(base64)}" alt="${description}" />`;

export const factTable = (facts: Fact[]): Content =>
  facts.length > 0 &&
  html`<table class="facts">${facts.map(({ label, text }) => html`<tr><th scope="row" class="typed">${label}</th><td class="typed">${text}</td></tr>`)}</table>`;

/** Facts side by side, where a table of them would be mostly air. */
export const factStrip = (facts: Fact[]): Content =>
  facts.length > 0 &&
  html`<dl class="strip">${facts.map(({ label, text }) => html`<div><dt class="typed">${label}</dt><dd class="typed">${text}</dd></div>`)}</dl>`;

interface Column {
  heading: string;
  /** The class of its cells: figures are right-aligned and never wrap. */
  kind: 'figure' | 'typed' | 'index' | 'step';
}

export const figureColumn = (heading: string): Column => ({ heading, kind: 'figure' });
export const textColumn = (heading: string): Column => ({ heading, kind: 'typed' });
export const INDEX_COLUMN: Column = { heading: '#', kind: 'index' };

/** WebKit repeats no header on a new page, so a long table is printed in parts that each have one. */
const ROWS_PER_PART = 24;

export function dataTable(columns: Column[], rows: Content[][]): Markup[] {
  const header = columns.map(({ heading, kind }) => html`<th scope="col" class="${kind}">${heading}</th>`);
  const body = rows.map(
    (cells) => html`<tr>${cells.map((cell, j) => html`<td class="${columns[j]!.kind}">${cell}</td>`)}</tr>`,
  );
  return Array.from({ length: Math.ceil(body.length / ROWS_PER_PART) }, (_, part) => {
    const partRows = body.slice(part * ROWS_PER_PART, (part + 1) * ROWS_PER_PART);
    return html`<table class="data"><thead><tr>${header}</tr></thead><tbody>${partRows}</tbody></table>`;
  });
}
