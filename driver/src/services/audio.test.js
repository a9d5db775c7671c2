// Recording, playback and the chime share the phone's one audio session.
import { act, renderHook } from '@testing-library/react-native';
import { audio } from 'expo-audio';
import { display } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { playChime, playVoice } from './player';
import { useRecording } from './recorder';

async function startRecording() {
  const onRecorded = jest.fn();
  const { unmount } = renderHook(() => useRecording({ onRecorded, onError: jest.fn() }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return { onRecorded, unmount };
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(audio, { players: [], recording: null, muted: false, inCall: false });
});

test('a route change does not end a recording, and chimes again afterwards', async () => {
  const { onRecorded, unmount } = await startRecording();
  await playChime();
  expect(onRecorded).not.toHaveBeenCalled();
  expect(audio.players).toEqual([]);
  unmount();
  await playChime();
  expect(audio.players).toMatchObject([{ playing: true }]);
});

test('the screen stays on for as long as a recording lasts', async () => {
  const { unmount } = await startRecording();
  expect(display.holds).toBe(1);
  unmount();
  expect(display.holds).toBe(0);
});

test('a route change does not silence a voice note on a muted phone', async () => {
  audio.muted = true;
  const stop = await playVoice('file:///proofs/a.m4a', jest.fn());
  await playChime();
  expect(audio.players).toMatchObject([{ playing: true, source: { uri: 'file:///proofs/a.m4a' } }]);
  stop();
});

test('a page that has not been tapped yet tries no chime', async () => {
  globalThis.navigator = Object.assign(globalThis.navigator ?? {}, { userActivation: { hasBeenActive: false } });
  await playChime();
  delete navigator.userActivation;
  expect(audio.players).toEqual([]);
});

test('chimes that a muted phone never plays do not pile up', async () => {
  audio.muted = true;
  for (let i = 0; i < 3; i += 1) await playChime();
  expect(audio.players.map(({ released }) => released)).toEqual([true, true, false]);
});

test("a chime's end leaves the session of a recording that has begun meanwhile", async () => {
  await playChime();
  await startRecording();
  audio.players[0].emit('playbackStatusUpdate', { didJustFinish: true });
  expect(audio.sessionActive).toBe(Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  test('a sound that iOS refuses during a call is freed, is no crash, and holds nothing up', async () => {
    audio.inCall = true;
    await expect(playVoice('file:///proofs/a.m4a', jest.fn())).rejects.toMatchObject({ code: 'playback_failed' });
    await expect(playChime()).rejects.toMatchObject({ name: 'Failure' });
    expect(audio.players).toMatchObject([{ released: true }, { released: true }]);
  });
}
