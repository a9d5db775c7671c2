import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { PROOFS_FOLDER } from '../db/sqlite-folder.js';
import { httpClient, signIn } from '../testing/client.js';
import { runCommand } from '../testing/command.js';
import { PASSWORD } from '../testing/day.js';
import { driving, PNG } from '../testing/driving.js';
import { ADMIN_EMAIL, emptyInstallation, operatedDay, serve, tempFolder } from '../testing/operator.js';
import { startSmtp } from '../testing/smtp.js';

test('--help explains each command, and a wrong setting is named without its value', async () => {
  const { output } = await runCommand(['--help']);
  for (const command of ['demo', 'serve', 'org', 'user', 'map', 'backup'])
    expect(output).toMatch(new RegExp(`^  ${command}\\b.*\\w`, 'm'));

  const wrong = await runCommand(['serve'], {
    env: { PORT: 'eighty', SMTP_URL: 'secret@mail', S3_URL: 'http://localhost/b' },
  });
  expect(wrong.code).toBe(1);
  expect(wrong.output).toMatch(
    /PORT should be a port number.*SMTP_URL should be an smtp.*S3_URL needs S3_ACCESS_KEY_ID/s,
  );
  expect(wrong.output).not.toMatch('secret@');
});

test('kill -9 loses nothing that the server acknowledged', async () => {
  const env = await emptyInstallation();
  const { server, admin, driver, stops, clock } = await operatedDay(env);
  const drive = driving(driver, clock);
  const acknowledged = [];
  const work = async (stop) => {
    for (;;) {
      const [scan, photo] = [randomUUID(), randomUUID()];
      if ((await drive.scan(stop, 'X', { id: scan })).status === 200) acknowledged.push(scan);
      const file = Buffer.concat([PNG, Buffer.from(photo)]);
      if ((await drive.prove(stop, { id: photo, kind: 'photo', file })).status === 200) acknowledged.push(photo);
      if (acknowledged.length >= 40) server.stop('SIGKILL');
    }
  };
  await Promise.allSettled(stops.map(work));

  const planner = httpClient((await serve(env)).url, admin.token);
  const details = await Promise.all(stops.map((stop) => planner.get(`/stops/${stop.id}`)));
  expect(acknowledged.length).toBeGreaterThanOrEqual(40);
  expect(details.flatMap(({ scans, proofs }) => [...scans, ...proofs].map(({ id }) => id))).toEqual(
    expect.arrayContaining(acknowledged),
  );
  for (const { id } of details.flatMap(({ proofs }) => proofs))
    expect(String(await planner.get(`/proofs/${id}/file`))).toContain(id);
});

test('backups taken while the server runs share their proof files, each restores alone, and a missing file is named', async () => {
  const env = { DATA_DIR: await tempFolder() };
  const { admin, driver, stops, clock } = await operatedDay(env);
  const drive = driving(driver, clock);
  const photos = ['kept', 'lost', 'damaged', 'new'].map((name) => Buffer.concat([PNG, Buffer.from(name)]));
  const prove = async (file) => (await drive.prove(stops[0], { kind: 'photo', file })).body.proof;
  const [kept, lost, damaged] = await Promise.all(photos.slice(0, 3).map(prove));
  const fileIn = (folder, { fileKey }) => path.join(folder, PROOFS_FOLDER, fileKey);
  const backUp = (...args) => runCommand(['backup', ...args], { env });
  const [older, newer, spare] = await Promise.all([tempFolder(), tempFolder(), tempFolder()]);

  const [first] = await Promise.all([backUp(older), drive.deliver(stops[1])]);
  expect(first.code).toBe(0);
  const proofs = [kept, lost, damaged, await prove(photos[3])];
  await drive.deliver(stops[0]);
  await fs.rm(fileIn(env.DATA_DIR, lost));
  await fs.truncate(fileIn(older, damaged), 10);
  const replies = await Promise.all([
    backUp(newer, '--since', older),
    backUp(older),
    backUp(spare, '--since', spare),
    runCommand(['serve'], { env: { ...env, PORT: '0' } }),
  ]);
  const causes = [
    `^1 proof file is missing.*\n.*${lost.fileKey}`,
    'is not empty',
    'needs a whole backup',
    'already running',
  ];
  expect(replies).toEqual(causes.map((cause) => ({ code: 1, output: expect.stringMatching(cause) })));
  expect(await Promise.all(proofs.map(async (proof) => (await fs.stat(fileIn(newer, proof))).nlink))).toEqual([
    2, 2, 1, 1,
  ]);

  await fs.rm(older, { recursive: true });
  const planner = httpClient((await serve({ DATA_DIR: newer })).url, admin.token);
  expect((await planner.get(`/stops/${stops[0].id}`)).status).toBe('Completed');
  expect(await Promise.all(proofs.map(({ id }) => planner.get(`/proofs/${id}/file`)))).toEqual(photos);
});

test('serve warns of what is not set, and of nothing else', async () => {
  const smtp = await startSmtp();
  onTestFinished(smtp.close);
  const start = async (env) => serve({ ...(await emptyInstallation()), ...env });
  const [bare, set] = await Promise.all([start(), start({ SMTP_URL: smtp.url, PUBLIC_URL: 'https://example.com' })]);
  expect(bare.output).toMatch(/no org yet.*PUBLIC_URL is not set.*SMTP_URL is not set/s);
  expect(set.output).toMatch(/example.com\/console\/.*no org yet/s);
  expect(set.output).not.toMatch('is not set');
});

test('a locked-out admin resets their password, and a shutdown finishes the request in flight', async () => {
  const env = await emptyInstallation();
  const { server, admin, driver, stops, clock } = await operatedDay(env, { stops: 1 });
  await runCommand(['user', 'reset-password', '--email', ADMIN_EMAIL], { env, input: `new ${PASSWORD}` });
  expect((await admin.send('GET', '/org')).status).toBe(401);
  expect((await signIn(server.url, ADMIN_EMAIL, `new ${PASSWORD}`)).user.role).toBe('admin');

  const headers = {
    authorization: `Bearer ${driver.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const request = http.request(`${server.url}/stops/${stops[0].id}/events`, { method: 'POST', headers });
  await once(request, 'continue');
  const stopped = server.stop();
  await vi.waitUntil(
    () =>
      driver.get('/health').then(
        () => false,
        () => true,
      ),
    { timeout: 20_000 },
  );
  request.end(JSON.stringify({ id: randomUUID(), type: 'checkin', at: clock.iso() }));
  const [response] = await once(request, 'response');
  expect([response.resume().statusCode, await stopped]).toEqual([200, 0]);
});
