import { useFormatter } from "../../../hooks/useLibrary";
import type { Result, Run } from "../../../models";
import { Card, Divider, Fact, Hint, Notice, Stack } from "../../../ui";
import { explainResult, type Step } from "./explainResult";
import { FactorRow } from "./FactorRow";

/** On a log scale, so that halving and doubling pull equally hard. */
const pullOf = ({ effect = 1 }: Step) => Math.abs(Math.log(effect));

export function WhyThisNumberCard({ result, run }: { result: Result; run: Run }) {
  const stages = explainResult(result, run, useFormatter());
  const strongest = Math.max(...stages.flatMap(({ steps }) => steps.map(pullOf)));
  return (
    <Card title="Why this number">
      <Hint>
        {strongest > 0
          ? "A bar to the right raises your target, and one to the left lowers it."
          : "No factor moves you from the starting figures."}
      </Hint>
      {stages.map(({ steps, total, limits }) => (
        <Stack key={total.label} gap="small">
          <Divider />
          {steps.map((step) => (
            <FactorRow key={step.label} step={step} share={strongest && pullOf(step) / strongest} />
          ))}
          <Fact {...total} color="brand" />
          {limits.length > 0 && <Notice text={limits.join(" ")} />}
        </Stack>
      ))}
    </Card>
  );
}
