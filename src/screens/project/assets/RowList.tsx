import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { SearchBar } from '../../../components/fields/SearchBar';
import { layouts, Scroller } from '../../../components/layout';
import { AfterFirstFrame } from '../../../components/layout/AfterFirstFrame';
import { SPACE } from '../../../constants/tokens';
import type { RowPlace } from './ListRow';
import { useAhead } from './useAhead';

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

function RowSearch({ search, onSearch, ...bar }: ComponentProps<typeof SearchBar>) {
  const [text, type] = useAhead(search, onSearch);
  return <SearchBar {...bar} search={text} onSearch={type} />;
}

/** A fixed search bar over a list that draws only the rows near the screen. */
export function RowList<Row>({ searchBar, rows, view, drawRow, ...parts }: RowListProps<Row>) {
  const list = useRef<FlatList<Row>>(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);
  return (
    <>
      <View style={[layouts.content, styles.search]}>
        <RowSearch {...searchBar} />
      </View>
      <AfterFirstFrame>
        <FlatList
          {...parts}
          ref={list}
          data={rows}
          initialNumToRender={12}
          windowSize={3}
          renderScrollComponent={(props) => <Scroller {...props} />}
          keyboardDismissMode="on-drag"
          contentContainerStyle={[layouts.content, styles.list]}
          renderItem={({ item, index }) =>
            drawRow(item, { isFirst: index === 0, isLast: index === rows.length - 1 })
          }
        />
      </AfterFirstFrame>
    </>
  );
}

const styles = StyleSheet.create({
  search: { padding: SPACE.lg, paddingBottom: SPACE.sm },
  list: { flexGrow: 1, padding: SPACE.lg, paddingTop: 0 },
});
