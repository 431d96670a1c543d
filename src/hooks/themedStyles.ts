import { StyleSheet } from "react-native";
import { useScheme } from "../contexts/ThemeContext";
import { PALETTES, type Palette, type Scheme } from "../theme";

/** Makes a hook for styles that use colours. Each scheme's sheet is built once, when first used. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
) {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (scheme: Scheme) =>
    (sheets[scheme] ??= StyleSheet.create(build(PALETTES[scheme])));
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
