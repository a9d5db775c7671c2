// Where proof files live. An upload is first written to the store's `incoming` folder. `put(key, file)` takes it from
// there and resolves once it is durable, and `get(key)` gives `{ stream, size }`, or null.
import { openAsBlob } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { SECOND } from '@route-manager/core/time';
import { AwsClient } from 'aws4fetch';
import { PROOFS_FOLDER } from '../db/sqlite-folder.js';
import { flushFile, flushFolder } from '../util/disk.js';

const S3_TIMEOUT_MS = 10 * SECOND;

const folderStore = (root) => ({
  async put(key, upload) {
    const file = path.join(root, key);
    const folder = path.dirname(file);
    const created = await fs.mkdir(folder, { recursive: true });
    await flushFile(upload);
    await fs.rename(upload, file);
    const changed = created ? [folder, path.dirname(folder), root, path.dirname(root)] : [folder];
    await Promise.all(changed.map(flushFolder));
  },
  async get(key) {
    const file = path.join(root, key);
    const stats = await fs.stat(file).catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error)));
    return stats && { stream: (await fs.open(file)).createReadStream(), size: stats.size };
  },
});

function bucketStore({ s3Url, s3AccessKeyId, s3SecretAccessKey, s3Region }) {
  const keys = { accessKeyId: s3AccessKeyId, secretAccessKey: s3SecretAccessKey };
  const client = new AwsClient({ ...keys, region: s3Region, service: 's3', retries: 1 });

  // The time limit ends with the bucket's answer, since its body is read only as fast as the planner's link allows.
  async function call(method, key, body) {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), S3_TIMEOUT_MS);
    const response = await client
      .fetch(`${s3Url}/${key}`, { method, body, signal: limit.signal })
      .finally(() => clearTimeout(timer));
    if (response.ok && method === 'GET') {
      return { stream: Readable.fromWeb(response.body), size: response.headers.get('content-length') };
    }
    await response.body?.cancel();
    if (response.ok || (response.status === 404 && method === 'GET')) return null;
    throw new Error(`The bucket answered ${method} with ${response.status}`);
  }

  return {
    put: async (key, upload) => call('PUT', key, await openAsBlob(upload)),
    get: (key) => call('GET', key),
  };
}

export function createFileStore(config) {
  const root = path.join(config.dataDir, PROOFS_FOLDER);
  // On the proofs' own disk, so that storing an upload there is a rename.
  return { incoming: path.join(root, 'incoming'), ...(config.s3Url ? bucketStore(config) : folderStore(root)) };
}
