import {
  clamp,
  type Acclimatization,
  type Fitness,
  type Intensity,
  type Physiology,
  type Range,
  type ResultLimit,
  type Run,
  type Sex,
  type SweatFactors,
  type SweatMeasurement,
} from "../models";
import { codesThatApply, effectiveFactors, roundFactor } from "./explanation";
import { settle } from "./rounding";
import { sweatTestRate } from "./sweatTest";
import { isHeatFactorHeld, productOf, weatherFactors, weatherScaling } from "./weatherFactors";

// These rates and multipliers are Saltmark's own.
export const BASE_RATE_LPH: Record<Intensity, number> = {
  easy: 0.5,
  moderate: 0.8,
  hard: 1.1,
  race: 1.3,
};
const REFERENCE_MASS_KG = 70;
const ACCLIMATIZATION_FACTOR: Record<Acclimatization, number> = {
  none: 1,
  partial: 1.05,
  full: 1.1,
};
const SEX_FACTOR: Record<Sex, number> = { female: 0.85, male: 1 };
const FITNESS_FACTOR: Record<Fitness, number> = {
  beginner: 0.9,
  recreational: 1,
  trained: 1.05,
  elite: 1.1,
};

/** Rates over 3 L/h are rare (Baker 2017). */
export const ESTIMATE_LPH: Range = { min: 0.3, max: 3 };
/** No floor: raising a measured rate would advise more fluid than is lost. */
const SCALED_TEST_LPH: Range = { min: 0, max: ESTIMATE_LPH.max };

interface SweatRate {
  rateLph: number;
  factors: SweatFactors;
  limits: ResultLimit[];
}

const estimated = (profile: Physiology, run: Run) => ({
  baseLph: BASE_RATE_LPH[run.intensity],
  multipliers: {
    mass: profile.massKg / REFERENCE_MASS_KG,
    ...weatherFactors(run),
    acclim: ACCLIMATIZATION_FACTOR[profile.heatAcclimatized],
    sex: SEX_FACTOR[profile.sex],
    fitness: FITNESS_FACTOR[profile.fitness],
  },
  range: ESTIMATE_LPH,
});

const measured = (test: SweatMeasurement, run: Run) => ({
  baseLph: sweatTestRate(test),
  multipliers: weatherScaling(test, run),
  range: SCALED_TEST_LPH,
});

/** A sweat test's rate scaled to today's weather or, with no test, the estimate. */
export function sweatRate(profile: Physiology, run: Run, test: SweatMeasurement | null): SweatRate {
  const { baseLph, multipliers, range } = test ? measured(test, run) : estimated(profile, run);
  const rawLph = baseLph * productOf(multipliers);
  return {
    rateLph: clamp(rawLph, range),
    factors: { base: roundFactor(baseLph), ...effectiveFactors(multipliers) },
    limits: codesThatApply({
      heat_min: isHeatFactorHeld(run) || (!!test && isHeatFactorHeld(test)),
      rate_min: settle(rawLph) < range.min,
      rate_max: settle(rawLph) > range.max,
    }),
  };
}
