import { useState } from "react";
import { useDraft } from "../../../hooks/useDraft";
import { closeDraft } from "../../../store/useDraftStore";
import { Button, ConfirmDialog, PlusIcon } from "../../../ui";
import { useGoTo } from "../hooks/useGoTo";

export function NewSweatTestButton() {
  const goTo = useGoTo();
  const draft = useDraft();
  const [asking, setAsking] = useState(false);
  const start = () => goTo.sweatTestStep(1);
  return (
    <>
      <Button
        icon={PlusIcon}
        label="New sweat test"
        onPress={draft ? () => setAsking(true) : start}
      />
      {asking && draft && (
        <ConfirmDialog
          destructive
          title="Start again?"
          text="A test is already in progress, and a new one discards it. To carry on with it, resume it from the Planner."
          confirmLabel="Discard and start"
          onConfirm={() => closeDraft(draft.profileId).then(start)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
