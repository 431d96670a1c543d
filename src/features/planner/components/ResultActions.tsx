import { useTask } from "../../../hooks/useTask";
import type { Plan } from "../../../models";
import { saveSession } from "../../../services/records/changes";
import { findLive } from "../../../services/records/queries";
import { commit, useLibraryStore } from "../../../store/useLibraryStore";
import { Announcement, Button, CheckIcon, ErrorText, Row } from "../../../ui";
import { useGoTo } from "../../common/hooks/useGoTo";

export function ResultActions({ plan, onAdjust }: { plan: Plan; onAdjust(): void }) {
  const goTo = useGoTo();
  const task = useTask();
  const isSaved = useLibraryStore(({ library }) => findLive(library.sessions, plan.id) !== null);
  const save = () => task.run(() => commit(saveSession(plan)));
  return (
    <>
      <ErrorText message={task.error} />
      <Row wrap gap="small">
        <Button grow kind="secondary" label="See matching products" onPress={goTo.products} />
        <Button grow kind="secondary" label="Adjust" onPress={onAdjust} />
        <Button
          grow
          icon={isSaved ? CheckIcon : undefined}
          label={isSaved ? "Saved to History" : "Save session"}
          onPress={save}
        />
      </Row>
      {isSaved && <Announcement text="The session is stored." />}
    </>
  );
}
