import type {Page} from '@playwright/test';

/** What the browser and the Firestore SDK log when there is no connection. */
export const NETWORK_ERROR =
  /net::ERR_|cleardot\.gif|Could not reach Cloud Firestore backend/;

/**
 * What the browser logs for a response that the app retries: stale `friendUids` (403) and transaction
 * contention (409, 500). When the app stops retrying, its crash report fails the test.
 */
const RETRIED_RESPONSE = /^Failed to load resource: .* status of (403|409|500)/;

export function watchConsoleErrors(page: Page) {
  const errors: string[] = [];
  const allowedPatterns: RegExp[] = [RETRIED_RESPONSE];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' || message.type() === 'warning') {
      errors.push(`${message.text()} (${message.location().url})`);
    }
  });
  return {
    allowError: (pattern: RegExp) => allowedPatterns.push(pattern),
    listUnexpectedErrors: () =>
      errors.filter(
        text => !allowedPatterns.some(pattern => pattern.test(text)),
      ),
  };
}
