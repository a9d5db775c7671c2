// GPS points that wait to be sent, in rows of up to 100. A row is one request, short enough for a poor link.
import { unlessRefused } from '../services/failure.js';
import { createQueue } from './queue.js';
import { UNREADABLE } from './rows.js';

const POINTS_PER_ROW = 100;

export function createPointBuffer({ device, rows, owner, signal }) {
  const prefix = `points/${owner}/`;
  const enqueue = createQueue();
  const keys = new Set();
  let number = 0;
  let filling = null;

  const numberOf = (key) => Number.parseInt(key.slice(prefix.length), 10);

  async function append({ routeId, era, points }) {
    const hasRoom = filling?.routeId === routeId && filling.era === era && filling.points.length < POINTS_PER_ROW;
    const row = hasRoom ? filling : { key: `${prefix}${(number += 1)}-${device.newId()}`, routeId, era, points: [] };
    const room = POINTS_PER_ROW - row.points.length;
    const next = { ...row, points: [...row.points, ...points.slice(0, room)] };
    // A write that fails may still leave its row, which must not stay unsent.
    await rows.write(row.key, { routeId, era, points: next.points }).finally(() => keys.add(row.key));
    filling = next;
    if (points.length > room) await append({ routeId, era, points: points.slice(room) });
  }

  // Points that were added while the row was on its way stay for the next request.
  async function drop(key, sentCount) {
    if (filling?.key === key) filling = null;
    const row = await rows.read(key);
    if (row?.points.length > sentCount) return rows.write(key, { ...row, points: row.points.slice(sentCount) });
    await rows.remove([key]);
    keys.delete(key);
  }

  return {
    async load() {
      rows.watch(prefix, (key, row) => (row ? keys.add(key) : keys.delete(key)), signal);
      const found = (await rows.keys(prefix)).sort((a, b) => numberOf(a) - numberOf(b));
      found.forEach((key) => keys.add(key));
      number = found.length > 0 ? numberOf(found.at(-1)) : 0;
    },

    /** `before()` is awaited just before the batch is written. */
    add: (batch, before) =>
      enqueue(async () => {
        await before();
        await append(batch);
      }),
    /** Later points begin a new row, so that they can't join one that is about to be sent. */
    endRow: () => void enqueue(() => (filling = null)),

    /** Sends the oldest row with `send(batch)`. Resolves to false if there was none. */
    async sendOldest(send) {
      const [key] = keys;
      if (!key) return false;
      const batch = await rows.read(key);
      if (!batch || batch === UNREADABLE) {
        keys.delete(key);
        return true;
      }
      // Points for a route that the server doesn't know as this driver's are of no use to anyone.
      await send(batch).catch(unlessRefused);
      await enqueue(() => drop(key, batch.points.length));
      return true;
    },
  };
}
