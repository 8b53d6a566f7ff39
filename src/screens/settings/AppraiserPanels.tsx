import { StyleSheet, View } from 'react-native';
import { Segments } from '../../components/fields/choices';
import { FieldEntry } from '../../components/fields/FieldEntry';
import type { Form } from '../../components/fields/useFields';
import { AppText, Icon, layouts, Panel, PlainCard } from '../../components/layout';
import { PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { SETTINGS_FIELDS } from '../../core/settings';
import { FirmPanel } from './FirmPanel';
import { WordingPanel } from './WordingPanel';

const { appraiserName, appraiserTitle, firm, licenceNumber } = SETTINGS_FIELDS;

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

/** Who signs the reports, for which firm, in what words and on what paper. */
export function AppraiserPanels({ form }: { form: Form }) {
  const { t } = useLocale();
  const name = form.wire(appraiserName).value.trim();
  const title = form.wire(appraiserTitle).value;
  return (
    <>
      <PlainCard>
        <View style={[layouts.row, styles.identity]}>
          <View aria-hidden style={styles.disc}>
            {name ? (
              <AppText kind="screenTitle" colour="surface" maxFontSizeMultiplier={1}>
                {initialsOf(name)}
              </AppText>
            ) : (
              <Icon name="account" size="tile" colour="surface" />
            )}
          </View>
          <View style={layouts.fill}>
            <AppText kind="section" numberOfLines={3}>
              {name || t('settings.noName')}
            </AppText>
            <AppText colour="secondary" numberOfLines={3}>
              {name ? title : t('settings.noNameHint')}
            </AppText>
          </View>
        </View>
      </PlainCard>
      <Panel icon="account-outline" title={t('settings.printed')}>
        {[appraiserName, appraiserTitle, firm, licenceNumber].map((field) => (
          <FieldEntry key={field.key} {...form.wire(field)} autoCapitalize="words" />
        ))}
        <FieldEntry {...form.wire(SETTINGS_FIELDS.paperSize)} as={Segments} />
      </Panel>
      <FirmPanel form={form} />
      <WordingPanel form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { gap: SPACE.lg },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: PALETTE.blue,
  },
});
