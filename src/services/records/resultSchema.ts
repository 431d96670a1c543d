import {
  CONCENTRATION_MGL,
  ESTIMATE_LPH,
  MAX_FLUID_MLH,
  TARGET_MG,
  targetDisplay,
} from "../../engine";
import {
  BANDS,
  CONFIDENCE_LEVELS,
  CONFIDENCE_REASONS,
  RESULT_LIMITS,
  VALID,
  WARNINGS,
  type Result,
  type SaltFactors,
  type SweatFactors,
} from "../../models";
import {
  anyText,
  integerIn,
  listOf,
  numberIn,
  objectOf,
  oneOf,
  optional,
  refined,
} from "../../utils/schema";

const MAX_LOSS_MG_PER_HOUR = ESTIMATE_LPH.max * CONCENTRATION_MGL.max;

const upTo = (max: number) => ({ min: 0, max });
const rate = numberIn(upTo(ESTIMATE_LPH.max));
const fluid = integerIn(upTo(MAX_FLUID_MLH));
const factor = optional(numberIn(upTo(10)));
const concentration = numberIn(upTo(VALID.labSodiumMgL.max));

export const resultSchema = refined(
  objectOf<Result>({
    sweatRateLph: rate,
    sodiumConcMgL: numberIn(CONCENTRATION_MGL),
    hourlySodiumMg: integerIn(upTo(MAX_LOSS_MG_PER_HOUR)),
    hourlyDisplay: anyText,
    advisedSodiumMg: integerIn(upTo(TARGET_MG.max)),
    totalSodiumLossMg: integerIn(upTo((MAX_LOSS_MG_PER_HOUR * VALID.durationMin.max) / 60)),
    fluidMinMlh: fluid,
    fluidMaxMlh: fluid,
    confidence: oneOf(CONFIDENCE_LEVELS),
    warnings: listOf(oneOf(WARNINGS)),
    band: oneOf(BANDS),
    reasons: listOf(oneOf(CONFIDENCE_REASONS)),
    limits: listOf(oneOf(RESULT_LIMITS)),
    massKg: numberIn(VALID.massKg),
    sweat: objectOf<SweatFactors>({
      base: numberIn(upTo(VALID.testRateLph.max)),
      mass: factor,
      heat: factor,
      humidity: factor,
      sun: factor,
      acclim: factor,
      sex: factor,
      fitness: factor,
    }),
    salt: objectOf<SaltFactors>({
      base: concentration,
      signs: optional(concentration),
      acclim: factor,
      diet: factor,
    }),
    heldLph: optional(rate),
  }),
  "hourlyDisplay",
  "the display of hourlySodiumMg",
  (result) => result.hourlyDisplay === targetDisplay(result.hourlySodiumMg),
);
