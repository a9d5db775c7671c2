// PushChannel { register(): Promise<token|null>; onMessage(callback) }, with no vendor: a request waits at our own
// server until one of the driver's routes changes. It only hurries what polling would find anyway.
import { SECOND } from '@route-manager/core/time';
import { Failure } from './failure.js';

const RETRY_MS = 15 * SECOND;

export function createPushChannel({ api, later, report }) {
  let notify;
  let connection = null;
  let cancelRetry = null;
  let cursor;

  /** Waits for one answer, then asks again. Resolves to the server's cursor, or to null if there was no answer. */
  async function listen({ signal }) {
    try {
      const reply = await api.nudge(cursor, signal);
      const changed = cursor !== undefined && reply.cursor !== cursor;
      cursor = reply.cursor;
      if (changed) notify?.({ type: 'plan_changed' });
      if (!signal.aborted) listen({ signal });
      return cursor;
    } catch (error) {
      if (!(error instanceof Failure)) report(error);
      if (!signal.aborted) cancelRetry = later(RETRY_MS, () => listen({ signal }));
      return null;
    }
  }

  function unregister() {
    connection?.abort();
    cancelRetry?.();
    cursor = undefined;
  }

  return {
    register() {
      unregister();
      connection = new AbortController();
      return listen(connection);
    },
    unregister,
    onMessage(listener) {
      notify = listener;
    },
  };
}
