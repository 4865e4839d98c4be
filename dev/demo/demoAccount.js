import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';

import { signIn } from '../lib/accounts';
import { createApiClient } from '../lib/apiClient';
import { seedBusiness } from './seedBusiness';

export const DEMO_OWNER_EMAIL = 'rosa@example.com';
export const DEMO_CO_OWNER_EMAIL = 'leo@example.com';

const HTTP_UNAUTHORIZED = 401;

/** Returns the account of the token at `tokenPath`, or null when it is missing, expired or revoked. */
async function restoreAccount({ apiUrl }, tokenPath) {
  if (!existsSync(tokenPath)) {
    return null;
  }
  const token = await readFile(tokenPath, 'utf8');
  const api = createApiClient({ apiUrl, token });
  try {
    return { ...(await api.getSession()), token, api };
  } catch (error) {
    if (error.status === HTTP_UNAUTHORIZED) {
      return null;
    }
    throw error;
  }
}

/**
 * Returns the demo owner's account, and seeds the demo if that user has no business. The token is kept at
 * `tokenPath`, because the server allows only a few code requests per email.
 */
export async function openDemoAccount(backend, tokenPath) {
  const account = (await restoreAccount(backend, tokenPath)) ?? (await signIn(backend, DEMO_OWNER_EMAIL));
  await writeFile(tokenPath, account.token, { mode: 0o600 });
  return account.business ? account : seedBusiness(backend, account, { coOwnerEmail: DEMO_CO_OWNER_EMAIL });
}
