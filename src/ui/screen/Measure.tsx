import { StyleSheet, View, type ViewProps } from "react-native";
import { useWindowSize } from "../../hooks/useWindowSize";
import { SPACE, WIDTH } from "../../theme";

export interface MeasureProps {
  /** Makes room for two columns on a desktop. */
  wide?: boolean;
}

/** Centres content between the gutters, at a width that is comfortable to read. */
export function Measure({ wide, style, ...props }: MeasureProps & ViewProps) {
  const { isDesktop } = useWindowSize();
  return <View {...props} style={[styles.measure, wide && isDesktop && styles.wide, style]} />;
}

const styles = StyleSheet.create({
  measure: {
    width: "100%",
    maxWidth: WIDTH.column,
    alignSelf: "center",
    gap: SPACE.gap,
    paddingHorizontal: SPACE.gutter,
  },
  wide: { maxWidth: WIDTH.twoColumns },
});
