import { clamp, type Band, type Range } from "../models";
import { codesThatApply } from "./explanation";
import { roundTo } from "./rounding";

/** Saltmark's own choice. */
export const REPLACED_SODIUM_SHARE = 0.7;
const STEP_MG = 10;
export const TARGET_MG: Range = { min: 200, max: 1200 };

function bandOf(targetMg: number): Band {
  if (targetMg < 400) return "low";
  if (targetMg < 700) return "moderate";
  if (targetMg < 1000) return "high";
  return "very_high";
}

export const targetDisplay = (targetMg: number) =>
  `${clamp(targetMg, TARGET_MG)}${targetMg > TARGET_MG.max ? "+" : ""}`;

/** The hourly target, and what to take: the target held to its range, then to what is lost. */
export function sodiumTarget(rateLph: number, heldLph: number, concentrationMgL: number) {
  const targetMg = roundTo(rateLph * concentrationMgL * REPLACED_SODIUM_SHARE, STEP_MG);
  const shownMg = clamp(targetMg, TARGET_MG);
  const advisedMg = roundTo(Math.min(shownMg, heldLph * concentrationMgL), STEP_MG);
  return {
    targetMg,
    display: targetDisplay(targetMg),
    advisedMg,
    band: bandOf(targetMg),
    limits: codesThatApply({
      dose_min: targetMg < TARGET_MG.min,
      dose_max: targetMg > TARGET_MG.max,
      dose_loss: advisedMg < shownMg,
    }),
  };
}
