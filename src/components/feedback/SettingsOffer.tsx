import { View } from 'react-native';
import { useLocale, usePreferences } from '../../context/preferences';
import { differingSettings, type Preferences } from '../../core/settings';
import type { Locale } from '../../locales/locale';
import { numberPrinter } from '../../locales/printNumber';
import { arrange } from '../layout/arrange';
import { Txt } from '../layout/Txt';
import { Prompt } from './Prompt';

function valueName(key: keyof Preferences, settings: Preferences, { t }: Locale): string {
  switch (key) {
    case 'language':
      return t(`settings.languages.${settings.language}`);
    case 'paperSize':
      return t(`settings.paper.${settings.paperSize}`);
    case 'roundingMode':
      return t(`rounding.${settings.roundingMode}`);
    case 'decimalSep':
      return numberPrinter(settings.decimalSep).cents(1234.56);
    default:
      return settings[key] || t('transfer.blank');
  }
}

/** Shows what an imported file's settings would change, and applies them only if asked to. */
export function SettingsOffer({ offered, onDismiss }: { offered: Preferences; onDismiss(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const { preferences, update } = usePreferences();
  return (
    <Prompt
      title={t('transfer.settingsTitle')}
      text={t('transfer.settingsHint')}
      dismissLabel={t('transfer.keepSettings')}
      confirm={{ label: t('transfer.applySettings'), onPress: () => update(offered) }}
      onDismiss={onDismiss}
    >
      <View>
        {differingSettings(offered, preferences).map((key) => (
          <View key={key} accessible style={arrange.ruled}>
            <Txt kind="caption" colour="secondary">
              {t(key === 'currency' || key === 'roundingMode' ? `field.${key}` : `settings.${key}`)}
            </Txt>
            <Txt kind="strong">{valueName(key, offered, locale)}</Txt>
            <Txt colour="secondary">{t('transfer.now', { value: valueName(key, preferences, locale) })}</Txt>
          </View>
        ))}
      </View>
    </Prompt>
  );
}
