// The result of the last press. Good news goes by itself; a refusal stays until it is dismissed or replaced.
import { Affix, CloseButton } from '@mantine/core';
import { useEffect } from 'react';
import { createCell, useCell } from '../utils/cell.js';
import { Notice } from './Notice.jsx';

const SHOWN_MS = 5000;
const latest = createCell(null);

export const toast = (tone, text) => latest.set({ tone, text });
export const dismissToast = () => latest.set(null);

export function Toast() {
  const message = useCell(latest);
  useEffect(() => {
    if (message?.tone !== 'success') return;
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <Affix position={{ bottom: 24, left: '50%' }} zIndex={400} style={{ translate: '-50%' }} aria-live="polite">
      {message && (
        <Notice tone={message.tone} maw={560} action={<CloseButton aria-label="Dismiss" onClick={dismissToast} />}>
          {message.text}
        </Notice>
      )}
    </Affix>
  );
}
