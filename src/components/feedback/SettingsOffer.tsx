import { View } from 'react-native';
import { useLocale, useSettings } from '../../context/settings';
import { TEXT_FIELDS } from '../../core/fields/wording';
import { differingSettings, SETTINGS_FIELDS, type Settings } from '../../core/settings';
import { fieldText, labelOf } from '../../locales/describeField';
import type { Locale } from '../../locales/locale';
import { AppText } from '../layout/AppText';
import { layouts } from '../layout/layouts';
import { Logo } from '../statements/Logo';
import { Dialog } from './Dialog';

/** A setting in words. A logo has none: it is shown. */
function valueName(key: keyof Settings, settings: Settings, locale: Locale): string {
  const value = settings[key];
  if (key === 'logo' && value) return '';
  if (key in TEXT_FIELDS && value === null) return locale.t('statements.standard');
  return fieldText(SETTINGS_FIELDS[key], value, undefined, locale) || locale.t('transfer.blank');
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
              {labelOf(SETTINGS_FIELDS[key], locale)}
            </AppText>
            {key === 'logo' && offered.logo ? (
              <Logo base64={offered.logo} />
            ) : (
              <AppText kind="strong">{valueName(key, offered, locale)}</AppText>
            )}
            <AppText colour="secondary">
              {t('transfer.now', { value: valueName(key, settings, locale) })}
            </AppText>
            {key === 'logo' && settings.logo ? <Logo base64={settings.logo} /> : null}
          </View>
        ))}
      </View>
    </Dialog>
  );
}
