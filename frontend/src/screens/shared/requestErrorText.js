import { isUnreachableError } from '../../services/api/ApiError';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

/** Returns the failure of a session action in the user's words. */
export function getRequestErrorText(error, t) {
  const { code, retryAfterSeconds } = error;
  if (isUnreachableError(error)) {
    return t('auth:errors.unreachable');
  }
  if (retryAfterSeconds > SECONDS_PER_HOUR) {
    return t('auth:errors.retryInHours', { count: Math.ceil(retryAfterSeconds / SECONDS_PER_HOUR) });
  }
  if (retryAfterSeconds > 0) {
    return t('auth:errors.retryInMinutes', { count: Math.ceil(retryAfterSeconds / SECONDS_PER_MINUTE) });
  }
  return t([`auth:errors.${code}`, 'auth:errors.unknown']);
}
