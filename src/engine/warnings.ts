import type { Run, Warning } from "../models";
import { codesThatApply } from "./explanation";
import { settle } from "./rounding";

const EXTREME_HEAT_C = 32;
const HUMID_HEAT = { tempC: 28, humidityPct: 70 };
const LONG_SESSION_MIN = 240;
const HIGH_SWEAT_LPH = 2;
const FREEZING_C = 0;

export const isLongSession = ({ durationMin }: Run) => durationMin > LONG_SESSION_MIN;

export function warningsFor(run: Run, rateLph: number): Warning[] {
  const tempC = settle(run.tempC);
  const humidHeat = tempC >= HUMID_HEAT.tempC && run.humidityPct >= HUMID_HEAT.humidityPct;
  return codesThatApply({
    heat_extreme: tempC >= EXTREME_HEAT_C || humidHeat,
    long_duration: isLongSession(run),
    high_sweat: settle(rateLph) >= HIGH_SWEAT_LPH,
    cold: tempC <= FREEZING_C,
  });
}
