import { hint, html, together, type Markup } from '../html';

/** A table in small type, with its heading kept beside its first part. Without rows there is no heading either. */
export function headedTable(heading: string, parts: Markup[], explanation = ''): Markup[] {
  const [first, ...rest] = parts.map((part) => html`<div class="compact">${part}</div>`);
  return first ? [together(html`<h3>${heading}</h3>`, explanation && hint(explanation), first), ...rest] : [];
}
