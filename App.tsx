import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ServicesContext, type Services } from "./src/contexts/ServicesContext";
import { SchemeProvider } from "./src/contexts/ThemeContext";
import { AppGate } from "./src/navigation/AppGate";

export function App(services: Services) {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <SchemeProvider>
          <AppGate />
        </SchemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
