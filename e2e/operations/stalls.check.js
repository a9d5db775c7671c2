import { once } from 'node:events';
import fs from 'node:fs/promises';
import net from 'node:net';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { driving, PNG } from '../../server/testing/driving.js';
import { emptyInstallation, operatedDay } from '../../server/testing/operator.js';
import { openStream } from '../../server/tracking/testing/stream.js';
import { tokenOf } from './support.js';

const MB = 1024 * 1024;
const FILE = Buffer.concat([PNG], 24 * MB);
const FILE_PART = '--b\r\nContent-Disposition: form-data; name="file"; filename="proof"\r\n\r\n';

const peakMemory = async (pid) => 1024 * (await fs.readFile(`/proc/${pid}/status`, 'utf8')).match(/VmHWM:\s+(\d+)/)[1];

async function openFiles(pid, folder) {
  const links = (await fs.readdir(`/proc/${pid}/fd`)).map((fd) => fs.readlink(`/proc/${pid}/fd/${fd}`).catch(() => ''));
  return (await Promise.all(links)).filter((file) => file.startsWith(folder)).length;
}

test('40 stalled uploads and 40 stalled downloads of 24 MB take little memory, and are ended', async () => {
  const env = await emptyInstallation();
  const proofs = path.join(env.DATA_DIR, 'proofs');
  const { server, admin, driver, clock, stops } = await operatedDay(env);
  const drive = driving(driver, clock);
  const { proof } = (await drive.prove(stops[0], { kind: 'photo', file: FILE })).body;
  const page = await openStream(`${server.url}/track/${await tokenOf(admin, stops[0])}/stream`);
  onTestFinished(page.close);
  const before = await peakMemory(server.pid);

  function begin(call, ...headers) {
    const socket = net.connect(new URL(server.url).port, '127.0.0.1').on('error', () => null);
    onTestFinished(() => void socket.destroy());
    socket.write(
      [`${call} HTTP/1.1`, 'Host: x', `Authorization: Bearer ${driver.token}`, ...headers, '\r\n'].join('\r\n'),
    );
    return socket;
  }
  const ends = [];
  for (let n = 0; n < 40; n++) {
    begin(`GET /proofs/${proof.id}/file`);
    const upload = begin('POST /proofs', 'Content-Type: multipart/form-data; boundary=b', `Content-Length: ${25 * MB}`);
    ends.push(once(upload.resume(), 'close'));
    upload.write(FILE_PART);
    await new Promise((resolve) => upload.write(FILE, resolve));
  }
  await Promise.all(ends);

  expect((await peakMemory(server.pid)) - before).toBeLessThan(150 * MB);
  await expect.poll(() => openFiles(server.pid, proofs)).toBe(0);
  await expect.poll(() => fs.readdir(path.join(proofs, 'incoming'))).toEqual([]);
  await drive.complete(stops[0]);
  expect((await page.until(({ state }) => state === 'delivered')).state).toBe('delivered');
  expect(server.output).not.toContain('"level":50');
});
