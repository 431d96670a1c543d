import type { Profile } from "./profile.model";
import type { Tombstone } from "./record.model";
import type { Session } from "./session.model";
import { DEFAULT_SETTINGS, type Settings } from "./settings.model";
import type { SweatTest, SweatTestDraft } from "./sweat-test.model";

export const COLLECTIONS = ["profiles", "sweatTests", "sessions"] as const;
export type Collection = (typeof COLLECTIONS)[number];

export const RECORD_NOUNS: Record<Collection, string> = {
  profiles: "profile",
  sweatTests: "sweat test",
  sessions: "session",
};

export interface RecordOf {
  profiles: Profile;
  sweatTests: SweatTest;
  sessions: Session;
}

/** The records that travel between devices, with their tombstones. */
export type Collections = { [C in Collection]: readonly (RecordOf[C] | Tombstone)[] };

/** Everything that Saltmark keeps on a device. */
export interface Library extends Collections {
  settings: Settings;
  drafts: readonly SweatTestDraft[];
}

export const EMPTY_LIBRARY: Library = {
  profiles: [],
  sweatTests: [],
  sessions: [],
  settings: DEFAULT_SETTINGS,
  drafts: [],
};
