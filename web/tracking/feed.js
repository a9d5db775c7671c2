// Keeps the customer's view current. It asks once, then listens to the event stream; while the stream is silent,
// blocked or broken, it goes on asking.
import { SECOND, toIso } from '@route-manager/core/time';

const POLL_MS = 10 * SECOND;
const HIDDEN_POLL_MS = 30 * SECOND;
const REQUEST_MS = 15 * SECOND;
// The server repeats the view every 20 s.
const SILENCE_MS = 50 * SECOND;
const STREAM_RETRY_MS = 30 * SECOND;
const DEAD_ENDS = { link_expired: 'expired', not_found: 'unknown' };

/**
 * Calls `onChange({ view, heardAt, lost, deadEnd })`: the last view and when it came, whether the server can't be
 * reached, and 'expired' or 'unknown' for a link that leads nowhere.
 */
export function followDelivery(token, onChange) {
  const url = `/track/${token}`;
  let feed = {};
  let clockError = 0;
  let request, stream, timer;
  let streamOpenedAt = -Infinity;

  const now = () => Date.now() + clockError;

  function report(next) {
    feed = next;
    onChange(feed);
  }

  function after(ms, step) {
    clearTimeout(timer);
    timer = setTimeout(step, ms);
  }

  function closeStream() {
    stream?.close();
    stream = null;
  }

  function fallBack() {
    closeStream();
    poll();
  }

  function listen() {
    // A browser allows six connections to a server, so tabs in the background hold none.
    if (stream || document.hidden || performance.now() - streamOpenedAt < STREAM_RETRY_MS) return;
    streamOpenedAt = performance.now();
    stream = new EventSource(`${url}/stream`);
    stream.addEventListener('message', ({ data }) => {
      // An answer still on its way is older than this.
      request.abort();
      after(SILENCE_MS, fallBack);
      report({ view: JSON.parse(data), heardAt: now() });
    });
    stream.addEventListener('error', fallBack);
  }

  async function ask(signal) {
    const response = await fetch(url, { headers: { 'X-Device-Time': toIso(Date.now()) }, signal });
    // A Wi-Fi login page or a proxy's error is not JSON, and so counts as no connection.
    const body = await response.json();
    if (DEAD_ENDS[body.error?.code]) return { deadEnd: DEAD_ENDS[body.error.code] };
    if (!response.ok) throw new Error(`The server answered ${response.status}.`);
    // Minutes to go are counted on the server's clock, since a phone's can be wrong by hours.
    clockError = Date.parse(response.headers.get('X-Server-Time')) - Date.now() || 0;
    return { view: body, heardAt: now() };
  }

  async function poll() {
    request?.abort();
    const { signal } = (request = new AbortController());
    after(REQUEST_MS, () => {
      report({ ...feed, lost: true });
      fallBack();
    });
    const next = await ask(signal).catch(() => ({ ...feed, lost: true }));
    if (signal.aborted) return;
    if (next.deadEnd) {
      clearTimeout(timer);
      closeStream();
    } else {
      after(document.hidden ? HIDDEN_POLL_MS : POLL_MS, poll);
      if (!next.lost) listen();
    }
    report(next);
  }

  function restart() {
    streamOpenedAt = -Infinity;
    fallBack();
  }

  document.addEventListener('visibilitychange', restart);
  window.addEventListener('online', restart);
  window.addEventListener('offline', restart);
  poll();
  return { now, restart };
}
