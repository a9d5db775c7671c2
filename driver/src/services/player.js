// Plays voice notes and the alert sound. The audio module loads on first use.
async function play(source, mode, onEnd) {
  const { createAudioPlayer, setAudioModeAsync } = await import('./audio');
  await setAudioModeAsync(mode);
  const player = createAudioPlayer(source);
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
  player.play();
  return stop;
}

/** Plays through the loudspeaker, even in silent mode. Resolves to a function that stops it early; otherwise it ends in `onEnd(error)`. */
export const playVoice = (uri, onEnd) =>
  play({ uri }, { playsInSilentMode: true, interruptionMode: 'duckOthers' }, onEnd);

/** Sounds over a navigation app's voice without stopping it, and respects silent mode. */
export const playChime = () =>
  play(require('../../assets/chime.wav'), { playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
