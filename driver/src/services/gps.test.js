// A shift in the background, on the real engine and services, against Android's job quota.
import { HOUR, MINUTE, SECOND } from '@route-manager/core/time';
import { Platform } from 'react-native';
import { system } from '../../testing/fakes/expo-location';
import { endProcess, QUOTA_MS, runInBackground } from '../../testing/fakes/expo-task-manager';
import { createScriptedServer, NOW } from '../../testing/scripted-server';
import { createEngine } from '../store/engine';
import { device } from './device';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));

const REPLY_MS = 2 * SECOND;
const WRITE_MS = 50;
const after = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const onAndroid = Platform.OS === 'android' ? test : test.skip;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  system.grant = 'always';
});

onAndroid('each time that Android ends the app, it asks again for a fix each 30 s, and only once', async () => {
  device.gps.onFixes(jest.fn());
  system.task = { name: 'route-position', options: { timeInterval: 3 * SECOND } };
  for (let ended = 0; ended < 2; ended++) {
    endProcess();
    await runInBackground(5 * SECOND, { hadScreen: false });
    const asked = system.task;
    expect((await runInBackground(10 * MINUTE, { hadScreen: false })).jobs).toBe(20);
    expect(system.task).toBe(asked);
  }
});

onAndroid("a 10-hour shift on a slow link uses under half of Android's quota, with a fix each 30 s", async () => {
  const server = createScriptedServer();
  const times = [];
  async function adapter(request) {
    if (request.url !== '/locations') return server.answer(request);
    await after(REPLY_MS);
    times.push(...JSON.parse(request.data).points.map(({ at }) => Date.parse(at)));
    return { status: 200, headers: {}, data: { stored: 0, routeVersion: 1 } };
  }
  const storage = { ...device.storage, write: (...row) => after(WRITE_MS).then(() => device.storage.write(...row)) };
  let inFront = true;
  const { actions } = createEngine({ ...device, adapter, storage, isInFront: () => inFront });
  const signIn = () => actions.signIn({ email: 'sam@example.com', password: 'correct horse battery' });
  const steps = [actions.open, () => actions.setServerUrl('depot.test'), signIn, actions.refresh];
  for (const step of [...steps, () => actions.setTracking(true)]) {
    await Promise.all([step(), jest.advanceTimersByTimeAsync(SECOND)]);
  }

  inFront = false;
  const { usedMs } = await runInBackground(10 * HOUR, { hadScreen: true });
  expect(usedMs).toBeLessThan(QUOTA_MS / 2);
  expect(times.at(-1) - NOW).toBeGreaterThan(10 * HOUR - 2 * MINUTE);
  expect(Math.max(...times.slice(1).map((at, i) => at - times[i]))).toBeLessThanOrEqual(30 * SECOND);
});
