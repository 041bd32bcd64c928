const MAX_VALUE_BYTES = 2_000_000;
const MAX_KEYS = 500;

/** A stand-in for async-storage, with the limits that it has on Android. */
export function createMemoryDisk(values = new Map()) {
  const checkCount = (keys) => {
    if (keys.length > MAX_KEYS) throw new Error('Too many SQL variables');
  };
  return {
    values,
    async getAllKeys() {
      return [...values.keys()];
    },
    async getMany(keys) {
      checkCount(keys);
      return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
    },
    async setMany(record) {
      const entries = Object.entries(record);
      checkCount(entries);
      if (entries.some(([, value]) => Buffer.byteLength(value) > MAX_VALUE_BYTES)) {
        throw new Error('Row too big');
      }
      for (const [key, value] of entries) values.set(key, value);
    },
    async removeMany(keys) {
      checkCount(keys);
      for (const key of keys) values.delete(key);
    },
  };
}
