import { OUTLOOK_SHIFT_C } from "../../../engine";
import { useFormatter } from "../../../hooks/useLibrary";
import type { Result, TemperatureOutlook } from "../../../models";
import { Card, Fact } from "../../../ui";
import { isAdviceHeld } from "../../common/result/resultWords";

const targetOf = (result: Result) =>
  `${result.hourlyDisplay} mg/h${isAdviceHeld(result) ? ` (take ${result.advisedSodiumMg})` : ""}`;

export function OutlookCard({ outlook }: { outlook: TemperatureOutlook }) {
  const gap = useFormatter().temperatureGap(OUTLOOK_SHIFT_C);
  return (
    <Card title="If the day turns out">
      <Fact label={`${gap} cooler`} value={targetOf(outlook.cooler)} />
      <Fact label={`${gap} hotter`} value={targetOf(outlook.hotter)} />
    </Card>
  );
}
