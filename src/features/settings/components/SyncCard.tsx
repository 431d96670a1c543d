import { useSettings } from "../../../hooks/useLibrary";
import { useTask } from "../../../hooks/useTask";
import { changeSettings } from "../../../services/records/changes";
import { commit } from "../../../store/useLibraryStore";
import { useSyncStatusStore, type SyncStatus } from "../../../store/useSyncStatusStore";
import { Card, ErrorText, SwitchRow } from "../../../ui";
import { formatClock } from "../../../utils/dates";

const USE_A_FILE = "To move your data, export it here and import it on the other device.";
const STATUS_WORDS = {
  no_provider: `No cloud account: this version of Saltmark connects to no cloud storage. ${USE_A_FILE}`,
  no_account: `No cloud account is signed in on this device. ${USE_A_FILE}`,
  checking: "Looking for a cloud account…",
  off: "Off. Turn it on to keep profiles, sweat tests and sessions the same on your devices.",
  syncing: "Syncing…",
  failed:
    "The last sync failed. Your data on this device is safe, and Saltmark tries again after your next change.",
};

const describe = (status: SyncStatus) =>
  status.phase === "synced" ? `Synced at ${formatClock(status.at)}.` : STATUS_WORDS[status.phase];

export function SyncCard() {
  const status = useSyncStatusStore();
  const { syncEnabled } = useSettings();
  const task = useTask();
  const isUnavailable = status.phase === "no_provider" || status.phase === "no_account";
  return (
    <Card>
      <SwitchRow
        label="Cloud sync"
        hint={describe(status)}
        value={syncEnabled}
        // Left on, it would resume under the next account to sign in, so it can always be turned off.
        disabled={isUnavailable && !syncEnabled}
        onChange={(enabled) => task.run(() => commit(changeSettings({ syncEnabled: enabled })))}
      />
      <ErrorText message={task.error} />
    </Card>
  );
}
