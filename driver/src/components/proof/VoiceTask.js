import { useEffect, useState } from 'react';
import { words } from '../../i18n';
import { microphonePermission } from '../../services/microphone';
import { playVoice } from '../../services/player';
import { useProofUri } from '../../store';
import { formatSeconds } from '../../utils/format';
import { usePermission } from '../hooks/usePermission';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { showError } from '../ui/Toast';
import { VoiceSheet } from './VoiceSheet';

function SavedVoice({ row, proof }) {
  const uri = useProofUri(proof);
  const [playing, setPlaying] = useState(false);

  useEffect(() => {
    if (!playing || !uri) return undefined;
    function end(failure) {
      setPlaying(false);
      if (failure) showError({ code: 'playback_failed' });
    }
    const started = playVoice(uri, end).catch(end);
    return () => started.then((stop) => stop?.());
  }, [playing, uri]);

  return (
    <Row
      {...row}
      icon={playing ? 'stop' : 'play'}
      detail={playing ? words.proof.playing : words.proof.voiceSaved(formatSeconds(proof.durationSec))}
      onPress={() => setPlaying(!playing)}
    />
  );
}

export function VoiceTask({ row, saved, stopId }) {
  const { status, ask } = usePermission(microphonePermission);
  const [recording, setRecording] = useState(false);
  const record = async () => setRecording(await ask());

  function renderRow() {
    if (saved.length > 0 && !saved.at(-1).file) return <Row {...row} detail={words.proof.savedElsewhere} />;
    if (saved.length > 0) return <SavedVoice row={row} proof={saved.at(-1)} />;
    if (status !== 'denied') return <Row {...row} guard onPress={record} />;
    return (
      <Notice
        tone="neutral"
        icon="mic-off-outline"
        text={words.proof.noMicrophone}
        action={{ label: words.proof.allowMicrophone, onPress: ask }}
      />
    );
  }

  return (
    <>
      {renderRow()}
      {recording && <VoiceSheet stopId={stopId} onClose={() => setRecording(false)} />}
    </>
  );
}
