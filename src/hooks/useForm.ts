import { useState } from "react";
import { Keyboard } from "react-native";
import type { FieldErrors } from "../utils/reading";

interface Focusable {
  focus(): void;
}

export interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
  error?: string;
  /** Hands the form the control to move to when this field is the first with an error. */
  register?(control: Focusable | null): void;
}

export type FieldBinder<Entries> = <Name extends keyof Entries>(
  name: Name,
) => FieldProps<Entries[Name]>;

/** Entries held by the form itself, with whether any differs from where it started. */
export function useEntries<Entries extends object>(start: () => Entries) {
  const [initial] = useState(start);
  const [entries, setEntries] = useState(initial);
  return {
    entries,
    change: (patch: Partial<Entries>) => setEntries((current) => ({ ...current, ...patch })),
    isEdited: JSON.stringify(entries) !== JSON.stringify(initial),
  };
}

/** Binds entries to fields. Errors stay hidden until a check fails, then follow the typing. */
export function useForm<Entries>(
  entries: Entries,
  change: (patch: Partial<Entries>) => void,
  errors: FieldErrors<Entries>,
) {
  const [showErrors, setShowErrors] = useState(false);
  const [controls] = useState(() => new Map<keyof Entries, Focusable | null>());

  const field: FieldBinder<Entries> = (name) => ({
    value: entries[name],
    onChange(value) {
      const patch: Partial<Entries> = {};
      patch[name] = value;
      change(patch);
    },
    error: showErrors ? errors[name] : undefined,
    register: (control) => void controls.set(name, control),
  });

  /** Returns whether the fields in `names` (default: all) are valid, and focuses the first invalid one. */
  function validateFields(
    names: readonly (keyof Entries)[] = Object.keys(errors) as (keyof Entries)[],
  ): boolean {
    const firstInvalid = names.find((name) => errors[name]);
    setShowErrors(firstInvalid !== undefined);
    if (firstInvalid === undefined) Keyboard.dismiss();
    else controls.get(firstInvalid)?.focus();
    return firstInvalid === undefined;
  }

  return { field, validateFields };
}
