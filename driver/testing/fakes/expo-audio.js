// A microphone and loudspeaker that keep the rules of the native modules' source. `audio` shows what they did.
import { useState } from 'react';
import { Platform } from 'react-native';
import { createPermission } from '../permission';

export const audio = { permission: createPermission(), mode: {}, players: [], failStop: false, sessionActive: false };

export const RecordingPresets = { HIGH_QUALITY: { extension: '.m4a' } };
export const getRecordingPermissionsAsync = audio.permission.get;
export const requestRecordingPermissionsAsync = audio.permission.request;

export async function setAudioModeAsync(mode) {
  const needsSound = mode.allowsRecording || mode.interruptionMode === 'duckOthers';
  if (Platform.OS === 'ios' && needsSound && !mode.playsInSilentMode) throw new Error('Impossible audio mode');
  audio.mode = mode;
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
      audio.sessionActive = Platform.OS === 'ios';
    },
    record({ forDuration }) {
      if (!prepared || (Platform.OS === 'ios' && !audio.mode.allowsRecording)) throw new Error('Recording not allowed');
      limit = setTimeout(recorder.stop, forDuration * 1000);
    },
    async stop() {
      clearTimeout(limit);
      const url = audio.failStop ? null : `file:///cache/recording${extension}`;
      recorder.emit('recordingStatusUpdate', { isFinished: true, hasError: audio.failStop, url });
    },
  };
  return recorder;
}

export const useAudioRecorder = (options) => useState(() => createRecorder(options))[0];

export function createAudioPlayer(source) {
  const player = { ...createEmitter(), source, mode: audio.mode, playing: false, released: false };
  player.play = () => (player.playing = true);
  player.pause = player.remove = () => (player.playing = false);
  player.release = () => (player.released = true);
  audio.players.push(player);
  return player;
}
