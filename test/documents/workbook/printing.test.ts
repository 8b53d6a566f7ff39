import { strFromU8, unzipSync } from 'fflate';
import { read } from 'xlsx';
import { NO_APPRAISER } from '../../../src/core/settings';
import { subjectOf } from '../../../src/documents/facts';
import { buildWorkbook } from '../../../src/documents/workbook/buildWorkbook';
import { sheetPath } from '../../../src/documents/workbook/writeXlsx';
import { english, pickup } from '../../support/cases';

const bytes = buildWorkbook(subjectOf(pickup, NO_APPRAISER, english));
const { Workbook, SheetNames } = read(bytes);

test('a printed list repeats its headings on each page, and its first column where it is two pages wide', () => {
  expect(Workbook.Names.filter(({ Name }) => Name === '_xlnm.Print_Titles').map(({ Ref }) => Ref)).toEqual([
    "'Inputs'!$3:$3",
    "'Exchange rates'!$3:$3",
    "'Comparables'!$A:$A,'Comparables'!$4:$4",
    "'Cost lines'!$4:$4",
    "'Subsets'!$A:$A,'Subsets'!$17:$17",
  ]);
});

test('every printed page names its file and sheet, and is numbered', () => {
  const parts = unzipSync(bytes);
  for (const index of SheetNames.keys())
    expect(strFromU8(parts[sheetPath(index)]).replaceAll('&amp;', '&')).toMatch(
      /<pageSetup [^>]*><headerFooter><oddFooter>&L&F · &A&R&P \/ &N</,
    );
});
