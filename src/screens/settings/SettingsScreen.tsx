import { View } from 'react-native';
import { version } from '../../../package.json';
import { useTransfer } from '../../components/feedback/useTransfer';
import { Segments } from '../../components/fields/choices';
import { CurrencyEntry } from '../../components/fields/CurrencyEntry';
import { FieldRemark } from '../../components/fields/Labelled';
import { useFields } from '../../components/fields/useFields';
import { layouts } from '../../components/layout/layouts';
import { ActionButton } from '../../components/layout/buttons';
import { Columns } from '../../components/layout/Columns';
import { Panel } from '../../components/layout/Panel';
import { Shell } from '../../components/layout/Shell';
import { AppText } from '../../components/layout/AppText';
import { useLocale, useSettings } from '../../context/settings';
import { ROUNDING_MODES } from '../../core/choices';
import { settingsSchema } from '../../core/schemas';
import { DECIMAL_SEPARATORS, LANGUAGE_SETTINGS } from '../../core/settings';
import { numberPrinter } from '../../locales/printNumber';
import { APPRAISER_FIELDS, AppraiserPanels } from './AppraiserPanels';

const SAMPLE_AMOUNT = 1234.56;

/** Settings. Each applies and is stored as it changes. */
export function SettingsScreen() {
  const { t } = useLocale();
  const { settings, update } = useSettings();
  const { exportValuations, dialog } = useTransfer();
  const form = useFields({
    values: settings,
    schema: settingsSchema,
    order: [...APPRAISER_FIELDS],
    write: update,
  });

  return (
    <Shell title={t('settings.title')}>
      <Columns
        first={<AppraiserPanels form={form} />}
        second={
          <>
            <Panel icon="translate" title={t('settings.languageAndNumbers')}>
              <Segments
                {...form.choice('language')}
                label={t('settings.language')}
                options={LANGUAGE_SETTINGS}
                nameOf={(language) => t(`settings.languages.${language}`)}
              />
              <Segments
                {...form.choice('decimalSep')}
                label={t('settings.decimalSep')}
                options={DECIMAL_SEPARATORS}
                nameOf={(mark) => numberPrinter(mark).cents(SAMPLE_AMOUNT)}
              />
            </Panel>
            <Panel icon="cash-multiple" title={t('settings.newValuations')}>
              <CurrencyEntry {...form.choice('currency')} />
              <Segments
                {...form.choice('roundingMode')}
                label={t('field.roundingMode')}
                options={ROUNDING_MODES}
                nameOf={(mode) => t(`rounding.${mode}`)}
              />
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
