import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { LIMITS } from '@route-manager/core/limits';
import { HOUR } from '@route-manager/core/time';
import { expect, test } from 'vitest';
import { PROOFS_FOLDER } from '../db/sqlite-folder.js';
import { PNG } from '../testing/driving.js';
import { startDay } from '../testing/server.js';

const svg = (inside) => Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9">${inside}</svg>`);

test('a file comes back as it was uploaded, never as a page, and a repeat changes nothing', async () => {
  const { admin, drive, stops, detail } = await startDay();
  const id = randomUUID();
  const file = svg('<path d="M1 1L8 8" stroke="#222" stroke-width="2"/>');
  await drive.prove(stops[0], { id, kind: 'signature', signerName: 'Edda', file });
  expect((await drive.prove(stops[0], { id, kind: 'signature', signerName: 'Other', file: PNG })).status).toBe(200);
  expect((await detail(stops[0])).proofs).toMatchObject([{ id, signerName: 'Edda' }]);

  const { body, headers } = await admin.send('GET', `/proofs/${id}/file`);
  expect(body).toEqual(file);
  expect(headers.get('content-disposition')).toBe('attachment');
  expect(headers.get('content-security-policy')).toMatch('sandbox');
});

test.each([
  ['photo', Buffer.from('<html><script>alert(1)</script></html>')],
  ['photo', Buffer.alloc(0)],
  ['voice', PNG],
  ['signature', svg('<script>alert(1)</script>')],
  ['signature', svg('<path onclick="alert(1)" d="M1 1"/>')],
])('a %s that is something else is refused (case %#)', async (kind, file) => {
  const { drive, stops } = await startDay({ stops: 1 });
  expect((await drive.prove(stops[0], { kind, signerName: 'Edda', file })).body.error.code).toBe('wrong_file_type');
});

test('a note of 1,000 characters is kept whole, line breaks included', async () => {
  const { drive, stops } = await startDay({ stops: 1 });
  const text = `${'é\n'.repeat(499)}ok`;
  expect((await drive.prove(stops[0], { kind: 'note', text })).body.proof.text).toBe(text);
  expect((await drive.prove(stops[0], { kind: 'note', text: `${text}!` })).status).toBe(422);
});

test.each([1, 5_000_000])('a file %i bytes over the limit is 413', async (excess) => {
  const { drive, stops } = await startDay({ stops: 1 });
  const { status, body } = await drive.prove(stops[0], {
    kind: 'photo',
    file: Buffer.concat([PNG], LIMITS.proofFileBytes + excess),
  });
  expect([status, body.error.message]).toEqual([413, 'The file is over the limit of 25 MB.']);
});

test('while the file store is down a photo is told to retry and events go on', async () => {
  const { t, drive, stops, detail } = await startDay({ stops: 1 }, { env: { LOG_LEVEL: 'silent' } });
  const inTheWay = path.join(t.dataDir, PROOFS_FOLDER);
  await fs.writeFile(inTheWay, '');
  const photo = { id: randomUUID(), kind: 'photo', file: PNG };
  expect((await drive.prove(stops[0], photo)).status).toBe(503);
  await drive.complete(stops[0], { proofIds: [photo.id] });
  expect(await detail(stops[0])).toMatchObject({ status: 'Completed', proofs: [], proofUploading: 1 });

  await fs.rm(inTheWay);
  await drive.prove(stops[0], photo);
  expect((await detail(stops[0])).proofUploading).toBe(0);
});

test('an upload goes to disk as it arrives, and nothing is left of one that is dropped, refused or crashed on', async () => {
  const { t, driver, drive, stops } = await startDay({ stops: 1 });
  const { incoming } = t.services.files;
  const sizes = async () => {
    const names = await fs.readdir(incoming);
    return Promise.all(names.map(async (name) => (await fs.stat(path.join(incoming, name))).size));
  };
  const headers = { authorization: `Bearer ${driver.token}`, 'content-type': 'multipart/form-data; boundary=b' };
  const upload = http.request(`${t.url}/proofs`, { method: 'POST', headers }).on('error', () => null);
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="proof"\r\n\r\n');
  upload.write(Buffer.alloc(1_000_000));
  await expect.poll(sizes, { timeout: 20_000 }).toEqual([1_000_000]);
  upload.destroy();
  await expect.poll(sizes, { timeout: 20_000 }).toEqual([]);

  expect((await drive.prove(stops[0], { kind: 'voice', file: PNG })).status).toBe(415);
  expect(await sizes()).toEqual([]);

  const leftOver = path.join(incoming, 'left-over');
  await fs.writeFile(leftOver, PNG);
  await fs.utimes(leftOver, 0, new Date(t.clock.now() - 2 * HOUR));
  await t.restart();
  expect(await sizes()).toEqual([]);
});
