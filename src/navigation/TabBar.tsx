import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { View } from "react-native";
import { themedStyles } from "../hooks/themedStyles";
import { useArrowKeys } from "../hooks/useArrowKeys";
import { RADIUS, SPACE, TEXT_SCALE, tint, WIDTH } from "../theme";
import type { TabRoutes } from "../types/routes";
import {
  ChartIcon,
  DrinkIcon,
  GaugeIcon,
  Icon,
  Logo,
  Row,
  SettingsIcon,
  Text,
  Touchable,
  type IconType,
} from "../ui";

const TABS: Record<keyof TabRoutes, { label: string; icon: IconType }> = {
  PlannerTab: { label: "Planner", icon: GaugeIcon },
  ProductsTab: { label: "Products", icon: DrinkIcon },
  HistoryTab: { label: "History", icon: ChartIcon },
  Settings: { label: "Settings", icon: SettingsIcon },
};

/** The stock bar has a fixed height, which clips enlarged text. This one grows and wraps. */
export function TabBar({
  state,
  navigation,
  insets,
  sidebar,
}: BottomTabBarProps & { sidebar: boolean }) {
  const styles = useStyles();
  const arrows = useArrowKeys(state.routes.length);
  return (
    <View
      role="navigation"
      style={
        sidebar
          ? [styles.sidebar, { paddingTop: insets.top }]
          : [styles.bar, { paddingBottom: insets.bottom }]
      }
    >
      {sidebar && (
        <Row gap="small" style={styles.brand}>
          <Logo color="brand" size={32} />
          <Text variant="heading">Saltmark</Text>
        </Row>
      )}
      <View role="tablist" style={sidebar ? styles.sideList : styles.barList}>
        {state.routes.map(({ key, name }, index) => {
          const { label, icon } = TABS[name as keyof TabRoutes];
          const selected = index === state.index;
          const color = selected ? "brand" : "secondary";
          function press() {
            // A stack listens for this, and returns to its first screen if it is already showing.
            navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          }
          return (
            <Touchable
              key={key}
              {...arrows.controlProps(index)}
              role="tab"
              aria-selected={selected}
              onPress={press}
              style={[sidebar ? styles.sideTab : styles.barTab, selected && styles.selected]}
            >
              <Icon icon={icon} color={color} size={22} />
              <Text variant={sidebar ? "strong" : "tag"} color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.cardEdge, backgroundColor: colors.card },
  barList: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    padding: SPACE.tight,
  },
  barTab: {
    flexGrow: 1,
    flexBasis: 58 * TEXT_SCALE,
    maxWidth: 160,
    alignItems: "center",
    paddingVertical: SPACE.tight,
    borderRadius: RADIUS.field,
  },
  sidebar: {
    minWidth: WIDTH.sidebar,
    borderRightWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
  },
  brand: { padding: SPACE.gutter },
  sideList: { gap: SPACE.tight, paddingHorizontal: SPACE.gap },
  sideTab: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
    padding: SPACE.gap,
    borderRadius: RADIUS.field,
  },
  selected: { backgroundColor: tint("brand") },
}));
