import { screen } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { pickup } from '../support/cases';
import { go, launch, PICKUP } from '../support/phone/app';
import { pickedPictures } from '../support/phone/modules';

const stylesAround = (view) =>
  view ? [StyleSheet.flatten(view.props.style), ...stylesAround(view.parent)] : [];

// SafeAreaView starts without insets (RNCSafeAreaViewState.h), and queues them once it is on screen.
test('a page and the photo viewer clear the notch and the home bar in their first layout', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 59, right: 1, bottom: 34, left: 2 });
  const clear = expect.objectContaining({
    paddingTop: 59,
    paddingRight: 1,
    paddingBottom: 34,
    paddingLeft: 2,
  });
  await launch(pickup);
  expect(stylesAround(screen.getByRole('button', { name: 'New' }))).toContainEqual(clear);

  launchImageLibraryAsync.mockResolvedValueOnce(pickedPictures('80x60'));
  await go(PICKUP, 'Gallery', /^Photo 1/);
  expect(stylesAround(screen.getByTestId('photo frame'))).toContainEqual(clear);
});
