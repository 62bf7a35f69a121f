import {connectFestivalStore} from '../../../admin/store/connectFestivalStore';
import {EMULATOR_PROJECT_ID} from '../../../dev/emulatorBackend';
import {SAMPLE_DIRECTORIES, seedProject} from '../../../dev/seed/seedProject';
import {getFestivalPhase} from '../../../domain/time/festivalCalendar';
import {HOUR_MS} from '../../../domain/time/units';

/** Rules and functions read festivals from the main project, so Harrowfield must be live there too. */
export default async function seedMainProject() {
  const store = await connectFestivalStore(EMULATOR_PROJECT_ID);
  const pack = await store.readFestivalPack('harrowfield');
  await store.close();
  if (
    !pack ||
    getFestivalPhase(pack.festival, Date.now() + HOUR_MS) !== 'live'
  ) {
    await seedProject({
      projectId: EMULATOR_PROJECT_ID,
      sourceDirectories: SAMPLE_DIRECTORIES,
    });
  }
}
