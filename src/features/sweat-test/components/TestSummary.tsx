import type { PropsWithChildren } from "react";
import {
  compareWithAthletes,
  ENDURANCE_ATHLETES_LPH,
  massLostPct,
  SCALE_ERROR_KG,
  scaleErrorLph,
  sodiumConcentration,
  sweatTestRate,
} from "../../../engine";
import { useFormatter } from "../../../hooks/useLibrary";
import type { Physiology, SweatTestFields } from "../../../models";
import { Card, Fact, Hint, Notice, Text } from "../../../ui";
import { fixed } from "../../../utils/format";
import { describeRun } from "../../common/utils/describeRun";
import { describeDoubts } from "../utils/sweatTestWords";
import { TestSum } from "./TestSum";

const COMPARISONS = { lower: "Lower than most", typical: "Typical of", higher: "Higher than most" };

interface TestSummaryProps extends PropsWithChildren {
  test: SweatTestFields;
  profile: Physiology;
}

/** Children follow the rate. */
export function TestSummary({ test, profile, children }: TestSummaryProps) {
  const format = useFormatter();
  const rateLph = sweatTestRate(test);
  const salt = sodiumConcentration(profile, test);
  const lostPct = massLostPct(test);
  const doubts = describeDoubts(test, format);
  const { mean, deviation } = ENDURANCE_ATHLETES_LPH;
  return (
    <>
      <Card title="Your sweat rate">
        <Text variant="display" color="brand">
          {format.sweatRateValue(rateLph)}
          <Text variant="strong" color="brand">{` ${format.rateUnit}`}</Text>
        </Text>
        <Hint>{describeRun(test, format)}</Hint>
        <Text>{`${COMPARISONS[compareWithAthletes(rateLph)]} endurance athletes, who average ${format.sweatRate(mean)}, give or take ${format.sweatRate(deviation)}.`}</Text>
        <Hint>{`A scale error of ${format.mass(SCALE_ERROR_KG)} would move your rate by ${format.sweatRate(scaleErrorLph(test))}.`}</Hint>
        {doubts !== "" && <Notice tone="caution" text={doubts} />}
        {lostPct < 0 && (
          <Notice
            tone="caution"
            title="You drank more than you sweated"
            text="Gaining weight on a run risks hyponatremia. Drink less next time."
          />
        )}
      </Card>
      {children}
      <TestSum test={test} />
      <Card title="What you lost">
        <Fact
          label={lostPct < 0 ? "Body mass gained" : "Body mass lost"}
          value={`${fixed(Math.abs(lostPct), 1)}%`}
        />
        <Fact
          label={`Sodium in sweat, ${salt.fromLab ? "from the lab" : "estimated"}`}
          value={`${fixed(salt.mgL, 0)} mg/L`}
        />
        <Fact label="Sodium lost" value={`${fixed(rateLph * salt.mgL, 0)} mg/h`} />
      </Card>
    </>
  );
}
