import { useCallback, useEffect, useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { actions, useRoutes } from '../../store';
import { colors, gap, gutter, radii, tabOverlap } from '../../theme';
import { NoRoute } from './NoRoute';
import { StopRow } from './StopRow';
import { CollectionRow } from './WhereToGo';

const keyOf = (row) => row.id;

/**
 * The `rows` of `stopRows` as one card, or null for no route, with pull to refresh. Only rows near the screen are drawn,
 * `inSight` of them at once. It returns to the top when `nextId` changes, since both of its screens show that stop there.
 */
export function StopList({ rows, nextId, inSight, windowSize = 2, header, onOpen }) {
  const refreshing = useRoutes((routes) => routes.refreshing);
  const list = useRef(null);
  const scrolled = useRef(false);

  useEffect(() => {
    if (scrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [nextId]);

  const lastId = rows?.at(-1)?.id;
  const renderRow = useCallback(
    ({ item, index }) => {
      const frame = FRAMES[Number(index === 0)][Number(item.id === lastId)];
      if (item.stop) return <StopRow {...item} frame={frame} onOpen={onOpen} />;
      return (
        <View style={[frame, styles.clipped]}>
          <CollectionRow collection={item.collection} />
        </View>
      );
    },
    [lastId, onOpen],
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      strictMode
      initialNumToRender={inSight}
      maxToRenderPerBatch={4}
      windowSize={windowSize}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      ListHeaderComponent={header}
      ListEmptyComponent={rows ? null : NoRoute}
      ListHeaderComponentStyle={header && styles.header}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      refreshControl={
        <RefreshControl
          refreshing={refreshing}
          onRefresh={actions.refresh}
          colors={[colors.brand]}
          tintColor={colors.brand}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: gutter, paddingBottom: gap + tabOverlap, flexGrow: 1 },
  header: { gap, paddingVertical: gap },
  row: { borderWidth: 1, borderBottomWidth: 0, borderColor: colors.hairline, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  clipped: { overflow: 'hidden' },
});

// By whether a row is the first, and then the last.
const FRAMES = [[], [styles.first]].map((top) => [[], [styles.last]].map((foot) => [styles.row, ...top, ...foot]));
