import AsyncStorage from '@react-native-async-storage/async-storage';
import { blankOf } from '../core/fields/field';
import { SETTINGS_FIELDS, type DeviceSettings } from '../core/settings';
import { needingRoom } from './fullDisk';
import { regionalDefaults } from './region';

const SETTINGS_KEY = 'peritia.settings';

export const storeSettings = (settings: DeviceSettings): Promise<void> =>
  needingRoom(() => AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)));

/** A setting that was never stored takes its first value, so later releases can add settings freely. */
export async function readSettings(): Promise<DeviceSettings> {
  // Settings that cannot be read must not stand between users and their library.
  const stored = await AsyncStorage.getItem(SETTINGS_KEY)
    .then((json): Partial<DeviceSettings> => JSON.parse(json ?? '{}'))
    .catch(() => ({}));
  const first: DeviceSettings = { ...blankOf(SETTINGS_FIELDS), ...regionalDefaults() };
  return { ...first, ...stored };
}
