import { useContext, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { LivePages } from '@/hooks/live-result';
import { colors, radius, space } from '@/theme';
import { common } from '@/utils/wording/common';
import { Button } from './button';
import { Card } from './card';
import { Divider, Stack } from './layout';
import { SideMargin } from './side-margin';
import { Loaded } from './states';

interface PagedListProps<T> {
  query: LivePages<T>;
  keyOf: (item: T) => string;
  renderRow: (item: T) => ReactNode;
  empty: ReactNode;
  /** Scrolls away with the rows: figures, filters. */
  header?: ReactNode;
}

/** A long list that draws only the rows in view and loads more near its end. It needs `<Page scroll={false}>`. */
export function PagedList<T>({ query, keyOf, renderRow, empty, header }: PagedListProps<T>) {
  const rows = query.error ? [] : (query.data ?? []);
  const reach = useContext(SideMargin) + space.xs;
  return (
    <FlatList
      data={rows}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={[styles.row, index === 0 && styles.first, index === rows.length - 1 && styles.last]}>
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={
        <Card flush>
          <Loaded query={query}>{() => empty}</Loaded>
        </Card>
      }
      ListFooterComponent={
        query.hasMore ? <Button variant="quiet" label={common.showMore} onPress={query.loadMore} /> : null
      }
      onEndReached={query.loadMore}
      onEndReachedThreshold={1}
      initialNumToRender={14}
      windowSize={9}
      keyboardShouldPersistTaps="handled"
      style={[styles.list, { marginHorizontal: -reach }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: reach }]}
    />
  );
}

const styles = StyleSheet.create({
  // The list reaches past its column, so that it does not clip shadows and focus rings.
  list: { flex: 1, marginVertical: -space.xs },
  content: { paddingVertical: space.xs },
  header: { marginBottom: space.md },
  row: { backgroundColor: colors.card, overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
