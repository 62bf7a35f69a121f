import {z} from 'zod';

import {ACCOUNT_DELETED_DETAILS} from '../../../domain/backend/callables';
import {SECOND_MS} from '../../../domain/time/units';
import {ServiceError, type ServiceErrorCode} from '../serviceError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
export const LONG_REQUEST_TIMEOUT_MS = 40 * SECOND_MS;

/**
 * Every other code is transient. That includes the SDKs' own `unauthenticated`: the Functions SDK
 * sends a request without a token when the token refresh fails.
 */
const SERVICE_CODE_BY_FIREBASE_CODE: Record<string, ServiceErrorCode> = {
  'permission-denied': 'refused',
  'invalid-argument': 'refused',
  'failed-precondition': 'refused',
  'functions/permission-denied': 'refused',
  'functions/invalid-argument': 'refused',
  'functions/failed-precondition': 'refused',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
};

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: z.unknown().optional(),
});

function getServiceErrorCode(error: unknown): ServiceErrorCode {
  if (error instanceof z.ZodError) {
    return 'refused';
  }
  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  if (!firebaseError) {
    return 'unavailable';
  }
  if (firebaseError.details === ACCOUNT_DELETED_DETAILS) {
    return 'unauthenticated';
  }
  return SERVICE_CODE_BY_FIREBASE_CODE[firebaseError.code] ?? 'unavailable';
}

export function toServiceError(
  operation: string,
  error: unknown,
): ServiceError {
  if (error instanceof ServiceError) {
    return error;
  }
  return new ServiceError(
    getServiceErrorCode(error),
    `${operation} failed: ${String(error)}`,
  );
}

/** Rejects only with a `ServiceError`. A request that times out is not cancelled and can still commit. */
export async function runRequest<Result>(
  operation: string,
  sendRequest: () => Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`no response within ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([sendRequest(), timeout]);
  } catch (error) {
    throw toServiceError(operation, error);
  } finally {
    clearTimeout(timer);
  }
}
