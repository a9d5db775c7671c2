// What several of these checks need: the manual's own commands, a certificate, a port and a customer's link.
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { tempFolder } from '../../server/testing/operator.js';

export const run = promisify(execFile);

/** The code block in docs/server.md that holds `words`. */
export async function documented(words) {
  const manual = await fs.readFile(new URL('../../docs/server.md', import.meta.url), 'utf8');
  return [...manual.matchAll(/```\w+\n(.*?)```/gs)].find(([, code]) => code.includes(words))[1];
}

/** A self-signed certificate for localhost, as `{ certFile, keyFile, cert, key }`. */
export async function makeCertificate() {
  const folder = await tempFolder();
  const [certFile, keyFile] = ['cert.pem', 'key.pem'].map((name) => path.join(folder, name));
  const request =
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -addext subjectAltName=IP:127.0.0.1,IP:0.0.0.0';
  await run('openssl', [...request.split(' '), '-out', certFile, '-keyout', keyFile]);
  return { certFile, keyFile, cert: await fs.readFile(certFile), key: await fs.readFile(keyFile) };
}

export async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

export const tokenOf = async (admin, stop) => (await admin.get(`/stops/${stop.id}`)).trackingUrl.split('/').at(-1);
