// A real, small disk: a tmpfs that is mounted where only the test's own processes see it, which needs no root.
import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished, test } from 'vitest';
import { writeTown } from '../../server/demo/town.js';
import { httpClient } from '../../server/testing/client.js';
import { runCommand, startCommand } from '../../server/testing/command.js';
import { driving, PNG } from '../../server/testing/driving.js';
import { operatedDay, tempFolder } from '../../server/testing/operator.js';
import { freePort, run, tokenOf } from './support.js';

// Containers often forbid user namespaces.
const onSmallDisk = test.runIf(spawnSync('unshare', ['-rm', 'mount', '-t', 'tmpfs', 'small', '/mnt']).status === 0);

async function smallDisk() {
  const folder = await tempFolder();
  const holder = spawn('unshare', ['-rm', 'sh', '-c', 'mount -t tmpfs -o size=24m small "$0" && echo && cat', folder]);
  onTestFinished(() => void holder.stdin.end());
  await once(holder.stdout, 'data');
  const through = ['nsenter', '--target', String(holder.pid), '--user', '--mount', '--preserve-credentials'];
  const shell = (script) => run(through[0], [...through.slice(1), 'sh', '-c', script, folder]);
  const fill = () => shell('cat /dev/zero >>"$0/filler"').catch(() => null);
  return { folder, through, shell, fill, env: { DATA_DIR: `${folder}/data`, PORT: '0' } };
}

const FULL = { status: 503, body: { error: { message: expect.stringContaining('the disk is full') } } };

onSmallDisk("on a full disk saves are refused with the cause, customers' pages open, and all recovers", async () => {
  const { env, through, folder, shell, fill } = await smallDisk();
  const { server, admin, driver, clock, stops } = await operatedDay(env, { through });
  const [guest, drive] = [httpClient(server.url), driving(driver, clock)];
  const token = await tokenOf(admin, stops[2]);
  await drive.checkIn(stops[0]);
  await fill();

  // SQLite goes on for a while in space that its log already has.
  const scans = [];
  for (let refused = false; !refused;) {
    const id = randomUUID();
    const reply = await drive.scan(stops[0], 'X', { id });
    refused = reply.status !== 200;
    if (refused) expect(reply).toMatchObject(FULL);
    else scans.push(id);
  }
  const photo = { id: randomUUID(), kind: 'photo', file: Buffer.concat([PNG], 5_000_000) };
  expect(await drive.prove(stops[0], photo)).toMatchObject(FULL);
  expect(await guest.send('GET', '/health')).toMatchObject(FULL);
  expect((await guest.send('GET', `/track/${token}`)).status).toBe(200);
  const elsewhere = await tempFolder();
  await runCommand(['backup', elsewhere], { env, through });
  const linking = await runCommand(['backup', `${folder}/copy`, '--since', elsewhere], { env, through });
  expect(linking.output).toMatch('must be on the same disk');
  expect(await runCommand(['backup', `${folder}/copy`], { env, through })).toEqual({
    code: 1,
    output: expect.stringMatching(/cut short.*the disk is full/),
  });

  await shell('rm "$0/filler"');
  expect((await guest.send('GET', '/health')).status).toBe(200);
  expect((await drive.prove(stops[0], photo)).status).toBe(200);
  expect((await drive.complete(stops[0])).status).toBe(200);
  expect((await admin.get(`/stops/${stops[0].id}`)).scans.map(({ id }) => id).sort()).toEqual(scans.sort());
  expect((await runCommand(['serve'], { env: { ...env, DATA_DIR: `${folder}/copy` }, through })).output).toMatch(
    'was cut short',
  );
});

onSmallDisk('a server outlives a log that it can no longer write', async () => {
  const { env, through, folder, shell, fill } = await smallDisk();
  const port = await freePort();
  const logging = [...through, 'sh', '-c', 'exec "$@" >>"$0/log" 2>&1', folder];
  const { child, ended } = startCommand(['serve'], { ...env, HOST: '127.0.0.1', PORT: port }, logging);
  onTestFinished(() => (child.kill('SIGKILL'), ended));
  const health = async () => (await httpClient(`http://127.0.0.1:${port}`).send('GET', '/health')).status;
  await expect.poll(health).toBe(200);
  await fill();
  for (let n = 0; n < 50; n++) expect(await health()).toBe(503);
  await shell('rm "$0/filler"');
  expect(await health()).toBe(200);
});

onSmallDisk('a read-only data folder is named, with the cause', async () => {
  const { env, through, shell } = await smallDisk();
  await (await operatedDay(env, { through, stops: 1 })).server.stop();
  await shell('mount -o remount,ro,bind "$0"');
  expect(await runCommand(['serve'], { env, through })).toEqual({
    code: 1,
    output: `Can't write to ${env.DATA_DIR}: the storage is read-only (EROFS).\n`,
  });
});

onSmallDisk('a map import that runs out of room says so, at whatever step, and leaves nothing behind', async () => {
  const { env, through, shell, fill } = await smallDisk();
  const file = `${await tempFolder()}/town.osm.pbf`;
  await writeTown(file);
  await fill();
  let refusals = 0;
  for (; ; refusals++) {
    await shell('truncate -s -700K "$0/filler"');
    const { code, output } = await runCommand(['map', 'import', file], { env, through });
    if (code === 0) break;
    expect(output).toContain(`Can't write to ${env.DATA_DIR}/map: the disk is full`);
    await shell('test -z "$(ls -A "$0/data/map")"');
  }
  expect(refusals).toBeGreaterThan(1);
});
