// The phone's receiver. One system task delivers fixes whether the app is open, in the background or launched with no
// screen; with only the "while using" permission it runs for as long as the system lets the app live.
import { fixOf } from '@route-manager/core/gps';
import { colors } from '@route-manager/core/tokens';
import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { trackingNotification } from '../i18n/account';

const TASK = 'route-position';

// Android joins time and distance with AND and iOS ignores time, so ask for every fix; core picks the ones to keep.
// Android runs each delivery as a job, and from version 16 allows about 30 minutes of jobs a day off the charger, so in the
// background the fixes come in batches.
const OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 3000,
  distanceInterval: 0,
  deferredUpdatesInterval: 27_000,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: trackingNotification.title,
    notificationBody: trackingNotification.body,
    notificationColor: colors.brand,
  },
};

// Expo Go can't run the task, so there the app listens only while it is open.
const hasTask = !isRunningInExpoGo();
let deliver;
let startedHere = false;
let watch = null;

// expo-location makes batches only once a screen has been left. An app that Android launched with none gets a job for each
// fix, and is shut down 2 s after each, so it asks for few. It may not name the foreground service from the background.
const SPARSE_OPTIONS = { accuracy: OPTIONS.accuracy, timeInterval: 30_000, distanceInterval: 0 };

// A task that Android has restored after ending the app runs every 2 s, whatever its options say (expo issue 46788). Only
// then can JavaScript see the interval, so this asks once after each restore.
async function thinOut() {
  const options = await TaskManager.getTaskOptionsAsync(TASK);
  if (options?.timeInterval && !startedHere) await Location.startLocationUpdatesAsync(TASK, SPARSE_OPTIONS);
}

// An error, such as no signal in a tunnel, comes with no locations. Later fixes still arrive.
async function runTask({ data }) {
  const hasNoScreen = Platform.OS === 'android' && !startedHere && AppState.currentState !== 'active';
  // This comes first, since the fixes may be what stops the task. It is refused with only the "while using" permission.
  if (hasNoScreen) await thinOut().catch(() => undefined);
  if (data?.locations) await deliver(data.locations);
}

async function ask() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  // From Android 13 the notice that tracking is on is hidden without this. Tracking works either way.
  if (granted && hasTask && Platform.OS === 'android' && Platform.Version >= 33) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
}

async function stop() {
  watch?.remove();
  watch = null;
  if (hasTask && (await Location.hasStartedLocationUpdatesAsync(TASK))) await Location.stopLocationUpdatesAsync(TASK);
}

export const gps = {
  backgroundPossible: hasTask,
  timeIsRationed: Platform.OS === 'android',

  /** Call this while the app's modules load. The system drops a task that isn't defined when it first fires. */
  onFixes(listener) {
    deliver = (locations) => listener(locations.map(({ coords, timestamp }) => fixOf(coords, timestamp)));
    TaskManager.defineTask(TASK, runTask);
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
  ask,
  askBackground: () => Location.requestBackgroundPermissionsAsync(),

  /** Safe to repeat. Android allows it only while the app is in front. */
  async start() {
    // With location switched off, Android would report success and deliver nothing.
    if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location is switched off on this phone.');
    if (hasTask) await Location.startLocationUpdatesAsync(TASK, OPTIONS);
    else watch ??= await Location.watchPositionAsync(OPTIONS, (location) => deliver([location]));
    startedHere = true;
  },
  stop,
};
