import { allAssets } from '../../../../src/core/projects/assetList';
import { duplicateProject } from '../../../../src/core/projects/duplicate';
import { blankProject, withChangedAssets, withoutAssets } from '../../../../src/core/projects/edits';
import { toCents } from '../../../../src/core/rounding';
import { withSplit } from '../../../../src/core/visit/split';
import { withAllMarked } from '../../../../src/core/visit/wholePlace';
import { planImport } from '../../../../src/documents/tables/register/import/planImport';
import { english } from '../../../support/cases';
import { read } from './reading';

const NOW = { instant: '2026-11-03T12:00:00.000Z', today: '2026-11-03' };
const EMPTY = blankProject('plant', NOW, { currency: 'MXN', roundingMode: 'auto' });
const register = ({
  tag = 'C1',
  title = 'Chair',
  quantity = 24,
  cost = 2400,
  book = 1200,
  grade = 'Good',
} = {}) => `
  Tag|Description|Quantity|Total cost|Total book value|Condition
  ${tag}|${title}|${quantity}|${cost}|${book}|${grade}
  D1|Desk|1|310|170|Good`;

let ids = 0;
const newId = () => `id-${++ids}`;
const plan = async (project, line) =>
  planImport(
    project,
    await read(register(line), {}, { currency: 'MXN' }),
    { addsRest: true },
    english,
    newId,
  );
const imported = async (project, line) => (await plan(project, line)).result(NOW);
const assetsOf = ({ assets }) => allAssets(assets);
const found = (quantity, condition) => ({ sighting: 'found', condition, quantity });
const split = (project, place, ...parts) =>
  withSplit(project, assetsOf(project)[place].id, parts, newId, NOW);
const chairs = async (line) =>
  split(await imported(EMPTY, line), 0, found(20, 2), found(3, 5), {
    sighting: 'missing',
    condition: null,
    quantity: 1,
  });
const column = (project, key) => assetsOf(project).map((asset) => asset[key]);
const costs = (project) =>
  assetsOf(project).map(({ params, quantity }) => toCents(params.indexation.historicalCost * quantity));

test.each([{}, { tag: '' }, { cost: 1000.12 }])(
  'the same register changes nothing of a split line (%j)',
  async (line) => {
    const project = split(await chairs(line), 1, found(1, 4));
    const again = await plan(project, line);
    expect(again).toMatchObject({ addedCount: 0, absentCount: 0, matchedCount: 2, revisions: [] });
    expect(again.result(NOW).assets).toEqual(project.assets);
  },
);

test.each(['C1', ''])(
  'a changed line tagged "%s" reaches each part, and leaves the counts and grades',
  async (tag) => {
    const again = await plan(await chairs({ tag }), {
      tag,
      quantity: 30,
      cost: 3300,
      book: 1000,
      grade: 'Fair',
    });
    expect(
      again.revisions[0].differences.filter(({ key }) => key === 'quantity' || key === 'bookValue'),
    ).toEqual(
      expect.arrayContaining([
        { key: 'quantity', from: 24, to: 30, isEdited: true },
        { key: 'bookValue', from: 1200, to: 1000, isEdited: false },
      ]),
    );
    const project = again.result(NOW);
    expect(column(project, 'quantity')).toEqual([20, 3, 1, 1]);
    expect(column(project, 'bookValue')).toEqual([833.33, 125, 41.67, 170]);
    expect(costs(project)).toEqual([2200, 330, 110, 310]);
    expect(assetsOf(project).map(({ asset }) => asset.condition)).toEqual([2, 5, 2, 2]);
  },
);

test.each([{}, { book: 600 }, { quantity: 30, cost: 3000 }, { cost: 4800 }])(
  'a split line whose tag changes is not added again (%j)',
  async (line) => {
    const project = await imported(await chairs(), { ...line, tag: 'X9' });
    expect(column(project, 'tag')).toEqual(['X9', 'X9', 'X9', 'D1']);
    expect(column(project, 'quantity')).toEqual([20, 3, 1, 1]);
  },
);

test('other chairs under another tag are not taken for the split ones', async () => {
  const again = await plan(await chairs(), { tag: 'X9', quantity: 10, cost: 5000 });
  expect(again).toMatchObject({ addedCount: 1, absentCount: 3 });
});

test('a register that takes up a part’s own tag adds nothing, then or later', async () => {
  const whole = await chairs();
  let project = withChangedAssets(whole, [assetsOf(whole)[1].id], (own) => ({ ...own, tag: 'C1-B' }));
  for (const title of ['Chair', 'Broken chair']) {
    const file = await read(`${register({ quantity: 21, cost: 2100 })}\nC1-B|${title}|3|300|150|Poor`);
    project = planImport(project, file, { addsRest: true }, english, newId).result(NOW);
    expect(column(project, 'tag')).toEqual(['C1', 'C1-B', 'C1', 'D1']);
    expect(column(project, 'title')).toEqual(['Chair', title, 'Chair', 'Desk']);
    expect(column(project, 'quantity')).toEqual([20, 3, 1, 1]);
  }
});

test('a cost that was shared to the cent still follows the register', async () => {
  const project = await chairs({ cost: 1000.12 });
  expect(costs(project)).toEqual([833.43, 125.02, 41.67, 310]);
  const thirds = split(await imported(EMPTY, { quantity: 3, cost: 100 }), 0, found(1, 2), found(1, 3));
  expect(costs(await imported(thirds, { quantity: 3, cost: 200 }))).toEqual([66.67, 66.66, 66.67, 310]);
});

test('what was edited in one part stays', async () => {
  const project = await chairs();
  const edited = withChangedAssets(project, [assetsOf(project)[1].id], (own) => ({
    ...own,
    title: 'Broken chair',
    bookValue: 0,
  }));
  const again = await imported(edited, { title: 'Office chair', book: 600 });
  expect(column(again, 'title')).toEqual(['Office chair', 'Broken chair', 'Office chair', 'Desk']);
  expect(column(again, 'bookValue')).toEqual([1000, 0, 50, 170]);
});

test.each([{}, { cost: 4800 }])(
  'a line is not added again once its original part is deleted (%j)',
  async (line) => {
    const project = await chairs();
    const again = await imported(withoutAssets(project, [assetsOf(project)[0].id]), line);
    expect(column(again, 'quantity')).toEqual([3, 1, 1]);
  },
);

test.each(['C1', ''])('next year’s register does not add a line tagged "%s" to a duplicate', async (tag) => {
  const again = await imported(duplicateProject(await chairs({ tag }), newId, NOW), { tag, book: 600 });
  expect(column(again, 'bookValue')).toEqual([500, 75, 25, 170]);
});

test('a grade confirmed on the site outlasts the register’s', async () => {
  const project = await imported(EMPTY);
  const seen = withAllMarked(project, column(project, 'id'), found(24, 2), NOW.today);
  expect(assetsOf(await imported(seen, { grade: 'Poor' }))[0].asset.condition).toBe(2);
});
