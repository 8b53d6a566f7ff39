import { mergeProjects } from '../../src/core/merging/mergeProjects';
import { ASSET, PROJECT } from '../../src/core/merging/units';
import { describeConflict, describeIncoming } from '../../src/screens/project/merge/describeDifference';
import { fullLabel } from '../../src/screens/project/merge/printFields';
import { english, spanish } from '../support/cases';
import { mine, theirs } from '../support/twoVersions';

const offer = { mine, theirs, ...mergeProjects(mine, theirs) };

test.each([english, spanish])('every field that can differ has a label, in $language', (locale) => {
  const fields = [ASSET, PROJECT]
    .flatMap((kind) => [kind, ...Object.values(kind.lists)])
    .flatMap(({ units }) => units.flatMap((unit) => unit.fields));
  expect(fields.filter((field) => !fullLabel(field, locale)).map(({ name }) => name)).toEqual([]);
});

test('conflicts give amounts with their currency, and splits and deletions in words', () => {
  expect(
    offer.conflicts.map((conflict) => Object.values(describeConflict(conflict, offer, english))),
  ).toEqual([
    ['Condition', '4 Worn', '1 New'],
    ['Historical cost', 'MXN 700,000', 'USD 41,000'],
    ['Changed here, deleted in the file', 'Keep it\nLocation: Yard', 'Delete it'],
    ['Quantity', '5\nSplit off: M-03 Welder (Not found)', '4\nSplit off: M-03 Welder × 2 (Not found)'],
  ]);
});

test('what comes in has its old and new value, and bookkeeping is never shown raw', () => {
  const lines = offer.incoming
    .filter(({ fields }) => fields.length > 0)
    .flatMap((difference) => describeIncoming(difference, offer, english));
  expect(lines.map(Object.values)).toEqual([
    ['Place in the list', 'Updated'],
    ['Link to the client’s register', 'Updated'],
    ['Serial or VIN', 'Blank', 'SN-7'],
    ['Technical details', 'Blank', '1 entry\n• Detail: Power, Value: 5 kW'],
    ['Class “Machinery” · Useful life', '20 years', '25 years'],
  ]);
});
