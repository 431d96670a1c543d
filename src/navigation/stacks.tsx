import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { PlannerScreen } from "../features/planner/screens/PlannerScreen";
import { ResultsScreen } from "../features/planner/screens/ResultsScreen";
import { FirstProfileScreen } from "../features/profiles/screens/FirstProfileScreen";
import { ProfileEditorScreen } from "../features/profiles/screens/ProfileEditorScreen";
import { useActiveProfile } from "../hooks/useLibrary";
import type { HistoryRoutes, PlannerProps, PlannerRoutes, ProductsRoutes } from "../types/routes";
import { getSecondaryScreen } from "./screenLoader";

const HistoryScreen = getSecondaryScreen("HistoryScreen");
const SessionScreen = getSecondaryScreen("SessionScreen");
const ProductFactsScreen = getSecondaryScreen("ProductFactsScreen");
const ProductsScreen = getSecondaryScreen("ProductsScreen");
const SweatTestEditorScreen = getSecondaryScreen("SweatTestEditorScreen");
const SweatTestScreen = getSecondaryScreen("SweatTestScreen");
const SweatTestsScreen = getSecondaryScreen("SweatTestsScreen");
const SweatTestStepScreen = getSecondaryScreen("SweatTestStepScreen");

const Planner = createNativeStackNavigator<PlannerRoutes>();
const Products = createNativeStackNavigator<ProductsRoutes>();
const History = createNativeStackNavigator<HistoryRoutes>();

/** Every screen draws its own hero. */
const NO_HEADER = { headerShown: false };

function PlannerOrFirstProfile(props: PlannerProps<"Planner">) {
  return useActiveProfile() ? <PlannerScreen {...props} /> : <FirstProfileScreen />;
}

export function PlannerStack() {
  return (
    <Planner.Navigator screenOptions={NO_HEADER}>
      <Planner.Screen name="Planner" component={PlannerOrFirstProfile} />
      <Planner.Screen name="Results" component={ResultsScreen} />
      <Planner.Screen
        name="ProfileEditor"
        component={ProfileEditorScreen}
        getId={({ params }) => params?.profileId ?? "new"}
        options={{ title: "Profile" }}
      />
      <Planner.Screen
        name="SweatTests"
        component={SweatTestsScreen}
        options={{ title: "Sweat tests" }}
      />
      <Planner.Screen
        name="SweatTestStep"
        component={SweatTestStepScreen}
        getId={({ params }) => String(params.step)}
        options={({ route }) => ({ title: `Sweat test, step ${route.params.step}` })}
      />
      <Planner.Screen
        name="SweatTest"
        component={SweatTestScreen}
        options={{ title: "Sweat test" }}
      />
      <Planner.Screen
        name="SweatTestEditor"
        component={SweatTestEditorScreen}
        options={{ title: "Edit sweat test" }}
      />
    </Planner.Navigator>
  );
}

export function ProductsStack() {
  return (
    <Products.Navigator screenOptions={NO_HEADER}>
      <Products.Screen name="Products" component={ProductsScreen} />
      <Products.Screen
        name="ProductFacts"
        component={ProductFactsScreen}
        options={({ route }) => ({ title: route.params.ids.includes(",") ? "Compare" : "Product" })}
      />
    </Products.Navigator>
  );
}

export function HistoryStack() {
  return (
    <History.Navigator screenOptions={NO_HEADER}>
      <History.Screen name="History" component={HistoryScreen} />
      <History.Screen
        name="Session"
        component={SessionScreen}
        options={{ title: "Saved session" }}
      />
    </History.Navigator>
  );
}
