// An order that planning may place, with what its history allows.
//
//   { order, stop, home, dispatched, promised, aboard }
//   home        the van whose route has, or last had, its stop
//   dispatched  a driver and the customer know its stop, which therefore keeps its id and link
//   promised    dispatched, and still on its route
//   aboard      it left the depot in its home van

export const parcelsOn = (van) =>
  van.pending.map((stop) => {
    const dispatched = Boolean(van.route.dispatchedAt);
    return { order: stop.order, stop, home: van, dispatched, promised: dispatched, aboard: van.started };
  });

/** For an order on no route. A stop that was removed from another day's plan stays there, as an earlier attempt. */
export function looseParcel(vans, { order, stop }) {
  const home = stop && vans.find(({ route }) => route?.id === stop.routeId);
  if (!home) return { order, stop: null, formerStop: stop, dispatched: false, promised: false, aboard: false };
  const aboard = Boolean(home.route.startedAt) && stop.updatedAt >= home.route.startedAt;
  return { order, stop, home, dispatched: true, promised: false, aboard };
}

/** Whether a search of the whole plan may give this parcel to this van. Only a hand-over fetches one from elsewhere. */
export function mayCarry(van, { stop, home, dispatched, promised, aboard }) {
  if (aboard || stop?.collectFrom) return van === home && (promised || !van.barred);
  if (van.barred) return promised && van === home && van.barred === 'no_driver';
  if (dispatched && !van.driver) return false;
  return !(promised && van.started);
}
