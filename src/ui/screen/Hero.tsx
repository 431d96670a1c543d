import type { ReactNode } from "react";
import { View } from "react-native";
import { themedStyles } from "../../hooks/themedStyles";
import { RADIUS, SPACE, TOUCH_TARGET } from "../../theme";
import { IconButton } from "../Button";
import { BackIcon } from "../icons";
import { Row } from "../Layout";
import { Hint } from "../Text";
import { Measure, type MeasureProps } from "./Measure";
import { ScreenTitle } from "./ScreenTitle";

const TILE_OVERLAP = 28;

export interface HeroProps extends MeasureProps {
  title: string;
  subtitle?: string;
  onBack?(): void;
  /** Across from the title. */
  corner?: ReactNode;
  /** Inside the hero, under the title. */
  feature?: ReactNode;
  /** Stat tiles, which overlap the lower edge. */
  tiles?: ReactNode;
}

export function Hero({ title, subtitle, onBack, corner, feature, tiles, wide }: HeroProps) {
  const styles = useStyles();
  return (
    <View>
      <View style={[styles.hero, !!tiles && styles.underTiles]}>
        <Measure wide={wide}>
          <View>
            <Row wrap gap="small" style={styles.top}>
              <View style={[styles.titleRow, onBack && styles.withBack]}>
                {onBack && (
                  <IconButton label="Back" icon={BackIcon} color="onHero" onPress={onBack} />
                )}
                <ScreenTitle title={title} />
              </View>
              {corner}
            </Row>
            {subtitle !== undefined && <Hint color="onHeroSoft">{subtitle}</Hint>}
          </View>
          {feature}
        </Measure>
      </View>
      {!!tiles && (
        <Measure wide={wide} style={styles.tiles}>
          <Row wrap>{tiles}</Row>
        </Measure>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  hero: {
    paddingTop: SPACE.gap,
    paddingBottom: SPACE.gutter,
    borderBottomLeftRadius: RADIUS.hero,
    borderBottomRightRadius: RADIUS.hero,
    backgroundColor: colors.hero,
  },
  underTiles: { paddingBottom: SPACE.card + TILE_OVERLAP },
  top: { justifyContent: "space-between", marginBottom: SPACE.tight },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
  },
  withBack: { marginLeft: -SPACE.card },
  tiles: { marginTop: -TILE_OVERLAP },
}));
