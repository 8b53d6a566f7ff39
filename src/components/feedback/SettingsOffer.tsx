import { View } from 'react-native';
import { useLocale, useSettings } from '../../context/settings';
import { differingSettings, SETTINGS_FIELDS, type Settings } from '../../core/settings';
import { fieldText, labelOf } from '../../locales/describeField';
import type { Locale } from '../../locales/locale';
import { AppText } from '../layout/AppText';
import { layouts } from '../layout/layouts';
import { Dialog } from './Dialog';

const valueName = (key: keyof Settings, settings: Settings, locale: Locale) =>
  fieldText(SETTINGS_FIELDS[key], settings[key], undefined, locale) || locale.t('transfer.blank');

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
