import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../contexts/ThemeContext";
import { RADIUS, SPACE, tint, type Accent, type ColorRole } from "../theme";
import type { IconType } from "./icons";

interface IconProps {
  icon: IconType;
  color: ColorRole;
  size?: number;
}

/** Icons only ever repeat a word, so screen readers pass over them. */
export const Icon = memo(function Icon({ icon: Drawing, color, size = 20 }: IconProps) {
  return (
    <View aria-hidden>
      <Drawing color={usePalette()[color]} size={size} />
    </View>
  );
});

export function IconBadge({
  color = "brand",
  ...icon
}: Omit<IconProps, "color"> & { color?: Accent }) {
  return (
    <View style={[styles.badge, { backgroundColor: tint(color) }]}>
      <Icon color={color} {...icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { padding: SPACE.small, borderRadius: RADIUS.pill },
});
