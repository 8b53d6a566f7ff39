import * as fc from 'fast-check';
import { read } from './reading';

const sometimes = (arbitrary) => fc.option(arbitrary, { nil: '', freq: 5 });

// Costs come from a few round figures, so that many are by chance the sum or the mean of those above them.
const asset = fc.record({
  title: fc.constantFrom(
    'Lathe',
    'Van',
    'SILLA',
    'Total station',
    'Media player',
    'Equipo',
    'Max Cab truck',
    'Contador',
  ),
  isTagged: fc.boolean(),
  date: fc.constantFrom('15/03/2019', '2018', 'unknown'),
  cost: sometimes(fc.constantFrom(100, 200, 300, 600, 0, 'donated')),
});

const register = fc.record({
  groups: fc.array(fc.array(asset, { minLength: 1, maxLength: 8 }), { minLength: 1, maxLength: 4 }),
  headingColumn: fc.constantFrom(null, 0, 1),
  hasSubtotals: fc.boolean(),
  hasGaps: fc.boolean(),
  isSigned: fc.boolean(),
});

test('whatever stands around them, a register’s assets are read, and nothing else is', () =>
  fc.assert(
    fc.asyncProperty(register, async ({ groups, headingColumn, hasSubtotals, hasGaps, isSigned }) => {
      const lines = ['Northfield Tooling Ltd', 'Tag|Description|Acquired|Cost'];
      const assetLines = [];
      groups.forEach((assets, i) => {
        const name = ['MACHINERY', 'VEHICLES', 'OFFICE', 'TOOLS'][i];
        if (headingColumn !== null) lines.push('|'.repeat(headingColumn) + name);
        assetLines.push(lines.push(`T-${i}00|Press|20/01/2020|5000`));
        for (const { title, isTagged, date, cost } of assets)
          assetLines.push(
            lines.push([isTagged ? `T-${500 + lines.length}` : '', title, date, cost].join('|')),
          );
        const sum = assets.reduce((total, { cost }) => total + (Number(cost) || 0), 5000);
        if (hasSubtotals) lines.push(`|Total ${name}||${sum}`);
        if (hasGaps) lines.push('');
      });
      if (isSigned) lines.push('', 'Prepared by|Approved by', 'A. Ruiz|L. Mora');
      expect((await read(lines.join('\n'))).rows.map(({ line }) => line)).toEqual(assetLines);
    }),
    { seed: 14, numRuns: 300 },
  ));
