// A browser has no splash. Launching here means keeping a copy of the app for a reload with no signal.
import { InteractionManager } from 'react-native';
import { colors } from '../theme';

export function beginLaunch() {
  document.body.style.background = colors.brand;
  // With no deadline, lists wait for an idle callback to draw more rows. Chromium can withhold it for good, and a list
  // then ends part-way.
  InteractionManager.setDeadline(50);
}

export async function finishLaunch() {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!__DEV__) await navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);
}
