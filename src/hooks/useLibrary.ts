import { useMemo } from "react";
import { isLive } from "../models";
import { activeProfileOf, activeSweatTestOf } from "../services/records/queries";
import { useLibraryStore } from "../store/useLibraryStore";
import { FORMATTERS } from "../utils/format";

export const useSettings = () => useLibraryStore((state) => state.library.settings);
export const useUnits = () => useLibraryStore((state) => state.library.settings.units);
export const useFormatter = () => FORMATTERS[useUnits()];
export const useActiveProfile = () => useLibraryStore((state) => activeProfileOf(state.library));
export const useActiveSweatTest = () =>
  useLibraryStore((state) => activeSweatTestOf(state.library));

export function useProfiles() {
  const profiles = useLibraryStore((state) => state.library.profiles);
  return useMemo(() => profiles.filter(isLive), [profiles]);
}

function newestOf<T extends { profileId: string }>(
  profileId: string | undefined,
  records: T[],
  dateOf: (record: T) => string,
) {
  return records
    .filter((record) => record.profileId === profileId)
    .reverse()
    .sort((a, b) => Number(dateOf(a) < dateOf(b)) - Number(dateOf(a) > dateOf(b)));
}

/** The active profile's sweat tests, newest first. */
export function useSweatTests() {
  const profileId = useActiveProfile()?.id;
  const tests = useLibraryStore((state) => state.library.sweatTests);
  return useMemo(
    () => newestOf(profileId, tests.filter(isLive), (test) => test.date),
    [profileId, tests],
  );
}

/** The active profile's sessions, newest first. */
export function useSessions() {
  const profileId = useActiveProfile()?.id;
  const sessions = useLibraryStore((state) => state.library.sessions);
  return useMemo(
    () => newestOf(profileId, sessions.filter(isLive), (session) => session.createdAt),
    [profileId, sessions],
  );
}
