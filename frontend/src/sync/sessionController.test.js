import { buildContact } from '../../test/factories';
import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import { CO_OWNER_EMAIL, flushSync, OWNER_EMAIL, startSyncScenario } from '../../test/syncScenario';
import { restartDevice, startTestDevice } from '../../test/testDevice';
import { buildCreate } from '../domain/edits';
import { ApiError } from '../services/api/ApiError';

const NEW_EMAIL = 'nora@example.com';
const BUSINESS_FIELDS = { name: 'Nora’s Teas', currency: 'EUR', pointsGoal: 500 };
const SIGNED_OUT_KEYS = ['holadia:formatVersion'];

beforeEach(() => jest.useFakeTimers());

describe('sign-in', () => {
  async function signInOnNewDevice(email) {
    const scenario = await startSyncScenario();
    const device = await scenario.addSignedOutDevice();
    await scenario.signInWithCode(device, email);
    return { ...scenario, device };
  }

  test('asks a new user for a business', async () => {
    const { device } = await signInOnNewDevice(NEW_EMAIL);

    expect(device.getSession()).toMatchObject({ status: 'needsBusiness', user: { email: NEW_EMAIL } });
  });

  test('provides the business record before the first pull', async () => {
    const { device } = await signInOnNewDevice(NEW_EMAIL);
    jest.spyOn(device.services.api, 'pullChanges').mockRejectedValue(new ApiError({ code: 'network' }));

    await device.createBusiness(BUSINESS_FIELDS);

    expect(device.getSession()).toMatchObject({ status: 'ready', role: 'owner' });
    expect(device.listRecords('business')).toMatchObject([BUSINESS_FIELDS]);
  });

  test('enters the business when the response to an earlier create was lost', async () => {
    const { device } = await signInOnNewDevice(NEW_EMAIL);
    await device.callApi((api, token) => api.createBusiness(token, BUSINESS_FIELDS));

    await device.createBusiness(BUSINESS_FIELDS);

    expect(device.getSession().status).toBe('ready');
  });

  test('accepts an invitation that arrives after sign-in', async () => {
    const { device, server, ownerSession } = await signInOnNewDevice(NEW_EMAIL);
    server.inviteMember(ownerSession, NEW_EMAIL);

    await device.refreshSession();

    expect(device.getSession()).toMatchObject({ status: 'ready', role: 'coowner' });
  });

  test('keeps onboarding pending across a restart', async () => {
    const { device } = await signInOnNewDevice(OWNER_EMAIL);

    const restartedDevice = await restartDevice(device);

    expect(restartedDevice.getSession()).toMatchObject({ status: 'ready', isOnboardingPending: true });
  });

  test('does not repeat completed onboarding after a restart', async () => {
    const { device } = await signInOnNewDevice(OWNER_EMAIL);
    await device.completeOnboarding();

    const restartedDevice = await restartDevice(device);

    expect(restartedDevice.getSession().isOnboardingPending).toBe(false);
  });

  test('deletes the token of a previous installation', async () => {
    const { device } = await startSyncScenario();
    await device.stop();

    const reinstalledDevice = await startTestDevice({
      ...device.services,
      keyValueStorage: createFakeKeyValueStorage(),
    });

    expect(reinstalledDevice.getSession().status).toBe('signedOut');
    expect(await device.services.tokenStorage.readToken()).toBeNull();
  });
});

describe('sign-out', () => {
  test('erases the local copy', async () => {
    const { device } = await startSyncScenario();
    await device.saveEdits([buildCreate('contact', buildContact())]);

    await device.signOut();

    expect(device.getSession().status).toBe('signedOut');
    expect(await device.services.keyValueStorage.getAllKeys()).toEqual(SIGNED_OUT_KEYS);
  });

  test('revokes the token', async () => {
    const { device } = await startSyncScenario();
    const token = await device.services.tokenStorage.readToken();

    await device.signOut();

    await expect(device.services.api.getSession(token)).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('keeps unsent changes for the same user’s next sign-in', async () => {
    const { device, signInWithCode, listServerRecords } = await startSyncScenario();
    device.services.network.setConnected(false);
    await device.saveEdits([buildCreate('contact', buildContact())]);
    await device.signOut();
    device.services.network.setConnected(true);

    await signInWithCode(device, OWNER_EMAIL);

    expect(listServerRecords('contact')).toHaveLength(1);
  });

  test('makes a late save to the previous store fail', async () => {
    const { device } = await startSyncScenario();
    const { saveEdits } = device.getBusinessStore();

    await device.signOut();

    await expect(saveEdits([buildCreate('contact', buildContact())])).rejects.toThrow('is closed');
  });
});

describe('membership', () => {
  test('lists an invited member once the invitation is sent', async () => {
    const { device } = await startSyncScenario();

    await device.inviteMember({ email: NEW_EMAIL });

    expect(device.listRecords('member')).toContainEqual(
      expect.objectContaining({ email: NEW_EMAIL, status: 'invited' }),
    );
  });

  test('stops listing a removed member', async () => {
    const { device } = await startSyncScenario();
    await device.inviteMember({ email: NEW_EMAIL });

    await device.removeMember(device.listRecords('member').find((member) => member.email === NEW_EMAIL).id);

    expect(device.listRecords('member')).toMatchObject([{ email: OWNER_EMAIL }]);
  });

  test.each(['leaveBusiness', 'deleteAccount'])(
    '%s removes a co-owner and their local copy',
    async (action) => {
      const { addCoOwnerDevice, listServerRecords } = await startSyncScenario();
      const device = await addCoOwnerDevice();

      await device[action]();

      expect(listServerRecords('member')).toMatchObject([{ email: OWNER_EMAIL }]);
      expect(await device.services.keyValueStorage.getAllKeys()).toEqual(SIGNED_OUT_KEYS);
    },
  );

  test('keeps syncing when leaving fails', async () => {
    const { addCoOwnerDevice, listServerRecords } = await startSyncScenario();
    const device = await addCoOwnerDevice();
    jest.spyOn(device.services.api, 'leaveBusiness').mockRejectedValue(new ApiError({ code: 'network' }));
    await expect(device.leaveBusiness()).rejects.toMatchObject({ code: 'network' });

    await device.saveEdits([buildCreate('contact', buildContact())]);
    await flushSync();

    expect(listServerRecords('contact')).toMatchObject([{ editedBy: CO_OWNER_EMAIL }]);
  });

  test('deletes the business when its owner deletes the account', async () => {
    const { device, server } = await startSyncScenario();

    await device.deleteAccount();

    expect(server.signIn(OWNER_EMAIL).business).toBeNull();
    expect(await device.services.keyValueStorage.getAllKeys()).toEqual(SIGNED_OUT_KEYS);
  });
});
