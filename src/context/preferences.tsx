import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { DevicePreferences, ListOrder, Preferences } from '../core/settings';
import { localeFor, type Locale } from '../locales/locale';
import { declareLanguage } from '../services/pageLanguage';
import { readPreferences, storePreferences } from '../services/preferences';
import { systemLanguage } from '../services/region';

interface PreferencesState {
  preferences: Preferences;
  listOrder: ListOrder;
  /** Applies at once, and stores. With no changes it retries a failed write. */
  update(changes: Partial<DevicePreferences>): void;
  failure: { error: unknown } | null;
}

const PreferencesContext = createContext<PreferencesState | null>(null);
const LocaleContext = createContext<Locale | null>(null);

export function PreferencesScope({ children }: { children: ReactNode }) {
  const [stored, setStored] = useState<DevicePreferences>();
  useEffect(() => void readPreferences().then(setStored), []);
  return stored && <LoadedScope initial={stored}>{children}</LoadedScope>;
}

function LoadedScope({ initial, children }: { initial: DevicePreferences; children: ReactNode }) {
  const [{ listOrder = 'date', ...preferences }, setPreferences] = useState(initial);
  const [failure, setFailure] = useState<PreferencesState['failure']>(null);
  const latest = useRef(initial);

  function update(changes: Partial<DevicePreferences>) {
    latest.current = { ...latest.current, ...changes };
    setPreferences(latest.current);
    storePreferences(latest.current).then(
      () => setFailure(null),
      (error: unknown) => setFailure({ error }),
    );
  }

  const deviceLocales = useLocales();
  const language = preferences.language === 'system' ? systemLanguage(deviceLocales) : preferences.language;
  useEffect(() => declareLanguage(language), [language]);
  const locale = useMemo(
    () => localeFor(language, preferences.decimalSep),
    [language, preferences.decimalSep],
  );

  return (
    <PreferencesContext value={{ preferences, listOrder, update, failure }}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </PreferencesContext>
  );
}

export const usePreferences = (): PreferencesState => useContext(PreferencesContext)!;

/** Words, numbers and dates in the user's language and decimal separator. */
export const useLocale = (): Locale => useContext(LocaleContext)!;
