// Installs the package outside the checkout, as an operator would, and runs it there.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { tempFolder } from '../../server/testing/operator.js';

const ROOT = path.resolve(import.meta.dirname, '../..');
const npm = async (cwd, ...args) => (await promisify(execFile)('npm', args, { cwd, maxBuffer: 1e8 })).stdout;

const SOURCES = {
  'npm pack': async (folder) =>
    path.join(folder, (await npm(ROOT, 'pack', '--silent', '--pack-destination', folder)).trim()),
  'a git URL': async () => `git+${pathToFileURL(ROOT)}`,
};

async function startInstalled(folder, command) {
  const child = spawn(path.join(folder, 'node_modules/.bin/route-manager'), [command], {
    cwd: folder,
    env: { PATH: process.env.PATH, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'exit');
  onTestFinished(() => (child.kill(), ended));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output).toMatch('/console/');
  return output.match(/http:\/\/localhost:\d+/)[0];
}

test.each(Object.keys(SOURCES))(
  'installed from %s, demo and serve work with their pages',
  { timeout: 1_200_000 },
  async (source) => {
    const folder = await tempFolder();
    await npm(folder, 'install', '--prefix', folder, await SOURCES[source](folder));
    const deploy = path.join(folder, 'node_modules/delivery-route-manager/deploy');
    expect(await fs.readdir(deploy)).toEqual(await fs.readdir(path.join(ROOT, 'deploy')));

    for (const command of ['demo', 'serve']) {
      const url = await startInstalled(folder, command);
      for (const page of ['/console/', '/driver/', '/t/any']) {
        const [, script] = (await (await fetch(url + page)).text()).match(/<script[^>]* src="([^"]+)"/);
        expect((await fetch(new URL(script, url + page))).headers.get('content-type'), `${command} ${page}`).toMatch(
          'javascript',
        );
      }
    }
  },
);
