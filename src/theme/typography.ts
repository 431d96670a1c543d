import type { TextStyle } from "react-native";
import interSemiBold from "../../assets/fonts/Inter-SemiBold.ttf";
import interRegular from "../../assets/fonts/Inter-Regular.ttf";
import { font } from "./textSize";

const REGULAR = "Inter-Regular";
const BOLD = "Inter-SemiBold";

export const FONT_FILES = { [REGULAR]: interRegular, [BOLD]: interSemiBold };

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

export const TYPE = {
  display: { ...font(BOLD, 48, 1.2), ...TABULAR },
  title: font(BOLD, 26, 1.25),
  heading: font(BOLD, 18, 1.35),
  figure: { ...font(BOLD, 16, 1.4), ...TABULAR },
  strong: font(BOLD, 16, 1.4),
  body: font(REGULAR, 16, 1.45),
  label: { ...font(BOLD, 14, 1.4), ...TABULAR },
  small: font(REGULAR, 14, 1.45),
  caption: font(REGULAR, 12, 1.4),
  tag: font(BOLD, 12, 1.4),
} satisfies Record<string, TextStyle>;
