/** Returns the name of the set of screens that the session state allows. */
export function getFlowName({ status, isExpired, isRemoved, isOnboardingPending }) {
  if (status === 'loading' || status === 'signedOut') {
    return status;
  }
  if (status === 'needsBusiness') {
    // Without a business there is no offline work to keep open.
    return isExpired ? 'signedOut' : status;
  }
  if (isRemoved) {
    return 'removed';
  }
  return isOnboardingPending ? 'onboarding' : 'business';
}

/** Returns a key that changes with the flow, the user or the business. */
export function getFlowKey(session) {
  return [getFlowName(session), session.user?.id, session.businessStore.businessId].join(':');
}
