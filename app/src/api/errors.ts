import type { ErrorBody } from '@mesura/domain/contract';
import { i18n } from '../i18n';

/** The server refused the request. `body.message` is in the user's language. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(`Request refused with status ${status} and code ${body.code}`);
    this.status = status;
    this.body = body;
  }
}

/** No usable response arrived. The server may or may not have applied the request. */
export class NetworkError extends Error {}

/** The app refused an input without a request. `message` is in the user's language. */
export class InputError extends Error {}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}

/** Returns the message to show the user for `error`. */
export function describeError(error: unknown): string {
  if (error instanceof ApiError) {
    return error.body.message;
  }
  if (error instanceof InputError) {
    return error.message;
  }
  return i18n.t(error instanceof NetworkError ? 'common.networkError' : 'common.unexpectedError');
}
