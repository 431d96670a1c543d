import type { Library } from "../../models";
import type { Change } from "../records/changes";
import { tidy } from "../records/tidy";
import { newId } from "../ids";
import { undoUnfinishedWrite, writeAtomically } from "./atomicWrite";
import { encode } from "./encode";
import { eraseStorage, finishInterruptedErase } from "./erase";
import { keyOf, PARTS, type KeyValueStore, type Part } from "./keys";
import { EMPTY_SNAPSHOT, readSnapshot, salvageSnapshot, withPart, type Snapshot } from "./snapshot";
import { runWithStorageLock } from "./storageLock";

const differingParts = (a: Library, b: Library) => PARTS.filter((part) => a[part] !== b[part]);

/** The only way to stored data. Its operations run one at a time, across browser tabs too. */
export function createRepository(storage: KeyValueStore) {
  let stored = EMPTY_SNAPSHOT;
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
    const result = queue.then(() => runWithStorageLock(operation));
    queue = result.catch(() => {});
    return result;
  }

  async function write(library: Library, parts: Part[]): Promise<void> {
    if (parts.length === 0) return;
    const writeId = newId();
    const encoded = parts.map((part) => {
      const damaged = stored.damaged[part] ?? [];
      return { part, damaged, ...encode(part, library[part], damaged, writeId) };
    });
    const writes = encoded.map(({ part, text }) => ({
      key: keyOf(part),
      text,
      previousText: stored.texts[part] ?? null,
    }));
    await writeAtomically(storage, writes, writeId);
    stored = encoded.reduce(withPart, stored);
  }

  async function apply(change: Change): Promise<Snapshot> {
    await finishInterruptedErase(storage);
    await undoUnfinishedWrite(storage);
    // Reading first means a change builds on another tab's saves, and never on a failed read.
    stored = await readSnapshot(storage, stored);

    const current = tidy(stored.library);
    const changed = { ...current, ...change(current) };
    await write(changed, differingParts(changed, current));

    // The change has landed. Tidying is redone at every read, so a failure here loses nothing.
    const library = tidy(changed);
    for (const part of differingParts(library, stored.library)) {
      await write(library, [part]).catch(() => {});
    }
    return { ...stored, library };
  }

  return {
    load: () => enqueueOperation(() => apply(() => ({}))),
    /** Resolves once the change is stored. If it rejects, nothing has changed. */
    update: (change: Change) => enqueueOperation(() => apply(change)),
    salvage: () => enqueueOperation(() => salvageSnapshot(storage)),
    erase: () =>
      enqueueOperation(async () => {
        await eraseStorage(storage);
        stored = EMPTY_SNAPSHOT;
      }),
  };
}
