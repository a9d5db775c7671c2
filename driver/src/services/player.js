// Plays voice notes and the alert sound. The audio module loads on first use.
import { Platform } from 'react-native';
import { Failure } from './failure.js';
import { holdForVoice, isHeldForVoice } from './voice-hold.js';

const VOICE_MODE = { playsInSilentMode: true, interruptionMode: 'duckOthers' };
const CHIME_MODE = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };

let stopChime;

/** Returns the function that stops `player` early and frees it. */
function play(player, onEnd) {
  let playing = true;

  function stop() {
    if (!playing) return;
    playing = false;
    listener.remove();
    player.pause();
    player.remove();
    player.release();
  }

  const listener = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
    if (!didJustFinish && !error) return;
    stop();
    onEnd?.(error);
  });
  try {
    player.play();
  } catch (cause) {
    // iOS throws when it won't give the app the audio session, as during a call.
    stop();
    throw new Failure('playback_failed', { cause });
  }
  return stop;
}

/** Plays through the loudspeaker, even in silent mode. Resolves to a function that stops it early; otherwise it ends in `onEnd(error)`. */
export async function playVoice(uri, onEnd) {
  const { createAudioPlayer, setAudioModeAsync } = await import('./audio');
  const letGo = holdForVoice();
  try {
    await setAudioModeAsync(VOICE_MODE);
    const stop = play(createAudioPlayer({ uri }), (error) => {
      letGo();
      onEnd(error);
    });
    return () => {
      letGo();
      stop();
    };
  } catch (error) {
    letGo();
    throw error;
  }
}

/** Sounds over a navigation app's voice without stopping it, and respects silent mode. */
export async function playChime() {
  const { createAudioPlayer, setAudioModeAsync } = await import('./audio');
  // A browser refuses sound until the page has been tapped.
  if (isHeldForVoice() || globalThis.navigator?.userActivation?.hasBeenActive === false) return;
  await setAudioModeAsync(CHIME_MODE);
  // A muted Android phone never starts the sound, so it never ends either. A browser throws if one is cut short.
  if (Platform.OS !== 'web') stopChime?.();
  // Otherwise iOS closes the audio session when the chime ends, even under a recording that has begun since.
  stopChime = play(createAudioPlayer(require('../../assets/chime.wav'), { keepAudioSessionActive: true }));
}
