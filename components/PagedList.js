import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { size, space } from '../constants/theme';
import { useBottomClearance } from '../hooks/useInsets';
import { useScrollWatcher } from '../hooks/useScrollWatcher';
import { EmptyCard } from './EmptyCard';
import { QueryStatus } from './QueryStatus';
import { RecyclingList } from './RecyclingList';
import { Stack } from './Stack';

const idOf = (item) => item.id;
const Gap = () => <View style={styles.gap} />;

/**
 * A list from `usePagedQuery`, with its loading, failed and empty states. `empty` holds `EmptyCard`'s props.
 * Set `reorders` if rows change places: a recycled row moves on screen, but not for every browser or screen reader.
 */
export function PagedList({ query, items = query.items, header, empty, footSpace = 0, reorders, onRefresh, ...props }) {
  const List = reorders ? FlatList : RecyclingList;
  const [pulled, setPulled] = useState(false);
  const paddingBottom = useBottomClearance() + space.lg + footSpace;

  async function pull() {
    setPulled(true);
    await (onRefresh ?? query.refetch)();
    setPulled(false);
  }

  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  const wantsMore = query.isFetchingNextPage || query.isFetchNextPageError;

  return (
    <View style={styles.column}>
      <List
        data={items}
        keyExtractor={idOf}
        refreshing={pulled}
        onRefresh={pull}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ padding: space.gutter, paddingBottom }}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
        ListEmptyComponent={query.data ? empty && <EmptyCard {...empty} /> : <QueryStatus query={query} />}
        ListFooterComponent={wantsMore ? <QueryStatus query={query} retry={loadMore} /> : null}
        ListFooterComponentStyle={styles.footer}
        {...useScrollWatcher()}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  gap: { height: space.md },
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
});
