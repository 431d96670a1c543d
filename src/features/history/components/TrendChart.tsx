import { StyleSheet } from "react-native";
import { useFormatter } from "../../../hooks/useLibrary";
import type { Range, Session } from "../../../models";
import { Row, Stack, Text } from "../../../ui";
import { formatDay, localDay } from "../../../utils/dates";
import { countOf } from "../../../utils/text";
import { UNITS } from "../../../utils/units";
import { trendPoints } from "../utils/trend";
import { SCALE_WIDTH, TrendPanel } from "./TrendPanel";

const sodiumOf = ({ result }: Session) => result.hourlySodiumMg;
const rateOf = ({ result }: Session) => result.sweatRateLph;

function summarize(values: number[], withUnit: (value: number) => string): string {
  const [lowest, highest, latest] = [
    Math.min(...values),
    Math.max(...values),
    ...values.slice(-1),
  ].map(withUnit);
  return lowest === highest ? `${latest}` : `from ${lowest} to ${highest}, latest ${latest}`;
}

/** Two panels on one time axis. On one plot the lines would hide each other, as they move together. */
export function TrendChart({ sessions, span }: { sessions: Session[]; span: Range }) {
  const format = useFormatter();
  const toRateUnit = UNITS.litres[format.units].fromMetric;
  const summary = [
    `Trend chart of ${countOf(sessions.length, "session")}`,
    `Sodium target ${summarize(sessions.map(sodiumOf), (mg) => `${mg} mg/h`)}`,
    `Sweat rate ${summarize(sessions.map(rateOf), format.sweatRate)}`,
  ].join(". ");

  return (
    <Stack accessible role="img" aria-label={summary} gap="small">
      <TrendPanel
        title="Sodium target (mg/h)"
        accent="brand"
        span={span}
        points={trendPoints(sessions, span, sodiumOf)}
      />
      <TrendPanel
        title={`Sweat rate (${format.rateUnit})`}
        accent="good"
        span={span}
        points={trendPoints(sessions, span, (session) => toRateUnit(rateOf(session)))}
      />
      <Row style={styles.timeAxis}>
        {[span.min, span.max].map((time) => (
          <Text key={time} variant="caption" color="secondary">
            {formatDay(localDay(time))}
          </Text>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  timeAxis: { justifyContent: "space-between", paddingLeft: SCALE_WIDTH },
});
