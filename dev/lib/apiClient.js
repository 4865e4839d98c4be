import { randomBytes } from 'node:crypto';

/**
 * Returns the header that a reverse proxy adds for a new client, with an address from the IPv6 documentation
 * range. A server that trusts the sender then rate-limits each simulated device separately.
 */
export function buildForwardedHeaders() {
  const generateGroup = () => randomBytes(2).toString('hex');
  return { 'x-forwarded-for': `2001:db8:${generateGroup()}:${generateGroup()}::1` };
}

/** A client of the public API. A response other than 2xx throws an error with its `status`. */
export function createApiClient({ apiUrl, token }) {
  const clientHeaders = { ...buildForwardedHeaders(), ...(token && { authorization: `Bearer ${token}` }) };

  async function sendRequest(method, route, { headers, body } = {}) {
    const response = await fetch(apiUrl + route, { method, headers: { ...clientHeaders, ...headers }, body });
    const text = await response.text();
    if (!response.ok) {
      const { status } = response;
      throw Object.assign(new Error(`${method} ${route} returned ${status}: ${text}`), { status });
    }
    return text ? JSON.parse(text) : undefined;
  }

  function postJson(route, value) {
    const headers = { 'content-type': 'application/json' };
    return sendRequest('POST', route, { headers, body: JSON.stringify(value) });
  }

  function uploadPhoto(id, pngBytes) {
    const body = new FormData();
    body.set('photo', new Blob([pngBytes], { type: 'image/png' }), 'photo.png');
    return sendRequest('PUT', `/photos/${id}`, { body });
  }

  return {
    requestCode: (email) => postJson('/auth/request-code', { email }),
    verifyCode: (email, code) => postJson('/auth/verify', { email, code }),
    getSession: () => sendRequest('GET', '/auth/session'),
    createBusiness: (business) => postJson('/business', business),
    inviteMember: (email) => postJson('/members/invite', { email }),
    pushChanges: (changes) => postJson('/sync/push', { changes }),
    pullChanges: (since) => sendRequest('GET', `/sync/pull?${new URLSearchParams(since ? { since } : {})}`),
    uploadPhoto,
  };
}
