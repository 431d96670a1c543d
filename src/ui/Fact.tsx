import { StyleSheet, View } from "react-native";
import { SPACE, type ColorRole } from "../theme";
import { Hint, Text } from "./Text";

interface FactProps {
  label: string;
  value: string;
  color?: ColorRole;
}

/** A label with its figure at the far end of the line. */
export function Fact({ label, value, color }: FactProps) {
  return (
    <View accessible style={styles.fact}>
      <Hint>{label}</Hint>
      <Text variant="figure" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.gap,
  },
});
