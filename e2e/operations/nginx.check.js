// The nginx block of docs/server.md, with only its ports and certificate changed.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { driving } from '../../server/testing/driving.js';
import { emptyInstallation, operatedDay, tempFolder } from '../../server/testing/operator.js';
import { documented, freePort, makeCertificate, tokenOf } from './support.js';

async function startNginx(serverUrl) {
  const [folder, port, { certFile, keyFile, cert }] = await Promise.all([tempFolder(), freePort(), makeCertificate()]);
  const site = (await documented('proxy_pass'))
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('/etc/ssl/routes.pem', certFile)
    .replace('/etc/ssl/routes.key', keyFile)
    .replaceAll('localhost:3000', `127.0.0.1:${new URL(serverUrl).port}`);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((name) => `${name}_temp_path ${name};`);
  const config = `daemon off; master_process off; pid nginx.pid; error_log all.log info; events {}
    http { access_log all.log; ${temporary.join(' ')} ${site} }`;
  await fs.writeFile(path.join(folder, 'nginx.conf'), config);
  const nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'all.log'], { stdio: 'inherit' });
  const ended = once(nginx, 'exit');
  onTestFinished(() => (nginx.kill(), ended));

  const get = async (url, headers) =>
    (await once(https.get(`https://127.0.0.1:${port}${url}`, { ca: cert, headers, agent: false }), 'response'))[0];
  const status = async (url) => (await get(url)).resume().statusCode;
  await expect.poll(() => status('/health')).toBe(200);
  return { get, status, log: () => fs.readFile(path.join(folder, 'all.log'), 'utf8') };
}

test("a customer's stream is live through nginx, and their link is in no log when the server stops", async () => {
  const env = { ...(await emptyInstallation()), TRUST_PROXY: 'true' };
  const { server, admin, driver, clock, stops } = await operatedDay(env);
  const [nginx, token] = [await startNginx(server.url), await tokenOf(admin, stops[0])];

  const stream = await nginx.get(`/track/${token}/stream`, { accept: 'text/event-stream', 'accept-encoding': 'gzip' });
  let heard = '';
  stream.on('data', (chunk) => (heard += chunk)).on('error', () => null);
  // Sooner than the stream's heartbeat, which would push a buffered event out.
  const soon = { timeout: 15_000 };
  await expect.poll(() => heard, soon).toMatch('"state":"scheduled"');
  await driving(driver, clock).complete(stops[0]);
  await expect.poll(() => heard, soon).toMatch('"state":"delivered"');

  await server.stop('SIGKILL');
  for (const url of [`/t/${token}`, `/t/${token}/`, `/track/${token}`, `/track/${token}/stream`, '/health']) {
    expect(await nginx.status(url)).toBe(502);
  }
  expect(await nginx.log()).toContain('GET /health');
  expect((await nginx.log()) + server.output).not.toContain(token);
});
