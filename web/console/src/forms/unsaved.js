// Typed text is never lost without a question: not to a link, the Back button, a reload or a closed dialog.
import { useEffect } from 'react';
import { ask } from '../components/Questions.jsx';

const unsaved = new Set();

/** `loss` says what leaving would lose, where that is not typed text. */
export function useUnsaved(isDirty, loss) {
  useEffect(() => {
    if (!isDirty) return;
    const form = { href: location.href, loss };
    unsaved.add(form);
    return () => unsaved.delete(form);
  }, [isDirty, loss]);
}

export const askToDiscard = (text = "What you entered hasn't been saved.") =>
  ask({
    title: 'Discard your changes?',
    text,
    yes: 'Discard',
    no: 'Keep editing',
    danger: true,
  });

export async function mayLeave() {
  const [form] = unsaved;
  if (form && !(await askToDiscard(form.loss))) return false;
  unsaved.clear();
  return true;
}

export async function askBeforeLeaving(navigate, to, options) {
  const staysOnScreen = new URL(to, location.href).pathname === location.pathname;
  if (staysOnScreen || (await mayLeave())) navigate(to, options);
}

addEventListener('beforeunload', (event) => unsaved.size > 0 && event.preventDefault());

// Back can't be cancelled, so it is undone before the router hears of it, and done again after a yes.
addEventListener('popstate', async (event) => {
  const [form] = unsaved;
  if (!form) return;
  event.stopImmediatePropagation();
  history.pushState(null, '', form.href);
  if (await mayLeave()) history.back();
});
