import { useDraft } from "../../../hooks/useDraft";
import { WIZARD_STEP_COUNT } from "../../../models";
import { closeDraft } from "../../../store/useDraftStore";
import { Button, DeleteButton, Notice, Row } from "../../../ui";
import { useGoTo } from "../hooks/useGoTo";

export function DraftNotice() {
  const goTo = useGoTo();
  const draft = useDraft();
  if (!draft) return null;
  return (
    <Notice
      title="A sweat test is in progress"
      text={`You stopped at step ${draft.step} of ${WIZARD_STEP_COUNT}.`}
    >
      <Row wrap>
        <Button grow label="Resume" onPress={() => goTo.sweatTestStep(draft.step)} />
        <DeleteButton
          label="Discard"
          title="Discard this sweat test?"
          text="The weights and other entries so far will be lost."
          confirmLabel="Discard"
          onConfirm={() => closeDraft(draft.profileId)}
        />
      </Row>
    </Notice>
  );
}
