// Starts the whole app for a test of its screens. The test file mocks services/device with test-device.js.
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { audio } from 'expo-audio';
import { camera } from 'expo-camera';
import { links } from 'expo-linking';
import { AppState, Modal } from 'react-native';
import { App } from '../App';
import { actions } from '../src/store';
import { createScriptedServer, NOW } from './scripted-server';
import { network, phone } from './test-device';

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** What a finger can reach: the top sheet, or else the screen in front. */
export function reachable() {
  const sheet = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return sheet ? within(sheet) : screen;
}

export const button = (name, role = 'button') => reachable().getAllByRole(role, { name }).at(-1);

export const savedFiles = () => [...phone.hardware.files.values()];
export const shows = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** Tells whatever still listens that the app is now 'active' or in the 'background'. */
export async function appGoes(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const live = calls.filter((_, index) => results[index].value.remove.mock.calls.length === 0);
  await act(async () => live.forEach(([, listener]) => listener(state)));
}

/** Taps a button once its double-tap guard has passed. */
export async function tap(name, role) {
  await wait(500);
  fireEvent.press(button(name, role));
  await wait();
}

export const flip = (name) => tap(name, 'switch');

export async function typeCode(code) {
  fireEvent.changeText(screen.getByLabelText('Type a code'), code);
  fireEvent(screen.getByLabelText('Type a code'), 'submitEditing');
  await wait();
}

export async function showTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await wait();
}

/** Shows Sign-in. `prepare` may change the server first. */
export async function launchApp(prepare) {
  network.server = createScriptedServer();
  prepare?.(network.server);
  render(<App />);
  // The stores outlive a test, and read the location permission again on coming to the front.
  await act(() => phone.emit('front'));
  await wait();
  return network.server;
}

/** Shows Today. */
export async function openApp(prepare) {
  const server = await launchApp(prepare);
  await act(async () => {
    await actions.signIn({ email: 'sam@example.com', password: 'correct horse battery' });
    await actions.seeBatteryWarning();
  });
  await wait();
  return server;
}

/** Shows the first stop, checked in. */
export async function atTheDoor(prepare) {
  const server = await openApp(prepare);
  await tap('Open stop');
  await tap('Check in');
  return server;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  Object.assign(phone.hardware, { diskFull: false, access: { permission: 'always', approximate: false } });
  phone.hardware.files.clear();
  camera.permission.reset();
  audio.permission.reset();
  Object.assign(audio, { players: [], failStop: false });
  Object.assign(links, { opened: [], noApp: false });
});

afterEach(async () => {
  await actions.signOut();
  expect(phone.state.crashes).toEqual([]);
});
