import { StatusBar } from "expo-status-bar";
import { View } from "react-native";
import { usePalette, useScheme } from "../contexts/ThemeContext";
import { RecoveryScreen } from "../features/settings/screens/RecoveryScreen";
import { useStorage } from "../hooks/useStorage";
import { useTypeface } from "../hooks/useTypeface";
import { loadLibrary } from "../store/useLibraryStore";
import { CrashBoundary } from "./CrashBoundary";
import { AppNavigator } from "./AppNavigator";

/** Lets no screen open until stored data has really been read. */
export function AppGate() {
  const status = useStorage();
  const hasTypeface = useTypeface();
  const isLoaded = hasTypeface && status !== "loading";
  return (
    <View style={{ flex: 1, backgroundColor: usePalette().page }}>
      <StatusBar style={useScheme() === "dark" ? "light" : "dark"} />
      {isLoaded && status !== "ready" && <RecoveryScreen problem={status} onRetry={loadLibrary} />}
      {isLoaded && status === "ready" && (
        <CrashBoundary>
          {(hasRestarted) => <AppNavigator startAtHome={hasRestarted} />}
        </CrashBoundary>
      )}
    </View>
  );
}
