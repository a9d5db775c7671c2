// The head of Today: the next stop, parcels to collect, or how the route ended.
import { callUrl } from '@route-manager/core/call-url';
import { isAhead, stateOf } from '@route-manager/core/stop-state';
import { MINUTE } from '@route-manager/core/time';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { words } from '../../i18n';
import { actions, useEta, useOutbox, useRoutes, useTimeline } from '../../store';
import { colors, radii } from '../../theme';
import { shortAddress } from '../../utils/format';
import { usePromiseText, useTimeText, useWindowText } from '../hooks/useOrgTime';
import { dial, navigateToStop, navigateToVan } from '../stop/handOff';
import { Button } from '../ui/Button';
import { View } from '../ui/elements';
import { Row } from '../ui/Row';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { showError } from '../ui/Toast';
import { StillOwed } from './CallOffice';

const { today, collect } = words;

/** `facts` may hold blanks, and `main` and `other` are its buttons. */
const Hero = ({ heading, title, subtitle, facts = [], main, other }) => (
  <View style={styles.hero}>
    {heading && (
      <Text variant="label" heading={2} color={colors.brand}>
        {heading}
      </Text>
    )}
    <Text variant="headline" numberOfLines={3}>
      {title}
    </Text>
    <Text color={colors.muted} numberOfLines={4}>
      {subtitle}
    </Text>
    {facts.filter(Boolean).map((fact) => (
      <Text key={fact} variant="strong">
        {fact}
      </Text>
    ))}
    {main && (
      <View style={styles.buttons}>
        <Button look="filled" {...main} style={styles.button} />
        {other && <Button look="white" {...other} style={styles.button} />}
      </View>
    )}
  </View>
);

/** Null once the van has set off. */
function useTimeToLeave() {
  const at = useTimeline((timeline) => {
    if (!timeline || timeline.hasLeft) return null;
    return timeline.departAt - timeline.now < MINUTE ? 'now' : timeline.departAt;
  });
  const time = useTimeText(at !== 'now' && at);
  return at && (time ? today.leaveAt(time) : today.leaveNow);
}

function NextStop({ stop, atDoor, isHeading, onOpen }) {
  const { id: stopId, order, number } = stop;
  const window = useWindowText(order);
  const promise = usePromiseText(stop);
  const etaAt = useEta(stopId);
  const time = useTimeText(etaAt);
  const eta = time && (etaAt > order.windowEnd ? words.stops.lateEta : words.stops.eta)(time);
  const leave = useTimeToLeave();
  const ahead = isAhead(stop);
  const heading = isHeading ? today.headingTo : today.nextStop;
  const navigate = { icon: 'navigate', label: words.stop.navigate, guard: stopId, onPress: () => navigateToStop(stop) };

  return (
    <Hero
      heading={ahead ? heading(number) : today.currentStop(number)}
      title={shortAddress(order.address)}
      subtitle={atDoor > 1 ? words.stops.atDoor(atDoor) : order.customerName}
      facts={[leave, ahead && eta ? `${window} · ${eta}` : window, promise && today.promised(promise)]}
      main={{ label: today.openStop, onPress: () => onOpen(stopId) }}
      other={ahead && navigate}
    />
  );
}

/** A drive to the depot or to another van, for the parcels of some stops. */
function Collection({ collection }) {
  const { id, vehicleName, stops } = collection;
  const eta = useTimeText(useTimeline((timeline) => timeline?.items.find((item) => item.id === id)?.etaAt));
  const collected = () => actions.collected(id).catch(showError);
  return (
    <Hero
      heading={collect.heading}
      title={collect.from(vehicleName)}
      subtitle={collect.stops(stops.map((stop) => stop.number))}
      facts={[useTimeToLeave(), eta && words.stops.eta(eta)]}
      main={{ icon: 'navigate', label: words.stop.navigate, guard: id, onPress: () => navigateToVan(collection) }}
      other={{ icon: 'checkmark', label: collect.done, guard: id, onPress: collected }}
    />
  );
}

/** A collection in its place among the stops. */
export function CollectionRow({ collection }) {
  const [open, setOpen] = useState(false);
  const title = collect.named(collection.vehicleName);
  const detail = collect.stops(collection.stops.map((stop) => stop.number));
  return (
    <>
      <Row tone="warning" icon="cube-outline" title={title} detail={detail} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Collection collection={collection} />
        </Sheet>
      )}
    </>
  );
}

/** Another driver is coming to this van for some of its parcels. */
function Pickup({ vehicleName, driverName, driverPhone, etaAt, stops }) {
  // With no signal, the last time heard may be long out of date.
  const eta = useTimeText(useOutbox(({ offline }) => !offline && etaAt));
  const url = callUrl(driverPhone);
  return (
    <Hero
      heading={collect.coming(stops.length)}
      title={[driverName, vehicleName].filter(Boolean).join(', ')}
      subtitle={eta ? words.stops.eta(eta) : collect.noTime}
      facts={stops.map(collect.parcel)}
      main={url && { icon: 'call', label: collect.call, guard: true, onPress: () => dial(url) }}
    />
  );
}

/** A route that still owes a stop, was given to someone else or is off the road has not finished. */
function RouteEnd({ route }) {
  const hasMore = useRoutes(({ otherRoutes }) =>
    otherRoutes.some((other) => other.date === route.date && !other.finished),
  );
  const having = (state) => route.stops.filter((stop) => stateOf(stop) === state).map(({ number }) => number);
  const tally = today.finishedBody(having('delivered').length, having('missed').length);

  if (route.gone) return <Hero title={today.givenAway} subtitle={today.givenAwayBody} />;
  if (route.offRoad) return <Hero title={today.offRoad(route.vehicle.name)} subtitle={today.offRoadBody} />;
  if (having('owed').length > 0) return <StillOwed text={today.owed(having('owed'))} />;
  const title = hasMore ? today.moreToday(route.vehicle.name) : today.finished;
  return route.finished && <Hero title={title} subtitle={tally} />;
}

/** `next` is the row of `stopRows` that is next, if any is. */
export function WhereToGo({ route, next, onOpen }) {
  return (
    <>
      {next?.collection && <Collection collection={next.collection} />}
      {next?.stop && <NextStop {...next} isHeading={route.said.heading?.stopId === next.id} onOpen={onOpen} />}
      <RouteEnd route={route} />
      {!route.gone && route.pickups?.map((pickup) => <Pickup key={pickup.id} {...pickup} />)}
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    padding: 18,
    gap: 4,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.tintBorder,
    backgroundColor: colors.tint,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 10 },
  button: { flexGrow: 1 },
});
