import { useEntries } from "../../../hooks/useForm";
import { useActiveSweatTest, useSweatTests } from "../../../hooks/useLibrary";
import { useTask } from "../../../hooks/useTask";
import type { SweatTest, SweatTestFields } from "../../../models";
import { saveSweatTest } from "../../../services/records/changes";
import { commit } from "../../../store/useLibraryStore";
import type { PlannerProps } from "../../../types/routes";
import { ErrorText, Screen } from "../../../ui";
import { LeaveGuard } from "../../common/components/LeaveGuard";
import { Redirect } from "../../common/components/Redirect";
import { SaveTestButton } from "../components/SaveTestButton";
import { UseTestSwitch } from "../components/UseTestSwitch";
import { STEPS } from "../constants/steps";
import { useSweatTestForm } from "../hooks/useSweatTestForm";
import { entriesOf } from "../utils/sweatTestEntries";

/** Every step's fields on one page: a correction shouldn't take seven taps. */
function Editor({ test, onBack }: { test: SweatTest; onBack(): void }) {
  const isActive = useActiveSweatTest()?.id === test.id;
  const { entries, change, isEdited } = useEntries(() => entriesOf(test, isActive));
  const { field, units, submit } = useSweatTestForm(entries, change);
  const task = useTask();
  const save = (fields: SweatTestFields) =>
    task.run(() => commit(saveSweatTest({ ...test, ...fields }, entries.active)));
  return (
    <Screen
      title="Edit sweat test"
      onBack={onBack}
      footer={
        <>
          <ErrorText message={task.error} />
          <SaveTestButton submit={submit} onSave={save} />
        </>
      }
    >
      {STEPS.map(
        ({ title, checks, Body }) =>
          checks.length > 0 && <Body key={title} field={field} units={units} />,
      )}
      <UseTestSwitch {...field("active")} />
      <LeaveGuard when={isEdited && !task.isDone} />
      {task.isDone && <Redirect />}
    </Screen>
  );
}

export function SweatTestEditorScreen({ navigation, route }: PlannerProps<"SweatTestEditor">) {
  const test = useSweatTests().find(({ id }) => id === route.params.testId);
  return test ? <Editor test={test} onBack={navigation.goBack} /> : <Redirect to="SweatTests" />;
}
