import { once } from 'node:events';
import http from 'node:http';
import { createInterface } from 'node:readline';

/** Opens an event stream as a page would, and calls `onEvent` with each event's data. Gives the HTTP response. */
export async function listenTo(url, onEvent) {
  const request = http.get(url, { agent: false, headers: { accept: 'text/event-stream', 'accept-encoding': 'gzip' } });
  const [response] = await once(request, 'response');
  createInterface({ input: response })
    .on('line', (line) => line.startsWith('data: ') && onEvent(JSON.parse(line.slice('data: '.length))))
    .on('error', () => response.destroy());
  return response;
}

/** A stream that keeps its `events`. `until(test)` gives the newest one once it passes, and `ended` settles on close. */
export async function openStream(url) {
  const events = [];
  const response = await listenTo(url, (data) => events.push(data));
  const ended = new Promise((resolve) => response.on('close', resolve));
  async function until(test = () => true) {
    while (events.length === 0 || !test(events.at(-1))) await once(response, 'data');
    return events.at(-1);
  }
  return { events, response, ended, until, close: () => response.destroy() };
}
