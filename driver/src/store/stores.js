// The state that the screens read, as zustand stores. docs/offline.md describes how it comes about.
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

const SIGNED_OUT = {
  routes: {
    load: 'loading',
    route: null,
    /** The route that is being worked. `route` is the one on screen, which may be a preview of another day's. */
    todayRouteId: null,
    otherRoutes: [],
    today: null,
    org: null,
    nextStopId: null,
    checkedInStopId: null,
    checkOutStopId: null,
    change: null,
    withdrawn: null,
    /** The stops that a held version takes off their route. */
    leavingIds: [],
    refreshing: false,
    /** By stop id, for every cached route: `{ stop, visit, routeId }`. */
    places: new Map(),
  },
  door: { draft: null, lostRecording: null },
  etas: { byStop: {}, timeline: null },
  outbox: { offline: false, pending: 0, refused: [] },
  tracking: { on: false, available: false, notice: null, fix: null },
};

export function createStores(device) {
  const { backgroundPossible } = device.gps;
  return {
    session: createStore(() => ({ status: 'opening', user: null, endedBy: null, hasUnsent: false })),
    settings: createStore(() => ({
      serverUrl: device.defaultServerUrl,
      soundOn: true,
      directionsApp: 'phone',
      batteryWarningSeen: false,
    })),
    routes: createStore(() => SIGNED_OUT.routes),
    door: createStore(() => SIGNED_OUT.door),
    etas: createStore(() => SIGNED_OUT.etas),
    outbox: createStore(() => SIGNED_OUT.outbox),
    tracking: createStore(() => ({
      ...SIGNED_OUT.tracking,
      permission: 'unasked',
      approximate: false,
      backgroundPossible,
    })),
  };
}

/** Sets `state`, but keeps each list or object whose members are the same, so that what shows it is not redrawn. */
export function publishTo(store, state) {
  const shown = store.getState();
  const isChanged = ([field, value]) => value instanceof Map || !shallow(shown[field], value);
  store.setState(Object.fromEntries(Object.entries(state).filter(isChanged)));
}

/** Leaves nothing of one driver's day for the next to see. */
export function clearDriverState(stores) {
  for (const [name, state] of Object.entries(SIGNED_OUT)) stores[name].setState(state);
}
