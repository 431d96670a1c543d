import { useEffect } from "react";
import { askToKeepStorage, onOutsideChange } from "../services/storage/sharedStorage";
import { loadLibrary, useLibraryStore } from "../store/useLibraryStore";

/** Loads stored data and keeps it current. */
export function useStorage() {
  const hasData = useLibraryStore((state) => state.library.profiles.length > 0);

  useEffect(() => {
    void loadLibrary();
    return onOutsideChange(loadLibrary);
  }, []);

  // Some browsers put this to the user, so it waits until there is something to keep.
  useEffect(() => {
    if (hasData) askToKeepStorage();
  }, [hasData]);

  return useLibraryStore((state) => state.status);
}
