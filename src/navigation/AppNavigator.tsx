import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useScheme } from "../contexts/ThemeContext";
import { DISCLAIMER_VERSION } from "../features/common/components/DisclaimerCards";
import { DisclaimerScreen } from "../features/onboarding/screens/DisclaimerScreen";
import { useSync } from "../hooks/useSync";
import { useLibraryStore } from "../store/useLibraryStore";
import { PALETTES, type Scheme } from "../theme";
import type { RootRoutes } from "../types/routes";
import { linkingFrom } from "./addresses";
import { getSecondaryScreen, preloadSecondaryScreens } from "./screenLoader";
import { Tabs } from "./Tabs";

const Root = createNativeStackNavigator<RootRoutes>();
const SourcesScreen = getSecondaryScreen("SourcesScreen");

const navigationTheme = (scheme: Scheme) => ({
  ...DefaultTheme,
  dark: scheme === "dark",
  colors: { ...DefaultTheme.colors, background: PALETTES[scheme].page },
});

/** `startAtHome` passes over the browser's address, which may be what caused a crash. */
export function AppNavigator({ startAtHome }: { startAtHome: boolean }) {
  const scheme = useScheme();
  const accepted = useLibraryStore(
    (state) => state.library.settings.disclaimerVersionAccepted === DISCLAIMER_VERSION,
  );
  const home = accepted ? "Tabs" : "Disclaimer";
  const theme = useMemo(() => navigationTheme(scheme), [scheme]);
  const linking = useMemo(() => linkingFrom(home), [home]);
  useSync();

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      onReady={preloadSecondaryScreens}
      initialState={startAtHome ? { routes: [{ name: home }] } : undefined}
      documentTitle={{
        formatter: (options, route) => `${options?.title ?? route?.name} · Saltmark`,
      }}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>
        {accepted ? (
          <Root.Screen name="Tabs" component={Tabs} />
        ) : (
          <Root.Screen name="Disclaimer" component={DisclaimerScreen} />
        )}
        <Root.Screen name="Sources" component={SourcesScreen} navigationKey={home} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
