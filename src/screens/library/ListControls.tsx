import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../components/feedback/useAnnouncement';
import { SearchBar } from '../../components/fields/SearchBar';
import { AppText, ChipButton, layouts } from '../../components/layout';
import { SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { LIST_ORDERS, type ListOrder } from '../../core/settings';
import { counted } from '../../locales/names';

interface ListControlsProps {
  search: string;
  order: ListOrder;
  /** How many the search finds, while there is one. */
  found: number | null;
  onSearch(search: string): void;
  onOrder(order: ListOrder): void;
}

/** The fixed search bar, with the sort chips and the count of matches beneath. */
export function ListControls({ search, order, found, onSearch, onOrder }: ListControlsProps) {
  const locale = useLocale();
  const { t } = locale;
  const count = found !== null && t('library.found', counted(found, locale));
  useAnnouncement(count);
  return (
    <View style={[layouts.content, styles.controls]}>
      <SearchBar label={t('library.search')} search={search} onSearch={onSearch} />
      <View style={layouts.spread}>
        <View role="radiogroup" aria-label={t('library.sortBy')} style={layouts.wrap}>
          {LIST_ORDERS.map((option) => (
            <ChipButton
              key={option}
              label={t(`library.order.${option}`)}
              isOn={option === order}
              onPress={() => onOrder(option)}
            />
          ))}
        </View>
        {count && <AppText colour="subtitle">{count}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { padding: SPACE.lg, paddingBottom: SPACE.sm, gap: SPACE.sm },
});
