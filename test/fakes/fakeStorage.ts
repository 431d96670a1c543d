const ANDROID_READ_LIMIT_BYTES = 2 * 1024 * 1024;

/** AsyncStorage in memory, with Android's read limit and hooks that can make any call fail. */
export function createFakeStorage(initial = {}) {
  const fake = {
    reset(values = {}) {
      fake.values = { ...values };
      fake.beforeRead = () => {};
      fake.beforeWrite = () => {};
    },
    getAllKeys: async () => Object.keys(fake.values),
    async getItem(key) {
      await fake.beforeRead(key);
      const value = fake.values[key] ?? null;
      if (value && Buffer.byteLength(value) > ANDROID_READ_LIMIT_BYTES)
        throw new Error("Row too big");
      return value;
    },
    async setItem(key, value) {
      await fake.beforeWrite(key);
      fake.values[key] = value;
    },
    async removeItem(key) {
      await fake.beforeWrite(key);
      delete fake.values[key];
    },
    /** What one part holds, tombstones and damaged records included. */
    data: (part) => JSON.parse(fake.values[`saltmark.${part}`] ?? '{"data":[]}').data,
  };
  fake.reset(initial);
  return fake;
}

/** A hook that fails every call, or only those for one part. */
export const failing = (part) => (key) => {
  if (!part || key === `saltmark.${part}`) throw new Error("Storage failed");
};
