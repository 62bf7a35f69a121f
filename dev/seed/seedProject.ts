import {join} from 'node:path';

import {publishDirectory} from '../../admin/publishDirectory';
import {readFestivalSource} from '../../admin/source/readFestivalSource';
import {connectFestivalStore} from '../../admin/store/connectFestivalStore';
import {isEmulatorProject} from '../../admin/store/festivalStore';
import {writeFestivalCopy} from './festivalCopy';
import {getLiveStart, getUpcomingStart} from './festivalDates';

export const SAMPLE_DIRECTORIES = [
  'festivals/harrowfield',
  'festivals/costa-sonora',
  'festivals/neon-mesa',
];

interface SeedOptions {
  projectId: string;
  /** The first becomes live, and the others upcoming. */
  sourceDirectories: string[];
  /** Receives an editable copy of each festival, under its id. */
  copiesDirectory?: string;
}

/** Replaces every festival of an emulator project. Resolves to the directories of the copies. */
export async function seedProject({
  projectId,
  sourceDirectories,
  copiesDirectory = '.dev/festivals',
}: SeedOptions): Promise<string[]> {
  if (!isEmulatorProject(projectId)) {
    throw new Error(`projectId "${projectId}" does not start with "demo-"`);
  }
  const outputDirectories = sourceDirectories.map((sourceDirectory, index) => {
    const source = readFestivalSource(sourceDirectory);
    const getStart = index === 0 ? getLiveStart : getUpcomingStart;
    const start = getStart(source.config, Date.now());
    const outputDirectory = join(copiesDirectory, source.config.id);
    writeFestivalCopy({source, sourceDirectory, outputDirectory, start});
    return outputDirectory;
  });

  const store = await connectFestivalStore(projectId);
  try {
    // Published over the previous seed, every set would count as moved.
    for (const festivalId of await store.listFestivalIds()) {
      await store.removeFestival(festivalId);
    }
    for (const directory of outputDirectories) {
      await publishDirectory(store, directory);
    }
  } finally {
    await store.close();
  }
  return outputDirectories;
}
