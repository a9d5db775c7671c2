// A browser has no splash. Launching here means keeping a copy of the app for a reload with no signal.
import { colors } from '../theme';

export function beginLaunch() {
  document.body.style.background = colors.brand;
}

export async function finishLaunch() {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!__DEV__) await navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);
}
