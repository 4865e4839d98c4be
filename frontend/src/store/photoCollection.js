import { listReferencedPhotos } from '../domain/photos';
import { buildNamespace } from '../services/sessionStorage';
import { readStoredJson, writeStoredJson } from '../services/storedJson';

const listReferencedIds = (records) => listReferencedPhotos(records).map(({ id }) => id);

/**
 * The photo files of one user in one business, and which of them the server lacks. The caller serializes
 * writes. `onUpdate` is called after each change.
 */
export async function openPhotoCollection(services, { user, business, onUpdate }) {
  const { generateId, keyValueStorage, photoFiles } = services;
  const directoryPath = `${user.id}/${business.id}`;
  const unsentIdsKey = `${buildNamespace({ user, business })}unsentPhotoIds`;
  const urisById = await photoFiles.listPhotos(directoryPath);
  const storedUnsentIds = await readStoredJson(keyValueStorage, unsentIdsKey);
  // Repeating an upload is harmless, so without a readable list every photo counts as unsent.
  const unsentIds = new Set(storedUnsentIds.isUnreadable ? urisById.keys() : storedUnsentIds.value);
  // Unsent photos that were added since the launch. An open form can hold the only reference to one.
  const draftIds = new Set();

  function listUnsent(records) {
    return listReferencedPhotos(records).filter(({ id }) => unsentIds.has(id) && urisById.has(id));
  }

  async function saveUnsentIds() {
    if (unsentIds.size > 0) {
      await writeStoredJson(keyValueStorage, unsentIdsKey, [...unsentIds]);
    } else {
      await keyValueStorage.removeItem(unsentIdsKey);
    }
    onUpdate();
  }

  async function saveFile(photoId, bytes) {
    urisById.set(photoId, await photoFiles.writePhoto(directoryPath, photoId, bytes));
    onUpdate();
  }

  async function deleteFiles(shouldDelete) {
    for (const photoId of [...urisById.keys()].filter(shouldDelete)) {
      await photoFiles.deleteFile(urisById.get(photoId));
      urisById.delete(photoId);
      unsentIds.delete(photoId);
      await saveUnsentIds();
    }
  }

  return {
    getUri: (photoId) => urisById.get(photoId),
    /** Returns the result of listReferencedPhotos for the photos that are only on this device. */
    listUnsent,
    saveFile,

    /** Returns the ids of the photos to upload, followed by those to download. */
    listUnsyncedIds: (records) => [
      ...listUnsent(records).map(({ id }) => id),
      ...listReferencedIds(records).filter((photoId) => !urisById.has(photoId)),
    ],

    /** Resolves to the new photo's id. The photo is uploaded once a record refers to it. */
    async addDraft(bytes) {
      const photoId = generateId();
      await saveFile(photoId, bytes);
      draftIds.add(photoId);
      unsentIds.add(photoId);
      await saveUnsentIds();
      return photoId;
    },

    async markUploaded(photoId) {
      draftIds.delete(photoId);
      unsentIds.delete(photoId);
      await saveUnsentIds();
    },

    async deleteUnreferenced(records, { shouldKeepDrafts }) {
      const retainedIds = new Set([...listReferencedIds(records), ...(shouldKeepDrafts ? draftIds : [])]);
      await deleteFiles((photoId) => !retainedIds.has(photoId));
    },

    erase: ({ shouldKeepUnsent }) => deleteFiles((photoId) => !shouldKeepUnsent || !unsentIds.has(photoId)),
  };
}
