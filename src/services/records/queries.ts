import { isLive, type Library, type Profile, type Stamped, type SweatTest } from "../../models";

export const findLive = <T extends Stamped>(records: readonly T[], id: string | null | undefined) =>
  records.filter((record) => record.id === id).find(isLive) ?? null;

export const idsOf = (records: readonly Stamped[]) => new Set(records.map((record) => record.id));

/** The chosen profile or, once that one is gone, the first that is left. */
export const activeProfileOf = ({ profiles, settings }: Library): Profile | null =>
  findLive(profiles, settings.activeProfileId) ?? profiles.find(isLive) ?? null;

export function activeSweatTestOf(library: Library): SweatTest | null {
  const profile = activeProfileOf(library);
  const test = findLive(library.sweatTests, profile?.activeSweatTestId);
  return test && test.profileId === profile?.id ? test : null;
}
