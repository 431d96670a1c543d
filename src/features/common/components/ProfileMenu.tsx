import { useState } from "react";
import { useFormatter, useProfiles } from "../../../hooks/useLibrary";
import { useTask } from "../../../hooks/useTask";
import { changeSettings } from "../../../services/records/changes";
import { commit } from "../../../store/useLibraryStore";
import {
  Button,
  CheckIcon,
  Dialog,
  EditIcon,
  ErrorText,
  Hint,
  Icon,
  PlusIcon,
  Row,
  Stack,
  Text,
  TextField,
  Touchable,
} from "../../../ui";
import { foldText } from "../../../utils/text";
import { useGoTo } from "../hooks/useGoTo";

const SEARCH_FROM_COUNT = 8;

export function ProfileMenu({ activeId, onClose }: { activeId: string; onClose(): void }) {
  const profiles = useProfiles();
  const format = useFormatter();
  const goTo = useGoTo();
  const task = useTask();
  const [query, setQuery] = useState("");
  const listed = profiles
    .filter(({ label }) => foldText(label).includes(foldText(query.trim())))
    .sort((a, b) => a.label.localeCompare(b.label, undefined, { numeric: true }));

  const select = (activeProfileId: string) =>
    task.run(async () => {
      await commit(changeSettings({ activeProfileId }));
      onClose();
    });

  function openEditor(profileId?: string) {
    onClose();
    goTo.profileEditor(profileId);
  }

  const actions = (
    <>
      <ErrorText message={task.error} />
      <Button
        grow
        kind="secondary"
        icon={EditIcon}
        label="Edit profile"
        onPress={() => openEditor(activeId)}
      />
      <Button grow icon={PlusIcon} label="Add profile" onPress={() => openEditor()} />
    </>
  );
  return (
    <Dialog title="Profiles" onClose={onClose} actions={actions}>
      {profiles.length >= SEARCH_FROM_COUNT && (
        <TextField label="Find an athlete" value={query} onChange={setQuery} />
      )}
      {listed.length === 0 && <Hint>No profile has that name.</Hint>}
      {listed.map(({ id, label, massKg, fitness }) => (
        <Touchable key={id} onPress={() => select(id)}>
          <Row>
            <Stack gap="hair" fill>
              <Text variant="strong" color={id === activeId ? "brand" : "text"}>
                {label}
              </Text>
              <Hint>{`${format.mass(massKg)} · ${fitness}${id === activeId ? " · active" : ""}`}</Hint>
            </Stack>
            {id === activeId && <Icon icon={CheckIcon} color="brand" />}
          </Row>
        </Touchable>
      ))}
    </Dialog>
  );
}
