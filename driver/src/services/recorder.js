// Voice recording. Screens reach it through audio.js.
import { LIMITS } from '@route-manager/core/limits';
import { SECOND } from '@route-manager/core/time';
import { RecordingPresets, setAudioModeAsync, setIsAudioActiveAsync, useAudioRecorder } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { crashReports } from './crash-reports';
import { holdForVoice } from './voice-hold';

// Speech needs one channel and little bandwidth. The library's low-quality preset is AMR, which browsers can't play.
const SPEECH = { ...RecordingPresets.HIGH_QUALITY, numberOfChannels: 1, bitRate: 48_000, web: {} };
const TYPE = Platform.select({ web: 'audio/webm', default: 'audio/mp4' });

const secondsSince = (start) => Math.min(LIMITS.voiceSec, Math.round((performance.now() - start) / SECOND));

/** Gives the microphone back. The library's own clean-up does so only on Android. */
async function letGo(recorder) {
  // A browser would go on recording with no limit.
  if (Platform.OS === 'web' && recorder.isRecording) await recorder.stop();
  // iOS would keep the driver's music and directions interrupted.
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(false);
}

/**
 * Records from the moment it mounts until `stop()`, the time limit, or the app leaving the screen, and then calls
 * `onRecorded({ uri, type, durationSec })`. `seconds` is null until the microphone is live.
 */
export function useRecording({ onRecorded, onError }) {
  const [seconds, setSeconds] = useState(null);
  const startedAt = useRef(null);

  const finish = useEffectEvent(({ isFinished, hasError, error, url }) => {
    if (!isFinished || startedAt.current === null) return;
    const durationSec = Math.max(1, secondsSince(startedAt.current));
    startedAt.current = null;
    if (hasError || !url) onError(new Error(error ?? 'The recording was interrupted.'));
    else onRecorded({ uri: url, type: TYPE, durationSec });
  });
  const fail = useEffectEvent(onError);

  const recorder = useAudioRecorder(SPEECH);
  // A screen that locks itself, often after 30 s, would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => holdForVoice(), []);

  useEffect(() => {
    let mounted = true;
    async function start() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
      if (mounted) await recorder.prepareToRecordAsync();
      if (!mounted) return;
      recorder.record({ forDuration: LIMITS.voiceSec });
      startedAt.current = performance.now();
      setSeconds(0);
    }

    const listeners = [
      recorder.addListener('recordingStatusUpdate', finish),
      // The system pauses the microphone in the background, and may then end the app.
      AppState.addEventListener('change', (state) => {
        if (state === 'background' && startedAt.current !== null) recorder.stop().catch(fail);
      }),
    ];
    const ticker = setInterval(() => startedAt.current !== null && setSeconds(secondsSince(startedAt.current)), 250);
    start().catch(fail);

    return () => {
      mounted = false;
      clearInterval(ticker);
      listeners.forEach((listener) => listener.remove());
      letGo(recorder).catch(crashReports.report);
    };
  }, [recorder]);

  return { seconds, stop: () => recorder.stop().catch(onError) };
}
