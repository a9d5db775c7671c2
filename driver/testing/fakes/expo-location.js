// Answers in each platform's own shape. `system.answer` is what the driver will choose when asked.
import { AppState, Platform } from 'react-native';

export const Accuracy = { High: 4 };
export const system = { grant: 'unasked', answer: 'always', precise: true, canAskAgain: true, on: true, task: null };

const isGranted = () => ['whileUsing', 'always'].includes(system.grant);

function response(granted) {
  const refused = system.grant === 'unasked' ? 'undetermined' : 'denied';
  return { granted, status: granted ? 'granted' : refused, canAskAgain: system.canAskAgain };
}

export async function getForegroundPermissionsAsync() {
  const accuracy = Platform.select({ ios: ['reduced', 'full'], android: ['coarse', 'fine'] })[Number(system.precise)];
  return { ...response(isGranted()), [Platform.OS]: { accuracy } };
}
export const getBackgroundPermissionsAsync = async () => response(system.grant === 'always');

export function requestForegroundPermissionsAsync() {
  if (!isGranted()) system.grant = system.answer === 'always' ? 'whileUsing' : system.answer;
  return getForegroundPermissionsAsync();
}
export function requestBackgroundPermissionsAsync() {
  if (isGranted()) system.grant = system.answer;
  return getBackgroundPermissionsAsync();
}

export const hasServicesEnabledAsync = async () => system.on;
export const hasStartedLocationUpdatesAsync = async (name) => system.task?.name === name;

export async function startLocationUpdatesAsync(name, options) {
  if (!isGranted()) throw new Error('Not authorized to use location services.');
  if (Platform.OS === 'android' && options.foregroundService && AppState.currentState === 'background') {
    throw new Error("Couldn't start the foreground service.");
  }
  system.task = { name, options };
}

export async function stopLocationUpdatesAsync(name) {
  if (system.task?.name !== name) throw new Error(`Task '${name}' not found.`);
  system.task = null;
}

export async function watchPositionAsync(_options, watcher) {
  system.watcher = watcher;
  return { remove: () => void (system.watcher = null) };
}
