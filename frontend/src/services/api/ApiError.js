/** A failed API call. `code` is the server's error code, or `network` or `timeout` when it did not answer. */
export class ApiError extends Error {
  constructor({ code, message = code, field, retryAfterSeconds }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export function isUnreachableError(error) {
  return error.code === 'network' || error.code === 'timeout';
}

/** Returns true when the token no longer gives access to the business, so that a retry cannot succeed. */
export function isAccessError(error) {
  return error.code === 'unauthorized' || error.code === 'not_a_member';
}
