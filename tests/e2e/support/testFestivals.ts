import {randomUUID} from 'node:crypto';

import {test} from '@playwright/test';

import {planPublish} from '../../../admin/plan/planPublish';
import {
  readFestivalSource,
  type FestivalSource,
} from '../../../admin/source/readFestivalSource';
import {connectFestivalStore} from '../../../admin/store/connectFestivalStore';
import {SAMPLE_DIRECTORIES, seedProject} from '../../../dev/seed/seedProject';
import {shiftSource} from '../../../dev/seed/shiftSource';
import {toEpochMs} from '../../../domain/time/festivalCalendar';
import {MINUTE_MS} from '../../../domain/time/units';

const projectIdsByShiftMinutes = new Map<number, string>();
let sources: FestivalSource[] | undefined;

function createProjectId() {
  return `demo-e2e-${randomUUID().slice(0, 8)}`;
}

/**
 * Publishes the sample festivals so that the current minute is `localTime` at Harrowfield, and
 * resolves to the project id. The project is read-only: tests in the same minute share it.
 */
export async function publishTestFestivals(localTime: string) {
  sources ??= SAMPLE_DIRECTORIES.map(readFestivalSource);
  const timeMs = toEpochMs(sources[0].config, Date.parse(`${localTime}Z`));
  const shiftMinutes = Math.floor((Date.now() - timeMs) / MINUTE_MS);
  if (!projectIdsByShiftMinutes.has(shiftMinutes)) {
    const projectId = createProjectId();
    const store = await connectFestivalStore(projectId);
    for (const source of sources) {
      const plan = planPublish(
        shiftSource(source, shiftMinutes),
        null,
        Date.now(),
      );
      // A first download reads only the snapshot, so the record documents are omitted for speed.
      await store.commitPlan({...plan, atomicWrites: [], deferredCommits: []});
    }
    await store.close();
    projectIdsByShiftMinutes.set(shiftMinutes, projectId);
  }
  return projectIdsByShiftMinutes.get(shiftMinutes);
}

/**
 * For a test that edits `directory` and publishes it with the real command. As after `npm run seed`,
 * the local time is between 19:00 and 20:00 on the second day, and the weekday varies.
 */
export async function seedEditableFestival(
  sourceDirectory = SAMPLE_DIRECTORIES[0],
) {
  const projectId = createProjectId();
  const [directory] = await seedProject({
    projectId,
    sourceDirectories: [sourceDirectory],
    copiesDirectory: test.info().outputPath(projectId),
  });
  return {projectId, directory};
}
