// Reads a proof's form. Its file goes to disk as it arrives, so a slow or stalled upload holds almost no memory.
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { LIMITS } from '@route-manager/core/limits';
import { HOUR } from '@route-manager/core/time';
import { megabytes, Refusal, refusal } from '../util/errors.js';
import { storeDown } from './refusals.js';

const FORM_BYTES = 64 * 1024;
export const FORM_LIMITS = { fileSize: LIMITS.proofFileBytes, files: 1, fields: 20, fieldSize: FORM_BYTES };

const tooLarge = () => refusal.tooLarge('The file', megabytes(LIMITS.proofFileBytes));

/** A form's file: its `path` on disk and its SHA-256 `hash`. */
export class Upload {
  constructor(folder) {
    this.path = path.join(folder, randomUUID());
  }

  /** After a failed write the rest is read and dropped, because a phone hears no reply until it has sent everything. */
  async receive(stream, log) {
    const hash = createHash('sha256');
    let failure;
    const fail = (error) => void (failure = error);
    const handle = await fs
      .mkdir(path.dirname(this.path), { recursive: true, mode: 0o700 })
      .then(() => fs.open(this.path, 'wx'))
      .catch(fail);
    try {
      for await (const chunk of stream) {
        hash.update(chunk);
        if (!failure) await handle.appendFile(chunk).catch(fail);
      }
    } finally {
      await handle?.close().catch(fail);
    }
    if (stream.truncated) throw tooLarge();
    if (failure) storeDown(log)(failure);
    this.hash = hash.digest('hex');
    return this;
  }
}

async function readForm(request, upload) {
  if (Number(request.headers['content-length']) > LIMITS.proofFileBytes + FORM_BYTES) throw tooLarge();
  const form = new Map();
  try {
    for await (const { fieldname, file, value } of request.parts()) {
      // Forms send each line break as two characters, which must not push a full note over its limit.
      form.set(fieldname, file ? await upload.receive(file, request.log) : String(value).replaceAll('\r\n', '\n'));
    }
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(400, 'bad_form', `The multipart form can't be read: ${error.message}.`);
  }
  return Object.fromEntries(form);
}

/** Gives `work(fields)`, where the file is an `Upload`. Whatever `work` leaves of it in `folder` is then deleted. */
export async function withForm(request, folder, work) {
  const upload = new Upload(folder);
  try {
    return await work(await readForm(request, upload));
  } finally {
    // A file that can't be deleted now is swept up later.
    await fs.unlink(upload.path).catch(() => null);
  }
}

/** Deletes what a crash left behind. No request lasts an hour, so these belong to no process that shares the folder. */
export async function sweepUploads(folder, now) {
  for (const name of await fs.readdir(folder).catch(() => [])) {
    const file = path.join(folder, name);
    await fs
      .stat(file)
      .then(({ mtimeMs }) => now - mtimeMs > HOUR && fs.unlink(file))
      .catch(() => null);
  }
}
