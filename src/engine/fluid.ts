import { codesThatApply } from "./explanation";
import { roundTo, settle } from "./rounding";

const REPLACED_SHARE = { min: 0.6, max: 0.8 };
/** 0.4–0.8 L/h suits most athletes (Thomas et al. 2016). */
export const MAX_FLUID_MLH = 800;

/** 60–80% of the sweat rate, with its top never past the held rate or the cap. */
export function fluidRange(rateLph: number, heldLph: number) {
  const basisMlh = Math.min(rateLph, heldLph / REPLACED_SHARE.max) * 1000;
  const advise = (share: number) => roundTo(Math.min(basisMlh * share, MAX_FLUID_MLH));
  return {
    minMlh: advise(REPLACED_SHARE.min),
    maxMlh: advise(REPLACED_SHARE.max),
    limits: codesThatApply({ fluid_max: settle(basisMlh * REPLACED_SHARE.max) > MAX_FLUID_MLH }),
  };
}
