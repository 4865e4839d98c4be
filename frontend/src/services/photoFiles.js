import { Directory, File, Paths } from 'expo-file-system';

const EXTENSION = '.jpg';

const getDirectory = (directoryPath) => new Directory(Paths.document, 'photos', directoryPath);

/** Photos are in the document directory, because the system can empty the cache. */
export const photoFiles = {
  /** Resolves to a Map from photo id to URI. Never store a URI: on iOS it changes with an app update. */
  async listPhotos(directoryPath) {
    const directory = getDirectory(directoryPath);
    const files = directory.exists ? directory.list() : [];
    return new Map(files.map(({ name, uri }) => [name.replace(EXTENSION, ''), uri]));
  },

  /** Resolves to the photo's URI. The file is moved in once complete, so a crash leaves no partial photo. */
  async writePhoto(directoryPath, photoId, bytes) {
    const directory = getDirectory(directoryPath);
    directory.create({ idempotent: true, intermediates: true });
    const file = new File(directory, `${photoId}${EXTENSION}`);
    const temporaryFile = new File(Paths.cache, 'photo.tmp');
    temporaryFile.write(bytes);
    temporaryFile.moveSync(file, { overwrite: true });
    return file.uri;
  },

  readBytes: (uri) => new File(uri).bytes(),

  deleteFile: async (uri) => new File(uri).delete(),

  /** Resolves to the value with which FormData sends the file. */
  getFormFile: async (uri) => ({ uri, name: Paths.basename(uri), type: 'image/jpeg' }),
};
