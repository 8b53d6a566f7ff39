import { StyleSheet, View } from 'react-native';
import { TextEntry } from '../../components/fields/TextEntry';
import { layouts } from '../../components/layout/layouts';
import { Pair } from '../../components/layout/Columns';
import { ASSET_ICONS, Icon } from '../../components/layout/Icon';
import { Panel } from '../../components/layout/Panel';
import { Touchable } from '../../components/layout/Touchable';
import { AppText } from '../../components/layout/AppText';
import { PALETTE, RADIUS, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { ASSET_TYPES, type AssetType } from '../../core/choices';
import type { AssetForm } from './useAssetForm';

function TypeTiles({ value, onChange }: { value: AssetType; onChange(type: AssetType): void }) {
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('field.type')} style={layouts.wrap}>
      {ASSET_TYPES.map((type) => {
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
