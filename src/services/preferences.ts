import AsyncStorage from '@react-native-async-storage/async-storage';
import { NO_APPRAISER, type Preferences } from '../core/settings';
import { regionalDefaults } from './region';

const PREFERENCES_KEY = 'peritia.settings';

export const storePreferences = (preferences: Preferences): Promise<void> =>
  AsyncStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));

/** A setting that was never stored takes its first value, so later releases can add settings freely. */
export async function readPreferences(): Promise<Preferences> {
  // Settings that cannot be read must not stand between users and their library.
  const stored = await AsyncStorage.getItem(PREFERENCES_KEY)
    .then((json): Partial<Preferences> => JSON.parse(json ?? '{}'))
    .catch(() => ({}));
  const first: Preferences = {
    language: 'system',
    roundingMode: 'auto',
    ...NO_APPRAISER,
    ...regionalDefaults(),
  };
  return { ...first, ...stored };
}
