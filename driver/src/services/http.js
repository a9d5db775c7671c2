// The one place that talks to the network. A call succeeds only on our own API's acknowledgement, so a Wi-Fi login
// page or a proxy's error page counts as no answer at all, whatever its status.
import { SECOND } from '@route-manager/core/time';
import { create, isAxiosError } from 'axios';
import { Failure } from './failure.js';

const TIMEOUT_MS = 15 * SECOND;

// Upload progress counts the bytes handed to the system, which may still be sending them long afterwards. They get
// the time that a 20 kbit/s link needs before the silence counts as a stall.
const SOCKET_BUFFER_BYTES = 512 * 1024;
const SLOWEST_BYTES_PER_MS = 2.5;

function watchForStall({ now, later }, abort) {
  let cancel = later(TIMEOUT_MS, abort);
  let handedOver = 0;
  let drainedAt = now();
  let stopped = false;
  return {
    progressed({ loaded }) {
      if (stopped) return;
      const drainMs = Math.max(0, drainedAt - now()) + (loaded - handedOver) / SLOWEST_BYTES_PER_MS;
      drainedAt = now() + Math.min(drainMs, SOCKET_BUFFER_BYTES / SLOWEST_BYTES_PER_MS);
      handedOver = loaded;
      cancel();
      cancel = later(drainedAt - now() + TIMEOUT_MS, abort);
    },
    stop() {
      stopped = true;
      cancel();
    },
  };
}

function failureOf({ status, data }) {
  const { code, message, details } = data?.error ?? {};
  const isOurs = typeof code === 'string' && typeof message === 'string';
  if (isOurs && status < 500) return new Failure(code, { message, details, status });
  return new Failure('unreachable', { details: { proxyStatus: status } });
}

/**
 * Returns `request({ url, data, form, params, token, acknowledged, isAnswer, quiet, timeout, signal })`. `onContact` hears whether
 * the server answered, except for `quiet` requests that fail: those are long ones, which say little about the signal.
 */
export function createHttp({ device, clock, serverUrl, onContact }) {
  // Made at the first request, so that axios is no part of starting up.
  let client;

  async function exchange({ url, data, form, params, token, acknowledged, timeout = TIMEOUT_MS, signal }, sentAt) {
    client ??= create({ validateStatus: null, adapter: device.adapter });
    const controller = new AbortController();
    const abort = () => controller.abort();
    const stall = form && watchForStall(device, abort);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      return await client.request({
        baseURL: serverUrl(),
        url,
        params,
        method: data || form ? 'post' : 'get',
        data: form ?? data,
        headers: {
          'X-Device-Time': sentAt,
          'X-Acknowledged': acknowledged,
          Authorization: token && `Bearer ${token}`,
        },
        timeout: form ? 0 : timeout,
        onUploadProgress: stall?.progressed,
        signal: controller.signal,
      });
    } catch (error) {
      if (isAxiosError(error)) return { status: 0 };
      throw error;
    } finally {
      stall?.stop();
      signal?.removeEventListener('abort', abort);
    }
  }

  return async function request({ isAnswer, quiet = false, ...options }) {
    if (!serverUrl()) throw new Failure('no_server');
    const drawing = device.afterDraw?.();
    if (drawing) await drawing;
    const sent = clock.stamp();
    const response = await exchange(options, sent.at);
    if (options.signal?.aborted) throw new Failure('cancelled');
    const succeeded = response.status >= 200 && response.status < 300;
    // A 409 that carries the stop means that the event was applied beside a planner's change.
    const answered = (succeeded || response.status === 409) && isAnswer(response.data ?? {}, response.status);
    const failure = answered ? null : failureOf(response);
    const reached = failure?.code !== 'unreachable';
    if (reached && !quiet) clock.heard(Date.parse(response.headers['x-server-time']), sent);
    if (reached || !quiet) onContact(reached);
    if (failure) throw failure;
    return response.data;
  };
}
