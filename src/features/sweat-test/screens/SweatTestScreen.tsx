import { useActiveProfile, useSweatTests } from "../../../hooks/useLibrary";
import { useTask } from "../../../hooks/useTask";
import { deleteRecord, markSweatTest } from "../../../services/records/changes";
import { commit } from "../../../store/useLibraryStore";
import type { PlannerProps } from "../../../types/routes";
import { Button, DeleteButton, EditIcon, Screen } from "../../../ui";
import { formatDay } from "../../../utils/dates";
import { Redirect } from "../../common/components/Redirect";
import { TestSummary } from "../components/TestSummary";
import { UseTestSwitch } from "../components/UseTestSwitch";

export function SweatTestScreen({ navigation, route }: PlannerProps<"SweatTest">) {
  const profile = useActiveProfile();
  const test = useSweatTests().find(({ id }) => id === route.params.testId);
  const task = useTask();
  if (!profile || !test) return <Redirect to="SweatTests" />;
  return (
    <Screen
      title="Sweat test"
      subtitle={`${profile.label} · ${formatDay(test.date)}`}
      onBack={navigation.goBack}
      footer={
        <Button
          icon={EditIcon}
          label="Edit test"
          onPress={() => navigation.navigate("SweatTestEditor", route.params)}
        />
      }
    >
      <TestSummary test={test} profile={profile}>
        <UseTestSwitch
          value={test.id === profile.activeSweatTestId}
          onChange={(active) => task.run(() => commit(markSweatTest(test, active)))}
          error={task.error ?? undefined}
        />
      </TestSummary>
      <DeleteButton
        label="Delete test"
        title="Delete this sweat test?"
        text="Saved sessions keep their results. It can’t be undone."
        onConfirm={() => commit(deleteRecord("sweatTests", test.id))}
      />
    </Screen>
  );
}
