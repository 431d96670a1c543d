import { StackActions, useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

interface RedirectProps {
  /** A screen of the same stack. Without one, goes back by one screen. */
  to?: "Planner" | "SweatTests" | "Products" | "History";
}

/** Leaves a screen that is finished, or whose subject is gone, as soon as it is in view. */
export function Redirect({ to }: RedirectProps) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(
      () => navigation.dispatch(to ? StackActions.popTo(to) : StackActions.pop()),
      [navigation, to],
    ),
  );
  return null;
}
