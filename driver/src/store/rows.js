// What the app keeps on disk: JSON rows, each marked with its format. A row in a format that this build doesn't know
// is left as it is, so that no upgrade or downgrade drops work.
import { failingAs } from '../services/failure.js';
import { createQueue } from './queue.js';
import { FORMAT, upgraded } from './migrations.js';

// Enough to halve every copy away. On iOS a copy that failed to be written is found again, so there may always be one more.
const MOST_TRIES = 14;

export const UNREADABLE = Symbol('unreadable');

function decode(key, text) {
  if (text === null) return null;
  try {
    const { format, value } = JSON.parse(text);
    return format >= 1 && format <= FORMAT && value ? upgraded(key, value, format) : UNREADABLE;
  } catch {
    return UNREADABLE;
  }
}

export function createRows(storage) {
  let watchers = [];
  let room = null;
  const isLive = ({ signal }) => !signal?.aborted;
  storage.onChangeElsewhere?.((key, text) => {
    for (const { prefix, listener } of watchers.filter(isLive))
      if (key.startsWith(prefix)) listener(key, decode(key, text));
  });

  const keys = async (prefix) => (await storage.keys()).filter((key) => key.startsWith(prefix));
  const readMany = async (wanted) => (await storage.read(wanted)).map(([key, text]) => [key, decode(key, text)]);

  /** For a write that needs room: it is tried again while room can be made. */
  async function growing(write, tries = MOST_TRIES) {
    try {
      return await failingAs('not_saved', write);
    } catch (error) {
      const madeRoom =
        error.code === 'not_saved' && tries > 1 && room && isLive(room) && (await room.make().catch(() => false));
      if (madeRoom) return growing(write, tries - 1);
      throw error;
    }
  }

  const rows = {
    keys,
    growing,
    /** `make()` frees some space, and resolves to false when it has no more to give. */
    whenFull(make, signal) {
      room = { make, signal };
    },
    read: async (key) => (await readMany([key]))[0][1],
    readAll: async (prefix) => readMany(await keys(prefix)),
    write: (key, value) => growing(() => storage.write(key, JSON.stringify({ format: FORMAT, value }))),
    remove: async (unwanted) => unwanted.length > 0 && failingAs('not_saved', () => storage.remove(unwanted)),

    /** Hears of rows that another browser tab wrote or removed, until `signal` aborts. */
    watch(prefix, listener, signal) {
      watchers = [...watchers.filter(isLive), { prefix, listener, signal }];
    },

    /** One row that holds an object of settings. */
    record(key, { defaults = {}, onChange, signal }) {
      const enqueue = createQueue();
      let value = defaults;
      const show = (next) => {
        value = next === null || next === UNREADABLE ? defaults : { ...defaults, ...next };
        onChange?.(value);
      };
      rows.watch(key, (_key, next) => show(next), signal);
      return {
        get: () => value,
        load: async () => show(await rows.read(key)),
        /** Takes effect once it is on disk. */
        save: (fields) =>
          enqueue(async () => {
            await rows.write(key, { ...value, ...fields });
            show({ ...value, ...fields });
          }),
        /** Replaces the value at once, for what must hold even on a full disk. Still rejects if the write fails. */
        force(next) {
          show(next);
          return enqueue(() => rows.write(key, value));
        },
      };
    },
  };
  return rows;
}
