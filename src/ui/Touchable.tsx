import type { Ref } from "react";
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from "react-native";
import { TOUCH_TARGET } from "../theme";

interface TouchableProps extends Omit<PressableProps, "style"> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: large enough for a thumb, and it shows that it was pressed. */
export function Touchable({
  role = "button",
  style,
  onPress,
  onKeyDown,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      {...props}
      role={role}
      onPress={() => onPress()}
      onKeyDown={(event) => {
        // A browser gives the space bar to real buttons only.
        if (event.key !== " " || role === "button") return onKeyDown?.(event);
        event.preventDefault();
        if (!props.disabled) onPress();
      }}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: "100%" },
  dimmed: { opacity: 0.55 },
});
