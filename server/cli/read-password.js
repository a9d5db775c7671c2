import readline from 'node:readline/promises';
import { text } from 'node:stream/consumers';
import { UsageError } from '../util/errors.js';

/** Asks twice on a terminal, showing nothing that is typed. Otherwise takes the first line of standard input. */
export async function readPassword() {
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
