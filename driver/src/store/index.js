// All that the screens use: a hook for each store, and the actions.
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { device } from '../services/device';
import { offers, reload } from '../services/offers';
import { createEngine } from './engine.js';
import { NO_VISIT } from './route-view.js';

// A tap that records something and then changes screen would draw twice: the screen that it is leaving, and the next.
let holds = 0;
const waiting = new Set();

// A browser makes requests on the thread that draws, so one that such a tap causes waits until its screen is up.
const afterDraw = () => holds > 0 && Platform.OS === 'web' && new Promise((resolve) => setTimeout(resolve, 150));
const engine = createEngine({ ...device, afterDraw });

/** The store as the screens see it. Its state is always current, and only the notice of a change can wait. */
const holdable = (store) => ({
  ...store,
  subscribe(listener) {
    const unsubscribe = store.subscribe(() => (holds > 0 ? waiting.add(listener) : listener()));
    return () => {
      unsubscribe();
      waiting.delete(listener);
    };
  },
});

/** Tells the screens of what a brief `task` changed only once it is over, along with the move that it leads to. */
export async function inOneDraw(task, move) {
  holds += 1;
  try {
    const result = await task();
    move?.(result);
  } finally {
    holds -= 1;
    waiting.forEach((listener) => listener());
    waiting.clear();
  }
}

const stores = Object.fromEntries(Object.entries(engine.stores).map(([name, store]) => [name, holdable(store)]));
export const { actions, start: startApp } = engine;

export const useSession = (select) => useStore(stores.session, select);
export const useSettings = (select) => useStore(stores.settings, select);
export const useRoutes = (select) => useStore(stores.routes, select);
export const useDoor = (select) => useStore(stores.door, select);
export const useOutbox = (select) => useStore(stores.outbox, select);
export const useTracking = (select) => useStore(stores.tracking, select);

/** Everything that has not reached the server: waiting, or refused. */
export const useUnsentCount = () => useOutbox(({ pending, refused }) => pending + refused.length);
export const useStop = (stopId) => useRoutes(({ places }) => places.get(stopId)?.stop);
export const useRouteOf = (stopId) =>
  useRoutes(({ route, otherRoutes, places }) =>
    [route, ...otherRoutes].find((each) => each?.id === places.get(stopId)?.routeId),
  );
export const useVisit = (stopId) => useRoutes(({ places }) => places.get(stopId)?.visit ?? NO_VISIT);
export const useEta = (stopId) => useStore(stores.etas, ({ byStop }) => byStop[stopId] ?? null);
/** Core's timeline of the route on screen, or null once it is finished. It follows a tap by a moment. */
export const useTimeline = (select) => useStore(stores.etas, ({ timeline }) => select(timeline));

export const checkedInStopId = () => stores.routes.getState().checkedInStopId;
export const chosenDirectionsApp = () => stores.settings.getState().directionsApp;
export const usePrivacyUrl = () => useSettings(({ serverUrl }) => (serverUrl ? `${serverUrl}/privacy` : null));
export const useInstallOffer = () => useStore(offers, ({ install }) => install);

/** `{ reason, reload }` when the browser build should load again, or null. A new version waits until the stop is over. */
export function useReloadOffer() {
  const { hasNewVersion, isStorageLost } = useStore(offers);
  const canUpdate = useRoutes((routes) => hasNewVersion && !routes.checkedInStopId && !routes.checkOutStopId);
  if (isStorageLost) return { reason: 'storage', reload };
  return canUpdate ? { reason: 'update', reload } : null;
}

/** An address for a photo or a recording; null until it is ready. */
export function useProofUri(proof) {
  const name = proof?.file;
  const [loaded, setLoaded] = useState(null);
  useEffect(() => {
    if (name) device.files.uriOf(name).then((uri) => setLoaded({ name, uri }), actions.reportCrash);
  }, [name]);
  return name && loaded?.name === name ? loaded.uri : null;
}
