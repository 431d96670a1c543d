import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";
import { usePalette } from "../../../contexts/ThemeContext";
import type { Range } from "../../../models";
import { TEXT_SCALE, type Accent } from "../../../theme";
import { Stack, Text } from "../../../ui";
import { scaleTop, type Point } from "../utils/trend";

export const SCALE_WIDTH = 34 * TEXT_SCALE;
const HEIGHT = 96 * TEXT_SCALE;
/** Half a label's height, so that each grid line meets its label. */
const INSET_Y = 8 * TEXT_SCALE;
const INSET_X_PCT = 3;
const GRID = [1, 0.5, 0];

interface TrendPanelProps {
  title: string;
  accent: Accent;
  points: Point[];
  span: Range;
}

export function TrendPanel({ title, accent, points, span }: TrendPanelProps) {
  const colors = usePalette();
  const top = scaleTop(points);
  // Percentages let the chart fill its card without being measured first.
  const x = (time: number) =>
    `${INSET_X_PCT + ((time - span.min) / (span.max - span.min)) * (100 - 2 * INSET_X_PCT)}%`;
  const y = (value: number) => INSET_Y + (1 - value / top) * (HEIGHT - 2 * INSET_Y);
  const dots = points.map(({ time, value }) => ({ x: x(time), y: y(value) }));

  return (
    <Stack gap="tight">
      <Text variant="label" color={accent}>
        {title}
      </Text>
      <View style={styles.panel}>
        <View style={styles.scale}>
          {GRID.map((share) => (
            <Text key={share} variant="caption" color="secondary">
              {top * share}
            </Text>
          ))}
        </View>
        <View style={styles.plot}>
          <Svg width="100%" height={HEIGHT}>
            {GRID.map((share) => (
              <Line
                key={share}
                x1={x(span.min)}
                x2={x(span.max)}
                y1={y(top * share)}
                y2={y(top * share)}
                stroke={colors.cardEdge}
              />
            ))}
            {dots.slice(1).map((dot, index) => (
              <Line
                key={index}
                x1={dots[index]?.x}
                y1={dots[index]?.y}
                x2={dot.x}
                y2={dot.y}
                stroke={colors[accent]}
                strokeWidth={1.5}
              />
            ))}
            {dots.map((dot, index) => (
              <Circle key={index} cx={dot.x} cy={dot.y} r={3} fill={colors[accent]} />
            ))}
          </Svg>
        </View>
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: "row" },
  scale: { width: SCALE_WIDTH, alignItems: "flex-end", justifyContent: "space-between" },
  plot: { flex: 1 },
});
