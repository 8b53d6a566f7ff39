import { StyleSheet, View } from 'react-native';
import { Segments } from '../../components/fields/choices';
import { TextEntry } from '../../components/fields/TextEntry';
import type { Fields } from '../../components/fields/useFields';
import { arrange } from '../../components/layout/arrange';
import { Glyph } from '../../components/layout/Glyph';
import { Panel, Sheet } from '../../components/layout/Panel';
import { Txt } from '../../components/layout/Txt';
import { PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import { PAPER_SIZES, type Preferences } from '../../core/settings';

export const APPRAISER_FIELDS = ['appraiserName', 'appraiserTitle', 'firm', 'licenceNumber'] as const;

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();

/** Who signs the reports, and on what paper. */
export function AppraiserPanels({ form }: { form: Fields<Preferences> }) {
  const { t } = useLocale();
  const name = form.choice('appraiserName').value.trim();
  const title = form.choice('appraiserTitle').value;
  return (
    <>
      <Sheet>
        <View style={[arrange.row, styles.identity]}>
          <View aria-hidden style={styles.disc}>
            {name ? (
              <Txt kind="screenTitle" colour="surface" maxFontSizeMultiplier={1}>
                {initialsOf(name)}
              </Txt>
            ) : (
              <Glyph name="account" size="tile" colour="surface" />
            )}
          </View>
          <View style={arrange.fill}>
            <Txt kind="section" numberOfLines={3}>
              {name || t('settings.noName')}
            </Txt>
            <Txt colour="secondary" numberOfLines={3}>
              {name ? title : t('settings.noNameHint')}
            </Txt>
          </View>
        </View>
      </Sheet>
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
