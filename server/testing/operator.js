// An org made by the command line, on a server in its own process, for one Vitest test.
import { onTestFinished } from 'vitest';
import { signIn } from './client.js';
import { runCommand, spawnServer } from './command.js';
import { createTestDatabase } from './database.js';
import { dispatchedDay, morningZone, PASSWORD } from './day.js';
import { createClock, makeTempFolder, removeFolder } from './launch.js';

export const ADMIN_EMAIL = 'admin@example.com';

export async function tempFolder() {
  const folder = await makeTempFolder();
  onTestFinished(() => removeFolder(folder));
  return folder;
}

/** The settings of an empty installation. */
export async function emptyInstallation() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return { DATA_DIR: await tempFolder(), ...(database.url && { DATABASE_URL: database.url }) };
}

export async function serve(env, through) {
  const server = await spawnServer(env, through);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Starts a server, creates an org while it runs, and dispatches a day. Gives `dispatchedDay` with `server` and `clock`. */
export async function operatedDay(env, { through, ...options } = {}) {
  const server = await serve(env, through);
  const args = ['org', 'create', '--name', 'Quay Vans', '--timezone', morningZone(Date.now()), '--email', ADMIN_EMAIL];
  const { code, output } = await runCommand(args, { env, through, input: `${PASSWORD}\n` });
  if (code !== 0) throw new Error(output);
  const clock = createClock();
  const admin = await signIn(server.url, ADMIN_EMAIL, PASSWORD);
  return { ...(await dispatchedDay({ clock }, { admin, ...options })), server, clock };
}
