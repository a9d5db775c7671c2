import { isOpen } from '@route-manager/core/stop-state';
import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShownRoute } from '../components/hooks/useShownRoute';
import { StopList } from '../components/route/StopList';
import { Button, IconButton } from '../components/ui/Button';
import { View } from '../components/ui/elements';
import { Field } from '../components/ui/Field';
import { Text } from '../components/ui/Text';
import { words } from '../i18n';
import { gutter } from '../theme';
import { findRows, stopRows } from '../utils/stopRows';
import { useStopNavigation } from './useStopNavigation';

const FOLD_FROM = 2;

/** How many rows to fold away, so that the next stop is on screen with one row above it, however long the route. */
function foldedCount(rows) {
  const earlier = rows.findIndex(({ isNext }) => isNext) - 1;
  return earlier >= FOLD_FROM ? earlier : 0;
}

const Stops = memo(function Stops({ route }) {
  const all = useMemo(() => (route ? stopRows(route) : []), [route]);
  const nextId = all.find(({ isNext }) => isNext)?.id;
  const [unfoldedAt, setUnfoldedAt] = useState(null);
  // A search lapses when the route moves on, so that it never hides the next stop.
  const [search, setSearch] = useState(null);
  const query = search && search.at === nextId ? search.query : null;
  const { openStop, showMap } = useStopNavigation();
  const { stops } = words;

  const finding = query !== null;
  const skip = finding || unfoldedAt === nextId ? 0 : foldedCount(all);
  const rows = query?.trim() ? findRows(all, query) : all.slice(skip);
  const find = (text) => setSearch({ query: text, at: nextId });

  const field = finding && (
    <Field
      label={stops.findBy}
      value={query}
      onChangeText={find}
      hint={rows.length === 0 && stops.noneFound}
      inputMode="search"
      autoCorrect={false}
      autoComplete="off"
      autoFocus
    />
  );

  return (
    <>
      {route && (
        <View style={styles.tools}>
          <Text variant="title" heading={2} numberOfLines={2} style={styles.progress}>
            {stops.progress(route.stops.filter((stop) => !isOpen(stop)).length, route.stops.length)}
          </Text>
          {skip > 0 && (
            <Button
              look="plain"
              variant="bar"
              label={stops.earlier(skip)}
              aria-label={stops.showEarlier(skip)}
              onPress={() => setUnfoldedAt(nextId)}
              style={styles.earlier}
            />
          )}
          <IconButton
            look="plain"
            icon={finding ? 'close' : 'search'}
            label={finding ? stops.endFind : stops.find}
            onPress={() => find(finding ? null : '')}
          />
          <IconButton look="plain" icon="map-outline" label={words.map.title} onPress={showMap} />
        </View>
      )}
      <StopList
        key={route?.id}
        rows={route && rows}
        nextId={nextId}
        inSight={6}
        header={field || null}
        onOpen={openStop}
      />
    </>
  );
});

export const StopsScreen = () => <Stops route={useShownRoute()} />;

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', alignItems: 'center', paddingLeft: gutter, paddingRight: 6 },
  progress: { flex: 1 },
  earlier: { paddingHorizontal: 6 },
});
