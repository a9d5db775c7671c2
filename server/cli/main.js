#!/usr/bin/env node
// The route-manager command. Each command loads its own code, so that --help and a wrong setting answer at once.
import { Command } from 'commander';
import { readConfig, SETTINGS } from '../config.js';
import { Refusal, UsageError } from '../util/errors.js';
import { version } from '../util/version.js';

const settingsHelp = () =>
  [
    '\nSettings (environment variables):',
    ...Object.entries(SETTINGS).map(([name, [, meaning]]) => `  ${name.padEnd(22)}${meaning}`),
  ].join('\n');

const program = new Command('route-manager')
  .description('Self-hosted route planning, an offline driver app and live ETA tracking.')
  .version(version)
  .showHelpAfterError();

program
  .command('demo')
  .description('Try the product on a throwaway org with routes dispatched for now. Sends no real mail.')
  .option('--map <file>', 'use an OpenStreetMap .osm.pbf extract instead of the invented town')
  .addHelpText('after', '\nPORT sets the port. Every other setting is ignored.')
  .action(async ({ map }) => {
    const { port } = readConfig({ PORT: process.env.PORT });
    const { runDemo } = await import('../demo/index.js');
    await runDemo({ mapFile: map, port });
  });

program
  .command('serve')
  .description('Run the server. The database is migrated on start.')
  .addHelpText('after', settingsHelp)
  .action(async () => (await import('./serve.js')).serve(readConfig()));

program
  .command('org')
  .description('Manage orgs.')
  .command('create')
  .description('Create an org and its first admin. The password is prompted for, or read from standard input.')
  .requiredOption('--name <name>', 'the name that customers see')
  .requiredOption('--timezone <zone>', 'such as Europe/Paris')
  .requiredOption('--email <email>', "the admin's sign-in")
  .action(async (options) => (await import('./accounts.js')).createOrgCommand(readConfig(), options));

program
  .command('user')
  .description('Manage users.')
  .command('reset-password')
  .description(
    "Set a user's password and end their sessions. The password is prompted for, or read from standard input.",
  )
  .requiredOption('--email <email>', "the user's sign-in")
  .action(async (options) => (await import('./accounts.js')).resetPasswordCommand(readConfig(), options));

program
  .command('map')
  .description('Manage the map.')
  .command('import')
  .description('Build roads, addresses and the street map from an OpenStreetMap extract. A running server picks it up.')
  .argument('<file>', 'an .osm.pbf file')
  .action(async (file) => (await import('./map.js')).importMapCommand(readConfig(), file));

program
  .command('backup')
  .description(
    'Copy the embedded database and proof files into a folder that works as a DATA_DIR. The server may be running.',
  )
  .argument('<dir>', 'a new or empty folder')
  .option('--since <older>', 'an older backup on the same disk: the proof files that it has become hard links to it')
  .action(async (dir, options) => (await import('./backup.js')).backup(readConfig(), dir, options));

try {
  await program.parseAsync();
} catch (error) {
  // A system error, such as a folder that can't be written, names its own cause.
  const explained = error instanceof UsageError || error instanceof Refusal || error.syscall;
  console.error(explained ? error.message : error);
  process.exit(1);
}
