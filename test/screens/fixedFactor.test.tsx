import { screen } from '@testing-library/react-native';
import { allAssets, assetListOf } from '../../src/core/projects/assetList';
import { machineShop } from '../support/cases';
import { go, launch } from '../support/phone/app';

async function openRossUnder(depreciationParams) {
  const [machinery] = machineShop.classes;
  await launch({
    ...machineShop,
    classes: [{ ...machinery, depreciation: 'ross', depreciationParams }],
    assets: assetListOf(allAssets(machineShop.assets).slice(0, 1)),
  });
  expect(screen.getByText('1 asset listed')).toBeOnTheScreen();
  await go(/^Machine shop/, /^Assets: /, /^M-01/, 'Methods', /^Ross/);
}

test('a factor that the class fixes says why it cannot follow the condition', async () => {
  await openRossUnder({ formula: 'published', heideckeState: 3 });
  expect(
    screen.getByText(/“Follow the condition” would give 2 .*0\.0252.*its class fixes this/),
  ).toBeOnTheScreen();
});

test('a factor that the class leaves blank follows the condition', async () => {
  await openRossUnder({ formula: 'published', heideckeState: null });
  expect(screen.getByRole('button', { name: /: Follow the condition$/ })).toBeOnTheScreen();
  expect(screen.queryByText(/its class fixes this/)).toBeNull();
});
