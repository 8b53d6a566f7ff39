import { read } from 'xlsx';
import { NO_APPRAISER } from '../../../src/core/settings';
import { subjectOf } from '../../../src/documents/facts';
import { buildWorkbook } from '../../../src/documents/workbook/buildWorkbook';
import { english, pickupWith } from '../../support/cases';

function methodsSheet(changes) {
  const subject = subjectOf(pickupWith(changes), NO_APPRAISER, english);
  return read(buildWorkbook(subject), { type: 'array' }).Sheets.Methods;
}

test.each([
  [620000, 1],
  [null, 0],
])('Ross waits for its inputs: a new value of %s gives %i', (replacementValue, v) => {
  expect(methodsSheet({ selectedMethods: ['ross'], replacementValue }).C10).toMatchObject({
    f: 'IF(COUNT(C4:C9)=6,1,0)',
    v,
  });
});
