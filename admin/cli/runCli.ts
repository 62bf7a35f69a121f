import {Command, CommanderError, Option} from 'commander';

import {PublisherError} from '../errors';
import type {CommandContext} from './commandContext';
import {
  MAX_CANCELLED_PERCENT,
  type PublishOptions,
  runPublishCommand,
} from './publishCommand';
import {type RemoveOptions, runRemoveCommand} from './removeCommand';
import {runValidateCommand, type ValidateOptions} from './validateCommand';

const DEFAULT_PROJECT_ID = 'demo-pennant';
const DIRECTORY_DESCRIPTION =
  'directory with festival.json, the lineup and optionally grounds.geojson';

function createProgram(context: CommandContext): Command {
  const projectOption = new Option(
    '--project <id>',
    'Firebase project; an id that starts with "demo-" means the local emulator',
  ).default(DEFAULT_PROJECT_ID);
  const skipOption = new Option(
    '--skip-invalid-rows',
    'continue without the invalid rows',
  );
  const program = new Command('festival')
    .description('Validate, publish and remove Pennant festivals.')
    .configureOutput({
      writeOut: context.writeOutput,
      writeErr: context.writeError,
    })
    .showHelpAfterError()
    .exitOverride();

  program
    .command('validate')
    .description('check a festival directory without contacting Firebase')
    .argument('<directory>', DIRECTORY_DESCRIPTION)
    .addOption(skipOption)
    .option('--json', 'print the records on stdout and the report on stderr')
    .action((directory: string, options: ValidateOptions) =>
      runValidateCommand(directory, options, context),
    );

  program
    .command('publish')
    .description('list the changes, then publish them as the next version')
    .argument('<directory>', DIRECTORY_DESCRIPTION)
    .addOption(projectOption)
    .addOption(skipOption)
    .option('--dry-run', 'stop after listing the changes')
    .option(
      '--force',
      `allow cancelling more than ${MAX_CANCELLED_PERCENT}% of the sets`,
    )
    .action((directory: string, options: PublishOptions) =>
      runPublishCommand(directory, options, context),
    );

  program
    .command('remove')
    .description('delete a published festival')
    .argument('<festival-id>', 'the id in its festival.json')
    .addOption(projectOption)
    .action((festivalId: string, options: RemoveOptions) =>
      runRemoveCommand(festivalId, options, context),
    );

  return program;
}

/** Resolves to the exit code. */
export async function runCli(
  args: readonly string[],
  context: CommandContext,
): Promise<number> {
  try {
    await createProgram(context).parseAsync(args, {from: 'user'});
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    if (error instanceof PublisherError) {
      context.writeError(`error: ${error.message}\n`);
      return 1;
    }
    throw error;
  }
}
