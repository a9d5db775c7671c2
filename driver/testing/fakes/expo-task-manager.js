import { Platform } from 'react-native';

export const tasks = new Map();
export const defineTask = (name, run) => void tasks.set(name, run);

export const headless = { running: 0, shutDowns: 0 };

/** Runs the tasks of an app with no screen. Android shuts it down if none is running 2 s after the last one ended. */
export async function runHeadless(data) {
  headless.running += 1;
  await Promise.all([...tasks.values()].map((run) => run({ data })));
  headless.running -= 1;
  if (Platform.OS === 'android' && headless.running === 0) {
    setTimeout(() => headless.running === 0 && (headless.shutDowns += 1), 2000);
  }
}
