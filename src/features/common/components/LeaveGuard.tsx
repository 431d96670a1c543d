import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState } from "react";
import { ConfirmDialog } from "../../../ui";

/** Asks before a screen with unsaved typing is left. */
export function LeaveGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmDialog
      destructive
      title="Discard your changes?"
      text="What you have entered here isn’t saved yet."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
