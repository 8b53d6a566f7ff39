import { StyleSheet, View } from 'react-native';
import { FieldEntry } from '../../components/fields/FieldEntry';
import type { Form } from '../../components/fields/useFields';
import { AppText, ASSET_ICONS, Icon, layouts, Pair, Panel, Touchable } from '../../components/layout';
import { PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { ASSET_FIELDS, type AssetType } from '../../core/fields/asset';
import { VALUATION_FIELDS } from '../../core/valuation';

function TypeTiles({ value, onChange }: { value: AssetType; onChange(type: AssetType): void }) {
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('field.type')} style={layouts.wrap}>
      {ASSET_FIELDS.type.options.map((type) => {
        const colour = type === value ? 'surface' : 'blue';
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.tile, type === value && styles.chosen]}
          >
            <Icon name={ASSET_ICONS[type]} colour={colour} />
            <AppText kind="strong" colour={colour}>
              {t(`assetType.${type}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

export function IdentificationPanel({ form }: { form: Form }) {
  const { t } = useLocale();
  return (
    <Panel icon="clipboard-text-outline" title={t('asset.identification')}>
      <TypeTiles {...form.wire(ASSET_FIELDS.type)} />
      <Pair>
        <FieldEntry {...form.wire(ASSET_FIELDS.brand)} autoCapitalize="words" />
        <FieldEntry
          {...form.wire(ASSET_FIELDS.model)}
          autoCapitalize="words"
          placeholder={t('asset.modelExample')}
        />
      </Pair>
      <FieldEntry {...form.wire(ASSET_FIELDS.serial)} autoCapitalize="characters" />
      <FieldEntry {...form.wire(VALUATION_FIELDS.title)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderWidth: 2,
    borderColor: PALETTE.blue,
    borderRadius: RADIUS.tile,
  },
  chosen: { backgroundColor: PALETTE.blue },
});
