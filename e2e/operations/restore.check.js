// Backs up and restores with the very commands of docs/server.md.
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../../server/testing/client.js';
import { runCommand } from '../../server/testing/command.js';
import { createTestDatabase } from '../../server/testing/database.js';
import { driving, PNG } from '../../server/testing/driving.js';
import { operatedDay, serve, tempFolder } from '../../server/testing/operator.js';
import { signedInPhone } from '../sync/support/phone.js';
import { documented, freePort, run, tokenOf } from './support.js';

const follow = async (words, env) =>
  run('bash', ['-ec', await documented(words)], { env: { PATH: process.env.PATH, ...env } });

async function newDatabase() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return { DATA_DIR: await tempFolder(), DATABASE_URL: url };
}

const WAYS = {
  SQLite: {
    install: async () => ({ DATA_DIR: path.join(await tempFolder(), 'data') }),
    backUp: (env, BACKUP) => runCommand(['backup', BACKUP], { env }),
    restore: (env, BACKUP) => follow('$DATA_DIR.old', { ...env, BACKUP }).then(() => env),
  },
  PostgreSQL: {
    install: newDatabase,
    backUp: (env, BACKUP) => follow('pg_dump', { ...env, BACKUP }),
    async restore(_old, BACKUP) {
      const env = await newDatabase();
      await follow('pg_restore', { ...env, BACKUP });
      return env;
    },
  },
};

test.each(Object.keys(WAYS))(
  'on %s a restore brings back the day as it was, and a phone sends the rest again',
  async (name) => {
    const { install, backUp, restore } = WAYS[name];
    const [env, backup] = [await install(), await tempFolder()];
    const PORT = String(await freePort());
    const { server, admin, driver, clock, stops } = await operatedDay({ ...env, PORT });
    const phone = await signedInPhone({ url: server.url, clock }, driver);
    onTestFinished(phone.kill);
    const { proof } = (await driving(driver, clock).prove(stops[0], { kind: 'photo', file: PNG })).body;
    await driving(driver, clock).deliver(stops[0]);
    const token = await tokenOf(admin, stops[0]);
    await backUp(env, backup);
    await phone.actions.refresh();
    await phone.deliver(stops[1], phone.photo());
    await phone.settle();
    await phone.actions.refresh();
    await server.stop('SIGKILL');

    const { url } = await serve({ ...(await restore(env, backup)), PORT });
    const planner = httpClient(url, admin.token);
    const statuses = () => Promise.all(stops.map(async ({ id }) => (await planner.get(`/stops/${id}`)).status));
    expect(await statuses()).toEqual(['Completed', 'Pending', 'Pending']);
    expect(await planner.get(`/proofs/${proof.id}/file`)).toEqual(PNG);
    expect((await httpClient(url).get(`/track/${token}`)).state).toBe('delivered');

    await phone.launch();
    expect(await statuses()).toEqual(['Completed', 'Completed', 'Pending']);
    const { proofs } = await planner.get(`/stops/${stops[1].id}`);
    expect(await planner.get(`/proofs/${proofs[0].id}/file`)).toEqual(PNG);
    expect(phone.state('outbox')).toMatchObject({ pending: 0, refused: [] });
  },
);
