import { createContext, use, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { useLibraryStore } from "../store/useLibraryStore";
import { PALETTES, type Scheme } from "../theme";

const SchemeContext = createContext<Scheme>("light");

export function SchemeProvider({ children }: PropsWithChildren) {
  const choice = useLibraryStore((state) => state.library.settings.theme);
  const system = useColorScheme() === "dark" ? "dark" : "light";
  return <SchemeContext value={choice === "system" ? system : choice}>{children}</SchemeContext>;
}

export const useScheme = () => use(SchemeContext);
export const usePalette = () => PALETTES[useScheme()];
