import { buildContact } from '../../test/factories';
import { CO_OWNER_EMAIL, flushSync, OWNER_EMAIL, startSyncScenario } from '../../test/syncScenario';
import { buildDelete, buildUpdate } from '../domain/edits';
import { ApiError } from '../services/api/ApiError';

const FIRST_RETRY_DELAY_MS = 1000;
const contact = buildContact();

const addDraft = (device, content) => device.getBusinessStore().photos.addDraft(Buffer.from(content));
const listFileContents = (device) => device.services.photoFiles.listContents();
const failUploads = (device, code = 'timeout') =>
  jest.spyOn(device.services.api, 'uploadPhoto').mockRejectedValue(new ApiError({ code }));

/** `device` is the co-owner's. */
async function startPhotoScenario() {
  const scenario = await startSyncScenario({ records: { contact: [contact] }, pageSize: 1 });
  return {
    ...scenario,
    ownerDevice: scenario.device,
    device: await scenario.addCoOwnerDevice(),
    listServerContents: () => scenario.server.listPhotoContents(scenario.ownerSession),
  };
}

async function saveFields(device, fields) {
  await device.saveEdits([buildUpdate('contact', contact.id, fields)]);
  await flushSync();
}

async function savePhoto(device, content) {
  await saveFields(device, { photoId: await addDraft(device, content) });
}

async function setConnected(device, isConnected) {
  device.services.network.setConnected(isConnected);
  await flushSync();
}

/** The contact has synced, and the upload of its photo fails until `restoreUploads` is called. */
async function startWithUnsentPhoto(errorCode) {
  const scenario = await startPhotoScenario();
  const uploadSpy = failUploads(scenario.device, errorCode);
  await savePhoto(scenario.device, 'portrait');
  return { ...scenario, restoreUploads: () => uploadSpy.mockRestore() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('upload', () => {
  test.each(['timeout', 'rate_limited'])('is retried after a %s error', async (errorCode) => {
    const { device, restoreUploads, listServerContents } = await startWithUnsentPhoto(errorCode);
    restoreUploads();

    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect(listServerContents()).toEqual(['portrait']);
    expect(device.getState().unsentPhotoCount).toBe(0);
  });

  test('counts as unsent after its record has synced', async () => {
    const { device } = await startWithUnsentPhoto();

    expect(device.getState()).toMatchObject({ pendingChangeCount: 0, unsentPhotoCount: 1 });
  });

  test('does not block record sync', async () => {
    const { device, listServerRecords } = await startPhotoScenario();
    jest.spyOn(device.services.api, 'uploadPhoto').mockReturnValue(new Promise(() => {}));
    await savePhoto(device, 'portrait');

    await saveFields(device, { name: 'Anita' });

    expect(listServerRecords('contact')).toMatchObject([{ name: 'Anita' }]);
  });

  test('skips a photo that was replaced offline', async () => {
    const { device, listServerContents } = await startPhotoScenario();
    await setConnected(device, false);
    await savePhoto(device, 'first');
    await savePhoto(device, 'second');

    await setConnected(device, true);

    expect(listServerContents()).toEqual(['second']);
  });

  test('resumes when the same user signs in again', async () => {
    const { device, restoreUploads, signInWithCode, listServerContents } = await startWithUnsentPhoto();
    await device.signOut();
    restoreUploads();

    await signInWithCode(device, CO_OWNER_EMAIL);

    expect(listServerContents()).toEqual(['portrait']);
  });

  test('is not sent as another user', async () => {
    const { device, restoreUploads, signInWithCode, listServerContents } = await startWithUnsentPhoto();
    await device.signOut();
    restoreUploads();

    await signInWithCode(device, OWNER_EMAIL);

    expect(listServerContents()).toEqual([]);
  });

  test('is not sent to a business that the user has joined since', async () => {
    const { device, server, ownerSession } = await startPhotoScenario();
    await setConnected(device, false);
    await savePhoto(device, 'portrait');
    const otherSession = server.seedBusiness({ email: 'nora@example.com' });
    server.removeMember(ownerSession, CO_OWNER_EMAIL);
    server.inviteMember(otherSession, CO_OWNER_EMAIL);
    server.signIn(CO_OWNER_EMAIL);

    await setConnected(device, true);

    expect(server.listPhotoContents(otherSession)).toEqual([]);
  });
});

test('downloads a photo that is uploaded after its record arrived', async () => {
  const { ownerDevice, restoreUploads } = await startWithUnsentPhoto();
  expect(listFileContents(ownerDevice)).toEqual([]);
  restoreUploads();

  await jest.advanceTimersByTimeAsync(10 * FIRST_RETRY_DELAY_MS);

  expect(listFileContents(ownerDevice)).toEqual(['portrait']);
});

describe('cleanup', () => {
  test('deletes a replaced photo on both devices', async () => {
    const { device, ownerDevice } = await startPhotoScenario();
    await savePhoto(device, 'first');
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    await savePhoto(device, 'second');
    await jest.advanceTimersByTimeAsync(FIRST_RETRY_DELAY_MS);

    expect([device, ownerDevice].map(listFileContents)).toEqual([['second'], ['second']]);
  });

  test('deletes the photo of a deleted contact', async () => {
    const { device } = await startPhotoScenario();
    await savePhoto(device, 'portrait');

    await device.saveEdits([buildDelete('contact', contact.id)]);
    await flushSync();

    expect(listFileContents(device)).toEqual([]);
  });

  test('keeps an unsent photo that discarding a failed change would restore', async () => {
    const { device, server } = await startWithUnsentPhoto();
    server.rejectChanges(() => ({ code: 'invalid_field', field: 'name' }));

    await saveFields(device, { name: '', photoId: null });

    expect(listFileContents(device)).toEqual(['portrait']);
  });

  test('keeps the draft of an open form', async () => {
    const { device } = await startPhotoScenario();
    await addDraft(device, 'draft');

    await saveFields(device, { name: 'Anita' });

    expect(listFileContents(device)).toEqual(['draft']);
  });

  test('sign-out deletes uploaded photos and drafts', async () => {
    const { device } = await startPhotoScenario();
    await savePhoto(device, 'portrait');
    await addDraft(device, 'draft');

    await device.signOut();

    expect(listFileContents(device)).toEqual([]);
  });

  test('a download that ends after sign-out leaves no file', async () => {
    const { device, ownerDevice } = await startPhotoScenario();
    const download = new Promise((resolve) => setTimeout(resolve, 5000, Buffer.from('portrait')));
    jest.spyOn(device.services.api, 'downloadPhoto').mockReturnValue(download);
    await savePhoto(ownerDevice, 'portrait');
    await device.signOut();

    await jest.advanceTimersByTimeAsync(5000);

    expect(listFileContents(device)).toEqual([]);
  });

  test('leaving the business deletes unsent photos', async () => {
    const { device } = await startWithUnsentPhoto();

    await device.leaveBusiness();

    expect(listFileContents(device)).toEqual([]);
  });
});
