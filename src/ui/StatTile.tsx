import { View } from "react-native";
import { usePalette } from "../contexts/ThemeContext";
import { themedStyles } from "../hooks/themedStyles";
import { RADIUS, SPACE, TEXT_SCALE, type Accent } from "../theme";
import { IconBadge } from "./Icon";
import type { IconType } from "./icons";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface StatTileProps {
  icon: IconType;
  accent: Accent;
  label: string;
  value: string;
  /** On a phone, has a line to itself. */
  lead?: boolean;
  onPress?(): void;
}

export function StatTile({ icon, accent, label, value, lead, onPress }: StatTileProps) {
  const styles = useStyles();
  const style = [styles.tile, lead && styles.lead, { borderLeftColor: usePalette()[accent] }];
  const content = (
    <>
      <IconBadge icon={icon} color={accent} />
      <View style={styles.words}>
        <Text variant={onPress ? "label" : "caption"} color={onPress ? "brand" : "secondary"}>
          {label}
        </Text>
        <Text variant={onPress ? "small" : "figure"}>{value}</Text>
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: Math.min(130 * TEXT_SCALE, 260),
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.small,
    padding: SPACE.gap,
    borderRadius: RADIUS.card,
    borderLeftWidth: 4,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  lead: { minWidth: 260 },
  words: { flexShrink: 1 },
}));
