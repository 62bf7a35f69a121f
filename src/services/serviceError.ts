/**
 * - `unavailable`: no connection, a timeout or a transient server fault; a retry can succeed.
 * - `refused`: the security rules or a function rejected the request.
 * - `unauthenticated`: the account no longer exists.
 */
export type ServiceErrorCode = 'unavailable' | 'refused' | 'unauthenticated';

/** The error with which every backend service rejects a failed request. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ServiceErrorCode): boolean {
  return error instanceof ServiceError && error.code === code;
}
