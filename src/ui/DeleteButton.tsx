import { useState } from "react";
import { Button } from "./Button";
import { ConfirmDialog, type ConfirmDialogProps } from "./ConfirmDialog";
import { DeleteIcon } from "./icons";

interface DeleteButtonProps extends Pick<ConfirmDialogProps, "title" | "text" | "onConfirm"> {
  label: string;
  confirmLabel?: string;
}

/** A button that asks before it destroys anything. */
export function DeleteButton({ label, confirmLabel = "Delete", ...dialog }: DeleteButtonProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="dangerOutline"
        icon={DeleteIcon}
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          {...dialog}
          destructive
          confirmLabel={confirmLabel}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
