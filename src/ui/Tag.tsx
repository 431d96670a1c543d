import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, tint, type Accent } from "../theme";
import { Text } from "./Text";

export function Tag({ label, accent = "brand" }: { label: string; accent?: Accent }) {
  return (
    <View style={[styles.tag, { backgroundColor: tint(accent) }]}>
      <Text variant="tag" color={accent}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: SPACE.small,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.field,
  },
});
