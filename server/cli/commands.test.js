import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { PROOFS_FOLDER } from '../db/sqlite-folder.js';
import { httpClient, signIn } from '../testing/client.js';
import { runCommand } from '../testing/command.js';
import { PASSWORD } from '../testing/day.js';
import { driving, PNG } from '../testing/driving.js';
import { ADMIN_EMAIL, emptyInstallation, operatedDay, serve, tempFolder } from '../testing/operator.js';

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

test('a backup taken while the server runs restores its deliveries, proof and sessions, and names a missing file', async () => {
  const env = { DATA_DIR: await tempFolder() };
  const { admin, driver, stops, clock } = await operatedDay(env);
  const drive = driving(driver, clock);
  const { proof } = (await drive.prove(stops[0], { kind: 'photo', file: PNG })).body;
  await drive.deliver(stops[0]);

  const copy = await tempFolder();
  const [backup] = await Promise.all([runCommand(['backup', copy], { env }), drive.deliver(stops[1])]);
  expect(backup.code).toBe(0);
  expect((await runCommand(['backup', copy], { env })).output).toMatch('is not empty');

  const planner = httpClient((await serve({ DATA_DIR: copy })).url, admin.token);
  expect((await planner.get(`/stops/${stops[0].id}`)).status).toBe('Completed');
  expect(await planner.get(`/proofs/${proof.id}/file`)).toEqual(PNG);

  await fs.rm(path.join(env.DATA_DIR, PROOFS_FOLDER, proof.fileKey));
  const [lacking, second] = await Promise.all([
    runCommand(['backup', await tempFolder()], { env }),
    runCommand(['serve'], { env: { ...env, PORT: '0' } }),
  ]);
  expect(lacking).toEqual({ code: 1, output: expect.stringMatching(`^1 proof file is missing.*\n.*${proof.fileKey}`) });
  expect(second).toEqual({ code: 1, output: expect.stringContaining(`already running on ${env.DATA_DIR}`) });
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
