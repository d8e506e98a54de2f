#!/usr/bin/env node
import { program } from 'commander';
import { StartError } from '#platform/config.js';

// Each command loads only its own code.
const run =
  (name) =>
  async (...args) =>
    (await import(`./commands/${name}.js`)).default(...args);

program.name('meter-tracker').description('Settings come from the environment: see docs/operations.md.');
program.command('start').description('run the server').action(run('start'));
program
  .command('demo')
  .description('run a made-up rollout on throw-away data')
  .option('--lan', 'serve it to the local network, without TLS, for a development build on a phone')
  .action(run('demo'));
program.command('backup <file>').description('write an encrypted backup').action(run('backup'));
program.command('restore <file>').description('load a backup into an empty database').action(run('restore'));
program
  .command('import-addresses <file>')
  .description('import an OpenAddresses CSV file')
  .action(run('import-addresses'));
program
  .command('invite-staff <email> <name>')
  .description('invite a staff user, when none can sign in')
  .action(run('invite-staff'));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof StartError)) throw error;
  program.error(error.message);
}
