// A browser has no splash. Launching here means keeping a copy of the app for a reload with no signal, and offering its
// place on the home screen and its newer versions.
import { InteractionManager } from 'react-native';
import { colors } from '../theme';
import { offers } from './offers';

function offerInstall() {
  if (matchMedia('(display-mode: standalone)').matches) return;
  // Only an iPhone's or iPad's browsers have `standalone`, and they install from the Share button.
  const byHand = { how: 'standalone' in navigator ? 'share' : 'menu' };
  offers.setState({ install: byHand });
  addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    // The browser's prompt can be shown once.
    const install = () => event.prompt().finally(() => offers.setState({ install: byHand }));
    offers.setState({ install: { how: 'prompt', install } });
  });
  addEventListener('appinstalled', () => offers.setState({ install: null }));
}

// A service worker that replaces another has a newer build ready, which the next load of the page gets.
function offerNewVersions({ serviceWorker }) {
  let hasWorker = Boolean(serviceWorker?.controller);
  serviceWorker?.addEventListener('controllerchange', () => {
    offers.setState({ hasNewVersion: hasWorker });
    hasWorker = true;
  });
}

export function beginLaunch() {
  document.body.style.background = colors.brand;
  // With no deadline, lists wait for an idle callback to draw more rows. Chromium can withhold it for good, and a list
  // then ends part-way.
  InteractionManager.setDeadline(50);
  offerInstall();
  offerNewVersions(navigator);
}

const register = () => navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);

// A browser looks for a newer build when a page loads, but this one may stay open for days. It also forgets a worker whose
// first download was cut short, so each look registers again. With no signal the look fails.
function keepNewestBuild() {
  if (document.hidden) return;
  register()
    .then((registration) => registration.update())
    .catch(() => undefined);
}

export async function finishLaunch() {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !navigator.serviceWorker) return;
  document.addEventListener('visibilitychange', keepNewestBuild);
  addEventListener('online', keepNewestBuild);
  await register();
}
