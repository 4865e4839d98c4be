import { randomBytes, randomUUID } from 'node:crypto';

import { createApiClient } from './apiClient';
import { discardSignInCode, takeSignInCode } from './signInCodes';

const MAX_CHANGES_PER_PUSH = 500;
const DEFAULT_BUSINESS = { name: 'Rosa’s Wellness', currency: 'USD', pointsGoal: 2500, countryCode: 'US' };

export function generateEmail(name = 'user') {
  return `${name}.${randomBytes(4).toString('hex')}@example.com`;
}

/** Signs in with the emailed code. Returns an account: `{token, user, business, role, api}`. */
export async function signIn({ apiUrl, codeDirectory }, email = generateEmail()) {
  const anonymousApi = createApiClient({ apiUrl });
  await discardSignInCode(codeDirectory, email);
  await anonymousApi.requestCode(email);
  const session = await anonymousApi.verifyCode(email, await takeSignInCode(codeDirectory, email));
  return { ...session, api: createApiClient({ apiUrl, token: session.token }) };
}

/** Returns the part of `account` that POST /auth/verify returns. */
export function getSession({ token, user, business, role }) {
  return { token, user, business, role };
}

/** Creates a business without records and returns `account` as its owner. */
export async function createBusiness(account, fields) {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const business = await account.api.createBusiness({ ...DEFAULT_BUSINESS, timeZone, ...fields });
  return { ...account, business, role: 'owner' };
}

export async function createOwner(backend, businessFields) {
  return createBusiness(await signIn(backend, generateEmail('rosa')), businessFields);
}

export async function addCoOwner(backend, owner, email = generateEmail('leo')) {
  await owner.api.inviteMember(email);
  return signIn(backend, email);
}

/**
 * Creates records that have the app's in-memory shape, such as `{contact: [...], sale: [...]}`.
 * A record must come after the records that it references.
 */
export async function pushRecords(account, recordsByEntity) {
  const changes = Object.entries(recordsByEntity).flatMap(([entity, records]) =>
    records.map(({ createdAt = new Date().toISOString(), createdBy, editedAt, editedBy, ...payload }) => ({
      id: randomUUID(),
      entity,
      op: 'create',
      payload,
      editedAt: createdAt,
    })),
  );
  for (let startIndex = 0; startIndex < changes.length; startIndex += MAX_CHANGES_PER_PUSH) {
    await account.api.pushChanges(changes.slice(startIndex, startIndex + MAX_CHANGES_PER_PUSH));
  }
}

export function deleteRecord(account, entity, id) {
  const editedAt = new Date().toISOString();
  return account.api.pushChanges([{ id: randomUUID(), entity, op: 'delete', payload: { id }, editedAt }]);
}

/** Returns the records of `entity` in the first page of a full pull, in the app's in-memory shape. */
export async function pullRecords(account, entity) {
  const { changes } = await account.api.pullChanges();
  return changes
    .filter((change) => change.entity === entity && change.op === 'upsert')
    .map(({ payload, editedAt, editedBy }) => ({ ...payload, editedAt, editedBy }));
}
