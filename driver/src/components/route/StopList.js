import { useCallback, useEffect, useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { actions, useRoutes } from '../../store';
import { colors, gap, gutter } from '../../theme';
import { NoRoute } from './NoRoute';
import { StopRow } from './StopRow';

const keyOf = (row) => row.stop.id;

/**
 * The `rows` of `stopRows`, or null for no route, with pull to refresh. Only rows near the screen are drawn.
 * It returns to the top when the next stop changes, since that is where both of its screens show that stop.
 */
export function StopList({ rows, nextStopId, header, onOpen }) {
  const refreshing = useRoutes((routes) => routes.refreshing);
  const list = useRef(null);
  const scrolled = useRef(false);

  useEffect(() => {
    if (scrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [nextStopId]);

  const renderRow = useCallback(
    ({ item }) => <StopRow {...item} isNext={item.stop.id === nextStopId} onOpen={onOpen} />,
    [nextStopId, onOpen],
  );

  return (
    <FlatList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderRow}
      strictMode
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={3}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      ListHeaderComponent={header}
      ListEmptyComponent={rows ? null : NoRoute}
      ListHeaderComponentStyle={styles.header}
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
  content: { padding: gutter, paddingTop: 16, flexGrow: 1 },
  header: { gap },
});
