// What becomes of work once the server has it. It leaves the outbox, and a copy is kept for 48 hours, to be sent again if
// the server is restored from a backup. Copies lie in rows of up to 100 that no launch reads, and they are the first thing
// to go when the disk is full.
import { nextStep } from '@route-manager/core/driver-stop';
import { HOUR, toIso } from '@route-manager/core/time';
import { inOrder, itemsIn } from './outbox.js';
import { createQueue } from './queue.js';

const KEPT_MS = 48 * HOUR;
const ITEMS_PER_ROW = 100;
const MOST_ROWS = 2000;
const ASKED_AT_ONCE = 1000;
// A server that acknowledges an item and never has it must not be sent it for ever.
const MOST_RESTORES = 10;

const filesOf = (items) => new Set(items.flatMap(({ file }) => file?.name ?? []));

export function createArchive(day, { outbox, routes, receipts, tracking, onRecovered }) {
  const { api, device, rows, clock, owner, signal, inBackground } = day;
  // Tidying and recovery run one at a time, so that neither removes what the other has just put back.
  const enqueue = createQueue();
  let recovering = null;
  let sweptAt = null;
  const prefix = `copies/${owner}/`;

  // A row is named by the clock's stamp, so that its age stays true when the clock turns out to have been changed.
  function newKey() {
    const { at, era } = clock.stamp();
    return `${prefix}${Date.parse(at)}-${era}-${device.newId()}`;
  }
  function keptAt(key) {
    const [ms, era] = key.split('/')[2].split('-').map(Number);
    return Date.parse(clock.corrected({ at: toIso(ms), era }));
  }
  const itemsUnder = async (start) => (await rows.readAll(start)).flatMap(([, row]) => itemsIn(row));
  // Another driver's session may have run out on this phone, so their copies age and give way too.
  const oldestFirst = async () =>
    (await rows.keys('copies/'))
      .map((key) => [keptAt(key), key])
      .sort(([a], [b]) => a - b)
      .map(([, key]) => key);

  async function removeUnused(names) {
    if (names.length === 0) return;
    const used = filesOf([...(await itemsUnder('outbox/')), ...(await itemsUnder('copies/')), ...outbox.all()]);
    for (const name of names) if (!used.has(name)) await device.files.remove(name);
  }

  /** Resolves to true if there were any. */
  async function drop(keys) {
    const files = filesOf((await Promise.all(keys.map(rows.read))).flatMap(itemsIn));
    await rows.remove(keys);
    await removeUnused([...files]);
    return keys.length > 0;
  }

  /** Takes sent items out of the outbox. A full disk leaves no copy of them, so that sending always frees it. */
  async function takeOver(items) {
    let failed = false;
    for (let i = 0; i < items.length && !failed; i += ITEMS_PER_ROW) {
      const together = items.slice(i, i + ITEMS_PER_ROW).map((item) => ({ ...item, reply: undefined }));
      await rows.write(newKey(), { together }).catch(() => (failed = true));
    }
    await outbox.forget(items);
    if (failed) await removeUnused([...filesOf(items)]);
  }

  /** Drops old copies, and files that no row names. A recent file may be another tab's, whose row is on its way. */
  async function sweep() {
    sweptAt = device.now();
    const keys = await oldestFirst();
    await drop(keys.filter((key, i) => i < keys.length - MOST_ROWS || Math.abs(clock.now() - keptAt(key)) > KEPT_MS));
    if (outbox.unreadable().length > 0) return;
    const isStray = (name) => name.startsWith(`${owner}.`) && Math.abs(device.now() - name.split('.')[1]) > HOUR;
    await removeUnused((await device.files.names()).filter(isStray));
  }

  // The screens read a visit's scans and proof, and the load check, from the outbox.
  function isOffScreen({ stopId, routeId, attempt, event }) {
    if (!stopId) return !event.code || routes.byId(routeId)?.finished !== false;
    const stop = routes.placeOf(stopId)?.stop;
    const isOpen = stop && ['outcome', 'checkOut'].includes(nextStep(stop));
    const isAllSent = outbox.about(stopId).every((item) => item.proof || item.state === 'sent');
    return isAllSent && (!isOpen || attempt < stop.attempt);
  }

  async function putAway() {
    const over = outbox.inState('sent').filter(isOffScreen);
    // Proofs go first, since their routes need no write for it.
    await takeOver(over.filter((item) => item.proof));
    const events = over.filter((item) => item.event);
    if (events.length > 0) await routes.cache.absorbReplies();
    if (!signal.aborted) await takeOver(events);
  }

  // The receipts change last, so after a kill at any step the server refuses the next request and this runs again.
  async function recover() {
    const [asked, sent] = [receipts.ids(), outbox.inState('sent')];
    const acknowledged = new Map([...(await itemsUnder(prefix)), ...sent].sort(inOrder).map((item) => [item.id, item]));
    const ids = [...acknowledged.keys()];
    const missing = [];
    for (let i = 0; i < ids.length; i += ASKED_AT_ONCE) {
      missing.push(...(await api.receipts(ids.slice(i, i + ASKED_AT_ONCE))).missing);
    }
    const lost = missing.map((id) => acknowledged.get(id)).filter(({ restores = 0 }) => restores < MOST_RESTORES);
    await Promise.all([routes.cache.rewind(), outbox.sendAgain(lost), tracking.sendAgain()].map(inBackground));
    missing.forEach((id) => acknowledged.delete(id));
    receipts.renew(asked, [...acknowledged.keys()]);
    onRecovered();
  }

  rows.whenFull(async () => {
    const keys = await oldestFirst();
    return drop(keys.slice(0, Math.ceil(keys.length / 2)));
  }, signal);

  return {
    /** Puts away the sent items of visits that are over. Old copies go only when the server has just told the time. */
    tidy: ({ answered }) =>
      enqueue(async () => {
        if (signal.aborted) return;
        await inBackground(putAway());
        if (answered && (sweptAt === null || Math.abs(device.now() - sweptAt) >= HOUR)) await sweep();
      }),

    /** For when the server has gone back. Rejects if it can't be asked what it has. */
    recover: () => (recovering ??= enqueue(recover).finally(() => (recovering = null))),
    erase: async () => drop(await rows.keys(prefix)),
  };
}
