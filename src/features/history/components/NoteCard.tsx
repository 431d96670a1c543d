import { useState } from "react";
import { useTask } from "../../../hooks/useTask";
import { MAX_NOTE_LENGTH, type Session } from "../../../models";
import { saveNote } from "../../../services/records/changes";
import { commit } from "../../../store/useLibraryStore";
import { Button, Card, ErrorText, Notice, TextField } from "../../../ui";
import { readAll, readText } from "../../../utils/reading";
import { LeaveGuard } from "../../common/components/LeaveGuard";

export function NoteCard({ session }: { session: Session }) {
  const task = useTask();
  const stored = session.note ?? "";
  // Null until something is typed, so that a note changed in another tab shows here too.
  const [typed, setTyped] = useState<string | null>(null);
  const text = typed ?? stored;
  const isEdited = text.trim() !== stored.trim();
  const { values, errors } = readAll<{ note: string }>({ note: readText(text, MAX_NOTE_LENGTH) });

  async function save(note: string) {
    await commit(saveNote(session.id, note || null));
    setTyped((current) => (current === typed ? null : current));
  }

  return (
    <Card>
      <TextField
        multiline
        label="Note"
        placeholder="How it went, what you took"
        hint={`Up to ${MAX_NOTE_LENGTH} characters.`}
        value={text}
        onChange={setTyped}
        error={errors.note}
      />
      <ErrorText message={task.error} />
      <Button
        kind="secondary"
        label="Save note"
        onPress={() => values && task.run(() => save(values.note))}
      />
      {task.isDone && !isEdited && <Notice live tone="good" title="Note saved" />}
      <LeaveGuard when={isEdited} />
    </Card>
  );
}
