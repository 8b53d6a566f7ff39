import { StyleSheet, View } from 'react-native';
import { AppText, Icon, layouts } from '../../components/layout';
import { SPACE, type Colour } from '../../constants/tokens';
import { useLocale } from '../../context/settings';

export function MissingPhoto({ colour }: { colour: Colour }) {
  const { t } = useLocale();
  return (
    <View style={styles.missing}>
      <Icon name="image-off-outline" size="tile" colour={colour} />
      <AppText kind="caption" colour={colour} style={layouts.centred}>
        {t('photos.missing')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
