import http from 'node:http';

import { getSession } from '../lib/accounts';
import { bindServer } from '../lib/ports';

/**
 * Serves the session of `openAccount()` to the preview entry point, on a free port that it returns. The
 * session is looked up per request, so the demo opens again after a sign-out or an account deletion.
 */
export function startDemoSessionServer({ openAccount, allowedOrigins }) {
  async function handleRequest(request, response) {
    if (allowedOrigins.includes(request.headers.origin)) {
      response.setHeader('access-control-allow-origin', request.headers.origin);
    }
    try {
      const session = getSession(await openAccount());
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(session));
    } catch (error) {
      console.error(error);
      response.writeHead(500).end(error.message);
    }
  }

  return bindServer(http.createServer(handleRequest));
}
