import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { TextInput } from 'react-native';
import './textDecoder';
import './modules';
import './pendingSaves';
import { sqlite } from './sqlite';

// React Native's own mock of TextInput lacks this method of the real one.
TextInput.prototype.setSelection = jest.fn();

configure({ asyncUtilTimeout: 20_000 });

jest.mock(
  '../../../node_modules/expo-sqlite/build/ExpoSQLite',
  () => jest.requireActual('./sqlite').nativeSqlite,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: jest.requireActual('./modules').WebView }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
// Each launch in a test stands for a new process.
jest.mock('../../../src/context/sharedWorkspace', () => ({
  sharedWorkspace: jest.requireActual('../../../src/context/workspace').openWorkspace,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ isLoaded: () => true }));
jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => jest.requireActual('./modules').imageManipulator);
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageCode: 'en', regionCode: 'MX' }]);
  return { getLocales, useLocales: getLocales };
});
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async (options) => ({
    uri: jest
      .requireActual('./modules')
      .cachedFile('Print/3F2A.pdf', await jest.requireActual('./printer').pdfOf(options)),
  })),
}));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(async () => true), shareAsync: jest.fn() }));

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  await sqlite.install();
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
});
