import { FORMAT_VERSION, isLive } from "../../models";
import { now, today } from "../clock";
import { idsOf } from "../records/queries";
import type { Snapshot } from "../storage/snapshot";

export const APP_ID = "saltmark";

export const exportFileName = () => `${APP_ID}-${today()}.json`;

/**
 * Every record, in a file that can always be imported. Damaged records, and those whose profile
 * is damaged, are set apart under `unreadable`, which an import passes over.
 */
export function exportFileText({ library, damaged }: Snapshot): string {
  const profiles = library.profiles.filter(isLive);
  const sessions = library.sessions.filter(isLive);
  const sweatTests = library.sweatTests.filter(isLive);
  const profileIds = idsOf(profiles);
  const hasProfile = ({ profileId }: { profileId: string }) => profileIds.has(profileId);
  const unreadable = [
    ...Object.values(damaged).flat(),
    ...[...sweatTests, ...sessions].filter((record) => !hasProfile(record)),
  ];

  return JSON.stringify({
    app: APP_ID,
    version: FORMAT_VERSION,
    exportedAt: now(),
    profiles,
    sessions: sessions.filter(hasProfile),
    sweatTests: sweatTests.filter(hasProfile),
    settings: library.settings,
    ...(unreadable.length > 0 && { unreadable }),
  });
}
