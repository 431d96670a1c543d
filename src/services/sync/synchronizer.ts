import {
  COLLECTIONS,
  FORMAT_VERSION,
  isTombstone,
  type Collection,
  type Collections,
  type Library,
  type SyncRecord,
  type SyncStore,
} from "../../models";
import type { Change } from "../records/changes";
import { lastWriter, mergeCollections, type Resolver } from "../records/merge";
import { recordOrTombstone } from "../records/recordSchemas";
import { withTimeout } from "../timeout";

const REQUEST_TIMEOUT_MS = 60_000;

/** Two different edits in one millisecond have no last writer, yet all devices must pick alike. */
const resolveAlikeEverywhere: Resolver = (local, incoming) => {
  const tied =
    local.updatedAt === incoming.updatedAt && isTombstone(local) === isTombstone(incoming);
  if (!tied) return lastWriter(local, incoming);
  return JSON.stringify(incoming) > JSON.stringify(local) ? incoming : local;
};

/** Like an import, one bad record refuses the lot. */
function checkPulled(records: SyncRecord[]): Collections {
  if (records.some(({ version }) => version !== FORMAT_VERSION)) {
    throw new Error("The store holds records in another format version");
  }
  const of = <C extends Collection>(name: C) =>
    records
      .filter(({ collection }) => collection === name)
      .map(({ record }) => recordOrTombstone(name)(record));
  return { profiles: of("profiles"), sweatTests: of("sweatTests"), sessions: of("sessions") };
}

const toSyncRecords = (collections: Collections): SyncRecord[] =>
  COLLECTIONS.flatMap((collection) =>
    collections[collection].map((record) => ({ collection, version: FORMAT_VERSION, record })),
  );

/**
 * Returns a function that runs one round of sync: pull, merge, push. The first round pulls
 * everything. What to push is found by comparing with what the store was last seen to hold, never
 * with a clock, so an old edit that was made offline or imported still goes out.
 */
export function createSynchronizer(store: SyncStore, update: (change: Change) => Promise<Library>) {
  let cursor: string | null = null;
  const inStore = new Map<string, string>();

  const slotOf = ({ collection, record }: SyncRecord) => `${collection}/${record.id}`;
  const remember = (entry: SyncRecord) => inStore.set(slotOf(entry), JSON.stringify(entry.record));
  const isNews = (entry: SyncRecord) => inStore.get(slotOf(entry)) !== JSON.stringify(entry.record);

  return async function syncOnce(): Promise<void> {
    const page = await withTimeout(store.pull(cursor), REQUEST_TIMEOUT_MS);
    const pulled = checkPulled(page.records);
    // Sync may have been turned off, or everything deleted, while the pull was under way.
    const library = await update((local) =>
      local.settings.syncEnabled ? mergeCollections(local, pulled, resolveAlikeEverywhere) : {},
    );
    if (!library.settings.syncEnabled) return;
    toSyncRecords(pulled).forEach(remember);
    cursor = page.cursor;

    const news = toSyncRecords(library).filter(isNews);
    if (news.length === 0) return;
    await withTimeout(store.push(news), REQUEST_TIMEOUT_MS);
    news.forEach(remember);
  };
}
