import { english, pickup, pickupWith } from '../../support/cases';
import { reportLines, reportPage } from '../../support/printedReport';

test('a report without photos has no picture', () => {
  expect(reportPage(pickup, english)).not.toContain('<img');
});

test('a report without values recommends nothing', () => {
  expect(reportPage(pickupWith({ selectedMethods: [] }), english)).not.toContain('Recommendation');
});

test('comparables described by blanks have no column for it', () => {
  const comparables = pickup.comparables.map((row) => ({ ...row, description: ' ' }));
  expect(reportLines(pickupWith({ comparables }), english)).toContain(
    '#|Price (MXN)|Age (years)|Usage (km)|Residual|',
  );
});

test('of a method’s steps, only its value is set as an amount', () => {
  const page = reportPage(pickupWith({ selectedMethods: ['ross'] }), english);
  expect(page.match(/(?<=<b class="amount">)[^<]+/g)).toEqual(['429,040.00']);
});
