import { StyleSheet, TextInput, View } from 'react-native';
import { fieldLook } from '../../components/fields/Labelled';
import { arrange } from '../../components/layout/arrange';
import { ChipButton, GlyphButton } from '../../components/layout/buttons';
import { Glyph } from '../../components/layout/Glyph';
import { PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/preferences';
import { LIST_ORDERS, type ListOrder } from '../../core/settings';

interface ListControlsProps {
  search: string;
  order: ListOrder;
  onSearch(search: string): void;
  onOrder(order: ListOrder): void;
}

/** The fixed search bar, with the sort chips beneath. */
export function ListControls({ search, order, onSearch, onOrder }: ListControlsProps) {
  const { t } = useLocale();
  return (
    <View style={[arrange.content, styles.controls]}>
      <View style={[arrange.card, styles.search]}>
        <Glyph name="magnify" />
        <TextInput
          role="searchbox"
          aria-label={t('library.search')}
          placeholder={t('library.search')}
          placeholderTextColor={PALETTE.secondary}
          value={search}
          onChangeText={onSearch}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={fieldLook.input}
        />
        {search !== '' && (
          <GlyphButton
            icon="close"
            colour="secondary"
            label={t('library.clearSearch')}
            onPress={() => onSearch('')}
          />
        )}
      </View>
      <View role="radiogroup" aria-label={t('library.sortBy')} style={arrange.wrap}>
        {LIST_ORDERS.map((option) => (
          <ChipButton
            key={option}
            label={t(`library.order.${option}`)}
            isOn={option === order}
            onPress={() => onOrder(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.sm },
  search: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg, paddingVertical: SPACE.xs },
});
