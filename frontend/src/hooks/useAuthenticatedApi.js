import { useSessionActions } from './useSessionActions';

/** Returns `callApi`, used as `callApi((api, token) => api.sendAssistantMessage(token, request))`. */
export function useAuthenticatedApi() {
  return useSessionActions().callApi;
}
