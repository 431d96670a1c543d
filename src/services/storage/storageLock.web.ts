import { KEY_PREFIX, keyOf, PARTS } from "./keys";

// Each tab reads localStorage from its own cache, which the browser updates asynchronously, so a
// tab can acquire the lock before it has received the previous holder's write. To prevent a lost
// update, a writer holds a "stale marker" lock named after each value it replaced, and the next
// holder waits until its cache contains no marked value.

const STORAGE_LOCK_NAME = `${KEY_PREFIX}storage`;
/** Long enough to include the `writeId` at the start of a stored value. */
const VALUE_HEADER_LENGTH = 64;
const STALE_MARKER_TTL_MS = 10_000;
const STORAGE_EVENT_TIMEOUT_MS = 50;

const releaseCallbacks = new Map<string, () => void>();

/** Returns one marker name per key, identifying the value in this tab's cache. */
function getMarkerNames(): string[] {
  return PARTS.map(keyOf).map((key) => {
    const valueHeader = localStorage.getItem(key)?.slice(0, VALUE_HEADER_LENGTH) ?? "";
    return `${key}:stale:${valueHeader}`;
  });
}

async function isCacheStale(): Promise<boolean> {
  const { held: heldLocks = [] } = await navigator.locks.query();
  return getMarkerNames().some((markerName) => heldLocks.some(({ name }) => name === markerName));
}

function waitForStorageEvent(): Promise<void> {
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(STORAGE_EVENT_TIMEOUT_MS);
    signal.addEventListener("abort", () => resolve());
    addEventListener("storage", () => resolve(), { signal });
  });
}

function holdUntilReleased(markerName: string): Promise<void> {
  return new Promise<void>((release) => {
    releaseCallbacks.set(markerName, release);
    setTimeout(release, STALE_MARKER_TTL_MS);
  }).finally(() => releaseCallbacks.delete(markerName));
}

/** Resolves when the marker is acquired; `locks.request` resolves only when it is released. */
function acquireStaleMarker(markerName: string): Promise<void> {
  return new Promise((resolve) => {
    void navigator.locks.request(markerName, { mode: "shared" }, () => {
      resolve();
      return holdUntilReleased(markerName);
    });
  });
}

async function markReplacedValues(previousNames: string[]): Promise<void> {
  const currentNames = getMarkerNames();
  // A marked value becomes current again when a newly created key is removed.
  for (const markerName of currentNames) releaseCallbacks.get(markerName)?.();
  const replacedNames = previousNames.filter((markerName) => !currentNames.includes(markerName));
  await Promise.all(replacedNames.map(acquireStaleMarker));
}

/** Runs `operation` exclusively across tabs. Web Locks require https or localhost. */
export async function runWithStorageLock<T>(operation: () => Promise<T>): Promise<T> {
  if (!isSecureContext) return operation();
  return navigator.locks.request(STORAGE_LOCK_NAME, async () => {
    while (await isCacheStale()) await waitForStorageEvent();
    const previousNames = getMarkerNames();
    try {
      return await operation();
    } finally {
      await markReplacedValues(previousNames);
    }
  });
}
