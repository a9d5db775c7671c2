import { isOpen } from '@route-manager/core/stop-state';
import { memo, useMemo, useState } from 'react';
import { useShownRoute } from '../components/hooks/useShownRoute';
import { CheckOutDock } from '../components/route/CheckOutDock';
import { Collections } from '../components/route/Collections';
import { PreviewNotice } from '../components/route/PreviewNotice';
import { RouteBanners } from '../components/route/RouteBanners';
import { StopList } from '../components/route/StopList';
import { Band } from '../components/ui/Band';
import { Button } from '../components/ui/Button';
import { Field } from '../components/ui/Field';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { words } from '../i18n';
import { findRows, stopRows } from '../utils/stopRows';
import { useStopNavigation } from './useStopNavigation';

const FOLD_FROM = 2;

/** How many rows to fold away, so that the next stop is on screen with one row above it, however long the route. */
function foldedCount(rows, nextStopId) {
  const earlier = rows.findIndex(({ stop }) => stop.id === nextStopId) - 1;
  return earlier >= FOLD_FROM ? earlier : 0;
}

const Stops = memo(function Stops({ route, nextStopId }) {
  const all = useMemo(() => (route ? stopRows(route) : []), [route]);
  const [unfoldedAt, setUnfoldedAt] = useState(null);
  // A search lapses when the route moves on, so that it never hides the next stop.
  const [search, setSearch] = useState(null);
  const query = search && search.at === nextStopId ? search.query : null;
  const { openStop, goOn, showMap } = useStopNavigation();
  const { stops } = words;

  const finding = query !== null;
  const skip = finding || unfoldedAt === nextStopId ? 0 : foldedCount(all, nextStopId);
  const rows = query?.trim() ? findRows(all, query) : all.slice(skip);
  const done = all.filter(({ stop }) => !isOpen(stop)).length;
  const find = (text) => setSearch({ query: text, at: nextStopId });

  const details = all.length > 0 && {
    subtitle: stops.progress(done, all.length),
    progress: [done / all.length],
    actions: (
      <>
        <IconButton
          icon={finding ? 'close' : 'search'}
          label={finding ? stops.endFind : stops.find}
          onPress={() => find(finding ? null : '')}
        />
        <IconButton icon="map-outline" label={words.map.title} onPress={showMap} />
      </>
    ),
  };
  const header = route && (
    <>
      <PreviewNotice route={route} />
      {!finding && <Collections route={route} />}
      {finding && (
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
      )}
      {skip > 0 && <Button icon="chevron-up" label={stops.earlier(skip)} onPress={() => setUnfoldedAt(nextStopId)} />}
    </>
  );

  return (
    <Screen head={<Band title={stops.title} {...details} />} footer={<CheckOutDock onCheckedOut={goOn} />}>
      <RouteBanners />
      <StopList key={route?.id} rows={route && rows} nextStopId={nextStopId} header={header} onOpen={openStop} />
    </Screen>
  );
});

export const StopsScreen = () => <Stops {...useShownRoute()} />;
