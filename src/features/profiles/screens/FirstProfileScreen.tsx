import { Card, IconRow, ImportIcon } from "../../../ui";
import { useGoTo } from "../../common/hooks/useGoTo";
import { ProfileForm } from "../components/ProfileForm";

/** Stands in the Planner's place for as long as there is no profile to plan for. */
export function FirstProfileScreen() {
  const goTo = useGoTo();
  return (
    <ProfileForm profile={null} title="Create your profile">
      <Card>
        <IconRow
          icon={ImportIcon}
          title="Moving from another device?"
          text="Bring in an exported file instead."
          onPress={goTo.settings}
        />
      </Card>
    </ProfileForm>
  );
}
