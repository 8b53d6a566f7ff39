import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions, Platform, StyleSheet } from 'react-native';
import { PALETTE } from '../../src/constants/tokens';
import { machineShop, pickup } from '../support/cases';
import { field, go, launch, PICKUP, settle } from '../support/phone/app';

/** Beside its style, these decide whether a view is flattened away (`ViewShadowNode.cpp`). */
const FLATTENING_PROPS = [
  'accessibilityElementsHidden',
  'accessibilityViewIsModal',
  'accessible',
  'aria-hidden',
  'collapsable',
  'importantForAccessibility',
  'nativeID',
  'pointerEvents',
  'removeClippedSubviews',
  'testID',
];

const SHOP = /^Machine shop/;

const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};

function holdersOf({ parent }) {
  if (!parent) return [];
  return typeof parent.type === 'string' ? [parent, ...holdersOf(parent)] : holdersOf(parent);
}

/** All but the values of colours and of the keyboard's room. Gaining a colour counts, since a first background makes a native view. */
const buildAround = (input) =>
  holdersOf(input).map((view) => ({
    ...Object.fromEntries(FLATTENING_PROPS.map((prop) => [prop, view.props[prop]])),
    ...Object.fromEntries(
      Object.entries(styleOf(view)).map(([key, value]) => [
        key,
        /^((background|border\w*)Color|paddingBottom)$/.test(key) || value,
      ]),
    ),
  }));

const inputsInFront = () => screen.getAllByLabelText(/./).filter(({ type }) => type === 'TextInput');

test.each([
  ['the library', []],
  ['Settings', ['Settings']],
  ['the asset sheet', [PICKUP, /^Technical details/, 'Other']],
  ['the list of currencies', [PICKUP, /^Currency/]],
  ['a curve', [PICKUP, 'Next', /^Ross/]],
  ['Direct Cost', [PICKUP, 'Next', /^Direct Cost/, 'Add']],
  ['Indexation', [PICKUP, 'Next', /^Indexation/]],
  ['the regression', [PICKUP, 'Next', /^Multiple Linear Regression/, 'Add']],
  ['Results', [PICKUP, 'Next', 'Results', /^Adopt your own value/]],
  ['a new project', ['Project']],
  ['a class', [SHOP, /^Vehicles/]],
  ['a project’s assets', [SHOP, /^Assets/]],
  ['a new asset', [SHOP, /^Assets/, 'Add', 'By hand']],
  ['an index', [SHOP, /^Indices and rates/, /^Producer prices/]],
  ['the site visit', [SHOP, /^Site visit/, 'Note, details']],
])('on %s, focus, errors and pressing change only the colours around an input', async (_, path) => {
  await launch(path[0] === SHOP ? machineShop : pickup);
  await go(...path);
  // A search comes last, since it takes away the rows beneath it.
  const inputs = inputsInFront().reverse();
  expect(inputs).not.toHaveLength(0);
  for (const input of inputs) {
    const label = input.props['aria-label'];
    const build = buildAround(input);
    // A view that can be pressed dims, so none may hold an input.
    expect([label, holdersOf(input).some(({ props }) => props.onClick)]).toEqual([label, false]);
    for (const [event, text] of [
      ['pressIn'],
      ['focus'],
      ['changeText', 'x'.repeat(50_000)],
      ['changeText', '?'],
      ['blur'],
      ['focus'],
      ['changeText', input.props.value],
      ['blur'],
    ]) {
      await settle(() => fireEvent(input, event, text));
      expect([label, event, buildAround(input)]).toEqual([label, event, build]);
    }
  }
});

test('focus doubles a field’s border, also while it shows an error', async () => {
  await launch(pickup);
  await go(PICKUP);
  const input = field('Useful life');
  async function bordersAfter(...event) {
    await settle(() => fireEvent(input, ...event));
    return holdersOf(input)
      .slice(0, 2)
      .map((view) => styleOf(view).borderColor);
  }
  expect(await bordersAfter('focus')).toEqual([PALETTE.blue, PALETTE.blue]);
  await bordersAfter('changeText', '?');
  expect(await bordersAfter('blur')).toEqual([PALETTE.red, 'transparent']);
  expect(await bordersAfter('focus')).toEqual([PALETTE.red, PALETTE.red]);
});

describe('with the keyboard up', () => {
  const usual = Dimensions.get('window');
  afterEach(() => settle(() => Dimensions.set({ window: usual })));

  const keyboard = (change, height) =>
    settle(() =>
      DeviceEventEmitter.emit(`keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`, {
        endCoordinates: { height },
      }),
    );
  const barButtons = () => screen.queryAllByRole('button', { name: /^(Back|Next)$/ }).length;

  test.each([
    ['give way on a phone in landscape', 844, 390, 209, 0],
    ['stay on a small phone held upright', 320, 568, 260, 2],
    ['stay on a tablet in landscape', 1180, 820, 400, 2],
  ])('the bars %s, and the field is left as it is', async (_, width, height, keyboardHeight, buttons) => {
    Dimensions.set({ window: { ...usual, width, height } });
    await launch(pickup);
    await go(PICKUP);
    const input = field('Brand');
    const build = buildAround(input);

    await keyboard('Show', keyboardHeight);
    expect(barButtons()).toBe(buttons);
    expect(field('Brand') === input).toBe(true);
    expect(buildAround(input)).toEqual(build);

    await keyboard('Hide', 0);
    expect(barButtons()).toBe(2);
  });

  test.each([
    ['gives way on a small phone', 375, 667, 260, 0],
    ['stays on a larger one', 390, 844, 336, 1],
  ])('the site visit’s bar %s', async (_, width, height, keyboardHeight, buttons) => {
    Dimensions.set({ window: { ...usual, width, height, fontScale: 1 } });
    await launch(machineShop);
    await go(SHOP, /^Site visit/);
    await keyboard('Show', keyboardHeight);
    expect(screen.queryAllByText('An asset not in the register')).toHaveLength(buttons);
    await keyboard('Hide', 0);
    expect(screen.getByText('An asset not in the register')).toBeVisible();
  });
});
