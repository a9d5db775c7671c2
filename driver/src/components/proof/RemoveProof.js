import { useState } from 'react';
import { words } from '../../i18n';
import { actions } from '../../store';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/Button';
import { showError } from '../ui/Toast';

export function RemoveProof({ proof, name }) {
  const [asking, setAsking] = useState(false);

  function remove() {
    setAsking(false);
    actions.removeProof(proof.id).catch(showError);
  }

  return (
    <>
      <IconButton icon="trash-outline" label={words.proof.removeNamed(name)} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          title={`${words.proof.removeNamed(name)}?`}
          body={words.proof.removeBody}
          confirm={words.proof.remove}
          danger
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
