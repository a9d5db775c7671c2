// All that the screens use: a hook for each store, and the actions.
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { device } from '../services/device';
import { engine } from './app-engine';
import { NO_VISIT } from './stop-view.js';

export { nextStep } from './stop-view.js';

const { stores } = engine;
export const { actions, start: startApp } = engine;

export const useSession = (select) => useStore(stores.session, select);
export const useSettings = (select) => useStore(stores.settings, select);
export const useRoutes = (select) => useStore(stores.routes, select);
export const useOutbox = (select) => useStore(stores.outbox, select);
export const useTracking = (select) => useStore(stores.tracking, select);

export const useStop = (stopId) => useRoutes(({ places }) => places.get(stopId)?.stop);
export const useVisit = (stopId) => useRoutes(({ places }) => places.get(stopId)?.visit ?? NO_VISIT);
export const useEta = (stopId) => useStore(stores.etas, ({ byStop }) => byStop[stopId] ?? null);

function useProofFile(proof, read) {
  const name = proof?.file;
  const [loaded, setLoaded] = useState(null);
  useEffect(() => {
    if (name) read(name).then((value) => setLoaded({ name, value }), actions.reportCrash);
  }, [name, read]);
  return name && loaded?.name === name ? loaded.value : null;
}

/** An address for a photo or a recording; null until it is ready. */
export const useProofUri = (proof) => useProofFile(proof, device.files.uriOf);
export const useSignatureSvg = (proof) => useProofFile(proof, device.files.textOf);
