import {randomUUID} from 'node:crypto';
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';

import {PublisherError} from '../errors';
import {commitPlan} from './commitPlan';
import {type FestivalStore, isEmulatorProject} from './festivalStore';
import {listFestivalIds, readFestivalPack} from './readFestivals';
import {removeFestival} from './removeFestival';

const EMULATOR_HOST = '127.0.0.1:8080';

/** Without this check the SDK retries a refused connection for about a minute. */
async function assertEmulatorRunning(): Promise<void> {
  try {
    await fetch(`http://${EMULATOR_HOST}`);
  } catch {
    throw new PublisherError(
      `no Firestore emulator at ${EMULATOR_HOST}; start it with "npm run dev", or pass --project with a real project id`,
    );
  }
}

/** A real project is accessed with Application Default Credentials. */
export async function connectFestivalStore(
  projectId: string,
): Promise<FestivalStore> {
  if (isEmulatorProject(projectId)) {
    await assertEmulatorRunning();
    process.env.FIRESTORE_EMULATOR_HOST = EMULATOR_HOST;
    process.env.METADATA_SERVER_DETECTION = 'none';
  } else {
    delete process.env.FIRESTORE_EMULATOR_HOST;
  }
  const app = initializeApp({projectId}, randomUUID());
  const firestore = getFirestore(app);
  return {
    listFestivalIds: () => listFestivalIds(firestore),
    readFestivalPack: festivalId => readFestivalPack(firestore, festivalId),
    commitPlan: plan => commitPlan(firestore, plan),
    removeFestival: festivalId => removeFestival(firestore, festivalId),
    close: async () => {
      await firestore.terminate();
      await deleteApp(app);
    },
  };
}
