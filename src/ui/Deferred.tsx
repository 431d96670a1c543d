import { useDeferredValue, type PropsWithChildren } from "react";

/** Draws its children in the background, so that what is around them is painted first. */
export function Deferred({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
