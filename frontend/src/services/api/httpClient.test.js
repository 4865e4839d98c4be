import { AxiosError } from 'axios';

import { createHttpClient } from './httpClient';

/** Sends a request through a transport that fails with `axiosCode` and `response`. */
function sendFailingRequest(axiosCode, response) {
  const adapter = (config) => Promise.reject(new AxiosError('failed', axiosCode, config, {}, response));
  return createHttpClient('https://api.example.com')('GET', '/auth/session', { adapter });
}

test('throws the code and field of an error response', async () => {
  const response = { status: 400, headers: {}, data: { code: 'invalid_email', field: 'email' } };

  await expect(sendFailingRequest(AxiosError.ERR_BAD_REQUEST, response)).rejects.toMatchObject({
    name: 'ApiError',
    code: 'invalid_email',
    field: 'email',
  });
});

test('reads Retry-After from a rate-limited response', async () => {
  const response = { status: 429, headers: { 'retry-after': '90' }, data: { code: 'rate_limited' } };

  await expect(sendFailingRequest(AxiosError.ERR_BAD_REQUEST, response)).rejects.toMatchObject({
    retryAfterSeconds: 90,
  });
});

test('reports a proxy’s error page as a network error', async () => {
  const response = { status: 502, headers: {}, data: '<h1>Bad Gateway</h1>' };

  await expect(sendFailingRequest(AxiosError.ERR_BAD_RESPONSE, response)).rejects.toMatchObject({
    code: 'network',
  });
});

test('reports a request without a response as a network error', async () => {
  await expect(sendFailingRequest(AxiosError.ERR_NETWORK)).rejects.toMatchObject({ code: 'network' });
});

test('reports a timeout', async () => {
  await expect(sendFailingRequest(AxiosError.ETIMEDOUT)).rejects.toMatchObject({ code: 'timeout' });
});
