import { getRecord, listRecords } from '../src/domain/records';
import { createSessionStorage } from '../src/services/sessionStorage';
import { createSessionController } from '../src/sync/sessionController';

/** Runs the app without screens on `services`, and resolves once its first sync attempt has ended. */
export async function startTestDevice(services) {
  const controller = createSessionController(services);
  await controller.start();
  await controller.actions.syncNow();
  const getBusinessStore = () => controller.store.getState().businessStore;
  const getState = () => getBusinessStore().getState();

  return {
    ...controller.actions,
    services,
    getBusinessStore,
    getState,
    getSession: controller.store.getState,
    getRecord: (entity, id) => getRecord(getState().records, entity, id),
    listRecords: (entity) => listRecords(getState().records, entity),
    saveEdits: (edits) => getBusinessStore().saveEdits(edits),
    stop: controller.stop,
  };
}

/** Leaves `services` as after a completed sign-in and first sync, so that the next launch opens on its data. */
export async function signInDevice(services, { token, ...account }) {
  await createSessionStorage(services).writeSignIn(account, token);
  const device = await startTestDevice(services);
  await device.stop();
}

/** Ends the process of `device` without further writes, and launches the app again on the same storage. */
export async function restartDevice(device) {
  device.services.keyValueStorage.failWrites();
  await device.stop();
  device.services.keyValueStorage.restoreWrites();
  return startTestDevice(device.services);
}
