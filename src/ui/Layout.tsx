import type { Ref } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { SPACE } from "../theme";

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof SPACE;
  /** Takes the rest of a row. */
  fill?: boolean;
}

export function Stack({ gap = "gap", fill, style, ...props }: StackProps) {
  return <View {...props} style={[gapStyles[gap], fill && styles.fill, style]} />;
}

/** With `wrap`, children that don't fit, as with large text, move to the next line. */
export function Row({
  wrap,
  top,
  style,
  ...props
}: StackProps & { wrap?: boolean; top?: boolean }) {
  return <Stack {...props} style={[styles.row, wrap && styles.wrap, top && styles.top, style]} />;
}

// Registered styles are compiled once; an inline style is processed on every render.
const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap", alignItems: "stretch" },
  top: { alignItems: "flex-start" },
});
