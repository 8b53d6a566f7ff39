import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { readSettings } from '../../src/services/settings';
import { systemLanguage } from '../../src/services/region';

test.each([
  [{ languageCode: 'es', regionCode: 'MX', decimalSeparator: ',' }, ['MXN', '.', 'letter']],
  [{ languageCode: 'en', regionCode: 'CO', decimalSeparator: '.' }, ['COP', ',', 'letter']],
  [{ languageCode: 'es', regionCode: 'ES' }, ['EUR', ',', 'a4']],
  [{ languageCode: 'es', regionCode: 'PE' }, ['PEN', '.', 'a4']],
  [{ languageCode: 'es', regionCode: null, decimalSeparator: ',' }, ['USD', ',', 'letter']],
])('the first settings on %j come from its region', async (locale, expected) => {
  getLocales.mockReturnValueOnce([locale]);
  const { currency, decimalSep, paperSize } = await readSettings();
  expect([currency, decimalSep, paperSize]).toEqual(expected);
});

test('the system language is the first that the app speaks', () => {
  const of = (...codes) => systemLanguage(codes.map((languageCode) => ({ languageCode })));
  expect([of('ca', 'es', 'en'), of('pt')]).toEqual(['es', 'en']);
});

test('settings that cannot be read do not keep the app from starting', async () => {
  AsyncStorage.getItem.mockResolvedValueOnce('{"language":');
  expect(await readSettings()).toMatchObject({ language: 'system', currency: 'MXN' });
});
