import { Image, StyleSheet } from 'react-native';
import { useLocale } from '../../context/settings';

export function Logo({ base64 }: { base64: string }) {
  const { t } = useLocale();
  return (
    <Image
      accessible
      accessibilityLabel={t('field.logo')}
      source={{ uri: `data:image/png;base64,${base64}` }}
      resizeMode="contain"
      style={styles.logo}
    />
  );
}

const styles = StyleSheet.create({ logo: { width: '100%', height: 56 } });
