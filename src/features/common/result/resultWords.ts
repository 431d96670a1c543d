import { CONCENTRATION_MGL, ESTIMATE_LPH, MAX_FLUID_MLH, TARGET_MG } from "../../../engine";
import type { Band, Result, ResultLimit, Warning } from "../../../models";
import type { Formatter } from "../../../utils/format";

export const BAND_NAMES: Record<Band, string> = {
  low: "Low",
  moderate: "Moderate",
  high: "High",
  very_high: "Very high",
};

export const WARNING_WORDS: Record<Warning, { title: string; advice: string }> = {
  heat_extreme: {
    title: "Extreme heat",
    advice: "Slow down, and stop if you feel dizzy or confused.",
  },
  long_duration: {
    title: "Over 4 hours",
    advice: "Don’t drink beyond thirst: too much fluid causes hyponatremia.",
  },
  high_sweat: {
    title: "High sweat rate",
    advice: "Drinking can’t keep up, so ease off and cool down.",
  },
  cold: { title: "Freezing cold", advice: "Dress for it, and change out of wet layers." },
};

/** Whether what to take differs from the figure in the gauge. */
export const isAdviceHeld = (result: Result) =>
  String(result.advisedSodiumMg) !== result.hourlyDisplay;

export function limitWords(result: Result, format: Formatter): Record<ResultLimit, string> {
  const heldRate = format.sweatRate(result.heldLph ?? result.sweatRateLph);
  return {
    heat_min: "The temperature factor is held at its floor: colder air lowers the rate no further.",
    rate_min: `Raised to ${format.sweatRate(ESTIMATE_LPH.min)}, the lowest rate that Saltmark estimates.`,
    rate_max: `Held to ${format.sweatRate(ESTIMATE_LPH.max)}, since higher rates are rare.`,
    salt_min: `Raised to ${CONCENTRATION_MGL.min} mg/L, the lowest that Saltmark uses.`,
    salt_max: `Held to ${CONCENTRATION_MGL.max} mg/L, the highest that Saltmark uses.`,
    easier_run: `This run is easier than your test, so sodium and fluid advice count on only ${heldRate} of sweat.`,
    long_run: `A hard effort doesn’t last over 4 h, so sodium and fluid advice count on only ${heldRate} of sweat.`,
    dose_min: `A target under ${TARGET_MG.min} mg/h is shown as ${TARGET_MG.min}.`,
    dose_max: `Saltmark never advises more than ${TARGET_MG.max} mg/h.`,
    dose_loss: "Sodium is held to what you are likely to lose.",
    fluid_max: `Fluid is capped at ${format.fluid(MAX_FLUID_MLH)}/h.`,
  };
}

export const spokenResult = (result: Result) =>
  [
    `Take ${result.advisedSodiumMg} milligrams of sodium an hour`,
    ...result.warnings.map((warning) => `Warning: ${WARNING_WORDS[warning].title.toLowerCase()}`),
  ].join(". ");
