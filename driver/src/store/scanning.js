// What a scanned or typed code does, at a door and in the load check. Each scan resolves to `{ result, stop }`: it was
// 'matched' to that stop's parcel, 'unexpected', or a 'repeat' that recorded nothing.
import { LIMITS } from '@route-manager/core/limits';
import { barcodeKey, matchParcels } from '@route-manager/core/scans';
import { SECOND } from '@route-manager/core/time';
import { Failure } from '../services/failure.js';
import { withinLimit } from './proof-input.js';

// The camera reports a code many times a second. It is a second parcel only after it has been out of view this long.
const OUT_OF_VIEW_MS = 2 * SECOND;
const REPEAT = { result: 'repeat' };

function verdictOn(code, stops, earlier) {
  const [before, after] = [earlier, [...earlier, code]].map((codes) => matchParcels(stops, codes));
  if (after.matched.length > before.matched.length) return { result: 'matched', stop: after.matched.at(-1).stop };
  return after.unexpected.length > before.unexpected.length ? { result: 'unexpected' } : REPEAT;
}

export function createScanning(
  { device, act },
  { outbox, routes },
  { atStep, othersAt, handingOver, saveDraft, record },
) {
  const lastSeen = new Map();

  function isStillInView(key) {
    const since = Math.abs(device.now() - lastSeen.get(key));
    lastSeen.set(key, device.now());
    return since < OUT_OF_VIEW_MS;
  }

  const reading =
    (take) =>
    async (id, text, { camera = false } = {}) => {
      const code = withinLimit(text, LIMITS.scannedChars);
      if (!code) throw new Failure('empty');
      return camera && isStillInView(`${id} ${barcodeKey(code)}`) ? REPEAT : take(id, code);
    };

  const onRoute = (routeId, task) =>
    act(() => {
      const route = routes.byId(routeId);
      if (!route) throw new Failure('no_route');
      return task(route);
    });

  return {
    scan: reading((stopId, code) =>
      atStep(stopId, ['outcome'], async (found) => {
        const { stops, codes, theirScans } = handingOver(found);
        const verdict = verdictOn(code, stops, codes);
        const { id } = verdict.stop ?? found.stop;
        if (id !== stopId) await saveDraft(found, { scans: [...theirScans, { stopId: id, code }] });
        else if (verdict !== REPEAT) await record(found, { type: 'scan', code });
        return verdict;
      }),
    ),

    /** Takes back an unexpected code. */
    unscan: (stopId, code) =>
      atStep(stopId, ['outcome'], async (found) => {
        const { unexpected } = matchParcels([found.stop], found.visit.scans);
        if (unexpected.includes(code)) await record(found, { type: 'unscan', code });
      }),

    /** Chooses the other orders that go with this one. A parcel of theirs that was scanned here becomes theirs. */
    chooseTogether: (stopId, withIds) =>
      atStep(stopId, ['outcome'], async (found) => {
        const joined = othersAt(found).filter(({ id }) => withIds.includes(id));
        const moved = matchParcels([found.stop], found.visit.scans).unexpected.flatMap((code) => {
          const { stop } = verdictOn(code, joined, []);
          return stop ? { stopId: stop.id, code } : [];
        });
        await saveDraft(found, { withIds, scans: [...handingOver(found).theirScans, ...moved] });
        for (const { code } of moved) await record(found, { type: 'unscan', code });
      }),

    scanLoad: reading((routeId, code) =>
      onRoute(routeId, async (route) => {
        const verdict = verdictOn(code, route.stops, route.loaded);
        if (verdict !== REPEAT) await outbox.addToRoute(route, { type: 'load', code });
        return verdict;
      }),
    ),

    unscanLoad: (routeId, code) =>
      onRoute(routeId, (route) => route.loaded.includes(code) && outbox.addToRoute(route, { type: 'unscan', code })),
  };
}
