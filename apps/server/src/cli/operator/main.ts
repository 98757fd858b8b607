import { createDependencies } from '../../dependencies';
import { ConfigError, parseConfig } from '../../infrastructure/config/config';
import { runProcess } from '../../infrastructure/process';
import { openInstance } from '../../instance';
import { checkConfiguration } from './configuration-check';
import { listReports } from './reports';
import { runDeleteCommand, runRestoreCommand, runSuspendCommand } from './user-commands';

const USAGE = `Usage: node apps/server/dist/operator.js <command>

  check                 Test the database, keys, files, mail and model. It migrates nothing.
  reports [<user>]      List the newest reports, or those about one user
  suspend <user>        Sign the user out everywhere and reject further sign-ins
  restore <user>        End a suspension
  delete <user> --yes   Delete the account permanently

<user> is an e-mail address or a user id. The command reads the server's configuration.`;

const INSTANCE_COMMANDS = new Map([
  ['reports', listReports],
  ['suspend', runSuspendCommand],
  ['restore', runRestoreCommand],
  ['delete', runDeleteCommand],
]);

async function printConfigurationCheck(): Promise<void> {
  const results = await checkConfiguration(parseConfig(process.env));
  for (const { name, status, detail } of results)
    console.log(`${name.padEnd(10)}${status.padEnd(9)}${detail}`);
  if (results.some(({ status }) => status === 'FAILED'))
    throw new ConfigError('The configuration does not work.');
}

await runProcess(async () => {
  const [commandName = '', ...commandArguments] = process.argv.slice(2);
  if (commandName === '--help') return console.log(USAGE);
  if (commandName === 'check') return printConfigurationCheck();
  const runCommand = INSTANCE_COMMANDS.get(commandName);
  if (!runCommand) throw new ConfigError(USAGE);

  const instance = await openInstance(await createDependencies(parseConfig(process.env)));
  console.log(await runCommand(instance, commandArguments));
  await instance.context.database.$client.end();
});
