import { VALID, type Range, type WeighIn } from "../models";
import { codesThatApply } from "./explanation";
import { settle } from "./rounding";

/** Usual rates are 0.5–2.0 L/h, and over 3 is rare (Baker 2017). */
const LIKELY_RATE_LPH: Range = { min: 0.3, max: 3 };
/** Scale error swamps a shorter run; breath and burnt fuel inflate a longer one (Baker 2017). */
export const RELIABLE_TEST_MIN: Range = { min: 45, max: 180 };
/** Mean and standard deviation (Barnes et al. 2019). */
export const ENDURANCE_ATHLETES_LPH = { mean: 1.28, deviation: 0.57 };
/** One step of a bathroom scale. */
export const SCALE_ERROR_KG = 0.1;

export type SweatTestFault = "gained_weight" | "no_loss" | "urine_exceeds_loss" | "too_fast";
export type SweatTestDoubt = "low_rate" | "high_rate" | "short_run" | "long_run";

/** Takes a kilogram of sweat as a litre (Baker 2017). */
export const sweatLostL = ({ preKg, postKg, fluidL, urineL }: WeighIn) =>
  settle(preKg - postKg + fluidL - urineL);

/** In L/h. */
export const sweatTestRate = (test: WeighIn) => (sweatLostL(test) * 60) / test.durationMin;

/** Why these entries can't all be true, if they can't. */
export function sweatTestFault(test: WeighIn): SweatTestFault | null {
  const lostL = sweatLostL({ ...test, urineL: 0 });
  const rateLph = settle(sweatTestRate(test));
  if (lostL < 0) return "gained_weight";
  if (lostL === 0) return "no_loss";
  if (rateLph <= VALID.testRateLph.min) return "urine_exceeds_loss";
  if (rateLph > VALID.testRateLph.max) return "too_fast";
  return null;
}

/** What makes a possible test unlikely. */
export function sweatTestDoubts(test: WeighIn): SweatTestDoubt[] {
  const rateLph = settle(sweatTestRate(test));
  return codesThatApply({
    low_rate: rateLph < LIKELY_RATE_LPH.min,
    high_rate: rateLph > LIKELY_RATE_LPH.max,
    short_run: test.durationMin < RELIABLE_TEST_MIN.min,
    long_run: test.durationMin > RELIABLE_TEST_MIN.max,
  });
}

/** Negative where the runner gained mass. */
export const massLostPct = ({ preKg, postKg }: WeighIn) => settle(((preKg - postKg) / preKg) * 100);

/** How far one step of scale error would move the rate. */
export const scaleErrorLph = ({ durationMin }: WeighIn) => (SCALE_ERROR_KG * 60) / durationMin;

export function compareWithAthletes(rateLph: number): "lower" | "typical" | "higher" {
  const gapLph = settle(rateLph - ENDURANCE_ATHLETES_LPH.mean);
  if (Math.abs(gapLph) <= ENDURANCE_ATHLETES_LPH.deviation) return "typical";
  return gapLph < 0 ? "lower" : "higher";
}
