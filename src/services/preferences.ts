import AsyncStorage from '@react-native-async-storage/async-storage';
import { NO_APPRAISER, type DevicePreferences } from '../core/settings';
import { needingRoom } from './fullDisk';
import { regionalDefaults } from './region';

const PREFERENCES_KEY = 'peritia.settings';

export const storePreferences = (preferences: DevicePreferences): Promise<void> =>
  needingRoom(() => AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences)));

/** A setting that was never stored takes its first value, so later releases can add settings freely. */
export async function readPreferences(): Promise<DevicePreferences> {
  // Settings that cannot be read must not stand between users and their library.
  const stored = await AsyncStorage.getItem(PREFERENCES_KEY)
    .then((json): Partial<DevicePreferences> => JSON.parse(json ?? '{}'))
    .catch(() => ({}));
  const first: DevicePreferences = {
    language: 'system',
    roundingMode: 'auto',
    ...NO_APPRAISER,
    ...regionalDefaults(),
  };
  return { ...first, ...stored };
}
