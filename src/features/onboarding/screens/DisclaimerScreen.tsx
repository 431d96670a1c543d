import { useTask } from "../../../hooks/useTask";
import { changeSettings } from "../../../services/records/changes";
import { commit } from "../../../store/useLibraryStore";
import { Button, ErrorText, Logo, Screen } from "../../../ui";
import { DISCLAIMER_VERSION, DisclaimerCards } from "../../common/components/DisclaimerCards";

export function DisclaimerScreen() {
  const task = useTask();
  const accept = () =>
    task.run(() => commit(changeSettings({ disclaimerVersionAccepted: DISCLAIMER_VERSION })));
  return (
    <Screen
      standalone
      title="Saltmark"
      subtitle="Sodium and fluid for your run, worked out from your body, your effort and the weather."
      corner={<Logo color="onHero" size={44} />}
      footer={
        <>
          <ErrorText message={task.error} />
          <Button label="I understand" onPress={accept} />
        </>
      }
    >
      <DisclaimerCards />
    </Screen>
  );
}
