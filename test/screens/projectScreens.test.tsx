import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { sampleProject } from '../../dev/samples/project';
import { openWorkspace } from '../../src/context/workspace';
import { lineOf, needsAttention } from '../../src/core/projects/assetLine';
import { allAssets } from '../../src/core/projects/assetList';
import { withChangedAssets, withoutAssets } from '../../src/core/projects/edits';
import { machineShop } from '../support/cases';
import { field, go, launch, sharedFile, tap, type } from '../support/phone/app';
import { sqlite } from '../support/phone/sqlite';

const SHOP = /^Machine shop/;
const MENU = 'Rename, merge or delete';
const shows = (text) => waitFor(() => expect(screen.getAllByText(text).length).toBeGreaterThan(0));
const stored = async () => (await openWorkspace()).library.getProject(machineShop.id);

const { id: forklift } = allAssets(machineShop.assets).find(({ sighting }) => sighting === 'excluded');
const excludedAs = (project, exclusionReason) =>
  withChangedAssets(project, [forklift], (asset) => ({ ...asset, exclusionReason }));

const valuedShop = withoutAssets(
  excludedAs(machineShop, 'Leased'),
  allAssets(machineShop.assets)
    .filter((asset) => needsAttention(lineOf(machineShop, asset)))
    .map(({ id }) => id),
);

beforeEach(() => AsyncStorage.setItem('peritia.settings', JSON.stringify({ appraiserName: 'Luis Paz' })));

describe('the project', () => {
  test('starts by saying what to do, and is kept only once it is touched', async () => {
    await launch();
    await tap('Project');
    await shows('No assets yet');
    await tap('Back');
    expect(sqlite.rows('SELECT title FROM projects')).toEqual([]);
    await tap('Project');
    await type('Title', 'Foundry');
    await tap('Back');
    await waitFor(() => expect(sqlite.rows('SELECT title FROM projects')).toEqual([['Foundry']]));
  });

  test('leads from a count to the assets that it counts', async () => {
    await launch(machineShop);
    await go(SHOP, 'Need attention: 3');
    await shows(/M-07/);
    expect(screen.queryByText(/M-01/)).toBeNull();
  });

  test('is sent from its own menu, with what was just typed', async () => {
    await launch(machineShop);
    await go(SHOP, /^Details/);
    await type('Title', 'Foundry');
    await go('Export, duplicate or delete', 'Export');
    const { projects, valuations } = JSON.parse(await (await sharedFile()).text());
    expect([projects[0].title, valuations.length]).toEqual(['Foundry', 18]);
  });

  test('is duplicated and deleted from its own menu, and each leads to the library', async () => {
    await launch(machineShop);
    await go(SHOP, 'Export, duplicate or delete', 'Duplicate', /^Machine shop \(copy/);
    await go('Export, duplicate or delete', 'Delete');
    await shows(/18 assets/);
    await tap('Delete');
    await shows('1 project');
    expect(sqlite.rows('SELECT title FROM projects')).toEqual([['Machine shop']]);
  });

  test('stays a draft while an asset is excluded without a reason, and leads to that field', async () => {
    await launch(excludedAs(valuedShop, ' '));
    await go(SHOP, 'Results', 'Save');
    expect((await stored()).status).toBe('draft');
    await tap('Give its reason');
    await type('Reason for excluding it', 'Leased');
    await go('Back', 'Save');
    await waitFor(async () => expect((await stored()).status).toBe('complete'));
  });

  test('asks before its currency changes, and takes the change back', async () => {
    await launch(machineShop);
    await go(SHOP, /^Details/, /^Currency:/);
    await type('Search by code or name', 'EUR');
    await tap(/^EUR/, 'radio');
    await shows('Are the amounts in MXN or EUR?');
    await tap(/^They are in MXN/, 'radio');
    await shows('EUR 0');
    expect((await stored()).currency).toBe('EUR');
    await tap('Undo');
    await shows('MXN 2,689,650');
  });

  test('draws a page of 500 classes, and adds no more', async () => {
    const more = Array.from({ length: 496 }, (_, i) => ({
      ...machineShop.classes[0],
      id: `c${i}`,
      name: `Kind ${i}`,
    }));
    await launch({ ...machineShop, classes: [...machineShop.classes, ...more] });
    await tap(SHOP);
    expect(screen.getAllByText(/^Kind /)).toHaveLength(11);
    expect(screen.queryByText('Add a class')).toBeNull();
  });
});

describe('a class', () => {
  test('moves its own total and the project’s as it is typed, and leads to the next', async () => {
    await launch(machineShop);
    await go(SHOP, /^Vehicles/, 'Next class');
    await shows('MXN 20,850');
    await type('Useful life', '');
    await shows('Office, lacking 3');
    await shows('MXN 2,668,800');
    await type('Useful life', 8);
    await tap('Results');
    await shows('MXN 2,689,650');
  });

  test('counts the assets in the total that do not follow it, and those that share a lack', async () => {
    await launch(machineShop);
    await go(SHOP, /^Machinery/);
    await shows(/assumed\.\s9 assets have their own/);
    await shows(/January 2008 \(1 of 3\)/);
  });

  test('asks for the inputs of a published formula', async () => {
    await launch(machineShop);
    await go(SHOP, /^Office/);
    await tap('Mars', 'radio');
    await tap('Marston-Agg', 'radio');
    await shows('Office, lacking 3');
    // Without interest it is the straight line that the class had.
    await type('Interest rate', 0);
    await shows('MXN 20,850');
  });

  test('is added with its name to fill in, and renamed', async () => {
    await launch(machineShop);
    await go(SHOP, 'Add a class');
    await type('Name', 'Tools');
    await go('Back', /^Tools/, MENU, 'Rename');
    expect(field('Name').props.value).toBe('Tools');
  });

  test('shows what a merge changes, and one Undo takes it back', async () => {
    await launch(machineShop);
    await go(SHOP, /^Imported machinery/, MENU, 'Merge into another class');
    await tap('Machinery', 'radio');
    await shows('967,000 → no value');
    await tap('Merge');
    await shows('Classes merged');
    await shows('MXN 1,722,650');
    expect((await stored()).classes).toHaveLength(3);
    await tap('Undo');
    await shows('MXN 2,689,650');
  });
});

describe('the results', () => {
  test('stay a draft while assets lack a value, and still give a workbook', async () => {
    await launch(machineShop);
    await go(SHOP, 'Results', 'Save');
    for (const text of [
      'Saved as a draft',
      '2,056,350',
      '1,532,610',
      /^3 assets have no value/,
      /1 not found, 1 excluded/,
      /no interest in any of the assets/,
    ])
      await shows(text);
    await tap('Excel');
    expect((await sharedFile()).uri).toMatch(/\.xlsx$/);
    expect((await stored()).status).toBe('draft');
  });

  test('complete under the device’s signer, until the next edit', async () => {
    await launch(valuedShop);
    await go(SHOP, 'Results', 'Save');
    await shows('Saved as complete');
    expect(await stored()).toMatchObject({ status: 'complete', signer: { appraiserName: 'Luis Paz' } });
    await tap(/^Annexes/);
    await tap('Photos', 'checkbox');
    await tap('Library');
    expect(await stored()).toMatchObject({ status: 'draft', signer: null, omittedAnnexes: ['photos'] });
  });

  test('wait for an old index to be confirmed', async () => {
    const [prices, ...others] = valuedShop.indexSeries;
    const old = { ...prices, points: prices.points.filter(({ period }) => period < '2025-06') };
    await launch({ ...valuedShop, indexSeries: [old, ...others] });
    await go(SHOP, 'Results', 'Save');
    await shows('Saved as a draft');
    await shows(/“Producer prices” ends in May 2025/);
    await go('Use it as it is', 'Save');
    await shows('Saved as complete');
  });

  test('lead to a missing title and to the percentage that the basis needs', async () => {
    await launch({ ...valuedShop, title: '', basisOfValue: 'forcedLiquidation', forcedPercent: null });
    await go(/^Untitled project/, 'Results', 'Check: Forced liquidation');
    await type('Forced liquidation', 55);
    expect(screen.getByRole('status')).toHaveTextContent(/Forced liquidation valueMXN 1,532,610/);
    await tap('Check: Title');
    await type('Title', 'Shop');
    await go('Results', 'Save');
    await shows('Saved as complete');
  });

  test('ask who signs a project that was completed without a name', async () => {
    await launch({ ...valuedShop, status: 'complete', wasComplete: true, completedOn: '2026-11-03' });
    await go(SHOP, 'Results', 'Excel', 'Use this signer');
    await sharedFile();
    expect((await stored()).signer.appraiserName).toBe('Luis Paz');
  });
});

test('a project that lacks a part of its export is a draft until the user goes on without it', async () => {
  await launch({ ...sampleProject(5), awaitedAssets: 3 });
  await go(/^Metalworking/, 'Results', 'Save');
  await shows(/The total lacks 3 assets/);
  expect(sqlite.rows('SELECT status FROM projects')).toEqual([['draft']]);
  await go('Go on with what is here', 'Save');
  await waitFor(() =>
    expect(sqlite.rows('SELECT status, awaitedAssets FROM projects')).toEqual([['complete', null]]),
  );
});
