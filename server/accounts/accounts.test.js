import { DAY } from '@route-manager/core/time';
import { describe, expect, test } from 'vitest';
import { signIn } from '../testing/client.js';
import { addUser, createTestOrg, PASSWORD } from '../testing/day.js';
import { startServer } from '../testing/server.js';

async function setUp(options) {
  const t = await startServer(options);
  const { admin } = await createTestOrg(t);
  const login = (email, password) => t.guest.send('POST', '/auth/login', { email, password });
  return { t, admin, login, driver: await addUser(admin, 'driver') };
}
const statusOfSession = async (client) => (await client.send('GET', '/auth/me')).status;

describe('a session', () => {
  test('is stored only as a hash and survives a restart', async () => {
    const { t, driver } = await setUp();
    const stored = JSON.stringify(
      await t.services.db.selectFrom('sessions').innerJoin('users', 'id', 'userId').selectAll().execute(),
    );
    expect([stored.includes(driver.token), stored.includes(PASSWORD)]).toEqual([false, false]);
    await t.restart();
    expect((await driver.get('/auth/me')).user).toEqual(driver.user);
  });

  test('lasts while it is used, and ends after 30 idle days', async () => {
    const { t, admin, driver } = await setUp();
    t.clock.advance(20 * DAY);
    await driver.get('/auth/me');
    t.clock.advance(20 * DAY);
    expect([await statusOfSession(driver), await statusOfSession(admin)]).toEqual([200, 401]);
  });

  test.each([{ active: false }, { password: 'a brand new password' }])(
    'ends when an admin sets %o',
    async (changes) => {
      const { admin, driver, login } = await setUp();
      await admin.patch(`/users/${driver.user.id}`, changes);
      expect((await login(driver.email, PASSWORD)).status).toBe(401);
      await admin.patch(`/users/${driver.user.id}`, { active: true });
      expect(await statusOfSession(driver)).toBe(401);
    },
  );

  test('is the only one left after its user changes their password, and ends at sign-out', async () => {
    const { t, driver } = await setUp();
    const other = await signIn(t.url, driver.email, PASSWORD);
    const newPassword = 'a brand new password';
    expect((await driver.send('POST', '/auth/password', { currentPassword: 'wrong', newPassword })).status).toBe(422);
    await driver.post('/auth/password', { currentPassword: PASSWORD, newPassword });
    expect([await statusOfSession(driver), await statusOfSession(other)]).toEqual([200, 401]);
    await driver.post('/auth/logout');
    expect(await statusOfSession(driver)).toBe(401);
  });
});

describe('signing in', () => {
  test('ignores the case of the email, and does not say which half was wrong', async () => {
    const { driver, login } = await setUp();
    expect((await login(` ${driver.email.toUpperCase()} `, PASSWORD)).status).toBe(200);
    expect((await login('nobody@example.com', PASSWORD)).body).toEqual((await login(driver.email, 'wrong')).body);
  });

  test('stops guessing at one account without locking out the others at that address', async () => {
    const { admin, driver, login } = await setUp();
    const guesses = await Promise.all(Array.from({ length: 12 }, (_, n) => login(admin.email, `guess ${n}`)));
    expect(guesses.filter((guess) => guess.status === 429)).toHaveLength(2);
    expect(Number((await login(admin.email, PASSWORD)).headers.get('retry-after'))).toBeGreaterThan(0);
    for (let n = 0; n < 12; n++) expect((await login(driver.email, PASSWORD)).status).toBe(200);
  });

  test('works again at once when an admin resets a locked-out password', async () => {
    const { admin, driver, login } = await setUp();
    await Promise.all(Array.from({ length: 10 }, (_, n) => login(driver.email, `guess ${n}`)));
    expect((await login(driver.email, PASSWORD)).status).toBe(429);
    await admin.patch(`/users/${driver.user.id}`, { password: PASSWORD });
    expect((await login(driver.email, PASSWORD)).status).toBe(200);
  });

  test('with a made-up passkey is refused', async () => {
    const { t, driver } = await setUp();
    await driver.post('/auth/passkeys/options');
    expect((await driver.send('POST', '/auth/passkeys', { response: { id: 'x' } })).body.error.code).toBe(
      'passkey_refused',
    );
    expect((await t.guest.send('POST', '/auth/passkey-login', { response: { id: 'x' } })).status).toBe(401);
  });
});

test('a passkey is listed and removed only by its owner', async () => {
  const { t, admin, driver } = await setUp();
  const passkey = { id: 'k'.repeat(1364), createdAt: t.clock.iso() };
  const row = { ...passkey, userId: driver.user.id, publicKey: '', counter: 0 };
  await t.services.db.insertInto('passkeys').values(row).execute();
  expect(await admin.get('/auth/passkeys')).toEqual({ passkeys: [] });
  expect((await admin.send('DELETE', `/auth/passkeys?id=${passkey.id}`)).status).toBe(404);
  expect(await driver.get('/auth/passkeys')).toEqual({ passkeys: [{ ...passkey, lastUsedAt: null }] });
  await driver.delete(`/auth/passkeys?id=${passkey.id}`);
  expect(await driver.get('/auth/passkeys')).toEqual({ passkeys: [] });
});

test('the association files name the phone builds', async () => {
  const fingerprint = Array(32).fill('AB').join(':');
  const env = {
    IOS_APP_ID: 'ABCDE12345.com.example.driver',
    ANDROID_PACKAGE: 'com.example.driver',
    ANDROID_CERT_SHA256: fingerprint,
  };
  const { guest } = await startServer({ env });
  expect(await guest.get('/.well-known/apple-app-site-association')).toEqual({
    webcredentials: { apps: [env.IOS_APP_ID] },
  });
  expect(await guest.get('/.well-known/assetlinks.json')).toMatchObject([
    { target: { package_name: env.ANDROID_PACKAGE, sha256_cert_fingerprints: [fingerprint] } },
  ]);
});

test('the last admin stays, and an email belongs to one user', async () => {
  const { admin, driver } = await setUp();
  for (const changes of [{ active: false }, { role: 'planner' }]) {
    expect((await admin.send('PATCH', `/users/${admin.user.id}`, changes)).body.error.code).toBe('last_admin');
  }
  const twin = { email: driver.email, password: PASSWORD, displayName: 'Twin', role: 'driver' };
  expect((await admin.send('POST', '/users', twin)).body.error.code).toBe('email_taken');
});

test('settings are checked on save, and SMS is refused', async () => {
  const { admin } = await setUp();
  const refusalOf = async (changes) => (await admin.send('PATCH', '/org', changes)).body.error.message;
  expect(await refusalOf({ customButton: { label: 'Go', urlTemplate: 'javascript:go({stopId})' } })).toMatch(
    'http or https',
  );
  expect(await refusalOf({ customButton: { label: 'Go', urlTemplate: 'https://example.com/' } })).toMatch('{stopId}');
  expect(await refusalOf({ timezone: 'Mars/Olympus' })).toMatch('time zone');
  expect(await refusalOf({ notificationChannel: 'sms' })).toMatch('SMS');
  await admin.patch('/org', { proofPolicy: { signature: true } });
  expect((await admin.patch('/org', { proofPolicy: { photo: true } })).proofPolicy).toEqual({
    signature: true,
    photo: true,
  });
});
