import { View } from 'react-native';
import { version } from '../../../package.json';
import { useTransfer } from '../../components/feedback/useTransfer';
import { Segments } from '../../components/fields/choices';
import { FieldEntry } from '../../components/fields/FieldEntry';
import { FieldRemark } from '../../components/fields/Labelled';
import { useRecordFields } from '../../components/fields/useFields';
import { ActionButton, AppText, Columns, layouts, Panel, Shell } from '../../components/layout';
import { useLocale, useSettings } from '../../context/settings';
import { SETTINGS_FIELDS } from '../../core/settings';
import { AppraiserPanels } from './AppraiserPanels';

/** Settings. Each applies and is stored as it changes. */
export function SettingsScreen() {
  const { t } = useLocale();
  const { settings, update } = useSettings();
  const { exportValuations, dialog } = useTransfer();
  const form = useRecordFields(SETTINGS_FIELDS, settings, update);

  return (
    <Shell title={t('settings.title')}>
      <Columns
        first={<AppraiserPanels form={form} />}
        second={
          <>
            <Panel icon="translate" title={t('settings.languageAndNumbers')}>
              <FieldEntry {...form.wire(SETTINGS_FIELDS.language)} as={Segments} />
              <FieldEntry {...form.wire(SETTINGS_FIELDS.decimalSep)} as={Segments} />
            </Panel>
            <Panel icon="cash-multiple" title={t('settings.newValuations')}>
              <FieldEntry {...form.wire(SETTINGS_FIELDS.currency)} />
              <FieldEntry {...form.wire(SETTINGS_FIELDS.roundingMode)} as={Segments} />
              <FieldRemark hint={t('settings.newValuationsHint')} />
            </Panel>
            <Panel icon="shield-lock-outline" title={t('settings.yourData')}>
              <AppText>{t('settings.privacy')}</AppText>
              <View style={layouts.wrap}>
                <ActionButton
                  icon="tray-arrow-up"
                  label={t('library.exportAll')}
                  onPress={() => exportValuations(t('action.library'))}
                />
              </View>
            </Panel>
          </>
        }
      />
      <AppText kind="caption" colour="subtitle" style={layouts.centred}>
        {t('settings.version', { version })}
      </AppText>
      {dialog}
    </Shell>
  );
}
