import { KEY_PREFIX } from "./keys";

/** Calls back when another tab has written or cleared Saltmark's data. */
export function onOutsideChange(listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent) => {
    if (key === null || key.startsWith(KEY_PREFIX)) listener();
  };
  addEventListener("storage", onStorage);
  return () => removeEventListener("storage", onStorage);
}

/** Without this, a browser may clear the only copy of the data when the disk runs low. */
export function askToKeepStorage(): void {
  if (isSecureContext) void navigator.storage.persist();
}
