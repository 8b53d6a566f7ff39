import { StyleSheet, View } from 'react-native';
import { arrange } from '../../components/layout/arrange';
import { Glyph } from '../../components/layout/Glyph';
import { Txt } from '../../components/layout/Txt';
import { SPACE, type Colour } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';

export function MissingPhoto({ colour }: { colour: Colour }) {
  const { t } = useLocale();
  return (
    <View style={styles.missing}>
      <Glyph name="image-off-outline" size="tile" colour={colour} />
      <Txt kind="caption" colour={colour} style={arrange.centred}>
        {t('photos.missing')}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
