import {execSync} from 'node:child_process';

import {emulators} from '../../firebase.json';
import {EMULATOR_PROJECT_ID} from '../emulatorBackend';
import {isPortInUse, requireCommand, requireFreePort} from './prerequisites';

export const EMULATOR_ENVIRONMENT = {
  // Otherwise the Admin SDK probes a cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  // Otherwise function discovery listens on a random port, which can be Metro's.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
};

/** Arguments of `firebase` that start the emulators, run the script that follows, and stop them. */
export const EMULATOR_ARGUMENTS = [
  'emulators:exec',
  '--only=auth,firestore,functions',
  `--project=${EMULATOR_PROJECT_ID}`,
  '--log-verbosity=QUIET',
];

export async function areEmulatorsRunning(): Promise<boolean> {
  const {auth, firestore, functions} = emulators;
  const portStates = await Promise.all(
    [auth, firestore, functions].map(({port}) => isPortInUse(port)),
  );
  return portStates.every(Boolean);
}

/** Checks the prerequisites and ports of the emulators, and builds the functions. */
export async function prepareEmulators(): Promise<void> {
  requireCommand('firebase', 'the Firebase CLI (firebase-tools)');
  requireCommand('java', 'Java, which runs the Firestore emulator');
  for (const [name, settings] of Object.entries(emulators)) {
    if (typeof settings === 'object' && 'port' in settings) {
      await requireFreePort(settings.port, `${name} emulator`);
    }
  }
  execSync('npm run --silent build --workspace functions', {stdio: 'inherit'});
}
