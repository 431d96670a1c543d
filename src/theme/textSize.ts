import { PixelRatio, type TextStyle } from "react-native";

/** How far the user has enlarged text. Layouts widen their columns by it. */
export const TEXT_SCALE = PixelRatio.getFontScale();

export const font = (fontFamily: string, size: number, leading: number): TextStyle => ({
  fontFamily,
  fontSize: size,
  lineHeight: Math.round(size * leading),
});
