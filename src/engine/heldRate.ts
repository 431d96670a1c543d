import type { Intensity, ResultLimit, Run } from "../models";
import { codesThatApply } from "./explanation";
import { BASE_RATE_LPH } from "./sweatRate";
import { isLongSession } from "./warnings";

/**
 * The sweat rate that advice may count on. Drinking more than is lost causes hyponatremia, and
 * the plain rate overstates the loss on a run easier than the test, and on one too long for a
 * hard effort to last.
 */
export function heldRate(
  rateLph: number,
  run: Run,
  ratedAt: Intensity,
): { rateLph: number; limits: ResultLimit[] } {
  const referenceLph = BASE_RATE_LPH[ratedAt];
  const chosenLph = Math.min(BASE_RATE_LPH[run.intensity], referenceLph);
  const todayLph = isLongSession(run) ? Math.min(chosenLph, BASE_RATE_LPH.moderate) : chosenLph;
  return {
    rateLph: rateLph * (todayLph / referenceLph),
    limits: codesThatApply({
      easier_run: chosenLph < referenceLph,
      long_run: todayLph < chosenLph,
    }),
  };
}
