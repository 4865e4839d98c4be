import { createFakeClock } from './fakes/clock';
import { createFakeServer } from './fakes/server';
import { createFakeSyncServices } from './fakes/syncServices';
import { signInDevice, startTestDevice } from './testDevice';

export const OWNER_EMAIL = 'rosa@example.com';
export const CO_OWNER_EMAIL = 'luis@example.com';

/** Resolves once every sync in progress has ended. Needs Jest's fake timers. */
export const flushSync = () => jest.advanceTimersByTimeAsync(0);

/** Starts a fake server with one business that holds `records`, and its owner's signed-in device. */
export async function startSyncScenario({ records, pageSize } = {}) {
  const clock = createFakeClock('2027-03-10T12:00:00.000Z');
  const server = createFakeServer({ clock, pageSize });
  const ownerSession = server.seedBusiness({ email: OWNER_EMAIL, records });
  const createServices = (overrides) => ({ ...createFakeSyncServices({ server, clock }), ...overrides });

  async function addDevice(email, serviceOverrides) {
    const services = createServices(serviceOverrides);
    await signInDevice(services, server.signIn(email));
    return startTestDevice(services);
  }

  return {
    clock,
    server,
    ownerSession,
    addDevice,
    device: await addDevice(OWNER_EMAIL),
    addSignedOutDevice: () => startTestDevice(createServices()),
    listServerRecords: (entity) => server.listRecords(ownerSession, entity),

    addCoOwnerDevice(serviceOverrides) {
      server.inviteMember(ownerSession, CO_OWNER_EMAIL);
      return addDevice(CO_OWNER_EMAIL, serviceOverrides);
    },

    async signInWithCode(device, email) {
      await device.requestCode({ email });
      await device.verifyCode({ email, code: server.getSignInCode(email) });
      await flushSync();
    },
  };
}
