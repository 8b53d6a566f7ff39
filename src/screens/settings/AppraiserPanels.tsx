import { StyleSheet, View } from 'react-native';
import { Segments } from '../../components/fields/choices';
import { TextEntry } from '../../components/fields/TextEntry';
import type { Fields } from '../../components/fields/useFields';
import { layouts } from '../../components/layout/layouts';
import { Icon } from '../../components/layout/Icon';
import { Panel, PlainCard } from '../../components/layout/Panel';
import { AppText } from '../../components/layout/AppText';
import { PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { PAPER_SIZES, type Settings } from '../../core/settings';

export const APPRAISER_FIELDS = ['appraiserName', 'appraiserTitle', 'firm', 'licenceNumber'] as const;

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

/** Who signs the reports, and on what paper. */
export function AppraiserPanels({ form }: { form: Fields<Settings> }) {
  const { t } = useLocale();
  const name = form.choice('appraiserName').value.trim();
  const title = form.choice('appraiserTitle').value;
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
        {APPRAISER_FIELDS.map((field) => (
          <TextEntry
            key={field}
            {...form.text(field)}
            label={t(`settings.${field}`)}
            autoCapitalize="words"
          />
        ))}
        <Segments
          {...form.choice('paperSize')}
          label={t('settings.paperSize')}
          options={PAPER_SIZES}
          nameOf={(size) => t(`settings.paper.${size}`)}
        />
      </Panel>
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
