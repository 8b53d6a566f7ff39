import type { WorkBook } from 'xlsx';
import { Refusal } from '../../../core/refusal';
import { checkTableSize } from './buildGrid';
import { readWorkbook } from './workbookGrids';

const STYLE = /<(?:\w+:)?Style\s[^<>]*>/gi;
/** More columns than a sheet has. SheetJS makes an object for each. */
const ENDLESS_SPAN = /[\s:]Span=["'](?!\d{1,5}["'])/;

export const isXmlSpreadsheet = (markup: string): boolean =>
  /^\s*(?:<[?!][^<]*)*<(?:\w+:)?Workbook\s/.test(markup);

/** SheetJS follows styles that inherit from one another for ever, so a parent must come before its heirs. */
function hasCircularStyles(xml: string): boolean {
  const parents = new Set<string | undefined>();
  return (xml.match(STYLE) ?? []).some((style) => {
    const [id = '', parent] = [/[\s:]ID=["']([^"']*)/, /[\s:]Parent=["']([^"']*)/].map(
      (name) => name.exec(style)?.[1],
    );
    return parents.add(parent).has(id) && parent !== undefined;
  });
}

/** Excel 2003's XML Spreadsheet, once it is known to be whole and within the limits. */
export function readXmlSpreadsheet(xml: string): WorkBook {
  if (!/<\/(?:\w+:)?Workbook>/.test(xml) || ENDLESS_SPAN.test(xml) || hasCircularStyles(xml))
    throw new Refusal({ id: 'workbookDamaged' });
  for (const sheet of xml.split(/<(?:\w+:)?Worksheet\s/))
    checkTableSize(
      sheet.split(/<(?:\w+:)?Row[\s>]/).filter((row) => /Data\s[^<>]*>\s*[^<\s]/.test(row)).length,
      0,
    );
  // SheetJS tells the format by its declaration, and takes a text without one for a web page.
  return readWorkbook(`<?xml version="1.0"?>${xml.slice(xml.search(/<(?:\w+:)?Workbook\s/))}`, {
    type: 'string',
  });
}
