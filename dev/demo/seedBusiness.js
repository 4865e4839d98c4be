import { toLocalDate } from 'frontend/src/utils/dates';

import { addCoOwner, createBusiness, pushRecords } from '../lib/accounts';
import { buildDemoDataset } from './demoDataset';
import { PRODUCT_PHOTOS } from './productPhotos';
import { buildStressDataset } from './stressDataset';

const DATASET_BUILDERS = { demo: buildDemoDataset, stress: buildStressDataset };

/**
 * Gives `account` a business filled through the public API. Returns the account as its owner, with the
 * `coOwner` account and the `records` by entity.
 */
export async function seedBusiness(backend, account, { datasetName = 'demo', coOwnerEmail } = {}) {
  const { business, records } = DATASET_BUILDERS[datasetName](toLocalDate(Date.now()));
  const owner = await createBusiness(account, business);
  const coOwner = await addCoOwner(backend, owner, coOwnerEmail);

  await Promise.all(PRODUCT_PHOTOS.map(({ id, pngBytes }) => owner.api.uploadPhoto(id, pngBytes)));
  // The co-owner enters the contacts, so that records show both editors.
  const { contact, ...ownerRecords } = records;
  await pushRecords(coOwner, { contact });
  await pushRecords(owner, ownerRecords);

  return { ...owner, coOwner, records };
}
