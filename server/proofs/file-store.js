// Where proof files live: `put(key, bytes)` resolves once they are durable, and `get(key)` gives them back or null.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { SECOND } from '@route-manager/core/time';
import { AwsClient } from 'aws4fetch';

export const PROOFS_FOLDER = 'proofs';

const S3_TIMEOUT_MS = 10 * SECOND;

async function flushFolder(folder) {
  // Windows can't open a folder, and journals the rename by itself.
  if (process.platform === 'win32') return;
  const handle = await fs.open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

const folderStore = (root) => ({
  async put(key, bytes) {
    const file = path.join(root, key);
    const folder = path.dirname(file);
    const created = await fs.mkdir(folder, { recursive: true });
    const partial = `${file}.${randomUUID()}.partial`;
    try {
      await fs.writeFile(partial, bytes, { flush: true });
      await fs.rename(partial, file);
    } finally {
      await fs.rm(partial, { force: true });
    }
    const changed = created ? [folder, path.dirname(folder), root, path.dirname(root)] : [folder];
    await Promise.all(changed.map(flushFolder));
  },
  get: (key) =>
    fs.readFile(path.join(root, key)).catch((error) => (error.code === 'ENOENT' ? null : Promise.reject(error))),
});

function bucketStore({ s3Url, s3AccessKeyId, s3SecretAccessKey, s3Region }) {
  const keys = { accessKeyId: s3AccessKeyId, secretAccessKey: s3SecretAccessKey };
  const client = new AwsClient({ ...keys, region: s3Region, service: 's3', retries: 1 });
  async function call(method, key, body) {
    const response = await client.fetch(`${s3Url}/${key}`, {
      method,
      body,
      signal: AbortSignal.timeout(S3_TIMEOUT_MS),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.ok) return bytes;
    if (response.status === 404 && method === 'GET') return null;
    throw new Error(`The bucket answered ${method} with ${response.status}`);
  }
  return { put: (key, bytes) => call('PUT', key, bytes), get: (key) => call('GET', key) };
}

export const createFileStore = (config) =>
  config.s3Url ? bucketStore(config) : folderStore(path.join(config.dataDir, PROOFS_FOLDER));
