import { create } from "zustand";
import { COLLECTIONS, type SyncStore, type Timestamp } from "../models";
import { now } from "../services/clock";
import { createSynchronizer } from "../services/sync/synchronizer";
import { commit, useLibraryStore } from "./useLibraryStore";

export type SyncStatus =
  | { phase: "checking" | "no_provider" | "no_account" | "off" | "syncing" | "failed" }
  | { phase: "synced"; at: Timestamp };

export const useSyncStatusStore = create<SyncStatus>(() => ({ phase: "no_provider" }));

/**
 * Reports on the store and, when enabled, syncs with it now and after every change. Rounds never
 * overlap: requests that arrive during one are served by a single round after it.
 */
export function startSync(store: SyncStore, enabled: boolean) {
  const syncOnce = createSynchronizer(store, commit);
  let stopped = false;
  let waiting = false;
  let rounds = Promise.resolve();

  function report(status: SyncStatus) {
    if (!stopped) useSyncStatusStore.setState(status, true);
  }

  async function round(): Promise<SyncStatus> {
    waiting = false;
    if ((await store.status()) === "no_account") return { phase: "no_account" };
    if (!enabled || stopped) return { phase: "off" };
    report({ phase: "syncing" });
    await syncOnce();
    return { phase: "synced", at: now() };
  }

  function request() {
    if (waiting) return;
    waiting = true;
    rounds = rounds.then(round).then(report, () => report({ phase: "failed" }));
  }

  const unsubscribe = useLibraryStore.subscribe(({ library }, previous) => {
    if (enabled && COLLECTIONS.some((name) => library[name] !== previous.library[name])) request();
  });
  report({ phase: "checking" });
  request();

  return {
    request,
    stop() {
      stopped = true;
      unsubscribe();
    },
  };
}
