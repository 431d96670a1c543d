import { wrap } from "./encode";
import { KEY_PREFIX, keyOf, type KeyValueStore } from "./keys";

// The mark replaces the settings, which are longer, so it can be written even on a full device.
const MARK_KEY = keyOf("settings");
const MARK = wrap("erasing");

async function removeEveryKey(storage: KeyValueStore): Promise<void> {
  const keys = await storage.getAllKeys();
  for (const key of keys) {
    if (key.startsWith(KEY_PREFIX) && key !== MARK_KEY) await storage.removeItem(key);
  }
  await storage.removeItem(MARK_KEY);
}

export async function eraseStorage(storage: KeyValueStore): Promise<void> {
  // Where nothing at all can be written, deleting must still work: it is the way out.
  await storage.setItem(MARK_KEY, MARK).catch(() => {});
  await removeEveryKey(storage);
}

export async function finishInterruptedErase(storage: KeyValueStore): Promise<void> {
  if ((await storage.getItem(MARK_KEY)) === MARK) await removeEveryKey(storage);
}
