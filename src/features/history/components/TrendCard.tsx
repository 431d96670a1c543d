import { useMemo, useState } from "react";
import type { Session } from "../../../models";
import { now } from "../../../services/clock";
import { Card, ChoiceGroup, Hint, type Choices } from "../../../ui";
import { MAX_POINTS, trendOver, type Period } from "../utils/trend";
import { TrendChart } from "./TrendChart";

const PERIODS: Choices<Period> = {
  month: { label: "30 days" },
  quarter: { label: "90 days" },
  all: { label: "All time" },
};

export function TrendCard({ sessions }: { sessions: Session[] }) {
  const [period, setPeriod] = useState<Period>("month");
  const trend = useMemo(() => trendOver(sessions, period, Date.parse(now())), [sessions, period]);
  const count = trend.sessions.length;
  return (
    <>
      <ChoiceGroup chips label="Period" choices={PERIODS} value={period} onChange={setPeriod} />
      <Card>
        {count === 0 ? (
          <Hint>No sessions in this period. Choose a longer one.</Hint>
        ) : (
          <TrendChart {...trend} />
        )}
        {count > MAX_POINTS && (
          <Hint>{`${count} sessions. Each dot averages those close together in time.`}</Hint>
        )}
      </Card>
    </>
  );
}
