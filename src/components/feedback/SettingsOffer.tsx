import { View } from 'react-native';
import { useLocale, useSettings } from '../../context/settings';
import { differingSettings, type Settings } from '../../core/settings';
import type { Locale } from '../../locales/locale';
import { numberPrinter } from '../../locales/printNumber';
import { layouts } from '../layout/layouts';
import { AppText } from '../layout/AppText';
import { Dialog } from './Dialog';

function valueName(key: keyof Settings, settings: Settings, { t }: Locale): string {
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
export function SettingsOffer({ offered, onDismiss }: { offered: Settings; onDismiss(): void }) {
  const locale = useLocale();
  const { t } = locale;
  const { settings, update } = useSettings();
  return (
    <Dialog
      title={t('transfer.settingsTitle')}
      text={t('transfer.settingsHint')}
      dismissLabel={t('transfer.keepSettings')}
      confirm={{ label: t('transfer.applySettings'), onPress: () => update(offered) }}
      onDismiss={onDismiss}
    >
      <View>
        {differingSettings(offered, settings).map((key) => (
          <View key={key} accessible style={layouts.ruled}>
            <AppText kind="caption" colour="secondary">
              {t(key === 'currency' || key === 'roundingMode' ? `field.${key}` : `settings.${key}`)}
            </AppText>
            <AppText kind="strong">{valueName(key, offered, locale)}</AppText>
            <AppText colour="secondary">
              {t('transfer.now', { value: valueName(key, settings, locale) })}
            </AppText>
          </View>
        ))}
      </View>
    </Dialog>
  );
}
