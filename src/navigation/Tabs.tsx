import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Platform } from "react-native";
import { enableScreens } from "react-native-screens";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import { useWindowSize } from "../hooks/useWindowSize";
import type { TabRoutes } from "../types/routes";
import { HistoryStack, PlannerStack, ProductsStack } from "./stacks";
import { TabBar } from "./TabBar";

// Off by default in a browser, where it keeps the keyboard out of tabs that aren't showing.
if (Platform.OS === "web") enableScreens();

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  const { isDesktop } = useWindowSize();
  return (
    <Tab.Navigator
      backBehavior="fullHistory"
      tabBar={(props) => <TabBar {...props} sidebar={isDesktop} />}
      screenOptions={{ headerShown: false, tabBarPosition: isDesktop ? "left" : "bottom" }}
    >
      <Tab.Screen name="PlannerTab" component={PlannerStack} />
      <Tab.Screen name="ProductsTab" component={ProductsStack} />
      <Tab.Screen name="HistoryTab" component={HistoryStack} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
