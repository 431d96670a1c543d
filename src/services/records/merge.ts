import {
  COLLECTIONS,
  isTombstone,
  type Collection,
  type Collections,
  type Stamped,
} from "../../models";

/** Picks what to keep when both sides have a record with the same id. */
export type Resolver = <T extends Stamped>(local: T, incoming: T) => T;

/** The last writer wins, and a delete wins a tie. */
export const lastWriter: Resolver = (local, incoming) => {
  if (incoming.updatedAt === local.updatedAt) {
    return isTombstone(incoming) && !isTombstone(local) ? incoming : local;
  }
  return incoming.updatedAt > local.updatedAt ? incoming : local;
};

function mergeRecords(local: readonly Stamped[], incoming: readonly Stamped[], resolve: Resolver) {
  const byId = new Map(local.map((record) => [record.id, record]));
  for (const record of incoming) {
    const existing = byId.get(record.id);
    byId.set(record.id, existing ? resolve(existing, record) : record);
  }
  return [...byId.values()];
}

/** Merges by id, for import and sync alike. Returns only the collections that changed. */
export function mergeCollections(
  local: Collections,
  incoming: Collections,
  resolve: Resolver,
): Partial<Collections> {
  const changed: Partial<Record<Collection, readonly Stamped[]>> = {};
  for (const name of COLLECTIONS) {
    const merged = mergeRecords(local[name], incoming[name], resolve);
    if (merged.some((record, index) => record !== local[name][index])) changed[name] = merged;
  }
  return changed as Partial<Collections>;
}
