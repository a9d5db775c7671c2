// The worker threads that read files. They start when first needed and end when idle.
import { MessageChannel } from 'node:worker_threads';
import { MINUTE } from '@route-manager/core/time';
import { Refusal } from '../util/errors.js';
import { tooBigToRead } from './refusals.js';

// One stray cell in a sheet's far corner makes a table of billions.
const resourceLimits = { maxOldGenerationSizeMb: 768 };

async function openPool() {
  const { Piscina } = await import('piscina');
  const filename = new URL('./worker.js', import.meta.url).href;
  return new Piscina({ filename, minThreads: 0, maxThreads: 2, idleTimeout: 5 * MINUTE, resourceLimits });
}

export function createReader() {
  let opening;
  return {
    async read(bytes, options, onProgress) {
      const pool = await (opening ??= openPool());
      const { port1, port2: port } = new MessageChannel();
      port1.on('message', onProgress);
      try {
        const { refused, ...file } = await pool.run({ bytes, options, port }, { transferList: [port] });
        if (refused) throw new Refusal(...refused);
        return file;
      } catch (error) {
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooBigToRead() : error;
      } finally {
        port1.close();
      }
    },
    close: async () => (await opening)?.destroy(),
  };
}
