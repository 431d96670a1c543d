import { create } from "zustand";
import { calculate, temperatureOutlook } from "../engine";
import type { Library, Plan, Workout } from "../models";
import { now } from "../services/clock";
import { newId } from "../services/ids";
import { activeProfileOf, activeSweatTestOf } from "../services/records/queries";
import { useLibraryStore } from "./useLibraryStore";

/** The current result. It is kept in memory only. */
export const usePlanStore = create<{ plan: Plan | null }>(() => ({ plan: null }));

export function planWorkout(workout: Workout): void {
  const { library } = useLibraryStore.getState();
  const profile = activeProfileOf(library);
  if (!profile) return;
  const input = { profile, workout, sweatTest: activeSweatTestOf(library), now: now() };
  usePlanStore.setState({
    plan: {
      id: newId(),
      profileId: profile.id,
      workout,
      result: calculate(input),
      outlook: temperatureOutlook(input),
    },
  });
}

const basisOf = (library: Library) =>
  [activeProfileOf(library), activeSweatTestOf(library)]
    .map((record) => `${record?.id}@${record?.updatedAt}`)
    .join();

// A result must not outlive the profile and test behind it, whether they changed here, in
// another tab, through an import or through sync.
useLibraryStore.subscribe((state, previous) => {
  if (basisOf(state.library) !== basisOf(previous.library)) usePlanStore.setState({ plan: null });
});
