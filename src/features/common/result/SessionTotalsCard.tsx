import { MASS_LOSS_GUIDELINE_PCT, sessionTotals } from "../../../engine";
import { useFormatter } from "../../../hooks/useLibrary";
import type { Result } from "../../../models";
import { Card, Fact, Hint, Notice } from "../../../ui";
import { formatDuration } from "../../../utils/duration";
import { fixed } from "../../../utils/format";

/** Past this, nobody would still be running at the same effort, so a figure would mislead. */
const MAX_SHOWN_LOSS_PCT = 5;

export function SessionTotalsCard({
  result,
  durationMin,
}: {
  result: Result;
  durationMin: number;
}) {
  const format = useFormatter();
  const { sodiumMg, fluidMinMl, fluidMaxMl, massLossPct } = sessionTotals(result, durationMin);
  const pastGuideline = massLossPct > MASS_LOSS_GUIDELINE_PCT;
  const loss =
    massLossPct > MAX_SHOWN_LOSS_PCT ? `over ${MAX_SHOWN_LOSS_PCT}%` : `${fixed(massLossPct, 1)}%`;
  return (
    <Card title={`Over ${formatDuration(durationMin)}`}>
      <Fact label="Sodium to take" value={`${sodiumMg} mg`} />
      <Fact label="Fluid to take" value={format.fluidRange(fluidMinMl, fluidMaxMl)} />
      <Fact
        label="Projected body-mass loss"
        value={loss}
        color={pastGuideline ? "caution" : "text"}
      />
      {pastGuideline ? (
        <Notice
          tone="caution"
          title={`Past the ${MASS_LOSS_GUIDELINE_PCT}% guideline`}
          text="Ease off or cool yourself to sweat less. Never drink past the range to make it up."
        />
      ) : (
        <Hint>{`Within the ${MASS_LOSS_GUIDELINE_PCT}% guideline, if you drink at the top of the range.`}</Hint>
      )}
    </Card>
  );
}
