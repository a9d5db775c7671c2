// Keeps a sample of the forecasts that are given. They are written a few seconds later and several at once, so that no
// request waits. One that is lost, as on a full disk, only leaves less to learn from.
import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@route-manager/core/time';
import { LRUCache } from 'lru-cache';
import { inChunks } from '../db/portable.js';
import { CACHED_ROUTES } from '../timelines/index.js';
import { saveForecasts } from './queries.js';
import { periodOf, toldBy } from './told.js';

const GATHER_MS = 5 * SECOND;
const ROWS_AT_ONCE = 20;

function rowOf(snapshot) {
  const { id: routeId, orgId, date } = snapshot.route;
  return { routeId, period: periodOf(snapshot.timeline), orgId, date, told: JSON.stringify(toldBy(snapshot)) };
}

/** Gives a function that writes whatever is still waiting. */
export function sampleForecasts({ db, log, timelines }) {
  const sampled = new LRUCache({ max: CACHED_ROUTES });
  const waiting = [];
  let timer;
  let saving = Promise.resolve();

  async function save() {
    for (const snapshots of inChunks(waiting.splice(0), ROWS_AT_ONCE)) {
      await saveForecasts(db, snapshots.map(rowOf));
      await setImmediate();
    }
  }

  function flush() {
    timer = clearTimeout(timer);
    saving = saving.then(save).catch((error) => log.warn({ err: error }, 'Forecasts could not be kept for learning'));
    return saving;
  }

  timelines.overhear((snapshot) => {
    const { id, dispatchedAt } = snapshot.route;
    const period = periodOf(snapshot.timeline);
    if (!dispatchedAt || period === null || sampled.get(id) === period) return;
    sampled.set(id, period);
    waiting.push(snapshot);
    timer ??= setTimeout(flush, GATHER_MS).unref();
  });
  return flush;
}
