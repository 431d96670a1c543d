import { use, useEffect } from "react";
import { AppState } from "react-native";
import { ServicesContext } from "../contexts/ServicesContext";
import { useLibraryStore } from "../store/useLibraryStore";
import { startSync } from "../store/useSyncStatusStore";

/** Syncs with the handed-in store at start, after changes and on return to the app. */
export function useSync() {
  const { syncStore } = use(ServicesContext);
  const enabled = useLibraryStore((state) => state.library.settings.syncEnabled);

  useEffect(() => {
    if (!syncStore) return undefined;
    const sync = startSync(syncStore, enabled);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") sync.request();
    });
    return () => {
      subscription.remove();
      sync.stop();
    };
  }, [syncStore, enabled]);
}
