// A microphone and loudspeaker that keep the rules of the native modules' source. `audio` shows what they did.
import { useState } from 'react';
import { Platform } from 'react-native';
import { createPermission } from '../permission';

export const audio = {
  permission: createPermission(),
  mode: {},
  players: [],
  recording: null,
  failStop: false,
  sessionActive: false,
  muted: false,
  inCall: false,
};
const isIos = Platform.OS === 'ios';
const isSilenced = () => !isIos && audio.muted && !audio.mode.playsInSilentMode;

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const getRecordingPermissionsAsync = audio.permission.get;
export const requestRecordingPermissionsAsync = audio.permission.request;

export async function setAudioModeAsync(mode) {
  const needsSound = mode.allowsRecording || mode.interruptionMode === 'duckOthers';
  if (isIos && needsSound && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
  audio.mode = mode;
  if (isIos && !mode.allowsRecording) await audio.recording?.stop();
  if (isSilenced()) audio.players.forEach((player) => player.pause());
}

export const setIsAudioActiveAsync = async (active) => void (audio.sessionActive = active);

function createEmitter() {
  const listeners = new Set();
  return {
    addListener(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return { remove: () => listeners.delete(entry) };
    },
    emit: (name, event) => listeners.forEach((entry) => entry.name === name && entry.listener(event)),
  };
}

function createRecorder({ extension }) {
  let prepared = false;
  let limit;
  const recorder = {
    ...createEmitter(),
    async prepareToRecordAsync() {
      prepared = true;
      audio.sessionActive = isIos;
    },
    record({ forDuration }) {
      if (!prepared || (isIos && !audio.mode.allowsRecording)) throw new Error('Recording not allowed');
      audio.recording = recorder;
      limit = setTimeout(recorder.stop, forDuration * 1000);
    },
    async stop() {
      clearTimeout(limit);
      audio.recording = null;
      const url = audio.failStop ? null : `file:///cache/recording${extension}`;
      recorder.emit('recordingStatusUpdate', { isFinished: true, hasError: audio.failStop, url });
    },
  };
  return recorder;
}

export const useAudioRecorder = (options) => useState(() => createRecorder(options))[0];

export function createAudioPlayer(source, { keepAudioSessionActive = false } = {}) {
  const player = { ...createEmitter(), source, mode: audio.mode, playing: false, released: false };
  player.play = () => {
    if (isIos && audio.inCall) throw new Error('Session activation failed');
    player.playing = !isSilenced();
  };
  player.remove = () => (player.playing = false);
  player.pause = () => {
    player.playing = false;
    if (!keepAudioSessionActive) audio.sessionActive = false;
  };
  player.release = () => (player.released = true);
  audio.players.push(player);
  return player;
}
