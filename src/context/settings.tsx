import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { DeviceSettings, ListOrder, Settings } from '../core/settings';
import { localeFor, type Locale } from '../locales/locale';
import { declareLanguage } from '../services/pageLanguage';
import { readSettings, storeSettings } from '../services/settings';
import { systemLanguage } from '../services/region';

interface SettingsState {
  settings: Settings;
  listOrder: ListOrder;
  /** Applies at once, and stores. With no changes it retries a failed write. */
  update(changes: Partial<DeviceSettings>): void;
  failure: { error: unknown } | null;
}

const SettingsContext = createContext<SettingsState | null>(null);
const LocaleContext = createContext<Locale | null>(null);

export function SettingsScope({ children }: { children: ReactNode }) {
  const [stored, setStored] = useState<DeviceSettings>();
  useEffect(() => void readSettings().then(setStored), []);
  return stored && <LoadedScope initial={stored}>{children}</LoadedScope>;
}

function LoadedScope({ initial, children }: { initial: DeviceSettings; children: ReactNode }) {
  const [{ listOrder = 'date', ...settings }, setSettings] = useState(initial);
  const [failure, setFailure] = useState<SettingsState['failure']>(null);
  const latest = useRef(initial);

  function update(changes: Partial<DeviceSettings>) {
    latest.current = { ...latest.current, ...changes };
    setSettings(latest.current);
    storeSettings(latest.current).then(
      () => setFailure(null),
      (error: unknown) => setFailure({ error }),
    );
  }

  const deviceLocales = useLocales();
  const language = settings.language === 'system' ? systemLanguage(deviceLocales) : settings.language;
  useEffect(() => declareLanguage(language), [language]);
  const locale = useMemo(() => localeFor(language, settings.decimalSep), [language, settings.decimalSep]);

  return (
    <SettingsContext value={{ settings, listOrder, update, failure }}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </SettingsContext>
  );
}

export const useSettings = (): SettingsState => useContext(SettingsContext)!;

/** Words, numbers and dates in the user's language and decimal separator. */
export const useLocale = (): Locale => useContext(LocaleContext)!;
