import {randomUUID} from 'node:crypto';

import {inMemoryPersistence} from 'firebase/auth';

import {createEmulatorBackend, type EmulatorBackend} from '../emulatorBackend';
import {createFakeStorage} from '../fakes/fakeStorage';

export function createNodeBackend(festivalProjectId?: string): EmulatorBackend {
  const storage = createFakeStorage();
  return createEmulatorBackend({
    appName: randomUUID(),
    authPersistence: inMemoryPersistence,
    credentialStorage: {
      ...storage,
      removeItem: key => storage.removeItems([key]),
    },
    festivalProjectId,
  });
}
