import { useFormatter } from "../../../hooks/useLibrary";
import type { Result } from "../../../models";
import { FluidIcon, LabIcon, StatTile, SweatIcon } from "../../../ui";

export function ResultTiles({ result }: { result: Result }) {
  const format = useFormatter();
  const fluid = `${format.fluidRange(result.fluidMinMlh, result.fluidMaxMlh)}/h`;
  return (
    <>
      <StatTile lead icon={FluidIcon} accent="info" label="Fluid to drink" value={fluid} />
      <StatTile
        icon={SweatIcon}
        accent="good"
        label="Sweat rate"
        value={format.sweatRate(result.sweatRateLph)}
      />
      <StatTile
        icon={LabIcon}
        accent="caution"
        label="Total sodium loss"
        value={`${result.totalSodiumLossMg} mg`}
      />
    </>
  );
}
