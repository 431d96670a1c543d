/** A native app is the only process that accesses its storage, so it needs no lock. */
export function runWithStorageLock<T>(operation: () => Promise<T>): Promise<T> {
  return operation();
}
