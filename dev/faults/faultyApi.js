import { ApiError } from 'frontend/src/services/api/ApiError';

const DROPPED_REQUEST_PERCENT = 8;
const DROPPED_RESPONSE_PERCENT = 15;
const DUPLICATE_PUSH_PERCENT = 25;

/** Wraps the sync calls of `api` with network faults, until `stopFaults` is called. */
export function createFaultyApi(api, { random, oracle, countEvent, observePush }) {
  const sentPushes = [];
  let hasFaults = true;

  function shouldInjectFault(eventName, percent) {
    const shouldInject = hasFaults && random.pickBoolean(percent);
    if (shouldInject) {
      countEvent(eventName);
    }
    return shouldInject;
  }

  async function sendUnreliably(sendRequest) {
    if (shouldInjectFault('dropped requests', DROPPED_REQUEST_PERCENT)) {
      throw new ApiError({ code: 'network' });
    }
    const response = await sendRequest();
    if (shouldInjectFault('dropped responses', DROPPED_RESPONSE_PERCENT)) {
      throw new ApiError({ code: 'timeout' });
    }
    return response;
  }

  async function deliverPush(token, request) {
    const response = await observePush(api.pushChanges(token, request));
    const appliedIds = response.results.filter(({ status }) => status === 'applied').map(({ id }) => id);
    request.changes.filter(({ id }) => appliedIds.includes(id)).forEach(oracle.recordAppliedChange);
    return response;
  }

  /** A duplicate is any push of this device so far, delivered at the same time as `request`. */
  async function pushWithDuplicate(token, request) {
    sentPushes.push(request);
    const duplicates = shouldInjectFault('duplicate pushes', DUPLICATE_PUSH_PERCENT)
      ? [random.pickItem(sentPushes)]
      : [];
    const [response] = await Promise.all([request, ...duplicates].map((push) => deliverPush(token, push)));
    return response;
  }

  return {
    ...api,
    pushChanges: (token, request) => sendUnreliably(() => pushWithDuplicate(token, request)),
    pullChanges: (token, request) => sendUnreliably(() => api.pullChanges(token, request)),
    stopFaults() {
      hasFaults = false;
    },
  };
}
