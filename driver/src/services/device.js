// Everything that the stores need from the phone or the browser. Tests hand them another set with the same shape.
import { AppState, Platform } from 'react-native';
import { crashReports } from './crash-reports';
import { gps } from './gps';
import { keychain } from './keychain';
import { onNetworkChange } from './network';
import { newId } from './new-id';
import { passkeys } from './passkeys';
import { playChime } from './player';
import { proofFiles } from './proof-files';
import { storage } from './storage';

crashReports.start(process.env.EXPO_PUBLIC_SENTRY_DSN);

export const device = {
  defaultServerUrl: process.env.EXPO_PUBLIC_API_URL || (Platform.OS === 'web' ? globalThis.location.origin : ''),
  // Both systems block plain HTTP in a release build, and the failure looks like no signal.
  needsHttps: Platform.OS !== 'web' && !__DEV__,
  storage,
  keychain,
  files: proofFiles,
  gps,
  passkeys,
  crashReports,
  chime: playChime,
  onNetworkChange,
  newId,
  now: () => Date.now(),
  /** Milliseconds that setting the clock leaves alone. They may stand still while the phone sleeps. */
  uptime: () => performance.now(),
  /** Returns the function that cancels it. */
  later(ms, run) {
    const timer = setTimeout(run, ms);
    return () => clearTimeout(timer);
  },
  // iOS is "inactive" under a permission sheet or the app switcher, where the app is still in view.
  isInFront: () => AppState.currentState !== 'background',
  onFrontChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
