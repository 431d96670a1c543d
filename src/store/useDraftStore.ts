import { create } from "zustand";
import type { SweatTestDraft } from "../models";
import { messageOf } from "../services/errors";
import { discardDraft, saveDraft, type Change } from "../services/records/changes";
import { commit } from "./useLibraryStore";

interface DraftState {
  /** The sweat test as last typed, for as long as storage is behind it. */
  unsaved: SweatTestDraft | null;
  error: string | null;
}

const SETTLED: DraftState = { unsaved: null, error: null };
const NOT_STORED =
  "Couldn’t save this test so far. Write your figures down before you close the app.";

export const useDraftStore = create<DraftState>(() => SETTLED);

/** Shows the draft at once and stores it behind. Of quick keystrokes, only the last is written. */
export async function keepDraft(draft: SweatTestDraft): Promise<void> {
  const isLatest = () => useDraftStore.getState().unsaved === draft;
  useDraftStore.setState({ unsaved: draft });
  try {
    await commit((library) => (isLatest() ? saveDraft(draft)(library) : {}));
    if (isLatest()) useDraftStore.setState(SETTLED);
  } catch (error) {
    if (isLatest()) useDraftStore.setState({ error: messageOf(error, NOT_STORED) });
  }
}

/** Removes a profile's draft, in the same write as the change that it led to. */
export async function closeDraft(profileId: string, outcome?: Change): Promise<void> {
  await commit((library) => ({ ...outcome?.(library), ...discardDraft(profileId)(library) }));
  useDraftStore.setState(SETTLED);
}
