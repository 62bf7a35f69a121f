import type {Page} from '@playwright/test';

/** What the browser and the Firestore SDK log when there is no connection. */
export const NETWORK_ERROR =
  /net::ERR_|cleardot\.gif|Could not reach Cloud Firestore backend/;

export function watchConsoleErrors(page: Page) {
  const errors: string[] = [];
  const allowedPatterns: RegExp[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error') {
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
