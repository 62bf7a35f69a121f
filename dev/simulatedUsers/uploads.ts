import {findStageAt} from '../../domain/location/stageLookup';
import {getFestivalPhase} from '../../domain/time/festivalCalendar';
import {MINUTE_MS, SECOND_MS} from '../../domain/time/units';
import {repeatTask} from './repeatTask';
import type {SimulatedUser} from './simulatedUser';

const FIX_INTERVAL_MS = 15 * SECOND_MS;
const ACCURACY_M = 10;

export async function uploadFix(user: SimulatedUser): Promise<void> {
  const {account, backend, pack, position} = user;
  if (!pack || !position) {
    return;
  }
  await backend.fixes.uploadFix(account, {
    ...position,
    accuracyM: ACCURACY_M,
    at: Date.now(),
    uid: account.uid,
    festivalId: pack.festival.id,
    stageId: findStageAt(position, pack.stages)?.id ?? null,
  });
}

/** Counts one minute at the current stage, and reports the totals. */
export async function reportStats(user: SimulatedUser): Promise<void> {
  const {backend, pack, position, totals} = user;
  if (!pack || !position) {
    return;
  }
  // `pack` can come from another project, whose festivals the server does not know.
  const festival = await backend.festivalCatalog.getFestival(pack.festival.id);
  if (!festival || getFestivalPhase(festival, Date.now()) !== 'live') {
    return;
  }
  const stage = findStageAt(position, pack.stages);
  if (stage && !totals.stagesVisited.includes(stage.id)) {
    totals.stagesVisited.push(stage.id);
  }
  if (stage?.isMainStage) {
    totals.mainStageMinutes += 1;
  }
  await backend.stats.reportStats(festival.id, totals);
}

export function startUploads(user: SimulatedUser): void {
  repeatTask('uploadFix', () => uploadFix(user), FIX_INTERVAL_MS);
  repeatTask('reportStats', () => reportStats(user), MINUTE_MS);
}
