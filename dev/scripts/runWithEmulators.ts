import {spawnSync} from 'node:child_process';

import {
  areEmulatorsRunning,
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
  prepareEmulators,
} from './emulators';
import {runScript} from './runScript';

function runCommand(command: string, commandArguments: string[]): void {
  const {error, status} = spawnSync(command, commandArguments, {
    env: {...process.env, ...EMULATOR_ENVIRONMENT},
    stdio: 'inherit',
  });
  if (error) {
    throw error;
  }
  process.exitCode = status ?? 1;
}

function quoteShellArgument(argument: string): string {
  return `'${argument.replaceAll("'", "'\\''")}'`;
}

runScript(async () => {
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) {
    throw new Error('Usage: runWithEmulators.ts COMMAND [ARGUMENT...]');
  }
  if (await areEmulatorsRunning()) {
    runCommand(command, commandArguments);
    return;
  }
  await prepareEmulators();
  const script = [command, ...commandArguments].map(quoteShellArgument);
  runCommand('firebase', [...EMULATOR_ARGUMENTS, script.join(' ')]);
});
