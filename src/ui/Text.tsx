import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from "react-native";
import { themedStyles } from "../hooks/themedStyles";
import { TYPE, type ColorRole } from "../theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: ColorRole;
  centered?: boolean;
  /** Takes the rest of a row, wrapping inside it. */
  fill?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  centered,
  fill,
  style,
  ...props
}: TextProps) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      {...props}
      style={[
        variants[variant],
        styles.bounded,
        colorStyles[color],
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { level?: number }) {
  return <Text role="heading" aria-level={level} variant="heading" {...props} />;
}

/** Supporting text: hints, explanations and small print. */
export function Hint(props: TextProps) {
  return <Text variant="small" color="secondary" {...props} />;
}

const variants = StyleSheet.create(TYPE);

const useColorStyles = themedStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([role, color]) => [role, { color }])),
);

const styles = StyleSheet.create({
  bounded: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  centered: { textAlign: "center" },
  fill: { flexGrow: 1, flexBasis: 0 },
});
