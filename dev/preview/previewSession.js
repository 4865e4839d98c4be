import { createSessionStorage } from 'frontend/src/services/sessionStorage';

import { DEMO_SESSION_URL } from './serverUrls';

function saveSession(services, { token, ...account }) {
  return createSessionStorage(services).writeSignIn(account, token);
}

/** Stores the demo owner's session, which the app loads when it next mounts. */
export async function saveDemoSession(services) {
  const response = await fetch(DEMO_SESSION_URL);
  if (!response.ok) {
    throw new Error(`GET ${DEMO_SESSION_URL} returned ${response.status}: ${await response.text()}`);
  }
  await saveSession(services, await response.json());
}

/** Stores the session that the page's URL names with `?demo` or `?session=<JSON>`, and clears the query. */
export async function saveLinkedSession(services) {
  const parameters = new URLSearchParams(window.location.search);
  if (parameters.has('demo')) {
    await saveDemoSession(services);
  } else if (parameters.has('session')) {
    await saveSession(services, JSON.parse(parameters.get('session')));
  }
  window.history.replaceState(null, '', window.location.pathname);
}
