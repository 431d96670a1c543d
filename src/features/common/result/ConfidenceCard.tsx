import type { PropsWithChildren } from "react";
import type { Confidence, ConfidenceReason, Result } from "../../../models";
import { Card, CheckIcon, Hint, Icon, InfoIcon, Row } from "../../../ui";

const TITLES: Record<Confidence, string> = {
  low: "Low confidence",
  medium: "Medium confidence",
  high: "High confidence",
};

const REASONS: Record<ConfidenceReason, string> = {
  test: "Your sweat rate comes from your own sweat test.",
  no_test: "Your sweat rate is a population estimate: no sweat test is in use.",
  lab: "The sodium in your sweat comes from a lab value.",
  no_lab: "The sodium in your sweat is estimated, with no lab value.",
  fresh_weather: "The weather was fetched within the hour.",
  old_weather: "The fetched weather was over an hour old.",
  typed_weather: "The weather was entered manually.",
  effort_gap: "This intensity differs from your test’s, so the measured rate may not hold.",
  weather_gap: "This weather is far from your test’s, so the scaling is less certain.",
};

const RAISING: ConfidenceReason[] = ["test", "lab", "fresh_weather"];

export function ConfidenceCard({ result, children }: PropsWithChildren<{ result: Result }>) {
  return (
    <Card title={TITLES[result.confidence]}>
      {result.reasons.map((reason) => (
        <Row key={reason} gap="small" top>
          {RAISING.includes(reason) ? (
            <Icon icon={CheckIcon} color="good" />
          ) : (
            <Icon icon={InfoIcon} color="faint" />
          )}
          <Hint fill>{REASONS[reason]}</Hint>
        </Row>
      ))}
      {children}
    </Card>
  );
}
