import { View } from "react-native";
import { themedStyles } from "../../../hooks/themedStyles";
import { RADIUS, SPACE } from "../../../theme";
import { Hint, Row, Stack, Tag, Text } from "../../../ui";
import type { Step } from "./explainResult";

interface FactorRowProps {
  step: Step;
  /** This step's pull on the target, where the strongest step's is 1. */
  share: number;
}

/** A factor with a bar from the centre: to the right it raises the target, to the left it lowers it. */
export function FactorRow({ step: { label, value, effect = 1 }, share }: FactorRowProps) {
  const styles = useStyles();
  const isBiggest = share === 1;
  return (
    <Stack gap="tight" accessible>
      <Row gap="small" top>
        <Row gap="tight" wrap fill>
          <Hint>{label}</Hint>
          {isBiggest && <Tag label="Biggest driver" />}
        </Row>
        <Text
          variant={share > 0 ? "label" : "small"}
          color={share > 0 ? "text" : "secondary"}
          style={styles.value}
        >
          {value}
        </Text>
      </Row>
      {share > 0 && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              effect > 1 ? styles.raises : styles.lowers,
              isBiggest && styles.biggest,
              { width: `${share * 50}%` },
            ]}
          />
          <View style={styles.centre} />
        </View>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  value: { maxWidth: "45%", textAlign: "right" },
  track: {
    height: SPACE.small,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.cardEdge,
    overflow: "hidden",
  },
  bar: { position: "absolute", height: "100%", backgroundColor: colors.fieldEdge },
  raises: { left: "50%" },
  lowers: { right: "50%" },
  biggest: { backgroundColor: colors.brand },
  centre: { alignSelf: "center", width: 2, height: "100%", backgroundColor: colors.text },
}));
