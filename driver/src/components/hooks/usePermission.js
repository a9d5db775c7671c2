import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { words } from '../../i18n';
import { openSystemSettings } from '../../services/links';
import { showToast } from '../ui/Toast';

const UNKNOWN = { status: 'undetermined', canAskAgain: true };

// A browser that can't report a permission may still grant it when asked.
const orUnknown = (answer) => answer.catch(() => UNKNOWN);

// Android reports a lapsed "Only this time" as a refusal that may be asked again.
const isOpenQuestion = ({ status, canAskAgain }) =>
  status === 'undetermined' || (Platform.OS === 'android' && status === 'denied' && canAskAgain);

/**
 * Follows a device permission, given as `{ read, request }`, also across a visit to the system's settings.
 * `ask()` resolves to whether it is granted; after a final refusal it opens those settings.
 */
export function usePermission(permission, { askAtOnce = false } = {}) {
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    if (!permission) return undefined;
    const read = () => orUnknown(permission.read());
    read()
      .then((found) => (askAtOnce && isOpenQuestion(found) ? orUnknown(permission.request()) : found))
      .then(setAnswer);
    const listener = AppState.addEventListener('change', (state) => state === 'active' && read().then(setAnswer));
    return () => listener.remove();
  }, [permission, askAtOnce]);

  async function ask() {
    if (answer?.status === 'granted') return true;
    if (answer?.canAskAgain === false) {
      await openSystemSettings();
      return false;
    }
    const given = await orUnknown(permission.request());
    setAnswer(given);
    if (given.status === 'denied' && !openSystemSettings) showToast(words.allowInBrowser);
    return given.status === 'granted';
  }

  return { status: answer?.status ?? 'checking', ask };
}
