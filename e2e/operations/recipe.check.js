// The recipe of docs/server.md, from install.sh on, in a mount namespace with its own /etc, /opt and /var. The checkout
// takes the installed package's place. Nothing is downloaded, and systemd does not run: the check starts each unit's
// command itself. proxies.check.js runs Caddy, and install.check.js installs the package.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { writeTown } from '../../server/demo/town.js';
import { httpClient, signIn } from '../../server/testing/client.js';
import { dispatchedDay, morningZone, PASSWORD } from '../../server/testing/day.js';
import { driving, PNG } from '../../server/testing/driving.js';
import { createClock } from '../../server/testing/launch.js';
import { tempFolder } from '../../server/testing/operator.js';
import { documented, freePort, run } from './support.js';

const ROOT = path.resolve(import.meta.dirname, '../..');
const BACKUPS = '/var/backups/route-manager';
const NEW_SERVER = `
  cp -a /etc "$0/etc"
  cp "$2" "$0/node"
  mount --bind "$0/etc" /etc
  for folder in /opt /var /usr/local/bin; do mount -t tmpfs -o mode=755 new $folder; done
  mkdir -p /var/tmp /opt/route-manager/node_modules/{.bin,delivery-route-manager}
  mount --bind "$1" /opt/route-manager/node_modules/delivery-route-manager
  ln -s ../delivery-route-manager/server/cli/main.js /opt/route-manager/node_modules/.bin/route-manager
  install "$0/node" /usr/local/bin/
  install -m 644 "$0/town.osm.pbf" /var/tmp/map.osm.pbf
  printf '#!/bin/sh\\necho "$@" >>/var/tmp/systemctl.log\\n' | install /dev/stdin /usr/local/bin/systemctl
  echo && cat`;

async function newServer() {
  const folder = await tempFolder();
  await writeTown(path.join(folder, 'town.osm.pbf'));
  const holder = spawn('unshare', ['--mount', 'bash', '-ec', NEW_SERVER, folder, ROOT, process.execPath], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  onTestFinished(() => void holder.stdin.end());
  await once(holder.stdout, 'data');
  const options = { env: { PATH: '/usr/local/bin:/usr/sbin:/usr/bin:/sbin:/bin' } };
  // Commands start in root's home folder, which the server's user can't enter.
  const inside = (script) => ['--target', holder.pid, '--mount', 'bash', '-ec', `cd /root; ${script}`];
  const start = (script) => run('nsenter', inside(script), options);
  const shell = async (script, input) => {
    const running = start(script);
    running.child.stdin.end(input);
    return (await running).stdout;
  };
  return { start, shell };
}

const commandOf = (unit) => `exec $(sed -n 's/^ExecStart=//p' /etc/systemd/system/${unit}.service)`;

const asRoot = test.runIf(process.getuid() === 0 && spawnSync('unshare', ['--mount', 'true']).status === 0);

asRoot('the recipe gives a server with a map and an admin, whose nightly backups restore', async () => {
  const [{ start, shell }, port] = await Promise.all([newServer(), freePort()]);
  const recipe = (await documented('org create')).replace(/^\s*(apt-get|curl|npm) .*\n/gm, '');
  const printed = await shell(recipe.replace('Europe/Paris', morningZone(Date.now())), `${PASSWORD}\n`);
  expect(printed).toMatch(/Imported \d+ roads.*Created Quay Vans/s);
  expect(await shell('cat /var/tmp/systemctl.log')).toMatch('enable caddy route-manager route-manager-backup.timer');
  expect(await shell('cd /etc/systemd/system; systemd-analyze verify route-manager* caddy.service 2>&1')).toBe('');
  expect(await shell('caddy adapt --config /etc/caddy/Caddyfile')).toMatch('"host":["routes.example.com"]');
  expect(await shell('stat -c %a:%G /etc/route-manager.env; find /var/lib/route-manager ! -user route-manager')).toBe(
    '640:route-manager\n',
  );

  await shell(`printf 'PORT=${port}\\nBACKUPS_KEPT=2\\n' >>/etc/route-manager.env`);
  await shell(recipe.match(/\S+install\.sh.*/)[0]);
  const url = `http://localhost:${port}`;
  async function startService() {
    const service = start(commandOf('route-manager'));
    onTestFinished(() => void service.child.kill('SIGKILL'));
    await expect.poll(() => httpClient(url).get('/health')).toEqual({ ok: true });
    return () => (service.child.kill(), service);
  }
  const stopService = await startService();
  const clock = createClock();
  const admin = await signIn(url, 'admin@example.com', PASSWORD);
  const { driver, stops } = await dispatchedDay({ clock }, { admin });
  expect((await admin.get(`/stops/${stops[0].id}`)).trackingUrl).toMatch('https://routes.example.com/t/');
  const { proof } = (await driving(driver, clock).prove(stops[0], { kind: 'photo', file: PNG })).body;

  const night = () => shell(`sleep 1; ${commandOf('route-manager-backup')}`);
  await shell(`install -D /dev/null ${BACKUPS}/2020-01-01T000000Z/route-manager.sqlite.partial`);
  for (let n = 0; n < 3; n++) await night();
  const backups = await shell(`ls ${BACKUPS}`);
  expect(await shell(`stat -c %h ${BACKUPS}/*/proofs/${proof.fileKey}`)).toBe('2\n2\n');
  expect(backups).not.toMatch('2020');

  await stopService();
  await shell('rm -r /var/lib/route-manager/*');
  await expect(night()).rejects.toThrow('There is no database');
  expect(await shell(`ls ${BACKUPS}`)).toBe(backups);

  const BACKUP = `${BACKUPS}/${backups.trim().split('\n').at(-1)}`;
  await shell(`. /etc/route-manager.env; BACKUP=${BACKUP}; ${await documented('$DATA_DIR.old')}`);
  const stopRestored = await startService();
  expect(await admin.get(`/proofs/${proof.id}/file`)).toEqual(PNG);
  await stopRestored();
});
