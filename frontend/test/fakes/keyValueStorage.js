const BYTES_PER_MB = 1024 * 1024;
// Android writes a larger value without error, and then fails to read it.
const MAX_READABLE_VALUE_BYTES = 2 * BYTES_PER_MB;

/** AsyncStorage with Android's size limits. `maxTotalBytes` stands for the configured database size. */
export function createFakeKeyValueStorage({ maxTotalBytes = 200 * BYTES_PER_MB, initialValues = {} } = {}) {
  const values = new Map();
  let totalBytes = 0;
  let writtenBytes = 0;
  let remainingWriteCount = Infinity;

  const measureValue = (value) => Buffer.byteLength(value ?? '');

  function writeValue(key, value) {
    if (remainingWriteCount === 0) {
      throw new Error(`write of key ${key} failed`);
    }
    const nextTotalBytes = totalBytes - measureValue(values.get(key)) + measureValue(value);
    if (nextTotalBytes > maxTotalBytes) {
      throw new Error('database or disk is full');
    }
    remainingWriteCount -= 1;
    totalBytes = nextTotalBytes;
    writtenBytes += measureValue(value);
    if (value === null) {
      values.delete(key);
    } else {
      values.set(key, value);
    }
  }

  Object.entries(initialValues).forEach(([key, value]) => writeValue(key, value));

  return {
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (measureValue(value) > MAX_READABLE_VALUE_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    setItem: async (key, value) => writeValue(key, value),
    removeItem: async (key) => writeValue(key, null),
    getAllKeys: async () => [...values.keys()],

    /** Fails every write after the next `afterWriteCount`. Followed by a restart, this is a crash. */
    failWrites({ afterWriteCount = 0 } = {}) {
      remainingWriteCount = afterWriteCount;
    },
    restoreWrites() {
      remainingWriteCount = Infinity;
    },
    getValues: () => Object.fromEntries(values),
    getWrittenBytes: () => writtenBytes,
  };
}
