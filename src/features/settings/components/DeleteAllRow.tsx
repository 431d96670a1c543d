import { useState } from "react";
import { eraseLibrary } from "../../../store/useLibraryStore";
import { ConfirmDialog, DeleteIcon, IconRow, TextField } from "../../../ui";

const CONFIRMATION = "DELETE";

export function DeleteAllRow() {
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <>
      <IconRow
        icon={DeleteIcon}
        accent="danger"
        title="Delete all data"
        text="Wipe this device and start again."
        onPress={() => setTyped("")}
      />
      {typed !== null && (
        <ConfirmDialog
          destructive
          title="Erase everything?"
          text="Every profile, sweat test, session and setting leaves this device. It can’t be undone, so export first if you may want them."
          confirmLabel="Delete all data"
          disabled={typed.trim() !== CONFIRMATION}
          onConfirm={eraseLibrary}
          onClose={() => setTyped(null)}
        >
          <TextField
            label={`Type ${CONFIRMATION} to confirm`}
            hint="In capital letters."
            autoCapitalize="characters"
            value={typed}
            onChange={setTyped}
          />
        </ConfirmDialog>
      )}
    </>
  );
}
