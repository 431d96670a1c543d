import type { Collection } from "./library.model";
import type { Stamped } from "./record.model";

export interface SyncRecord {
  collection: Collection;
  version: number;
  /** A whole record or its tombstone. */
  record: Stamped;
}

/** Handed in by an entry point. Saltmark ships none. */
export interface SyncStore {
  status(): Promise<"available" | "no_account">;
  push(records: SyncRecord[]): Promise<void>;
  /** All that arrived after the store's own cursor `since`, oldest first; everything for null. */
  pull(since: string | null): Promise<{ records: SyncRecord[]; cursor: string }>;
}
