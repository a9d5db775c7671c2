// Copies of the work that the server has acknowledged, kept for 48 hours in case it is restored from a backup. They lie
// in rows of up to 100 that no launch reads, and they are the first thing to go when the disk is full.
import { HOUR, toIso } from '@route-manager/core/time';
import { itemsIn } from './outbox.js';

const KEPT_MS = 48 * HOUR;
const ITEMS_PER_ROW = 100;
const MOST_ROWS = 2000;

const filesOf = (items) => new Set(items.flatMap(({ file }) => file?.name ?? []));

export function createCopies({ device, rows, clock, owner }, outbox) {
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

  return {
    all: () => itemsUnder(prefix),
    erase: async () => drop(await rows.keys(prefix)),

    /** Takes sent items out of the outbox. A full disk leaves no copy of them, so that sending always frees it. */
    async takeOver(items) {
      let failed = false;
      for (let i = 0; i < items.length && !failed; i += ITEMS_PER_ROW) {
        const together = items.slice(i, i + ITEMS_PER_ROW).map((item) => ({ ...item, reply: undefined }));
        await rows.write(newKey(), { together }).catch(() => (failed = true));
      }
      await outbox.forget(items);
      if (failed) await removeUnused([...filesOf(items)]);
    },

    /** Drops the older half. Resolves to false when nothing is left to drop. */
    async makeRoom() {
      const keys = await oldestFirst();
      return drop(keys.slice(0, Math.ceil(keys.length / 2)));
    },

    /** Drops old copies, and files that no row names. A recent file may be another tab's, whose row is on its way. */
    async sweep() {
      const keys = await oldestFirst();
      await drop(keys.filter((key, i) => i < keys.length - MOST_ROWS || Math.abs(clock.now() - keptAt(key)) > KEPT_MS));
      if (outbox.unreadable().length > 0) return;
      const isStray = (name) => name.startsWith(`${owner}.`) && Math.abs(device.now() - name.split('.')[1]) > HOUR;
      await removeUnused((await device.files.names()).filter(isStray));
    },
  };
}
