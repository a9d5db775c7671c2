// The proxies' files in deploy/, with only their addresses and certificates changed.
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import https from 'node:https';
import path from 'node:path';
import tls from 'node:tls';
import { expect, onTestFinished, test } from 'vitest';
import { driving, PNG, proofForm } from '../../server/testing/driving.js';
import { emptyInstallation, operatedDay, tempFolder } from '../../server/testing/operator.js';
import { freePort, makeCertificate, tokenOf } from './support.js';

const MB = 1024 * 1024;
const shipped = (name) => fs.readFile(new URL(`../../deploy/${name}`, import.meta.url), 'utf8');

// Each writes its configuration into `folder`, and gives its command and the file of the certificate to trust.
const PROXIES = {
  async nginx(folder, port, upstream) {
    const { certFile, keyFile } = await makeCertificate();
    const site = (await shipped('nginx.conf'))
      .replace('listen 443', `listen 127.0.0.1:${port}`)
      .replace('/etc/ssl/routes.pem', certFile)
      .replace('/etc/ssl/routes.key', keyFile)
      .replaceAll('localhost:3000', upstream);
    const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((name) => `${name}_temp_path ${name};`);
    const config = `daemon off; master_process off; pid nginx.pid; error_log stderr info; events {}
      http { access_log access.log; ${temporary.join(' ')} ${site} }`;
    await fs.writeFile(path.join(folder, 'nginx.conf'), config);
    return { command: ['nginx', '-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], certFile };
  },

  async Caddy(folder, port, upstream) {
    // Caddy signs its own certificate: it asks no outside authority, and leaves the system's trust store alone.
    const local = ['local_certs', 'skip_install_trust', 'default_bind 127.0.0.1', 'auto_https disable_redirects'];
    const config = (await shipped('Caddyfile'))
      .replace('admin off', ['admin off', ...local, `https_port ${port}`].join('\n'))
      .replace('localhost:3000', upstream)
      .replace('routes.example.com', '127.0.0.1');
    expect(config).toContain('skip_install_trust');
    await fs.writeFile(path.join(folder, 'Caddyfile'), config);
    const certFile = path.join(folder, '.local/share/caddy/pki/authorities/local/root.crt');
    return { command: ['caddy', 'run', '--config', 'Caddyfile'], certFile };
  },
};

async function startProxy(name, serverUrl) {
  const [folder, port] = await Promise.all([tempFolder(), freePort()]);
  const { command, certFile } = await PROXIES[name](folder, port, `127.0.0.1:${new URL(serverUrl).port}`);
  const child = spawn(command[0], command.slice(1), { cwd: folder, env: { PATH: process.env.PATH, HOME: folder } });
  const ended = once(child, 'exit');
  onTestFinished(() => (child.kill('SIGKILL'), ended));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));

  await expect.poll(() => fs.readFile(certFile, 'utf8')).toMatch('END CERTIFICATE');
  const address = { host: '127.0.0.1', port, ca: await fs.readFile(certFile), agent: false };
  const open = (url, options) => https.request({ ...address, path: url, ...options });
  const get = async (url, headers) => (await once(open(url, { headers }).end(), 'response'))[0];
  const status = async (url) => (await get(url, { referer: `https://127.0.0.1${url}` })).resume().statusCode;
  await expect.poll(() => status('/health')).toBe(200);
  const log = async () => output + (await fs.readFile(path.join(folder, 'access.log'), 'utf8').catch(() => ''));
  return { address, open, get, status, log };
}

test.each(Object.keys(PROXIES))('through %s, streams and uploads flow, and no log holds a link', async (name) => {
  const env = { ...(await emptyInstallation()), TRUST_PROXY: 'loopback' };
  const { server, admin, driver, clock, stops } = await operatedDay(env);
  const [proxy, token] = [await startProxy(name, server.url), await tokenOf(admin, stops[0])];

  const socket = tls.connect({ ...proxy.address, ALPNProtocols: ['h2', 'http/1.1'] });
  await once(socket, 'secureConnect');
  expect(socket.end().alpnProtocol).toBe('http/1.1');

  const stream = await proxy.get(`/track/${token}/stream`, { accept: 'text/event-stream', 'accept-encoding': 'gzip' });
  let heard = '';
  stream.on('data', (chunk) => (heard += chunk)).on('error', () => null);
  // Sooner than the stream's heartbeat, which would push a buffered event out.
  const soon = { timeout: 15_000 };
  await expect.poll(() => heard, soon).toMatch('"state":"scheduled"');

  const photo = { id: randomUUID(), stopId: stops[0].id, kind: 'photo', at: clock.iso() };
  const file = Buffer.concat([PNG], 25 * MB);
  const form = new Response(proofForm({ ...photo, file }));
  const headers = { authorization: `Bearer ${driver.token}`, 'content-type': form.headers.get('content-type') };
  const body = Buffer.from(await form.arrayBuffer());
  const upload = proxy.open('/proofs', { method: 'POST', headers: { ...headers, 'content-length': body.length } });
  upload.write(body.subarray(0, MB));
  await expect.poll(() => fs.readdir(path.join(env.DATA_DIR, 'proofs/incoming')), soon).toHaveLength(1);
  const [uploaded] = await once(upload.end(body.subarray(MB)), 'response');
  expect(uploaded.resume().statusCode).toBe(200);
  expect(file.equals(await admin.get(`/proofs/${photo.id}/file`))).toBe(true);

  await driving(driver, clock).complete(stops[0]);
  await expect.poll(() => heard, soon).toMatch('"state":"delivered"');

  await server.stop('SIGKILL');
  for (const url of [`/t/${token}`, `/t/${token}/`, `/track/${token}`, `/track/${token}/stream`, '/health']) {
    expect(await proxy.status(url)).toBe(502);
  }
  await expect.poll(proxy.log).toMatch(/connection refused/i);
  expect((await proxy.log()) + server.output).not.toContain(token);
});
