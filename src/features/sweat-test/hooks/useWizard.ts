import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { BackHandler, Platform } from "react-native";
import { useDraft } from "../../../hooks/useDraft";
import { useTask } from "../../../hooks/useTask";
import type { SweatTestFields } from "../../../models";
import { newId } from "../../../services/ids";
import { saveSweatTest } from "../../../services/records/changes";
import { closeDraft, keepDraft, useDraftStore } from "../../../store/useDraftStore";
import type { PlannerProps } from "../../../types/routes";
import { STEPS } from "../constants/steps";
import { blankEntries } from "../utils/sweatTestEntries";
import { useSweatTestForm } from "./useSweatTestForm";

type Navigation = PlannerProps<"SweatTestStep">["navigation"];

/** Each step is a screen of its own, so every kind of Back works. They share the stored draft. */
export function useWizard(profileId: string, step: number, navigation: Navigation) {
  const draft = useDraft();
  const draftError = useDraftStore((state) => state.error);
  const isFocused = useIsFocused();
  const task = useTask();
  const [id] = useState(newId);
  const entries = draft?.entries ?? blankEntries();
  const form = useSweatTestForm(
    entries,
    (patch) => void keepDraft({ profileId, step, entries: { ...entries, ...patch } }),
  );

  // Where the earlier step isn't underneath, as after resuming, this puts it in this one's place.
  const returnTo = (earlier: number) => navigation.popTo("SweatTestStep", { step: earlier });
  const back = () => (step === 1 ? navigation.goBack() : returnTo(step - 1));

  const onArrive = useEffectEvent(() => {
    const firstUnfinished =
      STEPS.findIndex(({ checks }) => checks.some((name) => form.errors[name])) + 1;
    if (firstUnfinished > 0 && firstUnfinished < step) returnTo(firstUnfinished);
    else if (draft && draft.step !== step) void keepDraft({ ...draft, step });
  });
  const onHardwareBack = useEffectEvent(() => {
    back();
    return true;
  });

  useEffect(() => {
    if (isFocused) onArrive();
  }, [isFocused, step]);

  useEffect(() => {
    if (!isFocused || Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => onHardwareBack());
    return () => subscription.remove();
  }, [isFocused]);

  function next() {
    if (form.validateFields(STEPS[step - 1]?.checks))
      navigation.navigate("SweatTestStep", { step: step + 1 });
  }

  const save = (test: SweatTestFields) =>
    task.run(() =>
      closeDraft(profileId, saveSweatTest({ ...test, id, profileId }, entries.active)),
    );

  return { ...form, back, next, save, isSaved: task.isDone, error: task.error ?? draftError };
}
