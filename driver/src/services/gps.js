// The phone's receiver. One system task delivers fixes whether the app is open, in the background or launched with no
// screen; with only the "while using" permission it runs for as long as the system lets the app live.
import { colors } from '@route-manager/core/tokens';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { fixOf } from './gps-fix.js';

const TASK = 'route-position';

// Android joins time and distance with AND and iOS ignores time, so ask for every fix; core picks the ones to keep.
const OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3000,
  distanceInterval: 0,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Tracking your route',
    notificationBody: 'Customers can see when you will arrive.',
    notificationColor: colors.brand,
  },
};

// Expo Go can't run the task, so there the app listens only while it is open.
const hasTask = !isRunningInExpoGo();
let deliver;
let watch = null;

async function stop() {
  watch?.remove();
  watch = null;
  if (hasTask && (await Location.hasStartedLocationUpdatesAsync(TASK))) await Location.stopLocationUpdatesAsync(TASK);
}

export const gps = {
  backgroundPossible: hasTask,

  /** Call this while the app's modules load. The system drops a task that isn't defined when it first fires. */
  onFixes(listener) {
    deliver = (locations) => listener(locations.map(({ coords, timestamp }) => fixOf(coords, timestamp)));
    // An error, such as no signal in a tunnel, comes with no locations. Later fixes still arrive.
    TaskManager.defineTask(TASK, async ({ data }) => data?.locations && deliver(data.locations));
  },

  async access() {
    const { granted, status, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
    if (!granted) {
      const refused = canAskAgain ? 'denied' : 'blocked';
      return { permission: status === 'undetermined' ? 'unasked' : refused, approximate: false };
    }
    const always = hasTask && (await Location.getBackgroundPermissionsAsync()).granted;
    return {
      permission: always ? 'always' : 'whileUsing',
      approximate: ios?.accuracy === 'reduced' || android?.accuracy === 'coarse',
    };
  },
  ask: () => Location.requestForegroundPermissionsAsync(),
  askBackground: () => Location.requestBackgroundPermissionsAsync(),

  /** Safe to repeat. Android allows it only while the app is in front. */
  async start() {
    // With location switched off, Android would report success and deliver nothing.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off on this phone.');
    if (hasTask) await Location.startLocationUpdatesAsync(TASK, OPTIONS);
    else watch ??= await Location.watchPositionAsync(OPTIONS, (location) => deliver([location]));
  },
  stop,
};
