import { StyleSheet, View } from 'react-native';
import { Icon, layouts, PhotoImage } from '../../../components/layout';
import { MEASURE, PALETTE, RADIUS } from '../../../constants/tokens';
import { useLocale } from '../../../context/settings';
import type { AssetPhoto } from '../../../core/valuation';
import { counted } from '../../../locales/names';

const MOST_SHOWN = 4;

/** The first of the photos that a card speaks of. */
export function PhotoStrip({ photos }: { photos: AssetPhoto[] }) {
  const locale = useLocale();
  const label = locale.t('merge.photos', counted(photos.length, locale));
  return (
    photos.length > 0 && (
      <View accessible role="img" aria-label={label} style={layouts.row}>
        {photos.slice(0, MOST_SHOWN).map(({ id, localUri }) => (
          <View key={id} style={styles.thumbnail}>
            <PhotoImage uri={localUri} placeholder={<Icon name="image-off-outline" colour="subtitle" />} />
          </View>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    flex: 1,
    maxWidth: MEASURE.thumbnail,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.tonal,
  },
});
