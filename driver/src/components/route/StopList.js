import { useCallback } from 'react';
import { FlatList, RefreshControl } from 'react-native';
import { actions, useRoutes } from '../../store';
import { colors } from '../../theme';
import { contentPadding } from '../ui/Screen';
import { NoRoute } from './NoRoute';
import { StopRow } from './StopRow';

const keyOf = (stop) => stop.id;

/** The route's stops in order, leaving out the first `skip`, with pull to refresh. Only rows near the screen are drawn. */
export function StopList({ ref, skip = 0, header, onOpen }) {
  const stops = useRoutes((routes) => routes.route?.stops);
  const nextStopId = useRoutes((routes) => routes.nextStopId);
  const refreshing = useRoutes((routes) => routes.refreshing);

  const renderRow = useCallback(
    ({ item, index }) => (
      <StopRow stop={item} number={skip + index + 1} isNext={item.id === nextStopId} onOpen={onOpen} />
    ),
    [skip, nextStopId, onOpen],
  );

  return (
    <FlatList
      ref={ref}
      data={stops?.slice(skip)}
      keyExtractor={keyOf}
      renderItem={renderRow}
      strictMode
      initialNumToRender={5}
      maxToRenderPerBatch={3}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={stops ? null : NoRoute}
      contentContainerStyle={contentPadding}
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
