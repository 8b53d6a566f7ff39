import Papa from 'papaparse';
import { LIMITS } from '../../../core/limits';
import { Refusal } from '../../../core/refusal';

/** Without chunks, papaparse takes quadratic time on quoted text. */
const CHUNK_LENGTH = 64 * 1024;

/** Some offices' footnotes hold links whose quotation marks are not doubled. */
const LINK = ' (?:href|target|rel|title)="[^"\\n]+"(?=[ >])';
const LINKS = new RegExp(LINK, 'g');

const doubled = (text: string) => text.replace(/"/g, '""');
const quoted = (cell: string) => `"${doubled(cell)}"`;

/**
 * Rewrites as strict CSV the cells that start with a quotation mark: a quoted cell padded with spaces, a
 * ditto mark, and a cell whose first word is in quotes.
 */
function strictlyQuoted(text: string, delimiter: string, widest: number): string {
  const edges = `\\u${delimiter.charCodeAt(0).toString(16).padStart(4, '0')}\\n`;
  const padding = delimiter === ' ' ? '' : ' *';
  const cellEnd = `${padding}(?![^${edges}])`;
  const opening = new RegExp(`(^|[${edges}])${padding}"`, 'g');
  const quotedCell = new RegExp(`"[^"]*(?:""[^"]*){0,9999}"${cellEnd}`, 'y');
  const linkedCell = new RegExp(`"(?:[^"]*${LINK}){1,99}[^"]*"${cellEnd}`, 'y');
  const plainCell = new RegExp(`[^${edges}]*`, 'y');
  const endsInMark = new RegExp(`[${edges}]${padding}"$`);
  const matchAt = (pattern: RegExp, at: number) => {
    pattern.lastIndex = at;
    return pattern.exec(text)?.[0];
  };

  let line = { end: -1, hasRoom: false };
  /** Whether the line would fit the table if every delimiter in it parted two cells. */
  const hasRoomAt = (at: number) => {
    if (at > line.end) {
      const start = text.lastIndexOf('\n', at) + 1;
      const content = matchAt(/[^\n]*/y, start)!;
      line = { end: start + content.length, hasRoom: content.split(delimiter, widest + 1).length <= widest };
    }
    return line.hasRoom;
  };

  /** The cell as it is written, and as it should be. */
  const cellAt = (at: number): [string, string] => {
    const plain = matchAt(plainCell, at)!;
    const whole = matchAt(quotedCell, at);
    const linked = whole ? undefined : matchAt(linkedCell, at);
    if (linked) return [linked, linked.trim().replace(LINKS, doubled)];
    const isMark = plain.trim() === '"';
    if (!whole) return [plain, isMark || plain.includes('"', 1) ? quoted(plain) : plain];
    const isTwoMarks = isMark && endsInMark.test(whole.trim()) && (whole.includes('\n') || hasRoomAt(at));
    return isTwoMarks ? [plain, quoted(plain)] : [whole, whole.trim()];
  };

  const pieces: string[] = [];
  let rewritten = '';
  let copied = 0;
  for (let match = opening.exec(text); match; match = opening.exec(text)) {
    const start = match.index + match[1]!.length;
    const at = opening.lastIndex - 1;
    const [written, strict] = cellAt(at);
    opening.lastIndex = at + written.length;
    if (start === at && strict === written) continue;
    pieces.push(text.slice(copied, start), strict);
    copied = opening.lastIndex;
    // Millions of short strings would take far more memory than the text that they make.
    if (pieces.length > CHUNK_LENGTH) rewritten += pieces.splice(0).join('');
  }
  return rewritten + pieces.join('') + text.slice(copied);
}

/** Visits each row with the number of the line on which it starts. */
export function eachDelimitedRow(
  text: string,
  { delimiter, widest }: { delimiter: string; widest: number },
  visit: (cells: string[], line: number) => void,
): void {
  let line = 1;
  let unfinishedLength = 0;
  Papa.parse<string[]>(strictlyQuoted(text, delimiter, widest), {
    delimiter,
    newline: '\n',
    chunkSize: CHUNK_LENGTH,
    chunk: ({ data, errors }: Papa.ParseResult<string[]>) => {
      // A row that never ends is parsed again with each chunk. Only a quotation mark carries one over lines.
      unfinishedLength = data.length > 0 ? 0 : unfinishedLength + CHUNK_LENGTH;
      if (unfinishedLength > LIMITS.tableLineLength) throw new Refusal({ id: 'unclosedQuote', line });
      data.forEach((cells, row) => {
        if (errors[0]?.row === row) throw new Refusal({ id: 'unclosedQuote', line });
        visit(cells, line);
        line += cells.join('').split('\n').length;
      });
    },
  } as Papa.ParseConfig<string[]>);
}
