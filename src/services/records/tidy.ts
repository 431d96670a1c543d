import {
  isLive,
  isTombstone,
  type Library,
  type Stamped,
  type Timestamp,
  type Tombstone,
} from "../../models";
import { idsOf } from "./queries";

export const tombstoneOf = (id: string, at: Timestamp): Tombstone => ({
  id,
  updatedAt: at,
  deletedAt: at,
});

/** Hands back the old list where nothing in it changed, so that it isn't written again. */
const unlessSame = <T>(before: readonly T[], after: readonly T[]) =>
  before.length === after.length && before.every((item, index) => item === after[index])
    ? before
    : after;

/**
 * Finishes what a delete began: a deleted profile takes its sessions, tests and draft with it,
 * and a deleted test stops being active. It reads no clock, so it gives the same answer after
 * a restart and on every synced device. That lets any delete be a single write.
 */
export function tidy(library: Library): Library {
  const profileDeletedAt = new Map(
    library.profiles.filter(isTombstone).map(({ id, deletedAt }) => [id, deletedAt]),
  );

  const withoutOrphans = <T extends Stamped & { profileId: string }>(
    records: readonly (T | Tombstone)[],
  ) =>
    unlessSame(
      records,
      records.map((record) => {
        const deletedAt = !isTombstone(record) && profileDeletedAt.get(record.profileId);
        if (!deletedAt) return record;
        return tombstoneOf(record.id, deletedAt > record.updatedAt ? deletedAt : record.updatedAt);
      }),
    );

  const sweatTests = withoutOrphans(library.sweatTests);
  const deletedTests = idsOf(sweatTests.filter(isTombstone));
  const profiles = library.profiles.map((profile) => {
    if (!isLive(profile) || !deletedTests.has(profile.activeSweatTestId ?? "")) return profile;
    const oneTickLater = new Date(Date.parse(profile.updatedAt) + 1).toISOString();
    return { ...profile, activeSweatTestId: null, updatedAt: oneTickLater };
  });
  const drafts = library.drafts.filter((draft) => !profileDeletedAt.has(draft.profileId));

  return {
    profiles: unlessSame(library.profiles, profiles),
    sweatTests,
    sessions: withoutOrphans(library.sessions),
    settings: library.settings,
    drafts: unlessSame(library.drafts, drafts),
  };
}
