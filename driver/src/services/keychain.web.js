// A browser has no keychain, so the session's secret is kept in the origin's own storage.
import { createStore, del, get, set } from 'idb-keyval';

const KEY = 'session';
const secrets = createStore('route-manager-secrets', 'secrets');

export const keychain = {
  read: async () => (await get(KEY, secrets)) ?? null,
  write: (secret) => set(KEY, secret, secrets),
  remove: () => del(KEY, secrets),
};
