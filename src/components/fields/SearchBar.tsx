import type { Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { PALETTE, SPACE } from '../../constants/tokens';
import { useLocale } from '../../context/settings';
import { Icon, IconButton, layouts } from '../layout';
import { fieldStyles } from './Labelled';

interface SearchBarProps {
  label: string;
  search: string;
  onSearch(search: string): void;
  /** The return key, which then leaves the focus in the box. */
  onSubmit?(search: string): void;
  ref?: Ref<TextInput>;
}

export function SearchBar({ label, search, onSearch, onSubmit, ref }: SearchBarProps) {
  const { t } = useLocale();
  return (
    <View style={[layouts.card, styles.bar]}>
      <Icon name="magnify" />
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={PALETTE.secondary}
        value={search}
        onChangeText={onSearch}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        disableFullscreenUI
        returnKeyType="search"
        // react-native-web does not know submitBehavior.
        blurOnSubmit={!onSubmit}
        onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
        style={fieldStyles.input}
      />
      {search !== '' && (
        <IconButton
          icon="close"
          colour="secondary"
          label={t('library.clearSearch')}
          onPress={() => onSearch('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.lg, paddingVertical: SPACE.xs },
});
