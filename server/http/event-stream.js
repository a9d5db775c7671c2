// Server-sent event streams that each carry one changing value. Only the newest value matters, so nothing is queued: a
// slow reader skips to the newest when it catches up, and one that never does is dropped.
import sse from '@fastify/sse';
import { LIMITS } from '@route-manager/core/limits';
import { SECOND } from '@route-manager/core/time';
import { Refusal } from '../util/errors.js';

// A browser hides comment lines from its page, so the heartbeat is the value again. That also proves it still current.
const HEARTBEAT_MS = 20 * SECOND;

/** A route that opens streams needs these options. */
export const STREAM_ROUTE = { sse: { kind: 'manual', heartbeat: false }, compress: false, exposeHeadRoute: false };

const tooManyStreams = (limit) =>
  new Refusal(503, 'too_many_streams', `This server is at its limit of ${limit} open streams. Poll instead.`);

function startStream(reply, subscribe) {
  let sent = null;
  let wanted = false;
  let busy = false;

  function end() {
    reply.sse.close();
    if (reply.raw.writableNeedDrain) reply.raw.destroy();
  }

  async function sendNewest() {
    wanted = true;
    if (busy) return;
    busy = true;
    try {
      while (wanted && reply.sse.isConnected) {
        wanted = false;
        const value = await source.read();
        if (value !== sent && reply.sse.isConnected) await reply.sse.send((sent = value));
      }
    } catch (error) {
      // Ending is what tells the reader that its last value can't be relied on. Its next request is told why.
      if (reply.sse.isConnected && !(error instanceof Refusal))
        reply.log.error({ err: error }, 'An event stream failed');
      end();
    }
    busy = false;
  }

  let wasBlocked = false;
  const heartbeat = setInterval(() => {
    if (wasBlocked && reply.raw.writableNeedDrain) return end();
    wasBlocked = reply.raw.writableNeedDrain;
    sent = null;
    sendNewest();
  }, HEARTBEAT_MS);

  const source = subscribe(sendNewest);
  reply.sse.onClose(() => {
    clearInterval(heartbeat);
    source.stop();
  });
  sendNewest();
  return end;
}

/**
 * Gives `open(reply, subscribe)`. `subscribe(onChange)` returns `{ read, stop }`, where `read` resolves to the value as
 * text, or throws to end the stream.
 */
export async function useEventStreams(app, { limit = LIMITS.openStreams } = {}) {
  await app.register(sse);
  const ends = new Set();
  let closing = false;

  app.addHook('preClose', async () => {
    closing = true;
    for (const end of ends) end();
  });

  return function open(reply, subscribe) {
    if (ends.size >= limit) throw tooManyStreams(limit);
    if (!reply.sse.isConnected) return;
    reply.sse.keepAlive();
    reply.header('cache-control', 'no-store, no-transform');
    reply.sse.sendHeaders(200);
    if (closing) return reply.sse.close();
    const end = startStream(reply, subscribe);
    ends.add(end);
    reply.sse.onClose(() => ends.delete(end));
  };
}
