import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { SearchBar } from '../../../components/fields/SearchBar';
import { layouts } from '../../../components/layout';
import { SPACE } from '../../../constants/tokens';
import type { RowPlace } from './ListRow';

type RowListProps<Row> = Pick<
  FlatListProps<Row>,
  'keyExtractor' | 'ListHeaderComponent' | 'ListEmptyComponent' | 'onEndReached'
> & {
  searchBar: ComponentProps<typeof SearchBar>;
  rows: readonly Row[];
  /** The list starts again from its top when this changes. */
  view: string;
  drawRow(row: Row, place: RowPlace): ReactElement;
};

/** A fixed search bar over a list that draws only the rows near the screen. */
export function RowList<Row>({ searchBar, rows, view, drawRow, ...parts }: RowListProps<Row>) {
  const list = useRef<FlatList<Row>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);
  return (
    <>
      <View style={[layouts.content, styles.search]}>
        <SearchBar {...searchBar} />
      </View>
      <FlatList
        {...parts}
        ref={list}
        data={rows}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[layouts.content, styles.list]}
        renderItem={({ item, index }) =>
          drawRow(item, { isFirst: index === 0, isLast: index === rows.length - 1 })
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  list: { flexGrow: 1, padding: SPACE.lg, paddingTop: 0 },
});
