import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { words } from '../../i18n';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/**
 * For a screen that holds a capture: going back asks `title` first while it is `unsaved`. Gives the `question` to
 * render, and `leaveSaved`, which goes back without it.
 */
export function useLeaveQuestion(title, unsaved) {
  const navigation = useNavigation();
  const [saved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState(null);

  usePreventRemove(unsaved && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  function discard() {
    setLeaving(null);
    requestAnimationFrame(() => navigation.dispatch(leaving));
  }

  const question = leaving && (
    <ConfirmSheet
      title={title}
      confirm={words.discard}
      danger
      cancel={words.keep}
      onConfirm={discard}
      onClose={() => setLeaving(null)}
    />
  );
  return { question, leaveSaved: () => setSaved(true) };
}
