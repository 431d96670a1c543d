import { themedStyles } from "../hooks/themedStyles";
import { RADIUS, SPACE, type ColorRole } from "../theme";
import { Icon } from "./Icon";
import type { IconType } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = {
  primary: "onBrand",
  secondary: "brand",
  danger: "onBrand",
  dangerOutline: "danger",
} satisfies Record<string, ColorRole>;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof LABEL_COLORS;
  icon?: IconType;
  disabled?: boolean;
  /** Takes the spare width of a row. */
  grow?: boolean;
}

export function Button({ label, kind = "primary", icon, grow, ...touchable }: ButtonProps) {
  const styles = useStyles();
  const color = LABEL_COLORS[kind];
  return (
    <Touchable {...touchable} style={[styles.button, styles[kind], grow && styles.grow]}>
      {icon && <Icon icon={icon} color={color} />}
      <Text variant="strong" color={color} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, "label" | "onPress" | "disabled"> {
  icon: IconType;
  color?: ColorRole;
}

export function IconButton({ label, icon, color = "brand", ...touchable }: IconButtonProps) {
  return (
    <Touchable {...touchable} aria-label={label} style={useStyles().iconButton}>
      <Icon icon={icon} color={color} size={24} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.small,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.small,
    borderRadius: RADIUS.field,
  },
  primary: { backgroundColor: colors.brand },
  secondary: { borderWidth: 1, borderColor: colors.brand },
  danger: { backgroundColor: colors.danger },
  dangerOutline: { borderWidth: 1, borderColor: colors.danger },
  grow: { flexGrow: 1 },
  iconButton: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.field },
}));
