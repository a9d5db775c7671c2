// Rows in IndexedDB. The browser writes localStorage to disk some time after it reports success, so a delivery kept
// there could be shown as saved and still be lost. Other tabs of the app hear of each change.
import { delMany, getMany, keys, promisifyRequest } from 'idb-keyval';
import { reconnectingStore } from './database.web';

const rows = reconnectingStore('route-manager', 'rows');
const otherTabs = new BroadcastChannel('route-manager');

// Left to itself, a transaction starts to commit only when the page is next free, which after a tap is a frame later.
function put(store, key, text) {
  store.put(text, key);
  store.transaction.commit?.();
  return promisifyRequest(store.transaction);
}

export const storage = {
  keys: () => keys(rows),
  read: async (wanted) => (await getMany(wanted, rows)).map((text, i) => [wanted[i], text ?? null]),
  async write(key, text) {
    await rows('readwrite', (store) => put(store, key, text));
    otherTabs.postMessage([[key, text]]);
  },
  async remove(unwanted) {
    await delMany(unwanted, rows);
    otherTabs.postMessage(unwanted.map((key) => [key, null]));
  },
  /** Without this, a browser that is short of space may empty the site's storage, unsent work and all. */
  persist: async () => navigator.storage?.persist?.(),
  onChangeElsewhere(listener) {
    otherTabs.addEventListener('message', ({ data }) => data.forEach(([key, text]) => listener(key, text)));
  },
};
