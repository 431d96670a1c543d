import { useProfiles } from "../../../hooks/useLibrary";
import { deleteRecord } from "../../../services/records/changes";
import { commit } from "../../../store/useLibraryStore";
import type { PlannerProps } from "../../../types/routes";
import { DeleteButton } from "../../../ui";
import { Redirect } from "../../common/components/Redirect";
import { ProfileForm } from "../components/ProfileForm";

export function ProfileEditorScreen({ navigation, route }: PlannerProps<"ProfileEditor">) {
  const profileId = route.params?.profileId;
  const profile = useProfiles().find(({ id }) => id === profileId);
  if (!profileId)
    return <ProfileForm profile={null} title="New profile" onBack={navigation.goBack} />;
  if (!profile) return <Redirect to="Planner" />;
  return (
    <ProfileForm key={profile.id} profile={profile} title="Edit profile" onBack={navigation.goBack}>
      <DeleteButton
        label="Delete profile"
        title={`Delete ${profile.label}?`}
        text="This also deletes the profile’s saved sessions and sweat tests. It can’t be undone."
        onConfirm={() => commit(deleteRecord("profiles", profile.id))}
      />
    </ProfileForm>
  );
}
