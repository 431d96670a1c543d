import type { Result } from "../models";
import { roundTo, settle } from "./rounding";

/** Keep water loss under 2% of body mass (Sawka et al. 2007). */
export const MASS_LOSS_GUIDELINE_PCT = 2;

/** What to take over the whole session, and the mass lost when drinking at the top of the range. */
export function sessionTotals(result: Result, durationMin: number) {
  const hours = durationMin / 60;
  const unreplacedKg = (result.sweatRateLph - result.fluidMaxMlh / 1000) * hours;
  return {
    sodiumMg: roundTo(result.advisedSodiumMg * hours),
    fluidMinMl: roundTo(result.fluidMinMlh * hours),
    fluidMaxMl: roundTo(result.fluidMaxMlh * hours),
    massLossPct: settle((unreplacedKg / result.massKg) * 100),
  };
}
