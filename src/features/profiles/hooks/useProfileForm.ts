import { useState } from "react";
import { useEntries, useForm } from "../../../hooks/useForm";
import { useUnits } from "../../../hooks/useLibrary";
import { useTask } from "../../../hooks/useTask";
import type { Profile } from "../../../models";
import { newId } from "../../../services/ids";
import { saveProfile } from "../../../services/records/changes";
import { commit } from "../../../store/useLibraryStore";
import { profileEntries, readProfile } from "../utils/profileEntries";

export function useProfileForm(profile: Profile | null) {
  const storedUnits = useUnits();
  const task = useTask();
  // Fixed for the life of the form, so that saving twice can't make two profiles.
  const [id] = useState(() => profile?.id ?? newId());
  const { entries, change, isEdited } = useEntries(() => profileEntries(profile, storedUnits));
  const { values, errors } = readProfile(entries);
  const { field, validateFields } = useForm(entries, change, errors);

  function save() {
    if (validateFields() && values)
      void task.run(() => commit(saveProfile(id, values, entries.units)));
  }

  return { field, units: entries.units, save, isEdited, isSaved: task.isDone, error: task.error };
}
