import { weakMapMemoize } from 'reselect';

import { listRecords } from './records';

const PHOTO_ENTITIES = ['contact', 'product'];

const listEntityPhotos = weakMapMemoize((recordList, entity) =>
  recordList.filter((record) => record.photoId).map((record) => ({ id: record.photoId, entity, record })),
);

/** Returns `{id, entity, record}` for each photo that a record refers to. */
export function listReferencedPhotos(records) {
  return PHOTO_ENTITIES.flatMap((entity) => listEntityPhotos(listRecords(records, entity), entity));
}
