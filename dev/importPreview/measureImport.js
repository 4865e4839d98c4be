/** Measures large imports from the file to the co-owner's device, with the app's store and the real server. */
import assert from 'node:assert/strict';

import { splitIntoBatches } from 'frontend/src/domain/import/batches';
import { IMPORT_BATCH_SIZE } from 'frontend/src/domain/import/importLimits';
import { planImport } from 'frontend/src/domain/import/importPlan';
import { fromEpochDay, toEpochDay } from 'frontend/src/utils/dates';
import { readImportFile, TODAY } from 'frontend/test/importHelpers';
import { restartDevice, signInDevice, startTestDevice } from 'frontend/test/testDevice';

import { createNodeServices } from '../faults/nodeServices';
import { addCoOwner, createOwner, getSession } from '../lib/accounts';
import { runScript } from '../lib/runScript';
import { startTestBackend } from '../lib/testBackend';

const CONTACT_COUNTS = [1250, 2500, 5000];
const SALES_PER_CONTACT = 6;
const PRODUCT_COUNT = 50;
const HISTORY_DAY_COUNT = 730;
const BYTES_PER_MB = 1024 * 1024;

function buildCsv(header, rowCount, buildCells) {
  return [header, ...Array.from({ length: rowCount }, (_, index) => buildCells(index).join())].join('\n');
}

/** Each sale row has its own pair of contact and date, which gives the most records per row. */
function buildFiles(contactCount) {
  return {
    products: buildCsv('Product,Price,Cost,Points', PRODUCT_COUNT, (index) => [
      `Product ${index}`,
      42,
      25.2,
      23.95,
    ]),
    contacts: buildCsv('Name,Phone', contactCount, (index) => [`Person ${index}`, 2025550000 + index]),
    sales: buildCsv('Date,Client,Product,Qty,Price', contactCount * SALES_PER_CONTACT, (index) => [
      fromEpochDay(toEpochDay(TODAY) - (index % HISTORY_DAY_COUNT)),
      `Person ${Math.floor(index / SALES_PER_CONTACT)}`,
      `Product ${index % PRODUCT_COUNT}`,
      1 + (index % 3),
      `$${20 + (index % 40)}.50`,
    ]),
  };
}

async function startDevice(backend, account) {
  const services = createNodeServices(backend.apiUrl);
  await signInDevice(services, getSession(account));
  services.network.setConnected(false);
  return startTestDevice(services);
}

async function importFiles(device, files) {
  for (const [kind, content] of Object.entries(files)) {
    const { rows } = await readImportFile(kind, content);
    const { records } = device.getState();
    const { edits } = planImport(kind, rows, {
      records,
      today: TODAY,
      generateId: device.services.generateId,
      contactType: 'client',
    });
    for (const batch of splitIntoBatches(edits, IMPORT_BATCH_SIZE)) {
      await device.saveEdits(batch);
    }
  }
}

async function syncDevice(device) {
  device.services.network.setConnected(true);
  await device.syncNow();
}

function measureHeapMb() {
  globalThis.gc();
  return process.memoryUsage().heapUsed / BYTES_PER_MB;
}

async function measureImport(backend, contactCount) {
  const saleCount = contactCount * SALES_PER_CONTACT;
  const owner = await createOwner(backend);
  const coOwnerDevice = await startDevice(backend, await addCoOwner(backend, owner));
  const ownerDevice = await startDevice(backend, owner);
  const files = buildFiles(contactCount);

  const startHeapMb = measureHeapMb();
  const startCpuUsage = process.cpuUsage();
  await importFiles(ownerDevice, files);
  const { user, system } = process.cpuUsage(startCpuUsage);
  const retainedHeapMb = Math.round(measureHeapMb() - startHeapMb);

  const restartedDevice = await restartDevice(ownerDevice);
  const syncStartMs = performance.now();
  await syncDevice(restartedDevice);
  await syncDevice(coOwnerDevice);
  const syncMs = Math.round(performance.now() - syncStartMs);
  assert.equal(coOwnerDevice.listRecords('contact').length, contactCount);
  assert.equal(coOwnerDevice.listRecords('sale').length, saleCount);
  await Promise.all([restartedDevice.stop(), coOwnerDevice.stop()]);

  return { contactCount, saleCount, importCpuMs: Math.round((user + system) / 1000), retainedHeapMb, syncMs };
}

runScript(async () => {
  const backend = await startTestBackend();
  try {
    const results = [];
    for (const contactCount of CONTACT_COUNTS) {
      results.push(await measureImport(backend, contactCount));
    }
    console.table(results);
  } finally {
    await backend.stop();
  }
});
