import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { FlatList, Platform, Pressable, ScrollView, Text, TextInput, View } from 'react-native';
import { exportOf } from '../../dev/samples/exportOf';
import { Touchable } from '../../src/components/layout';
import { METHOD_IDS } from '../../src/core/methods';
import { allAssets } from '../../src/core/projects/assetList';
import { gridsOfText } from '../../src/documents/tables/grid/readGrids';
import { LibraryScreen } from '../../src/screens/library/LibraryScreen';
import { machineShop, pickup } from '../support/cases';
import { launch, PICKUP, settle, tap } from '../support/phone/app';
import { cachedFile } from '../support/phone/modules';
import { phoneFaultsIn } from '../support/phone/treeRules';
import { withPhotos } from '../support/reportedProjects';
import { mine, theirs } from '../support/twoVersions';

const project = { ...withPhotos(machineShop, 1), title: 'Machine shop and stores of the northern works' };
const assetIds = allAssets(project.assets).map(({ id }) => id);
const [classId, seriesId] = [project.classes[0].id, project.indexSeries[0].id];
const table = (...lines) => ({ grids: gridsOfText(lines.join('\n')) });

const searchInVain = () => settle(() => fireEvent.changeText(screen.getByRole('searchbox'), 'zzz'));

/** Opens every folded card, row and list of choices. */
const unfold = () =>
  settle(() => {
    for (const { props } of screen.UNSAFE_queryAllByType(Touchable))
      if (props['aria-expanded'] === false) props.onPress();
  });

const OF_VALUATION = [
  ['Asset'],
  ['Methods'],
  ...METHOD_IDS.map((method) => ['Method', { method }]),
  ['TablePreview', { needsUsage: true, ...table('Year;Km;Price', '2022;62000;455000', '2020;85000;ask') }],
  ['Results'],
  ['Report', {}, () => screen.findByTestId('web view')],
  ['Settings'],
];

const OF_PROJECT = [
  ['Project'],
  ['ProjectAssets'],
  ['ProjectAssets', {}, searchInVain],
  ['Asset', { id: assetIds[0] }],
  ['Photo', { id: assetIds[0], index: 0 }],
  ['Results', { id: assetIds[0] }],
  ['Visit', {}, () => tap('Note, details')],
  ['Visit', {}, searchInVain],
  ['Visit', {}, () => tap('An asset not in the register')],
  ['NewAsset', { classId }],
  ['BulkEdit', { assetIds }],
  ['MoveIn', { classId }],
  ['MovePreview', { classId, valuations: [pickup] }],
  ['ProjectClass', { classId }],
  ['ProjectIndices'],
  ['ProjectSeries', { seriesId }],
  ['SeriesPreview', { seriesId, ...table('Year;Index', '2023;100', '2024;104', '2025;109') }],
  [
    'RegisterPreview',
    table('Tag;Description;Class;Qty;Cost', 'A1;Lathe;Tools;2;4000', 'A2;Mill;Tools;1;ask'),
  ],
  ['ProjectResults'],
  ['ProjectReport', {}, () => screen.findByTestId('web view')],
];

test('no screen holds what only a phone would get wrong', async () => {
  await launch(pickup, project);
  const { navigation } = screen.UNSAFE_getByType(LibraryScreen).props;
  const faults = new Set(phoneFaultsIn(screen.toJSON()));
  const unseen = new Set(navigation.getState().routeNames.slice(1));

  for (const [card, { id }, stops] of [
    [PICKUP, pickup, OF_VALUATION],
    [/^Machine shop/, project, OF_PROJECT],
  ]) {
    await tap(card);
    for (const [name, params, act = unfold] of stops) {
      await settle(() => navigation.popToTop());
      await settle(() => navigation.push(name, { id, ...params }));
      await act();
      expect(navigation.getState().routes.map((route) => route.name)).toEqual(['Library', name]);
      for (const fault of phoneFaultsIn(screen.toJSON())) faults.add(`${name}, ${fault}`);
      unseen.delete(name);
    }
    await settle(() => navigation.popToTop());
  }
  expect({ faults: [...faults], unseen: [...unseen] }).toEqual({ faults: [], unseen: [] });
});

test('nor does a merge, which is not on the stack', async () => {
  await launch(mine);
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: cachedFile('a.json', await exportOf([theirs])) }],
  });
  await tap('Import');
  await screen.findByRole('button', { name: 'Merge' });
  expect(phoneFaultsIn(screen.toJSON())).toEqual([]);
});

test('each rule finds its fault', () => {
  render(
    <View
      accessible
      aria-busy
      role="main"
      accessibilityRole="banner"
      aria-valuenow={0.5}
      style={{ width: '50vw' }}
    >
      {0}
      <Text adjustsFontSizeToFit>{project.title}</Text>
      <Pressable aria-label="Button" />
      <ScrollView>
        <TextInput style={{ textAlign: 'right' }} />
        <FlatList data={[]} keyboardShouldPersistTaps="handled" />
      </ScrollView>
    </View>,
  );
  const broken = new Set(phoneFaultsIn(screen.toJSON()).map((fault) => fault.split(': ')[1]));
  expect(broken.size).toBe(Platform.OS === 'android' ? 12 : 11);
});
