const ROOT_URI = 'file:///photos';

/** Files in memory. Tests use text as a photo's content, and `listContents` returns it. */
export function createFakePhotoFiles() {
  const filesByUri = new Map();
  const readContent = (uri) => Buffer.from(filesByUri.get(uri).bytes).toString();

  return {
    async listPhotos(directoryPath) {
      const files = [...filesByUri.values()].filter((file) => file.directoryPath === directoryPath);
      return new Map(files.map(({ photoId, uri }) => [photoId, uri]));
    },

    async writePhoto(directoryPath, photoId, bytes) {
      const uri = `${ROOT_URI}/${directoryPath}/${photoId}.jpg`;
      filesByUri.set(uri, { directoryPath, photoId, uri, bytes });
      return uri;
    },

    async deleteFile(uri) {
      if (!filesByUri.delete(uri)) {
        throw new Error(`file ${uri} does not exist`);
      }
    },

    getFormFile: async (uri) => [...filesByUri.get(uri).bytes],

    readContent,
    listContents: () => [...filesByUri.keys()].map(readContent),
  };
}
