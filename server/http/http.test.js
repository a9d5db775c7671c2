import { LIMITS } from '@route-manager/core/limits';
import { expect, test } from 'vitest';
import { PASSWORD } from '../testing/day.js';
import { startSampleCalls, statusOf } from '../testing/sample-calls.js';
import { startServer } from '../testing/server.js';

const JSON_TYPE = { 'content-type': 'application/json' };

test('every error has the same form, and names its cause', async () => {
  const { guest } = await startServer();
  const errorOf = async (...call) => {
    const { status, body } = await guest.send(...call);
    return [status, body.error.code, body.error.message];
  };
  expect(await errorOf('POST', '/auth/login', '{"email":', JSON_TYPE)).toEqual([
    400,
    'bad_request',
    expect.stringMatching('JSON'),
  ]);
  expect(await errorOf('POST', '/auth/login', {})).toEqual([
    422,
    'invalid',
    'email is required; password is required.',
  ]);
  expect(await errorOf('POST', '/auth/login', { email: 'x'.repeat(LIMITS.jsonBodyBytes) })).toEqual([
    413,
    'too_large',
    'The body is over the limit of 1 MB.',
  ]);
  expect((await errorOf('GET', '/nothing')).slice(0, 2)).toEqual([404, 'not_found']);
  expect((await errorOf('GET', '/track/%zz')).slice(0, 2)).toEqual([400, 'bad_request']);
});

test('replies are not cached, indexed, sniffed, framed or given away as a referrer', async () => {
  const { guest } = await startServer();
  expect(Object.fromEntries((await guest.send('GET', '/t/anything')).headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringMatching(/default-src 'self'.*frame-ancestors 'self'/),
  });
});

test('the OpenAPI document describes every call', async () => {
  const { t, calls } = await startSampleCalls();
  const { paths } = await t.guest.get('/openapi.json');
  for (const { method, url, name } of calls.filter((call) => call.access !== 'public')) {
    const operation = paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect.soft(operation, name).toMatchObject({ summary: expect.any(String), security: [{ session: [] }] });
  }
  expect(JSON.stringify(paths['/proofs'].post.requestBody.content['multipart/form-data'])).toMatch('signerName');
});

test('no token, password or address reaches the log, even when requests fail', async () => {
  let log = '';
  const logStream = { write: (line) => (log += line) };
  const { t, admin, driver, calls } = await startSampleCalls({ env: { LOG_LEVEL: 'debug' }, logStream });
  await t.services.db.schema.alterTable('orders').renameTo('lost').execute();
  for (const call of calls.filter(({ name }) => !name.includes('logout')))
    await statusOf(call.access === 'driver' ? driver : admin, call);

  const link = calls.find(({ name }) => name === 'GET /track/:token').params[':token'];
  expect(log).toMatch('A request failed');
  for (const secret of [admin.token, driver.token, link, PASSWORD, 'Harbour', '@example.com'])
    expect(log).not.toContain(secret);
});
