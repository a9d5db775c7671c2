// An iPhone can drop a page's IndexedDB connection in the background with no event, and every call on it then fails.
import { createStore } from 'idb-keyval';
import { Failure } from './failure';
import { offers } from './offers';

const LOST = 'storage-lost';

/** Whether this page was loaded in place of one that had lost its storage. A window keeps its name through a reload. */
export const followsLostStorage = window.name === LOST;
window.name = '';

/** An idb-keyval store that tries a failed call once more on a new connection. */
export function reconnectingStore(database, name) {
  let store = createStore(database, name);
  return async function run(mode, use, isRetry = false) {
    try {
      const result = await store(mode, use);
      if (offers.getState().isStorageLost) offers.setState({ isStorageLost: false });
      return result;
    } catch (cause) {
      if (cause?.name === 'QuotaExceededError') throw cause;
      store = createStore(database, name);
      if (!isRetry) return run(mode, use, true);
      offers.setState({ isStorageLost: true });
      window.name = LOST;
      throw new Failure('storage_lost', { cause });
    }
  };
}
