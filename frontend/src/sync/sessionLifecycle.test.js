import { buildContact } from '../../test/factories';
import { CO_OWNER_EMAIL, flushSync, OWNER_EMAIL, startSyncScenario } from '../../test/syncScenario';
import { restartDevice } from '../../test/testDevice';
import { buildCreate } from '../domain/edits';

const OTHER_OWNER_EMAIL = 'nora@example.com';

/** Starts the co-owner's device offline, with one unsent contact. */
async function startWithUnsentChange() {
  const scenario = await startSyncScenario();
  const device = await scenario.addCoOwnerDevice();
  device.services.network.setConnected(false);
  await device.saveEdits([buildCreate('contact', buildContact({ name: 'Unsent' }))]);
  return { ...scenario, device };
}

async function reconnectDevice(device) {
  device.services.network.setConnected(true);
  await flushSync();
}

beforeEach(() => jest.useFakeTimers());

describe('expired session', () => {
  async function startWithExpiredSession() {
    const scenario = await startWithUnsentChange();
    scenario.server.expireSessions(CO_OWNER_EMAIL);
    await reconnectDevice(scenario.device);
    return scenario;
  }

  test('allows offline work after a restart', async () => {
    const device = await restartDevice((await startWithExpiredSession()).device);

    await device.saveEdits([buildCreate('contact', buildContact())]);

    expect(device.getSession()).toMatchObject({ status: 'ready', isExpired: true });
    expect(device.getState().pendingChangeCount).toBe(2);
  });

  test('sends the queue after the same user signs in again', async () => {
    const { device, signInWithCode, listServerRecords } = await startWithExpiredSession();

    await signInWithCode(device, CO_OWNER_EMAIL);

    expect(listServerRecords('contact')).toMatchObject([{ name: 'Unsent', editedBy: CO_OWNER_EMAIL }]);
    expect(device.getSession()).toMatchObject({ isExpired: false, isOnboardingPending: false });
  });

  test('neither sends nor shows the queue when another user signs in', async () => {
    const { device, signInWithCode, listServerRecords } = await startWithExpiredSession();

    await signInWithCode(device, OWNER_EMAIL);

    expect(listServerRecords('contact')).toEqual([]);
    expect(device.listRecords('contact')).toEqual([]);
  });

  test('keeps the queue while another user signs in and out', async () => {
    const { device, signInWithCode, listServerRecords } = await startWithExpiredSession();
    await signInWithCode(device, OWNER_EMAIL);
    await device.signOut();

    await signInWithCode(device, CO_OWNER_EMAIL);

    expect(listServerRecords('contact')).toMatchObject([{ name: 'Unsent' }]);
  });

  test('does not send the queue when another user’s sign-in is interrupted', async () => {
    const { device, signInWithCode, listServerRecords } = await startWithExpiredSession();
    device.services.keyValueStorage.failWrites();
    await expect(signInWithCode(device, OWNER_EMAIL)).rejects.toThrow('failed');

    await restartDevice(device);

    expect(listServerRecords('contact')).toEqual([]);
  });

  test('is the state after a launch that cannot read the token', async () => {
    const { device } = await startWithUnsentChange();
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
    jest.spyOn(device.services.tokenStorage, 'readToken').mockRejectedValue(new Error('decryption failed'));

    const restartedDevice = await restartDevice(device);

    expect(restartedDevice.getSession()).toMatchObject({ status: 'ready', isExpired: true });
    expect(restartedDevice.getState().pendingChangeCount).toBe(1);
  });

  test('is detected by an authenticated call', async () => {
    const { device, server } = await startWithUnsentChange();
    server.expireSessions(CO_OWNER_EMAIL);

    const call = device.callApi((_api, token) =>
      server.createApi().sendAssistantMessage(token, { text: 'Hi' }),
    );

    await expect(call).rejects.toMatchObject({ code: 'unauthorized' });
    expect(device.getSession().isExpired).toBe(true);
  });
});

describe('removed member', () => {
  async function startWithRemovedMember() {
    const scenario = await startWithUnsentChange();
    scenario.server.removeMember(scenario.ownerSession, CO_OWNER_EMAIL);
    return scenario;
  }

  test('can still list the unsent changes', async () => {
    const { device } = await startWithRemovedMember();

    await reconnectDevice(device);

    expect(device.getSession()).toMatchObject({ status: 'ready', isRemoved: true });
    expect(device.getBusinessStore().listQueuedChanges()).toMatchObject([{ record: { name: 'Unsent' } }]);
  });

  test('sends no further authenticated request', async () => {
    const { device } = await startWithRemovedMember();
    await reconnectDevice(device);

    await expect(device.callApi(async () => 'sent')).rejects.toMatchObject({ code: 'not_a_member' });
  });

  test('loses the local copy and the queue on sign-out', async () => {
    const { device } = await startWithRemovedMember();
    await reconnectDevice(device);

    await device.signOut();

    expect(await device.services.keyValueStorage.getAllKeys()).toEqual(['holadia:formatVersion']);
  });

  test('does not send the queue to a business joined on another device', async () => {
    const { device, server } = await startWithRemovedMember();
    const otherOwnerSession = server.seedBusiness({ email: OTHER_OWNER_EMAIL });
    server.inviteMember(otherOwnerSession, CO_OWNER_EMAIL);
    server.signIn(CO_OWNER_EMAIL);

    await reconnectDevice(device);

    expect(server.listRecords(otherOwnerSession, 'contact')).toEqual([]);
    expect(device.getSession().isRemoved).toBe(true);
  });

  test('detects the removal when signing in after an expiry', async () => {
    const { device, server, signInWithCode } = await startWithRemovedMember();
    server.expireSessions(CO_OWNER_EMAIL);
    await reconnectDevice(device);

    await signInWithCode(device, CO_OWNER_EMAIL);

    expect(device.getSession().isRemoved).toBe(true);
    expect(device.getState().pendingChangeCount).toBe(1);
  });
});
