// The sender alone, on a queue whose emails say only which they are.
import { randomUUID } from 'node:crypto';
import { DAY, HOUR, SECOND } from '@route-manager/core/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { dispatchedDay } from '../testing/day.js';
import { createFakeMailer } from '../testing/fake-mailer.js';
import { startDay, startServer } from '../testing/server.js';
import { startSmtp } from '../testing/smtp.js';
import { RETRY_AFTER_MS } from './attempt.js';
import { createSender, SENT_AT_ONCE } from './sender.js';
import { createSmtpMailer } from './smtp-mailer.js';

const refusal = (responseCode, text) => Object.assign(new Error(text), { responseCode });

/** One org for each count, with that many dispatch emails queued. Each email is sent to `kind@orgN.example`. */
async function queueFor(mailer, ...counts) {
  const server = await startServer({ inMemory: true });
  const { db } = server.services;
  const days = [];
  for (const stops of counts) days.push(await dispatchedDay(server, { stops }));
  const compose = ({ orgId, kind }) => {
    const to = `${kind}@org${days.findIndex(({ org }) => org.id === orgId)}.example`;
    return { message: { from: 'vans@example.com', to, text: 'Hello' } };
  };
  const sender = createSender(server.services, { mailer, compose });
  onTestFinished(sender.close);
  async function queue(kind, { org, stops }) {
    const times = { createdAt: server.clock.iso(), nextAttemptAt: server.clock.iso() };
    const row = { id: randomUUID(), orgId: org.id, stopId: stops.at(-1).id, kind, ...times };
    await db
      .insertInto('notifications')
      .values({ ...row, orderId: stops.at(-1).orderId, number: 0 })
      .execute();
  }
  return { server, days, sender, queue, rows: () => db.selectFrom('notifications').selectAll().execute() };
}

async function smtpMailer(options, urlOf = (url) => url) {
  const smtp = await startSmtp(options);
  const mailer = createSmtpMailer(urlOf(smtp.url), { connections: SENT_AT_ONCE });
  onTestFinished(() => Promise.all([mailer.close(), smtp.close()]));
  return { smtp, mailer };
}

test('an urgent email takes the next free place, orgs take turns, and a hung email holds up no other', async () => {
  const begun = [];
  const answers = [];
  const send = ({ to }) => (begun.push(to), new Promise((resolve) => answers.push(resolve)));
  const { days, sender, queue, rows } = await queueFor({ send }, 8, 2);
  const drained = sender.drain();
  await vi.waitUntil(() => begun.length === SENT_AT_ONCE, { timeout: 20_000 });
  expect(begun.slice(0, 4).filter((to) => to === 'dispatched@org1.example')).toHaveLength(2);

  await queue('next', days[0]);
  for (let n = 1; n <= 10; n++) (await vi.waitUntil(() => answers[n], { timeout: 20_000 }))();
  expect(begun[SENT_AT_ONCE]).toBe('next@org0.example');
  answers[0]();
  await drained;
  expect(await rows()).toMatchObject(Array(11).fill({ status: 'sent', attempts: 1 }));
});

test('a rate limit slows the sender and uses no retry', async () => {
  let [asked, refused] = [0, 0];
  const onMailFrom = (_from, _session, done) => {
    const over = ++asked > 2 && refused < 6;
    done(over ? (refused++, refusal(454, 'Throttling failure: Maximum sending rate exceeded')) : null);
  };
  const { smtp, mailer } = await smtpMailer({ onMailFrom });
  const { sender, rows } = await queueFor(mailer, 3);
  await sender.drain();
  expect([refused, smtp.messages.length]).toEqual([6, 3]);
  expect(await rows()).toMatchObject(Array(3).fill({ status: 'sent', attempts: 1, error: null }));
});

test('a refusal of one recipient is told apart from a rate limit', async () => {
  const replies = [
    [454, 'Throttling failure', true],
    [421, '4.7.0 Try again later', true],
    [451, '4.7.1 Rate limit exceeded', true],
    [450, '4.7.1 Greylisted', false],
    [450, '4.2.1 This user is receiving mail at too great a rate', false],
    [454, '4.7.1 Relay access denied', false],
    [550, '5.1.1 No such user', false],
  ];
  const onRcptTo = ({ address }, _session, done) => done(refusal(...replies[Number.parseInt(address)]));
  const { mailer } = await smtpMailer({ onRcptTo });
  const send = (_reply, i) => mailer.send({ from: 'vans@example.com', to: `${i}@example.com` }).catch((error) => error);
  expect(await Promise.all(replies.map(send))).toMatchObject(
    replies.map(([responseCode, , rateLimited]) => ({ responseCode, rateLimited })),
  );
});

test('a password goes unencrypted only to a mail server on this machine', async () => {
  const onAuth = vi.fn((_login, _session, done) => done(null, { user: 'vans' }));
  const plain = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true, onAuth };
  const message = { from: 'vans@example.com', to: 'sam@example.com', text: 'Hello' };
  const at = (host, query) => (url) => url.replace('127.0.0.1', `vans:secret@${host}`) + query;

  // 0.0.0.0 reaches the test's own server, without being a name for this machine.
  const elsewhere = await smtpMailer(plain, at('0.0.0.0', '?requireTLS=false&ignoreTLS=true'));
  await expect(elsewhere.mailer.send(message)).rejects.toThrow('offers no STARTTLS');
  expect(onAuth).not.toHaveBeenCalled();

  const here = await smtpMailer(plain, at('127.0.0.1', ''));
  await here.mailer.send(message);
  expect(onAuth.mock.calls[0][0].password).toBe('secret');
});

test('emails that were retried or expired while the clock was a day ahead go once it is back', async () => {
  const mailer = Object.assign(createFakeMailer(), { down: true });
  const { server, days, sender, queue, rows } = await queueFor(mailer, 1);
  server.clock.advance(DAY + SECOND);
  await queue('next', days[0]);
  await sender.drain();
  expect((await rows()).map(({ status }) => status).sort()).toEqual(['failed', 'queued']);

  mailer.down = false;
  server.clock.advance(-DAY);
  for (const job of ['expire-mail', 'send-mail']) await server.services.jobs.run(job);
  expect(mailer.messages.map(({ to }) => to)).toEqual(['next@org0.example', 'dispatched@org0.example']);
});

test('a planner sends a failed email again, and asking twice sends it once', async () => {
  const mailer = Object.assign(createFakeMailer(), { down: true });
  const { t, admin, stops, detail } = await startDay({ stops: 1 }, { mailer });
  for (const wait of [0, ...RETRY_AFTER_MS]) {
    t.clock.advance(wait);
    await t.services.mail.drain();
  }
  const [{ id, status }] = (await detail(stops[0])).notifications;
  expect(status).toBe('failed');

  mailer.down = false;
  t.clock.advance(HOUR);
  for (let n = 0; n < 2; n++) {
    await admin.post(`/notifications/${id}/send-again`);
    await t.services.mail.drain();
  }
  expect(mailer.messages).toHaveLength(1);
  expect((await detail(stops[0])).notifications).toMatchObject([{ status: 'sent', attempts: 1, error: null }]);
});
