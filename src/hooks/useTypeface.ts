import { FontDisplay, useFonts } from "expo-font";
import { Platform } from "react-native";
import { FONT_FILES } from "../theme";

const FONTS = Object.fromEntries(
  Object.entries(FONT_FILES).map(([family, uri]) => [family, { uri, display: FontDisplay.SWAP }]),
);

/** Whether text can be drawn. A browser swaps the font in by itself, so it never waits. */
export function useTypeface(): boolean {
  const [loaded, error] = useFonts(FONTS);
  return loaded || error !== null || Platform.OS === "web";
}
