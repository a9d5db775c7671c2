// What the import's tests share. One server serves a whole file of them, since its worker is slow to start.
import fs from 'node:fs';
import { afterAll, beforeAll } from 'vitest';
import { createTestOrg } from '../../testing/day.js';
import { launchServer } from '../../testing/launch.js';
import { MORNING } from '../../testing/server.js';
import { readFile } from '../read-file.js';

export const DATE = '2027-03-18';
const TIMEZONE = 'Europe/Monaco';

export const fixture = (name, type = 'csv') => fs.readFileSync(new URL(`../fixtures/${name}.${type}`, import.meta.url));

/** Reads a file's text or bytes as the worker does. */
export const read = (file, options) =>
  readFile(Buffer.from(file), { chosenDate: DATE, timezone: TIMEZONE, ...options });

/** Gives a function that makes an empty org in Monaco, with `send` for a whole reply and `upload` for its body. */
export function useImportServer() {
  let t;
  beforeAll(async () => (t = await launchServer({ at: MORNING })));
  afterAll(() => t.close());
  return async function newOrg() {
    const { admin } = await createTestOrg(t, { timezone: TIMEZONE });
    const send = (file, query, type = 'text/csv') =>
      admin.send('POST', `/orders/import?${new URLSearchParams({ date: DATE, ...query })}`, file, {
        'content-type': type,
      });
    return {
      t,
      admin,
      send,
      upload: async (file, query) => (await send(file, query)).body,
      orders: async (date = DATE) => (await admin.get(`/orders?date=${date}`)).orders,
    };
  };
}
