import {SECOND_MS} from '../../../domain/time/units';
import {hasErrorCode} from '../../services/serviceError';

const INITIAL_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = 20 * SECOND_MS;

/** Exponential with jitter, so that a crowd that regains signal together does not retry together. */
export function getBackoffDelayMs(retryCount: number): number {
  const maxDelayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** retryCount);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const timer = setTimeout(finishDelay, delayMs);
    signal.addEventListener('abort', finishDelay);
    function finishDelay(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishDelay);
      resolve();
    }
  });
}

function isUnavailable(error: unknown): boolean {
  return hasErrorCode(error, 'unavailable');
}

/** Repeats `request` while its error is retryable. After an abort, rejects with the last error. */
export async function retryWithBackoff<Result>(
  request: () => Promise<Result>,
  signal: AbortSignal,
  isRetryable: (error: unknown) => boolean = isUnavailable,
): Promise<Result> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      return await request();
    } catch (error) {
      if (!isRetryable(error)) {
        throw error;
      }
      await waitForDelay(getBackoffDelayMs(retryCount), signal);
      if (signal.aborted) {
        throw error;
      }
    }
  }
}
