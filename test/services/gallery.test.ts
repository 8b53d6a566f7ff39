import { launchImageLibraryAsync } from 'expo-image-picker';
import { describeError } from '../../src/locales/describeError';
import { choosePictures } from '../../src/services/photos/capture';
import { chooseLogo } from '../../src/services/photos/logo';
import { english } from '../support/cases';

// iOS fails the whole pick for one photo that it cannot fetch (MediaHandler.swift, handleMultipleMedia).
test.each([
  ['photos', () => choosePictures('gallery', 'pickup', 10)],
  ['a logo', chooseLogo],
])('picking %s that the device cannot fetch says what to do', async (_, choose) => {
  launchImageLibraryAsync.mockRejectedValueOnce(
    Object.assign(new Error('Failed to read picked image'), { code: 'ERR_FAILED_TO_READ_IMAGE' }),
  );
  expect(await choose().catch((error) => describeError(error, english))).toBe(
    'The gallery could not deliver all that was chosen. A photo kept only in iCloud needs a connection.',
  );
});
