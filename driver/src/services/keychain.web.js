// A browser has no keychain, so the session's secret is kept in the origin's own storage.
import { del, get, set } from 'idb-keyval';
import { reconnectingStore } from './database.web';

const KEY = 'session';
const secrets = reconnectingStore('route-manager-secrets', 'secrets');

export const keychain = {
  read: async () => (await get(KEY, secrets)) ?? null,
  write: (secret) => set(KEY, secret, secrets),
  remove: () => del(KEY, secrets),
};
