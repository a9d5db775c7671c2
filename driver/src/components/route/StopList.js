import { useCallback, useEffect, useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { actions, useRoutes } from '../../store';
import { colors, gap, gutter } from '../../theme';
import { NoRoute } from './NoRoute';
import { StopRow } from './StopRow';

const keyOf = (stop) => stop.id;
// A `gap` would be left out of the rows' measured heights.
const Separator = () => <View style={styles.separator} />;

/**
 * The route's stops in order, leaving out the first `skip`, with pull to refresh. Only rows near the screen are drawn.
 * It returns to the top when the next stop changes, since that is where both of its screens show that stop.
 */
export function StopList({ stops, nextStopId, skip = 0, header, onOpen }) {
  const refreshing = useRoutes((routes) => routes.refreshing);
  const list = useRef(null);
  const scrolled = useRef(false);

  useEffect(() => {
    if (scrolled.current) list.current.scrollToOffset({ offset: 0, animated: false });
  }, [nextStopId]);

  const renderRow = useCallback(
    ({ item, index }) => (
      <StopRow stop={item} number={skip + index + 1} isNext={item.id === nextStopId} onOpen={onOpen} />
    ),
    [skip, nextStopId, onOpen],
  );

  return (
    <FlatList
      ref={list}
      data={stops?.slice(skip)}
      keyExtractor={keyOf}
      renderItem={renderRow}
      strictMode
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={3}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y > 0)}
      ListHeaderComponent={header}
      ListEmptyComponent={stops ? null : NoRoute}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={Separator}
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
  content: { padding: gutter, flexGrow: 1 },
  header: { paddingBottom: gap },
  separator: { height: gap },
});
