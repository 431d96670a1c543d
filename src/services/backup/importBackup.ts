import {
  COLLECTIONS,
  isLive,
  isTombstone,
  type Collection,
  type Library,
  type Stamped,
} from "../../models";
import { stampAfter } from "../clock";
import type { Change } from "../records/changes";
import { lastWriter, mergeCollections, type Resolver } from "../records/merge";
import { idsOf } from "../records/queries";
import { importRefusal, type Backup } from "./readBackup";

export interface ImportPreview {
  counts: { collection: Collection; added: number; updated: number; restored: number }[];
  takesSettings: boolean;
}

/** A restored record gets a new stamp, so that its tombstone can't win again in sync. */
const restoreOrLastWriter: Resolver = (local, incoming) => {
  const latest = lastWriter(local, incoming);
  return isTombstone(local) ? { ...incoming, updatedAt: stampAfter(latest.updatedAt) } : latest;
};

/** Merges a file in. Only a device with no profile yet, such as a new phone, takes its settings. */
export const importBackup =
  (backup: Backup): Change =>
  (library) => {
    const localProfiles = library.profiles.filter(isLive);
    const owners = idsOf([...localProfiles, ...backup.profiles]);
    if (
      [...backup.sweatTests, ...backup.sessions].some(({ profileId }) => !owners.has(profileId))
    ) {
      throw importRefusal("This file is incomplete: it has records whose profile is missing.");
    }

    const merged = mergeCollections(library, backup, restoreOrLastWriter);
    if (localProfiles.length > 0 || !merged.profiles || !backup.settings) return merged;
    const { units, theme, activeProfileId } = backup.settings;
    return { ...merged, settings: { ...library.settings, units, theme, activeProfileId } };
  };

/** What importing would do, found by doing it to a copy. */
export function previewImport(backup: Backup, library: Library): ImportPreview {
  const outcome = importBackup(backup)(library);
  const counts = COLLECTIONS.map((collection) => {
    const before = new Map<string, Stamped>(
      library[collection].map((record) => [record.id, record]),
    );
    const count = { collection, added: 0, updated: 0, restored: 0 };
    for (const record of outcome[collection] ?? []) {
      const previous = before.get(record.id);
      if (!previous) count.added += 1;
      else if (previous !== record) count[isTombstone(previous) ? "restored" : "updated"] += 1;
    }
    return count;
  });
  return { counts, takesSettings: outcome.settings !== undefined };
}
