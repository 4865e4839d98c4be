const cacheEntriesByUri = new Map();

const openCache = (directoryPath) => caches.open(`holadia-preview:photos/${directoryPath}`);
const readBlob = async (uri) => (await fetch(uri)).blob();

async function createUri(cache, photoId) {
  const response = await cache.match(`/${photoId}`);
  const uri = URL.createObjectURL(await response.blob());
  cacheEntriesByUri.set(uri, { cache, photoId });
  return uri;
}

/** A browser has no app files, so the preview keeps photos in CacheStorage and shows them through object URLs. */
export const photoFiles = {
  async listPhotos(directoryPath) {
    const cache = await openCache(directoryPath);
    const urisById = new Map();
    for (const { url } of await cache.keys()) {
      const photoId = url.split('/').at(-1);
      urisById.set(photoId, await createUri(cache, photoId));
    }
    return urisById;
  },

  async writePhoto(directoryPath, photoId, bytes) {
    const cache = await openCache(directoryPath);
    await cache.put(`/${photoId}`, new Response(bytes));
    return createUri(cache, photoId);
  },

  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),

  /** The picker's object URLs have no cache entry. */
  async deleteFile(uri) {
    const entry = cacheEntriesByUri.get(uri);
    await entry?.cache.delete(`/${entry.photoId}`);
    URL.revokeObjectURL(uri);
  },

  getFormFile: readBlob,
};
