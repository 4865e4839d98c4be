import { AxiosError, create as createAxios } from 'axios';

import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 15_000;

function toApiError({ code, message, response }) {
  if (code === AxiosError.ETIMEDOUT) {
    return new ApiError({ code: 'timeout', message });
  }
  // A response without an error body comes from a proxy that could not reach the server.
  if (typeof response?.data?.code !== 'string') {
    return new ApiError({ code: 'network', message });
  }
  const retryAfter = response.headers['retry-after'];
  return new ApiError({ ...response.data, retryAfterSeconds: retryAfter && Number(retryAfter) });
}

/** Returns a function that sends a request and resolves to the response body, or throws an ApiError. */
export function createHttpClient(baseUrl) {
  const axios = createAxios({ baseURL: baseUrl, transitional: { clarifyTimeoutError: true } });

  return async function sendRequest(method, url, { token, ...axiosOptions }) {
    try {
      const response = await axios.request({
        method,
        url,
        headers: { Authorization: token && `Bearer ${token}` },
        timeout: DEFAULT_TIMEOUT_MS,
        ...axiosOptions,
      });
      return response.data;
    } catch (error) {
      throw toApiError(error);
    }
  };
}
