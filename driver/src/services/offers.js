// What the browser build has to offer the driver. In a phone build this never changes.
import { createStore } from 'zustand/vanilla';

export const offers = createStore(() => ({
  /** `{ how, install }` until the app is on the home screen. `how` is 'prompt', 'share' or 'menu'. */
  install: null,
  hasNewVersion: false,
  isStorageLost: false,
}));

export const reload = () => globalThis.location.reload();
