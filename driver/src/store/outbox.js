// One driver's stop events, route events and proofs, a row each. An item is `waiting`, `refused` or `sent`. A sent event
// keeps the server's reply until the cached route holds it too, so every step is one write and a kill between any two is
// safe. Items that are added together share one row at first, so that all of them are saved or none.
import { failingAs } from '../services/failure.js';
import { createQueue } from './queue.js';
import { UNREADABLE } from './rows.js';

const EXTENSIONS = { 'image/jpeg': 'jpg', 'image/svg+xml': 'svg', 'audio/mp4': 'm4a', 'audio/webm': 'webm' };
const NO_ITEMS = [];

export const inOrder = (a, b) => a.counter - b.counter || (a.id < b.id ? -1 : 1);
/** The items in a row of the outbox or of the copies. */
export const itemsIn = (row) => (!row || row === UNREADABLE ? [] : (row.together ?? [row]));

const subjectOf = (item) => item.stopId ?? item.routeId;
const aboutStop = (stop) => ({ stopId: stop.id, stopName: stop.order.customerName, attempt: stop.attempt });

export function createOutbox({ device, rows, clock, owner, sessionId, signal, inBackground }, { onChange, onAdded }) {
  const prefix = `outbox/${owner}/`;
  const items = new Map();
  const bySubject = new Map();
  const sharedRows = new Map();
  const unreadable = new Set();
  // Rows are dropped once they are sent, so the highest counter is kept apart from them.
  const highest = rows.record(`counter/${owner}`, { defaults: { counter: 0 }, signal });
  const enqueue = createQueue();
  let newest = 0;

  /** The counter of the newest item that is saved. */
  const counter = () => Math.max(newest, highest.get().counter);
  const inState = (wanted) => [...items.values()].filter(({ state }) => state === wanted).sort(inOrder);
  const ifRefused = (id) => items.get(id)?.state === 'refused' && items.get(id);

  function index(id, item) {
    if (item === UNREADABLE) return void unreadable.add(id);
    unreadable.delete(id);
    if (item?.together) {
      sharedRows.set(id, item.together);
      return item.together.forEach(indexShared);
    }
    const former = items.get(id);
    if (!item && !former) return void sharedRows.delete(id);
    const subject = subjectOf(item ?? former);
    const others = (bySubject.get(subject) ?? NO_ITEMS).filter((other) => other !== former);
    if (item) {
      items.set(id, item);
      newest = Math.max(newest, item.counter);
    } else items.delete(id);
    const ofSubject = item ? [...others, item].sort(inOrder) : others;
    if (ofSubject.length > 0) bySubject.set(subject, ofSubject);
    else bySubject.delete(subject);
  }

  // An item's own row is newer than the one that it shared.
  const indexShared = (item) => items.has(item.id) || index(item.id, item);

  function show(changed) {
    changed.forEach((item) => index(item.id, item));
    onChange();
  }

  function take(key, row) {
    index(key.slice(prefix.length), row);
    onChange();
  }

  /** Leaves the shared rows that hold any of `leaving` with only their other items. */
  async function unshare(leaving) {
    const ids = new Set(leaving.map(({ id }) => id));
    for (const [rowId, together] of sharedRows) {
      const rest = together.filter(({ id }) => !ids.has(id) && items.has(id));
      if (rest.length === together.length) continue;
      await (rest.length > 0 ? rows.write(prefix + rowId, { together: rest }) : rows.remove([prefix + rowId]));
      if (rest.length > 0) sharedRows.set(rowId, rest);
      else sharedRows.delete(rowId);
    }
  }

  async function removeRows(unwanted) {
    if (unwanted.length === 0) return;
    await unshare(unwanted);
    await rows.remove(unwanted.map(({ id }) => prefix + id));
    unwanted.forEach(({ id }) => index(id, null));
    onChange();
  }

  // A write may have to wait for room, and must not then overtake a later one.
  const persist = (id) => enqueue(() => items.has(id) && rows.write(prefix + id, items.get(id)));

  async function save(works) {
    const stamp = clock.stamp();
    const added = works.map((work, i) => ({
      id: device.newId(),
      phoneId: sessionId,
      counter: counter() + 1 + i,
      ...stamp,
      ...work,
      state: 'waiting',
    }));
    const [rowId, row] = added.length > 1 ? [device.newId(), { together: added }] : [added[0].id, added[0]];
    try {
      await rows.write(prefix + rowId, row);
    } catch (error) {
      // AsyncStorage on iOS remembers a row that it failed to write, and would save it along with the next one.
      await inBackground(rows.remove([prefix + rowId]));
      throw error;
    }
    take(prefix + rowId, row);
    if (added.some(({ event }) => event)) onAdded();
  }

  // The planner is waiting for each proof that an outcome named, unless the server has no such stop.
  async function giveUp(item) {
    const { id, proof, refusal, stopId, stopName, attempt } = item;
    const news = { stopId, stopName, attempt, event: { type: 'discard', proofId: id } };
    if (proof && refusal.code !== 'not_found') await inBackground(save([news]));
    await removeRows([item]);
  }

  async function keepFile(id, capture) {
    const { type } = capture;
    const name = [owner, device.now(), id, EXTENSIONS[type.split(';')[0]] ?? 'bin'].join('.');
    await rows.growing(() => device.files.keep(name, capture));
    return { name, type };
  }

  return {
    async load() {
      rows.watch(prefix, take, signal);
      const [found] = await Promise.all([rows.readAll(prefix), highest.load()]);
      for (const [key, row] of found) take(key, row);
    },

    get: (id) => items.get(id),
    all: () => [...items.values()],
    counter,
    /** The items of a stop, or a route's own. It is the same array until one of them changes. */
    about: (id) => bySubject.get(id) ?? NO_ITEMS,
    inState,
    countWaiting: () => [...items.values()].filter(({ state }) => state === 'waiting').length,
    unreadable: () => [...unreadable],

    /** `work` is `{ event }` or `{ proof }`, and `capture` is the proof's file as `{ uri | text, type }`. */
    async add(stop, work, capture) {
      const id = device.newId();
      const file = capture && (await keepFile(id, capture));
      try {
        await save([{ id, ...aboutStop(stop), ...work, file }]);
      } catch (error) {
        if (file) await inBackground(device.files.remove(file.name));
        throw error;
      }
    },

    /** Each work also has its `stop`. A proof may have an `id`, for an outcome to name, and another item's `file`. */
    addTogether: (works) => save(works.map(({ stop, ...work }) => ({ ...aboutStop(stop), ...work }))),
    addToRoute: (route, event) => save([{ routeId: route.id, event: { ...event, routeVersion: route.version } }]),

    /** Records the server's answer. It counts even if the write fails: after a restart the item just goes again. */
    async settle(id, answer) {
      if (!items.has(id)) return;
      show([{ ...items.get(id), ...answer }]);
      await persist(id);
    },

    /**
     * Retries all that was refused of the item's stop, since a check-out that overtook its outcome would change nothing.
     * It needs no write: the rows stay refused until the server gives another answer.
     */
    retry(id) {
      const again = ifRefused(id) ? bySubject.get(subjectOf(items.get(id))).filter((item) => ifRefused(item.id)) : [];
      show(again.map((item) => ({ ...item, state: 'waiting', refusal: undefined })));
    },

    /** For a server that has gone back: `lost` waits again, and no earlier reply counts. */
    async sendAgain(lost) {
      const again = [...lost, ...inState('waiting').filter(({ event }) => event)];
      const changed = [
        ...inState('sent').filter(({ reply }) => reply),
        ...again.map((item) => ({ ...item, state: 'waiting', restores: (item.restores ?? 0) + 1 })),
      ];
      show(changed.map((item) => ({ ...item, reply: undefined })));
      await Promise.all(changed.map(({ id }) => persist(id)));
    },

    // The row goes first: a file with no row is swept up later, but a row with no file could never be sent.
    async remove(unwanted) {
      await removeRows(unwanted);
      const isUsed = ({ name }) => [...items.values()].some(({ file }) => file?.name === name);
      for (const { file } of unwanted)
        if (file && !isUsed(file)) await failingAs('not_saved', () => device.files.remove(file.name));
    },

    /** Leaves the items' files, which copies may name. */
    async forget(unwanted) {
      if (unwanted.some((item) => item.event && item.counter > highest.get().counter))
        await highest.save({ counter: newest });
      await enqueue(() => removeRows(unwanted));
    },

    /** For an item that can never be sent. */
    async discard(id) {
      if (ifRefused(id)) await enqueue(() => ifRefused(id) && giveUp(items.get(id)));
      else if (unreadable.has(id)) await removeRows([{ id }]);
    },
  };
}
