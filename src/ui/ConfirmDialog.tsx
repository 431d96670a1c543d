import { useTask } from "../hooks/useTask";
import { Button } from "./Button";
import { Dialog, type DialogProps } from "./Dialog";
import { ErrorText } from "./ErrorText";
import { Text } from "./Text";

export interface ConfirmDialogProps extends DialogProps {
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  disabled?: boolean;
  /** The dialog closes once this succeeds, and shows the failure if it doesn't. */
  onConfirm(): Promise<unknown> | void;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { title, text, confirmLabel, cancelLabel = "Cancel", destructive, disabled } = props;
  const task = useTask();
  const confirm = () =>
    task.run(async () => {
      await props.onConfirm();
      props.onClose();
    });

  const actions = (
    <>
      <Button grow kind="secondary" label={cancelLabel} onPress={props.onClose} />
      <Button
        grow
        kind={destructive ? "danger" : "primary"}
        label={confirmLabel}
        disabled={disabled}
        onPress={confirm}
      />
    </>
  );
  return (
    <Dialog title={title} onClose={props.onClose} actions={actions}>
      <Text color="secondary">{text}</Text>
      {props.children}
      <ErrorText message={task.error} />
    </Dialog>
  );
}
