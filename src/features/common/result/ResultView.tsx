import type { PropsWithChildren, ReactNode } from "react";
import { useFormatter } from "../../../hooks/useLibrary";
import type { Result, Run } from "../../../models";
import { Columns, Deferred, Screen, type ScreenProps } from "../../../ui";
import { describeRun } from "../utils/describeRun";
import { ConfidenceCard } from "./ConfidenceCard";
import { Headline } from "./Headline";
import { ResultTiles } from "./ResultTiles";
import { SafetyCard } from "./SafetyCard";
import { SessionTotalsCard } from "./SessionTotalsCard";
import { WhyThisNumberCard } from "./WhyThisNumberCard";

interface ResultViewProps extends Pick<ScreenProps, "title" | "onBack" | "corner" | "footer"> {
  result: Result;
  run: Run;
  /** A line above the run's description. */
  byline?: string;
  /** Shown under the confidence reasons. */
  nextStep?: ReactNode;
}

/** The screen for a fresh result and for a saved one. Children follow the session's totals. */
export function ResultView(props: PropsWithChildren<ResultViewProps>) {
  const { result, run, byline, nextStep, children, ...screen } = props;
  const description = describeRun(run, useFormatter());
  return (
    <Screen
      {...screen}
      wide
      subtitle={byline ? `${byline}\n${description}` : description}
      feature={<Headline result={result} />}
      tiles={<ResultTiles result={result} />}
    >
      <Deferred>
        <Columns
          first={
            <>
              <SessionTotalsCard result={result} durationMin={run.durationMin} />
              {children}
              <ConfidenceCard result={result}>{nextStep}</ConfidenceCard>
            </>
          }
          second={
            <>
              <WhyThisNumberCard result={result} run={run} />
              <SafetyCard />
            </>
          }
        />
      </Deferred>
    </Screen>
  );
}
