// The browser's geolocation, which works only while the page is in view.
import { fixOf } from '@route-manager/core/gps';
import { SECOND } from '@route-manager/core/time';

const PARKED_MS = 10 * SECOND;
const OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
const PERMISSIONS = { granted: 'whileUsing', denied: 'blocked', prompt: 'unasked' };

let deliver;
let watch = null;
let timer;
let screenLock = null;
// Safari and Firefox go on saying "prompt" after an answer that holds for this page only.
let answer = 'unasked';

function noteError(error) {
  if (error.code === error.PERMISSION_DENIED) answer = 'denied';
}

function stop() {
  if (watch !== null) navigator.geolocation.clearWatch(watch);
  watch = null;
  clearTimeout(timer);
}

// A watch reports only movement, and a new watch reports at once, so a quiet one is replaced and a parked van is heard.
function start() {
  const restartIfQuiet = () => {
    clearTimeout(timer);
    timer = setTimeout(start, PARKED_MS);
  };
  stop();
  restartIfQuiet();
  watch = navigator.geolocation.watchPosition(
    ({ coords }) => {
      restartIfQuiet();
      // Browsers disagree on the clock behind a position's timestamp, and with no maximum age it is fresh anyway.
      deliver([fixOf(coords, Date.now())]);
    },
    noteError,
    OPTIONS,
  );
}

// A locked screen would end tracking. A hidden page loses this hold, and the receiver is started again on each return.
async function keepScreenOn(on) {
  await screenLock?.release();
  // It is refused in a phone's low power mode.
  screenLock = on ? await navigator.wakeLock?.request('screen').catch(() => null) : null;
}

async function ask() {
  answer = await new Promise((resolve) => {
    const refused = (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'whileUsing');
    navigator.geolocation.getCurrentPosition(() => resolve('whileUsing'), refused, { timeout: SECOND });
  });
}

export const gps = {
  backgroundPossible: false,
  onFixes(listener) {
    deliver = listener;
  },
  async access() {
    const state = (await navigator.permissions?.query({ name: 'geolocation' }))?.state ?? 'prompt';
    return { permission: state === 'prompt' ? answer : PERMISSIONS[state], approximate: false };
  },
  ask,
  askBackground: ask,
  start: () => Promise.all([start(), keepScreenOn(true)]),
  stop: () => Promise.all([stop(), keepScreenOn(false)]),
};
