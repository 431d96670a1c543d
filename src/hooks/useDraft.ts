import { useDraftStore } from "../store/useDraftStore";
import { useLibraryStore } from "../store/useLibraryStore";
import { useActiveProfile } from "./useLibrary";

/** The active profile's unfinished sweat test, as last typed. */
export function useDraft() {
  const profileId = useActiveProfile()?.id;
  const unsaved = useDraftStore((state) => state.unsaved);
  const stored = useLibraryStore((state) => state.library.drafts);
  return [unsaved, ...stored].find((draft) => draft && draft.profileId === profileId) ?? null;
}
