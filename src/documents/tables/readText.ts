import Papa from 'papaparse';
import { Refusal } from '../../core/refusal';
import { checkLineCount, isFilled, type TableLine, type TableSheet } from './table';

/** The comma comes last, since it is also found inside figures and descriptions. */
const SEPARATORS = ['\t', ';', '|', ','];
const DECLARED_SEPARATOR = /^"?sep=([^\n])"?[^\n]*/i;
const QUOTED_FIRST_WORD = /(?<=^|\t)"[^"\t\n]+" [^\s,;][^\t\n]*/gm;
const SAMPLE_LENGTH = 20_000;
/** Without chunks, papaparse takes quadratic time on quoted text. */
const CHUNK_LENGTH = 64 * 1024;

/** The first separator that splits at least half as many lines into three or more cells as the best one does. */
function separatorOf(text: string): string | undefined {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = SEPARATORS.map((delimiter) =>
    sample.includes(delimiter)
      ? Papa.parse<string[]>(sample, { delimiter }).data.filter((cells) => cells.length >= 3).length
      : 0,
  );
  const best = Math.max(1, ...scores);
  return SEPARATORS.find((_, i) => scores[i]! >= best / 2);
}

/** Reads CSV, TSV or pasted cells. */
export function readTableText(pasted: string): TableSheet {
  let text = pasted.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw new Refusal({ id: 'notATable' });
  const declared = DECLARED_SEPARATOR.exec(text);
  if (declared) text = text.slice(declared[0].length);
  // Copied cells are quoted only around line breaks, so one may start with a quoted word of its own.
  if (text.includes('\t')) text = text.replace(QUOTED_FIRST_WORD, (cell) => `"${cell.replace(/"/g, '""')}"`);
  const separator = declared?.[1] ?? separatorOf(text);
  // Text copied from a page or a PDF has its columns lined up with spaces.
  if (!separator) text = text.replace(/^ +/gm, '').replace(/ {2,}/g, '\t');
  // papaparse sees a quoted cell only where the quote comes first.
  if (separator === ',' || separator === ';')
    text = text.replace(new RegExp(`(^|${separator}) +"`, 'gm'), '$1"');

  const lines: TableLine[] = [];
  let line = 1;
  Papa.parse<string[]>(text, {
    delimiter: separator ?? '\t',
    newline: '\n',
    chunkSize: CHUNK_LENGTH,
    step: ({ data, errors }: Papa.ParseStepResult<string[]>) => {
      if (errors.length > 0) throw new Refusal({ id: 'unclosedQuote', line });
      const cells = data.map((cell) => cell.trim());
      if (cells.some(isFilled)) checkLineCount(lines.push({ line, cells }));
      line += data.join('').split('\n').length;
    },
  } as Papa.ParseConfig<string[]>);
  if (lines.length === 0) throw new Refusal({ id: 'emptyTable' });
  return { name: '', lines };
}
