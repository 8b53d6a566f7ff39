import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ScreenStackItem } from 'react-native-screens';
import { pickup } from '../support/cases';
import { go, launch, PICKUP, settle, tap, type } from '../support/phone/app';
import { pickedPictures } from '../support/phone/modules';
import { sqlite } from '../support/phone/sqlite';

const perform = (name, ...events) => settle(() => fireGestureHandler(getByGestureTestId(name), events));

const doubleTap = (x, y) => perform('double tap', ...Array(3).fill({ x, y }));

function drag(translationX, translationY = 0) {
  const [start, end] = [
    { translationX: 0, translationY: 0 },
    { translationX, translationY, velocityX: 0 },
  ];
  return perform('drag', start, start, end, end);
}

const expectFraming = (scale, translateX, translateY) =>
  waitFor(() =>
    expect(screen.getByTestId('photo')).toHaveStyle({
      transform: [{ translateX }, { translateY }, { scale }],
    }),
  );

// The photo is drawn 300 by 225, in the middle of a frame of 300 by 600.
beforeEach(async () => {
  await launch(pickup);
  launchImageLibraryAsync.mockResolvedValueOnce(pickedPictures('800x600', '600x800'));
  await go(PICKUP, 'Gallery', 'Photo 1');
  await settle(() => {
    const layout = { width: 300, height: 600 };
    fireEvent(screen.getByTestId('photo frame'), 'layout', { nativeEvent: { layout } });
    screen.getByTestId('photo').findByType(Image).props.onLoad();
  });
});

test('a swipe turns to the next photo or the previous, and a short one or one past the end does not', async () => {
  for (const [distance, shown] of [
    [200, '1 of 2'],
    [-40, '1 of 2'],
    [-200, '2 of 2'],
    [-200, '2 of 2'],
    [200, '1 of 2'],
  ]) {
    await drag(distance);
    expect(screen.getByText(shown)).toBeOnTheScreen();
  }
});

test('a double tap zooms in on its spot, and another shows the whole photo', async () => {
  await doubleTap(200, 310);
  await expectFraming(3, -100, -20);
  await doubleTap(10, 10);
  await expectFraming(1, 0, 0);
});

test('a pinch zooms between the fingers, and a drag then moves the photo as far as its edge', async () => {
  await perform('pinch', ...[1, 1, 4, 4].map((scale) => ({ scale, focalX: 100, focalY: 300 })));
  await expectFraming(4, 150, 0);
  await drag(-2000, 2000);
  await expectFraming(4, -450, 150);
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
});

test('buttons zoom and move the photo, and the next one starts whole', async () => {
  expect(screen.getByRole('button', { name: 'Zoom out' })).toBeDisabled();
  await go('Zoom in', 'Look right');
  await expectFraming(2, -100, 0);
  await tap('Next photo');
  await expectFraming(1, 0, 0);
});

test('a caption that cannot be saved shows the red bar, and is saved on trying again', async () => {
  sqlite.rows('PRAGMA query_only = ON');
  await type('Caption', 'Data plate');
  expect(await screen.findByText(/not saved yet/)).toBeOnTheScreen();
  sqlite.rows('PRAGMA query_only = OFF');
  await tap('Try again');
  expect(screen.queryByText(/not saved yet/)).toBeNull();
  expect(sqlite.rows('SELECT caption FROM photos ORDER BY "order"')).toEqual([['Data plate'], ['']]);
});

test('on iOS, only a swipe from the edge goes back', () => {
  const viewer = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(viewer.props.fullScreenSwipeEnabled).toBe(false);
});
