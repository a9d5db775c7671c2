// The phone has one audio mode for the whole app. Setting the chime's would end a recording on iOS, and silence a voice
// note on a muted phone, so the chime stays quiet while a voice note holds the audio.
const holds = new Set();

/** Returns the function that lets go. */
export function holdForVoice() {
  const letGo = () => void holds.delete(letGo);
  holds.add(letGo);
  return letGo;
}

export const isHeldForVoice = () => holds.size > 0;
