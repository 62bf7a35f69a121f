import {createInterface} from 'node:readline';
import {PassThrough} from 'node:stream';

import {concurrently} from 'concurrently';

import {PREVIEW_PORT, PREVIEW_URL} from '../preview/server/previewAddress.mts';
import {
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
  prepareEmulators,
} from './emulators';
import {requireFreePort} from './prerequisites';
import {runScript} from './runScript';

const METRO_PORT = 8081;

/** Runs once the emulators are ready. Its last step runs until Ctrl-C. */
const EMULATOR_SCRIPT = [
  'tsx dev/seed/main.ts',
  `wait-on tcp:127.0.0.1:${PREVIEW_PORT} tcp:127.0.0.1:${METRO_PORT}`,
  `echo Pennant is ready at ${PREVIEW_URL} - press Ctrl-C to stop`,
  'tsx dev/simulatedUsers/main.ts',
].join(' && ');

/** Drops the debug line that every function call logs, which would scroll the address out of view. */
function createFilteredOutput(): PassThrough {
  const stream = new PassThrough();
  const lines = createInterface({input: stream});
  lines.on('line', line => {
    if (!line.includes('"severity":"DEBUG"')) {
      console.log(line);
    }
  });
  // Ctrl-C reaches each process twice, so the Firebase CLI would warn about processes that do exit.
  process.once('SIGINT', () => lines.removeAllListeners('line'));
  return stream;
}

runScript(async () => {
  await requireFreePort(PREVIEW_PORT, 'preview; PREVIEW_PORT selects another');
  await requireFreePort(METRO_PORT, 'Metro');
  await prepareEmulators();
  console.log('Starting the emulators, Metro and the preview...');

  const {result} = concurrently(
    [
      {
        name: 'backend',
        command: `firebase ${EMULATOR_ARGUMENTS.join(' ')} "${EMULATOR_SCRIPT}"`,
        env: EMULATOR_ENVIRONMENT,
      },
      {
        name: 'metro',
        command: `react-native start --host 127.0.0.1 --port ${METRO_PORT} --no-interactive`,
      },
      {name: 'preview', command: 'vite dev/preview --logLevel warn'},
    ],
    {
      killOthersOn: ['failure', 'success'],
      prefix: 'none',
      outputStream: createFilteredOutput(),
    },
  );
  await result.catch(() => {
    throw new Error('A development server exited; its output is above.');
  });
});
