// The phone's own services, on fakes of the native modules that keep state and refuse what the real ones refuse.
import { PermissionsAndroid, Platform } from 'react-native';
import { network } from '../../testing/fakes/@react-native-community+netinfo';
import { disk } from '../../testing/fakes/expo-file-system';
import { system } from '../../testing/fakes/expo-location';
import { keychain } from '../../testing/fakes/expo-secure-store';
import { tasks } from '../../testing/fakes/expo-task-manager';
import { createEngine } from '../store/engine';
import { device } from './device';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));

const { gps, files, storage } = device;

beforeEach(() => {
  Object.assign(system, { grant: 'unasked', answer: 'always', precise: true, canAskAgain: true, on: true, task: null });
});

test('location is asked for in two steps, and each kind of refusal or partial grant is told apart', async () => {
  const seen = [await gps.access()];
  await gps.ask();
  seen.push(await gps.access());
  await gps.askBackground();
  system.precise = false;
  seen.push(await gps.access());
  system.grant = 'denied';
  seen.push(await gps.access());
  system.canAskAgain = false;
  seen.push(await gps.access());
  expect(seen.map(({ permission }) => permission)).toEqual(['unasked', 'whileUsing', 'always', 'denied', 'blocked']);
  expect(seen.map(({ approximate }) => approximate)).toEqual([false, false, true, false, false]);
});

test('Android 13 is asked to show the tracking notice, and only once location is allowed', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  const request = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  system.answer = 'denied';
  await gps.ask();
  expect(request).not.toHaveBeenCalled();
  system.answer = 'whileUsing';
  await gps.ask();
  expect(request.mock.calls).toEqual(Platform.OS === 'android' ? [['android.permission.POST_NOTIFICATIONS']] : []);
  [version, request].forEach((spy) => spy.mockRestore());
});

test('the location task asks for every fix, never pauses itself, and ends only after its listener has', async () => {
  const heard = [];
  gps.onFixes(async (fixes) => void heard.push(...(await fixes)));
  await gps.ask();
  await gps.stop();
  await gps.start();
  expect(system.task.options).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: expect.any(Object),
  });

  const run = tasks.get(system.task.name);
  await run({ data: null, error: { message: 'kCLErrorLocationUnknown' } });
  await run({
    data: { locations: [{ timestamp: 1.5, coords: { latitude: 1, longitude: 2, accuracy: 3, speed: -1 } }] },
  });
  expect(heard).toEqual([{ lat: 1, lng: 2, accuracyM: 3, speedMps: -1, timestamp: 1.5 }]);
  await gps.stop();
  expect(system.task).toBeNull();
});

test('with location switched off, starting fails rather than reporting nothing', async () => {
  await gps.ask();
  system.on = false;
  await expect(gps.start()).rejects.toThrow('switched off');
});

test('the token can be read while the phone is locked', async () => {
  await device.keychain.write('secret');
  keychain.locked = true;
  expect(await device.keychain.read()).toBe('secret');
  await device.keychain.remove();
  expect(await device.keychain.read()).toBeNull();
});

test('a capture is taken out of the cache, and is still found after an update moves the documents folder', async () => {
  expect(await files.names()).toEqual([]);
  disk.files.set('file:///cache/shot.jpg', 'pixels');
  await files.keep('a.jpg', { uri: 'file:///cache/shot.jpg' });
  await files.dropCapture('file:///cache/shot.jpg');
  await files.keep('b.svg', { text: '<svg/>' });

  const moved = (uri) => uri.replace('app-1', 'app-2');
  disk.documents = moved(disk.documents);
  disk.folders = new Set([...disk.folders].map(moved));
  disk.files = new Map([...disk.files].map(([uri, content]) => [moved(uri), content]));
  const part = await files.formPart('a.jpg', 'image/jpeg');
  expect(part).toEqual({ uri: 'file:///app-2/Documents/proofs/a.jpg', name: 'a.jpg', type: 'image/jpeg' });
  expect([...disk.files.values()]).toEqual(['pixels', '<svg/>']);

  await files.remove('a.jpg');
  await files.remove('a.jpg');
  expect([await files.formPart('a.jpg', 'image/jpeg'), await files.names()]).toEqual([null, ['b.svg']]);
});

test('rows are written, listed, read and removed', async () => {
  await storage.write('a', '1');
  await storage.write('b', '2');
  await storage.remove(['a']);
  expect(await storage.keys()).toEqual(['b']);
  expect(Object.fromEntries(await storage.read(['a', 'b']))).toEqual({ a: null, b: '2' });
});

test('a release build refuses a plain HTTP server, which the system would block', async () => {
  const { actions, stores } = createEngine({ ...device, needsHttps: true });
  await expect(actions.setServerUrl('HTTP://192.168.1.5:3000')).rejects.toMatchObject({ code: 'bad_server_url' });
  await actions.setServerUrl('routes.example.com');
  expect(stores.settings.getState().serverUrl).toBe('https://routes.example.com');
});

test('NetInfo calls no outside address, and prompts only when the connection changes', () => {
  const prompt = jest.fn();
  const stop = device.onNetworkChange(prompt);
  for (const type of ['cellular', 'wifi', 'wifi'])
    network.listeners.forEach((tell) => tell({ type, isConnected: true }));
  stop();
  expect(prompt).toHaveBeenCalledTimes(1);
  expect(network.configuration.reachabilityShouldRun()).toBe(false);
});

test('in Expo Go, which has no task, fixes come while the app is open', async () => {
  const heard = jest.fn();
  jest.resetModules();
  require('expo').isRunningInExpoGo.mockReturnValue(true);
  const inExpoGo = { ...require('./gps'), ...require('expo-location') };
  inExpoGo.gps.onFixes(heard);
  await inExpoGo.gps.start();
  inExpoGo.system.watcher({ timestamp: 1, coords: { latitude: 1 } });
  await inExpoGo.gps.stop();
  expect(heard).toHaveBeenCalledWith([expect.objectContaining({ lat: 1 })]);
  expect(inExpoGo.system).toMatchObject({ task: null, watcher: null });
});
