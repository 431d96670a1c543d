import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { usePalette } from "../../../contexts/ThemeContext";
import { TARGET_MG } from "../../../engine";
import type { Result } from "../../../models";
import { BAND_COLORS, ON_BAND_COLOR, RADIUS, SPACE, TEXT_SCALE } from "../../../theme";
import { Hint, Text } from "../../../ui";
import { ArcFill } from "./ArcFill";
import { ARC, dashOffsetFor, GAUGE_SIZE } from "./gaugeArc";
import { BAND_NAMES } from "./resultWords";

export function Gauge({ result }: { result: Result }) {
  const bandColor = BAND_COLORS[result.band];
  return (
    <View accessible style={styles.gauge}>
      <View aria-hidden style={styles.arc}>
        <Svg {...GAUGE_SIZE}>
          <Path {...ARC} stroke={usePalette().heroInset} />
          <ArcFill stroke={bandColor} strokeDashoffset={dashOffsetFor(result.hourlySodiumMg)} />
        </Svg>
      </View>
      <Hint color="onHeroSoft">Sodium target</Hint>
      <Text variant="display" color="onHero" centered>
        {result.hourlyDisplay}
        <Text variant="strong" color="onHero">
          {" mg/h"}
        </Text>
      </Text>
      <View style={[styles.band, { backgroundColor: bandColor }]}>
        <Text variant="label" style={styles.bandName}>{`${BAND_NAMES[result.band]} need`}</Text>
      </View>
      {result.hourlySodiumMg > TARGET_MG.max && (
        <Text variant="caption" color="onHeroSoft" style={styles.smallPrint}>
          {`The formula gives ${result.hourlySodiumMg} mg/h`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { alignItems: "center" },
  // Enlarged text no longer fits inside the arc, so it goes underneath.
  arc: { marginBottom: TEXT_SCALE > 1.1 ? SPACE.small : -92 },
  band: { paddingHorizontal: SPACE.gap, paddingVertical: SPACE.hair, borderRadius: RADIUS.pill },
  bandName: { color: ON_BAND_COLOR },
  smallPrint: { marginTop: SPACE.tight },
});
