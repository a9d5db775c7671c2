// Announces committed changes. Listeners in this process hear at once, before the writer's reply is sent; with
// PostgreSQL, other processes hear through LISTEN/NOTIFY. Messages hold ids only.
//
//   route  { orgId, routeId }  its stops, orders or driver changed
//   fix    { orgId, routeId }  new GPS points, or a pause
//   org    { orgId }           its settings or its ETA model changed
//   resync {}                  messages may have been missed: drop whatever is cached
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import PQueue from 'p-queue';
import pg from 'pg';

const CHANNEL = 'route_manager';
const RECONNECT_MS = 1000;
const HEARTBEAT_MS = 10_000;

async function connectPeers(connectionString, deliver, log) {
  const sender = randomUUID();
  let client = null;
  let timer;
  let closed = false;

  // A connection takes one query at a time.
  const queue = new PQueue({ concurrency: 1 });
  const query = (...statement) => queue.add(() => client?.query(...statement).catch(dropped(client)));
  const send = (topic, message) =>
    query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify({ sender, topic, message })]);

  const dropped = (lost) => (error) => {
    if (client !== lost || closed) return;
    log.warn({ err: error }, 'Lost the connection that announces changes');
    client = null;
    lost.end().catch(() => log.debug('The lost connection was already closed'));
    timer = setTimeout(reconnect, RECONNECT_MS);
  };

  async function connect() {
    const next = new pg.Client({ connectionString, connectionTimeoutMillis: 5000, query_timeout: HEARTBEAT_MS });
    client = next;
    next.on('error', dropped(next)).on('notification', ({ payload }) => {
      const heard = JSON.parse(payload);
      if (heard.sender !== sender) deliver(heard.topic, heard.message);
    });
    await next.connect();
    await next.query(`listen ${CHANNEL}`);
  }

  // While the connection was down, this process heard nothing and its peers heard nothing from it.
  function resync() {
    deliver('resync', {});
    send('resync', {});
  }
  const reconnect = () => queue.add(() => connect().then(resync, dropped(client)));

  await connect();
  const heartbeat = setInterval(() => query('select 1'), HEARTBEAT_MS).unref();
  return {
    send,
    async close() {
      closed = true;
      clearTimeout(timer);
      clearInterval(heartbeat);
      await queue.onIdle();
      await client?.end();
    },
  };
}

export async function createBus({ databaseUrl }, log) {
  const emitter = new EventEmitter().setMaxListeners(0);
  const deliver = (topic, message) => emitter.emit(topic, message);
  const peers = databaseUrl ? await connectPeers(databaseUrl, deliver, log) : null;
  return {
    publish(topic, message) {
      deliver(topic, message);
      peers?.send(topic, message);
    },
    /** Returns the function that unsubscribes. A listener's failure is logged, and never reaches the publisher. */
    subscribe(topic, listener) {
      const guarded = async (message) => {
        try {
          await listener(message);
        } catch (error) {
          log.error({ err: error, topic }, 'A listener failed');
        }
      };
      emitter.on(topic, guarded);
      return () => emitter.off(topic, guarded);
    },
    close: async () => peers?.close(),
  };
}
