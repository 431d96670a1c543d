import {
  useNavigation,
  type NavigationProp,
  type NavigatorScreenParams,
} from "@react-navigation/native";
import type { PlannerRoutes, RootRoutes, TabRoutes } from "../../../types/routes";

/** The places that can be reached from more than one tab. */
export function useGoTo() {
  const navigation = useNavigation<NavigationProp<RootRoutes & TabRoutes>>();
  const inPlanner = (target: NavigatorScreenParams<PlannerRoutes>) =>
    navigation.navigate("PlannerTab", target);
  // `initial: false` keeps the Planner underneath, so that Back has somewhere to go.
  return {
    planner: () => inPlanner({ screen: "Planner", pop: true }),
    profileEditor: (profileId?: string) =>
      inPlanner({ screen: "ProfileEditor", params: { profileId }, initial: false }),
    sweatTestStep: (step: number) =>
      inPlanner({ screen: "SweatTestStep", params: { step }, initial: false }),
    products: () => navigation.navigate("ProductsTab", { screen: "Products", pop: true }),
    settings: () => navigation.navigate("Settings"),
    sources: () => navigation.navigate("Sources"),
  };
}
