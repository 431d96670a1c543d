import type {
  Physiology,
  Result,
  SweatMeasurement,
  TemperatureOutlook,
  Timestamp,
  Workout,
} from "../models";
import { confidenceFrom, confidenceReasons } from "./confidence";
import { roundFactor } from "./explanation";
import { fluidRange } from "./fluid";
import { heldRate } from "./heldRate";
import { roundTo, settle } from "./rounding";
import { sodiumConcentration } from "./sodiumConcentration";
import { sodiumTarget } from "./sodiumTarget";
import { sweatRate } from "./sweatRate";
import { warningsFor } from "./warnings";

export const OUTLOOK_SHIFT_C = 5;

interface CalculationInput {
  profile: Physiology;
  workout: Workout;
  /** The profile's active test, if it has one. */
  sweatTest: SweatMeasurement | null;
  now: Timestamp;
}

/** Nothing is rounded on the way: each figure is worked from exact inputs and rounded last. */
export function calculate({ profile, workout, sweatTest, now }: CalculationInput): Result {
  const sweat = sweatRate(profile, workout, sweatTest);
  const salt = sodiumConcentration(profile, sweatTest);
  const held = heldRate(sweat.rateLph, workout, (sweatTest ?? workout).intensity);
  const sodium = sodiumTarget(sweat.rateLph, held.rateLph, salt.mgL);
  const fluid = fluidRange(sweat.rateLph, held.rateLph);
  const reasons = confidenceReasons({ workout, test: sweatTest, fromLab: salt.fromLab, now });

  return {
    sweatRateLph: settle(sweat.rateLph),
    sodiumConcMgL: settle(salt.mgL),
    hourlySodiumMg: sodium.targetMg,
    hourlyDisplay: sodium.display,
    advisedSodiumMg: sodium.advisedMg,
    totalSodiumLossMg: roundTo(sweat.rateLph * salt.mgL * (workout.durationMin / 60)),
    fluidMinMlh: fluid.minMlh,
    fluidMaxMlh: fluid.maxMlh,
    confidence: confidenceFrom(reasons),
    warnings: warningsFor(workout, sweat.rateLph),
    band: sodium.band,
    reasons,
    limits: [...sweat.limits, ...salt.limits, ...held.limits, ...sodium.limits, ...fluid.limits],
    massKg: profile.massKg,
    sweat: sweat.factors,
    salt: salt.factors,
    ...(held.limits.length > 0 && { heldLph: roundFactor(held.rateLph) }),
  };
}

/** The same session on a cooler and on a hotter day. */
export function temperatureOutlook(input: CalculationInput): TemperatureOutlook {
  const shiftedBy = (shiftC: number) =>
    calculate({ ...input, workout: { ...input.workout, tempC: input.workout.tempC + shiftC } });
  return { cooler: shiftedBy(-OUTLOOK_SHIFT_C), hotter: shiftedBy(OUTLOOK_SHIFT_C) };
}
