import { nextStepToConfidence, type NextStep as Step } from "../../../engine";
import type { Plan } from "../../../models";
import { Button, LabIcon, Notice } from "../../../ui";
import { NewSweatTestButton } from "../../common/components/NewSweatTestButton";
import { useGoTo } from "../../common/hooks/useGoTo";

const WORDS: Record<Step, { title: string; text: string }> = {
  sweat_test: {
    title: "Next step: do a sweat test",
    text: "One run and a bathroom scale replace the estimate with your own rate.",
  },
  lab_sodium: {
    title: "Next step: add a lab value",
    text: "A lab can measure the sodium in your sweat, the one figure that is still estimated.",
  },
  repeat_test: {
    title: "Next step: test on a run like this one",
    text: "A test at this effort and in this weather needs no scaling.",
  },
};

export function NextStep({ plan }: { plan: Plan }) {
  const goTo = useGoTo();
  const step = nextStepToConfidence(plan.result.reasons);
  if (!step) return null;
  return (
    <Notice {...WORDS[step]}>
      {step === "lab_sodium" ? (
        <Button
          icon={LabIcon}
          label="Add a lab value"
          onPress={() => goTo.profileEditor(plan.profileId)}
        />
      ) : (
        <NewSweatTestButton />
      )}
    </Notice>
  );
}
