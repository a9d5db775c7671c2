// A real, small disk: a tmpfs that is mounted where only the test's own processes see it, which needs no root.
import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { DATABASE_FILE } from '../../server/db/sqlite-folder.js';
import { writeTown } from '../../server/demo/town.js';
import { httpClient } from '../../server/testing/client.js';
import { runCommand, startCommand } from '../../server/testing/command.js';
import { driving, PNG } from '../../server/testing/driving.js';
import { operatedDay, serve, tempFolder } from '../../server/testing/operator.js';
import { freePort, run, tokenOf } from './support.js';

// Containers often forbid user namespaces.
const onSmallDisk = test.runIf(spawnSync('unshare', ['-rm', 'mount', '-t', 'tmpfs', 'small', '/mnt']).status === 0);

async function smallDisk(size = '24m') {
  const folder = await tempFolder();
  const holder = spawn('unshare', [
    '-rm',
    'sh',
    '-c',
    `mount -t tmpfs -o size=${size} small "$0" && echo && cat`,
    folder,
  ]);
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

const DAY_TABLES = 'orders plans routes stops stopDrivers stopEvents proofs trackingTokens notifications'.split(' ');

/** A released database, with its days repeated in each of many earlier weeks. */
async function longHistory(release, weeks) {
  const file = path.join(await tempFolder(), DATABASE_FILE);
  const database = new Database(file).unsafeMode(true);
  database.pragma('foreign_keys = OFF');
  database.exec(await fs.readFile(new URL(`../../server/db/fixtures/mid-day-${release}.sql`, import.meta.url), 'utf8'));
  function copyOf({ name }) {
    if (/^(id|token\w*|(stop|route|order|plan)Id)$/.test(name)) return `"${name}" || '-' || week`;
    return name === 'date' ? "date(date, (-7 * week) || ' days')" : `"${name}"`;
  }
  const earlier = `with recursive earlier(week) as (select 1 union all select week + 1 from earlier limit ${weeks})`;
  for (const table of DAY_TABLES) {
    const columns = database.pragma(`table_info(${table})`).map(copyOf);
    database.exec(`${earlier} insert into ${table} select ${columns} from earlier, ${table}`);
  }
  database.pragma('journal_mode = WAL');
  database.close();
  return { file, size: (await fs.stat(file)).size };
}

// The spare disk that docs/server.md asks for, as a share of the database's size.
for (const [release, spare] of Object.entries({ '0.1.0': 1.5, '0.2.0': 0.5 })) {
  onSmallDisk(
    `an upgrade from ${release} fits in the documented spare disk, and changes nothing without it`,
    async () => {
      const { file, size } = await longHistory(release, 1000);
      const { env, through, shell } = await smallDisk((1 + spare) * size);
      await shell(
        `mkdir "$0/data" && cp ${file} "$0/data" && head -c ${Math.round((spare - 0.05) * size)} /dev/zero >"$0/filler"`,
      );
      expect(await runCommand(['serve'], { env, through })).toEqual({
        code: 1,
        output: expect.stringContaining('the disk is full'),
      });
      await shell(`cmp ${file} "$0/data/${DATABASE_FILE}" && rm "$0/filler"`);

      const server = await serve(env, through);
      expect(await httpClient(server.url).get('/health')).toEqual({ ok: true });
    },
  );
}
