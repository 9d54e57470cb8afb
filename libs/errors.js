import { i18n } from '../locales';

/** An expected failure. `code` selects the user's message under `errors` in the locale file. */
export class AppError extends Error {
  constructor(code, { status = null, retryAt = null, cause } = {}) {
    super(`code=${code} status=${status}`, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    /** The ISO 8601 time from which a rate-limited request can succeed. */
    this.retryAt = retryAt;
  }
}

/** Returns `error` if it is an `AppError`, and otherwise one with `code` that it caused. */
export function wrapError(error, code) {
  return error instanceof AppError ? error : new AppError(code, { cause: error });
}

/** Returns the user's message for anything that has a `code`, and a general one otherwise. */
export function getErrorMessage(error) {
  return i18n.t([`errors.${error?.code}`, 'errors.unknown']);
}
