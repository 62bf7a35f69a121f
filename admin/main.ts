import {createInterface} from 'node:readline';

import {runCli} from './cli/runCli';
import type {FestivalStore} from './store/festivalStore';

/** Resolves to an empty answer when stdin ends first. */
async function readAnswer(question: string): Promise<string> {
  process.stdout.write(question);
  const lines = createInterface({input: process.stdin});
  const {value = ''} = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

/** Loads the Admin SDK on demand, since `validate` does not need it. */
async function connectStore(projectId: string): Promise<FestivalStore> {
  // Otherwise the SDK probes for Google Cloud's metadata server, which a maintainer's computer lacks.
  process.env.METADATA_SERVER_DETECTION ??= 'none';
  const {connectFestivalStore} = await import('./store/connectFestivalStore');
  return connectFestivalStore(projectId);
}

// npm runs scripts in the project root; relative paths refer to the directory of the invocation.
process.chdir(process.env.INIT_CWD ?? '.');

runCli(process.argv.slice(2), {
  writeOutput: text => process.stdout.write(text),
  writeError: text => process.stderr.write(text),
  readAnswer,
  connectStore,
}).then(exitCode => {
  process.exitCode = exitCode;
});
