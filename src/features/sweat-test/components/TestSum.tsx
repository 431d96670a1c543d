import { sweatLostL, sweatTestRate } from "../../../engine";
import { useFormatter } from "../../../hooks/useLibrary";
import type { WeighIn } from "../../../models";
import { Card, Divider, Fact, Hint } from "../../../ui";
import { formatDuration } from "../../../utils/duration";
import { UNITS } from "../../../utils/units";

export function TestSum({ test }: { test: WeighIn }) {
  const format = useFormatter();
  const unitMassKg = UNITS.mass[format.units].toMetric(1);
  return (
    <Card title="The sum">
      <Fact label="Weight before" value={format.mass(test.preKg)} />
      <Fact label="− Weight after" value={format.mass(test.postKg)} />
      <Fact label="+ Fluid drunk" value={format.litres(test.fluidL)} />
      <Fact label="− Urine passed" value={format.litres(test.urineL)} />
      <Divider />
      <Fact label="= Sweat lost" value={format.litres(sweatLostL(test))} />
      <Fact
        label={`÷ ${formatDuration(test.durationMin)}`}
        value={format.sweatRate(sweatTestRate(test))}
        color="brand"
      />
      <Hint>{`${format.mass(unitMassKg)} of sweat counts as ${format.litres(unitMassKg)}.`}</Hint>
    </Card>
  );
}
