import { NavigationContext } from "@react-navigation/native";
import { use, useEffect } from "react";

/** Listens to the screen around a component, if there is one: error screens stand alone. */
export function useScreenEvent(event: "focus" | "blur", listener: () => void) {
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.addListener(event, listener), [navigation, event, listener]);
}
