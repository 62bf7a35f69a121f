import {setTimeout as sleep} from 'node:timers/promises';

import {SECOND_MS} from '../../domain/time/units';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Runs `task` until the process ends, with a pause of `intervalMs`. Runs never overlap. */
export async function repeatTask(
  taskName: string,
  task: () => Promise<void> | void,
  intervalMs = SECOND_MS,
): Promise<never> {
  while (true) {
    try {
      await task();
      await sleep(intervalMs);
    } catch (error) {
      console.warn(`Simulated task "${taskName}" will be retried: ${error}`);
      await sleep(RETRY_DELAY_MS);
    }
  }
}
