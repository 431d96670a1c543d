import { useState } from "react";
import type { PressableProps, View } from "react-native";

const STEPS: Record<string, number> = { ArrowRight: 1, ArrowDown: 1, ArrowLeft: -1, ArrowUp: -1 };

/** Lets the arrow keys move round a group of controls, as they do in a browser's own groups. */
export function useArrowKeys(count: number, onArrive?: (index: number) => void) {
  const [controls] = useState(() => new Map<number, View | null>());
  const focus = (index: number) => controls.get(index)?.focus();

  function controlProps(index: number) {
    const onKeyDown: PressableProps["onKeyDown"] = (event) => {
      const step = STEPS[event.key];
      if (!step) return;
      event.preventDefault();
      const next = (index + step + count) % count;
      focus(next);
      onArrive?.(next);
    };
    return { onKeyDown, ref: (control: View | null) => void controls.set(index, control) };
  }

  return { controlProps, focus };
}
