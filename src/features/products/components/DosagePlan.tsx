import { useFormatter } from "../../../hooks/useLibrary";
import type { Plan, ProductMatch } from "../../../models";
import { Fact, Hint, Notice, Text } from "../../../ui";
import { formatDuration } from "../../../utils/duration";
import { countOf } from "../../../utils/text";
import {
  describeDose,
  describeLimits,
  formatNutrient,
  NUTRIENT_NAMES,
  whyNoPlan,
} from "../utils/productWords";

const MAYBE_UNKNOWN = ["potassiumMg", "carbsG", "caffeineMg"] as const;
const BESIDES_SODIUM = ["fluidMl", ...MAYBE_UNKNOWN] as const;

export function DosagePlan({ match, plan }: { match: ProductMatch; plan: Plan }) {
  const format = useFormatter();
  const { product, plannedPerHour, sessionServings, coveragePct, limits } = match;
  if (plannedPerHour === 0) return <Notice tone="caution" text={whyNoPlan(match, format)} />;

  const hourly = (nutrient: keyof typeof NUTRIENT_NAMES) =>
    `${formatNutrient(nutrient, (product[nutrient] ?? 0) * plannedPerHour, format)}/h`;
  const unknown = MAYBE_UNKNOWN.filter((nutrient) => product[nutrient] === null);
  return (
    <>
      <Text variant="title" color="brand">
        {describeDose(match)}
      </Text>
      {match.requiresHalfServing && (
        <Notice
          tone="caution"
          text="Don’t round the half serving up: a whole one would pass your caffeine limit."
        />
      )}
      <Fact label="One serving" value={product.servingLabel} />
      <Fact
        label={`Session of ${formatDuration(plan.workout.durationMin)}`}
        value={countOf(sessionServings, "serving")}
      />
      <Fact label="Sodium supplied" value={hourly("sodiumMg")} />
      <Fact label={`Share of your ${plan.result.advisedSodiumMg} mg/h`} value={`${coveragePct}%`} />
      {BESIDES_SODIUM.filter((nutrient) => product[nutrient]).map((nutrient) => (
        <Fact
          key={nutrient}
          label={`${NUTRIENT_NAMES[nutrient]} supplied`}
          value={hourly(nutrient)}
        />
      ))}
      {limits.length > 0 && (
        <Notice
          tone="caution"
          text={`Held by ${describeLimits(match, format)}. Don’t take more to close the gap.`}
        />
      )}
      {unknown.length > 0 && (
        <Hint>{`Unknown, so not checked against a limit: ${unknown.map((nutrient) => NUTRIENT_NAMES[nutrient].toLowerCase()).join(", ")}.`}</Hint>
      )}
    </>
  );
}
