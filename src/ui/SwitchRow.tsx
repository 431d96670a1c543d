import { View } from "react-native";
import { themedStyles } from "../hooks/themedStyles";
import type { FieldProps } from "../hooks/useForm";
import { RADIUS, SPACE } from "../theme";
import { Row, Stack } from "./Layout";
import { Hint, Text } from "./Text";
import { Touchable } from "./Touchable";

interface SwitchRowProps extends FieldProps<boolean> {
  label: string;
  hint: string;
  disabled?: boolean;
}

/** The whole line is the control: a bare switch is too small for a wet thumb. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Stack gap="hair">
      <Touchable
        role="switch"
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.control}
      >
        <Row>
          <Text variant="strong" fill>
            {label}
          </Text>
          <View style={[styles.track, value && styles.on]}>
            <View style={styles.thumb} />
          </View>
        </Row>
      </Touchable>
      <Hint aria-live="polite">{hint}</Hint>
    </Stack>
  );
}

const useStyles = themedStyles((colors) => ({
  control: { justifyContent: "center" },
  track: {
    width: 52,
    padding: SPACE.tight,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.fieldEdge,
  },
  on: { alignItems: "flex-end", backgroundColor: colors.brand },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.card },
}));
