import readline from 'node:readline/promises';
import { text } from 'node:stream/consumers';
import { email, requiredText } from '@route-manager/core/schemas/fields';
import { timezone } from '@route-manager/core/schemas/org';
import { password } from '@route-manager/core/schemas/user';
import { z } from 'zod';
import { createOrg } from '../accounts/orgs.js';
import { updateUser, userByEmail } from '../accounts/users.js';
import { openDatabase } from '../db/open.js';
import { parseOrRefuse, UsageError } from '../util/errors.js';

/** Asks twice on a terminal, showing nothing that is typed. Otherwise takes the first line of standard input. */
async function readPassword() {
  if (!process.stdin.isTTY) return (await text(process.stdin)).split(/\r?\n/)[0];

  const terminal = readline.createInterface({ input: process.stdin, terminal: true });
  terminal.on('SIGINT', () => process.exit(130));
  const lines = terminal[Symbol.asyncIterator]();
  async function ask(prompt) {
    process.stderr.write(prompt);
    const { value } = await lines.next();
    process.stderr.write('\n');
    return value;
  }
  const [password, again] = [await ask('Password: '), await ask('Password again: ')];
  terminal.close();
  if (password !== again) throw new UsageError('The two passwords differ.');
  return password;
}

const newPassword = async () => parseOrRefuse(password, await readPassword(), 'The password');

async function withDatabase(config, work) {
  const db = await openDatabase(config);
  await work(db).finally(() => db.destroy());
}

export async function createOrgCommand(config, options) {
  const fields = parseOrRefuse(z.object({ name: requiredText(), timezone, email }), options);
  const input = { ...fields, password: await newPassword() };
  await withDatabase(config, (db) => createOrg({ db, now: Date.now }, input));
  console.log(`Created ${fields.name}. Sign in at /console/ as ${fields.email}.`);
}

export const resetPasswordCommand = (config, options) =>
  withDatabase(config, async (db) => {
    const user = await userByEmail(db, parseOrRefuse(email, options.email, 'email'));
    if (!user) throw new UsageError(`No user signs in as ${options.email}.`);
    await updateUser(db, user, { password: await newPassword() });
    console.log(`Set the password of ${user.email}. Their sessions have ended and their passkeys are removed.`);
    if (!user.active) console.log('This user is deactivated, and can sign in once an admin activates them.');
  });
