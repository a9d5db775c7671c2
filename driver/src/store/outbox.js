// One driver's stop events and proofs, a row each. An item is `waiting`, `refused` or `sent`. A sent event keeps the
// server's reply until the cached route holds it too, so every step is one write and a kill between any two is safe.
import { HOUR, toIso } from '@route-manager/core/time';
import { saving, UNREADABLE } from './rows.js';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/svg+xml': 'svg', 'audio/mp4': 'm4a', 'audio/webm': 'webm' };
const NO_ITEMS = [];

const inOrder = (a, b) => a.counter - b.counter || (a.id < b.id ? -1 : 1);
const laneOf = (item) => (item.event ? 'events' : 'proofs');

export function createOutbox({ device, rows, owner, signal, inBackground }, onChange) {
  const prefix = `outbox/${owner}/`;
  const items = new Map();
  const byStop = new Map();
  const waiting = { events: new Map(), proofs: new Map() };
  const refused = new Map();
  const sent = new Map();
  const unreadable = new Set();
  // Rows are dropped once they are sent, so the highest counter is kept apart from them.
  const highest = rows.record(`counter/${owner}`, { defaults: { counter: 0 }, signal });
  let counter = 0;

  const groupOf = (item) => ({ waiting: waiting[laneOf(item)], refused, sent })[item.state];

  function index(id, item) {
    if (item === UNREADABLE) return void unreadable.add(id);
    const former = items.get(id);
    const stopId = (item ?? former)?.stopId;
    const others = (byStop.get(stopId) ?? NO_ITEMS).filter((other) => other !== former);
    if (former) groupOf(former).delete(id);
    if (item) {
      groupOf(item).set(id, item);
      items.set(id, item);
      counter = Math.max(counter, item.counter);
    } else items.delete(id);
    const ofStop = item ? [...others, item].sort(inOrder) : others;
    if (ofStop.length > 0) byStop.set(stopId, ofStop);
    else byStop.delete(stopId);
  }

  function show(item) {
    index(item.id, item);
    onChange();
  }

  // The row goes first: a file with no row is swept up later, but a row with no file could never be sent.
  async function remove(unwanted) {
    if (unwanted.length === 0) return;
    await rows.remove(unwanted.map(({ id }) => prefix + id));
    unwanted.forEach(({ id }) => index(id, null));
    onChange();
    for (const { file } of unwanted) if (file) await saving(() => device.files.remove(file.name));
  }

  async function keepFile(id, capture) {
    const { type } = capture;
    const name = [owner, device.now(), id, EXTENSIONS[type.split(';')[0]] ?? 'bin'].join('.');
    await saving(() => device.files.keep(name, capture));
    return { name, type };
  }

  return {
    async load() {
      rows.watch(
        prefix,
        (key, item) => {
          index(key.slice(prefix.length), item);
          onChange();
        },
        signal,
      );
      const [found] = await Promise.all([rows.readAll(prefix), highest.load()]);
      const isItem = (item) => item && item !== UNREADABLE;
      for (const [key, item] of found) if (item === UNREADABLE) unreadable.add(key.slice(prefix.length));
      for (const item of found
        .map(([, value]) => value)
        .filter(isItem)
        .sort(inOrder))
        index(item.id, item);
    },

    get: (id) => items.get(id),
    /** The same array until one of the stop's items changes. */
    ofStop: (stopId) => byStop.get(stopId) ?? NO_ITEMS,
    waiting: (lane) => waiting[lane].values(),
    pendingCount: () => waiting.events.size + waiting.proofs.size,
    refused: () => [...refused.values()],
    sent: () => [...sent.values()].sort(inOrder),
    unreadable: () => [...unreadable],

    /** `work` is `{ event }` or `{ proof }`, and `capture` is the proof's file as `{ uri | text, type }`. */
    async add(stop, work, capture) {
      const id = device.newId();
      const at = toIso(device.now());
      const file = capture && (await keepFile(id, capture));
      counter = Math.max(counter, highest.get().counter) + 1;
      const about = { stopId: stop.id, stopName: stop.order.customerName, attempt: stop.attempt };
      const item = { id, counter, at, ...about, ...work, file, state: 'waiting' };
      try {
        await rows.write(prefix + id, item);
      } catch (error) {
        // AsyncStorage on iOS remembers a row that it failed to write, and would save it along with the next one.
        await inBackground(rows.remove([prefix + id]));
        if (file) await inBackground(device.files.remove(file.name));
        throw error;
      }
      show(item);
    },

    /** Records the server's answer. It counts even if the write fails: after a restart the item just goes again. */
    async settle(id, answer) {
      if (!items.has(id)) return;
      const item = { ...items.get(id), ...answer };
      show(item);
      await rows.write(prefix + id, item);
    },

    /** Needs no write: the row stays refused until the server gives another answer. */
    retry(id) {
      if (refused.has(id)) show({ ...refused.get(id), state: 'waiting', refusal: undefined });
    },

    remove,
    async forgetSent(unwanted) {
      if (unwanted.some((item) => item.event && item.counter > highest.get().counter)) await highest.save({ counter });
      await remove(unwanted);
    },

    /** Removes files whose row was never written. A recent one may be another tab's, whose row is on its way. */
    async sweepFiles() {
      if (unreadable.size > 0) return;
      for (const name of await device.files.names()) {
        const [fileOwner, keptAt, id] = name.split('.');
        const isOld = Math.abs(device.now() - Number(keptAt)) > HOUR;
        if (fileOwner === owner && isOld && !items.has(id)) await device.files.remove(name);
      }
    },
  };
}
