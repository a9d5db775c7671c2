// The server and accounts that days are played on. Starting a server takes longer than a whole day, so one serves many,
// and is emptied between them.
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { hash } from '@node-rs/argon2';
import { sql } from 'kysely';
import { addUser, createTestOrg, PASSWORD } from '../../server/testing/day.js';
import { createFakeMailer } from '../../server/testing/fake-mailer.js';
import { launchServer } from '../../server/testing/launch.js';
import { expectThat } from './fault.js';

const MORNING = '2027-03-18T08:00:00.000Z';
const DRIVERS = ['Ana', 'Ben', 'Cy'];
// The search index follows its table by itself.
const KEPT_TABLES = /^(orgs|users)$|migration|^orderTrigrams/i;

/** `send(method, path, body)` gives `{ status, body }`. It takes a third of the CPU that `fetch` does. */
export function clientFor(url, token) {
  async function send(method, path, body) {
    const headers = { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) };
    const response = await new Promise((resolve, reject) => {
      const request = http.request(url + path, { method, headers }, resolve);
      request.on('error', reject).end(body && JSON.stringify(body));
    });
    const content = await text(response);
    expectThat(response.statusCode < 500, 'the server answers every call', { method, path, content });
    const isJson = response.headers['content-type']?.includes('json');
    return { status: response.statusCode, body: isJson ? JSON.parse(content) : content };
  }

  async function demand(method, path, body) {
    const reply = await send(method, path, body);
    expectThat(reply.status < 300, 'the server accepts a valid call', { method, path, reply });
    return reply.body;
  }
  return { send, demand, get: (path) => demand('GET', path) };
}

async function empty({ db, config }) {
  const names = (await db.introspection.getTables()).map(({ name }) => name).filter((name) => !KEPT_TABLES.test(name));
  if (config.databaseUrl) return sql`truncate ${sql.join(names.map((name) => sql.table(name)))}`.execute(db);
  await sql`pragma synchronous = off`.execute(db);
  await db.transaction().execute(async (trx) => {
    await sql`pragma defer_foreign_keys = on`.execute(trx);
    for (const name of names) await trx.deleteFrom(name).execute();
  });
}

export async function openStage() {
  const mailer = createFakeMailer();
  const errors = [];
  const logStream = { write: (line) => errors.push(line) };
  const server = await launchServer({ at: MORNING, mailer, logStream, checkReplies: false });
  const { admin } = await createTestOrg(server, { timezone: 'UTC' });
  const drivers = [];
  for (const name of DRIVERS) {
    const { user, email } = await addUser(admin, 'driver', name);
    drivers.push({ name, id: user.id, email, password: PASSWORD });
  }
  // A hash names its own cost, so these sign-ins are real and yet nearly free.
  const passwordHash = await hash(PASSWORD, { memoryCost: 8, timeCost: 1 });
  await server.services.db.updateTable('users').set({ passwordHash }).execute();
  const url = server.url.replace('localhost', '127.0.0.1');

  return {
    server,
    url,
    mailer,
    errors,
    drivers,
    planner: admin,
    guest: clientFor(url),
    async signIn({ email, password }) {
      const { token } = await clientFor(url).demand('POST', '/auth/login', { email, password });
      return clientFor(url, token);
    },
    async reset() {
      await server.services.mail.drain();
      await empty(server.services);
      server.clock.advance(Date.parse(MORNING) - server.clock.now());
      mailer.messages.length = errors.length = 0;
    },
    close: server.close,
  };
}
