import { once } from 'node:events';
import http from 'node:http';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { openStream } from '../tracking/testing/stream.js';
import { STREAM_ROUTE, useEventStreams } from './event-stream.js';

/** A server whose streams all carry `source.value`, or fail with it when it is an error. */
async function serve(options) {
  const app = Fastify();
  await app.register(compress, { threshold: 0 });
  const open = await useEventStreams(app, options);
  const listeners = new Set();
  const source = { value: 1, reads: 0 };
  async function read() {
    source.reads += 1;
    if (source.value instanceof Error) throw source.value;
    return JSON.stringify(source.value);
  }
  app.get('/', STREAM_ROUTE, async (_request, reply) =>
    open(reply, (onChange) => {
      listeners.add(onChange);
      return { read, stop: () => listeners.delete(onChange) };
    }),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.close());
  const set = (value) => {
    source.value = value;
    listeners.forEach((onChange) => onChange());
  };
  return { app, url, listeners, source, set };
}

function stopHeartbeats() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  return () => vi.advanceTimersByTimeAsync(20_000);
}

// Far more than the sockets between the two ends can hold.
const HUGE = 'x'.repeat(16 * 1024 * 1024);

describe('an event stream', () => {
  it('is not compressed or buffered, sends only changes, and repeats its value as a heartbeat', async () => {
    const beat = stopHeartbeats();
    const { url, set } = await serve();
    const stream = await openStream(url);
    expect(stream.response.headers).toMatchObject({ 'content-type': 'text/event-stream', 'x-accel-buffering': 'no' });
    expect(stream.response.headers).not.toHaveProperty('content-encoding');
    set(1);
    set(2);
    await stream.until((value) => value === 2);
    await beat();
    await stream.until(() => stream.events.length === 3);
    expect(stream.events).toEqual([1, 2, 2]);
  });

  it('is refused past the limit, until another closes', async () => {
    const { url, listeners } = await serve({ limit: 1 });
    const first = await openStream(url);
    const refused = await fetch(url);
    expect([refused.status, (await refused.json()).message]).toEqual([503, expect.stringContaining('limit of 1 open')]);
    first.close();
    await vi.waitFor(() => expect(listeners.size).toBe(0));
    expect(await (await openStream(url)).until()).toBe(1);
  });

  it('queues nothing for a slow reader, which then skips to the newest value', async () => {
    const { url, source, set } = await serve();
    const stream = await openStream(url);
    await stream.until();
    stream.response.pause();
    set(HUGE);
    await vi.waitFor(() => expect(source.reads).toBe(2));
    for (const value of [2, 3, 4]) set(value);
    stream.response.resume();
    await stream.until((value) => value === 4);
    expect(stream.events.map((value) => value.length ?? value)).toEqual([1, HUGE.length, 4]);
  });

  it('drops a reader that has stopped reading', async () => {
    const beat = stopHeartbeats();
    const { url, listeners, set } = await serve();
    const [response] = await once(http.get(url, { agent: false }), 'response');
    onTestFinished(() => response.destroy());
    set(HUGE);
    await beat();
    await beat();
    await beat();
    expect(listeners.size).toBe(0);
  });

  it('ends rather than go quiet when its value can no longer be read', async () => {
    const { url, listeners, set } = await serve();
    const stream = await openStream(url);
    set(new Error('The database is down'));
    await stream.ended;
    expect(listeners.size).toBe(0);
  });

  it('ends cleanly when the server shuts down', async () => {
    const { app, url } = await serve();
    const stream = await openStream(url);
    await app.close();
    await stream.ended;
    expect(stream.response.complete).toBe(true);
  });
});
