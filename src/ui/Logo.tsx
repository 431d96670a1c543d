import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "../contexts/ThemeContext";
import type { ColorRole } from "../theme";

const DROP = "M24 3C24 3 8.5 19.5 8.5 29.5a15.5 15.5 0 0 0 31 0C39.5 19.5 24 3 24 3Z";
const CRYSTAL = "M24 20.4l7 4-7 4-7-4ZM16.3 25.7l7 4v8l-7-4ZM31.7 25.7l-7 4v8l7-4Z";

/** A drop of sweat around a crystal of salt. */
export function Logo({ color, size }: { color: ColorRole; size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d={DROP + CRYSTAL} fill={usePalette()[color]} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
