import { StyleSheet, View } from "react-native";
import { SCALE_ERROR_KG } from "../../../engine";
import { useFormatter } from "../../../hooks/useLibrary";
import { RADIUS, SPACE, TEXT_SCALE, tint } from "../../../theme";
import { Card, Notice, Row, Text } from "../../../ui";

const PROTOCOL = [
  "Go to the toilet, then weigh yourself nude.",
  "Run for 60 to 90 minutes, at the effort and in the weather you want to plan for.",
  "Drink as usual, but only from your bottles. Don’t eat, or pour any over yourself.",
  "Undress, towel yourself dry and weigh again on the same scale.",
  "Pour what is left into the jug. What is missing from the bottles is what you drank.",
];

export function Instructions() {
  const format = useFormatter();
  return (
    <>
      <Card title="Have ready">
        <Text>{`A scale that reads to ${format.mass(SCALE_ERROR_KG)} on a hard floor, a towel, a measuring jug, and bottles filled with a known amount.`}</Text>
      </Card>
      <Card title="What to do">
        {PROTOCOL.map((instruction, index) => (
          <Row key={instruction} top>
            <View style={styles.number}>
              <Text variant="label" color="brand">
                {index + 1}
              </Text>
            </View>
            <Text fill>{instruction}</Text>
          </Row>
        ))}
      </Card>
      <Notice text="Your entries are kept as you go. Close the app, run, and resume from the Planner." />
    </>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 28 * TEXT_SCALE,
    alignItems: "center",
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.pill,
    backgroundColor: tint("brand"),
  },
});
