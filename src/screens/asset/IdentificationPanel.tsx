import { StyleSheet, View } from 'react-native';
import { TextEntry } from '../../components/fields/TextEntry';
import { arrange } from '../../components/layout/arrange';
import { Pair } from '../../components/layout/Columns';
import { ASSET_GLYPHS, Glyph } from '../../components/layout/Glyph';
import { Panel } from '../../components/layout/Panel';
import { Touch } from '../../components/layout/Touch';
import { Txt } from '../../components/layout/Txt';
import { PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import { ASSET_TYPES, type AssetType } from '../../core/choices';
import type { AssetForm } from './useAssetForm';

function TypeTiles({ value, onChange }: { value: AssetType; onChange(type: AssetType): void }) {
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('field.type')} style={arrange.wrap}>
      {ASSET_TYPES.map((type) => {
        const colour = type === value ? 'surface' : 'blue';
        return (
          <Touch
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.tile, type === value && styles.chosen]}
          >
            <Glyph name={ASSET_GLYPHS[type]} colour={colour} />
            <Txt kind="strong" colour={colour}>
              {t(`assetType.${type}`)}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

export function IdentificationPanel({ form }: { form: AssetForm }) {
  const { t } = useLocale();
  return (
    <Panel icon="clipboard-text-outline" title={t('asset.identification')}>
      <TypeTiles {...form.choice('type')} />
      <Pair>
        <TextEntry {...form.text('brand')} label={t('field.brand')} autoCapitalize="words" />
        <TextEntry
          {...form.text('model')}
          label={t('field.model')}
          autoCapitalize="words"
          placeholder={t('asset.modelExample')}
        />
      </Pair>
      <TextEntry {...form.text('serial')} label={t('field.serial')} autoCapitalize="characters" />
      <TextEntry {...form.text('title')} label={t('field.title')} isRequired />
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
