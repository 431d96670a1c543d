export { calculate, OUTLOOK_SHIFT_C, temperatureOutlook } from "./calculate";
export { nextStepToConfidence, type NextStep } from "./confidence";
export { MAX_FLUID_MLH } from "./fluid";
export { matchProducts } from "./productMatch";
export { floorTo, roundTo, settle } from "./rounding";
export { MASS_LOSS_GUIDELINE_PCT, sessionTotals } from "./sessionTotals";
export { CONCENTRATION_MGL, sodiumConcentration } from "./sodiumConcentration";
export { REPLACED_SODIUM_SHARE, TARGET_MG, targetDisplay } from "./sodiumTarget";
export { BASE_RATE_LPH, ESTIMATE_LPH } from "./sweatRate";
export {
  compareWithAthletes,
  ENDURANCE_ATHLETES_LPH,
  massLostPct,
  RELIABLE_TEST_MIN,
  SCALE_ERROR_KG,
  scaleErrorLph,
  sweatLostL,
  sweatTestDoubts,
  sweatTestFault,
  sweatTestRate,
  type SweatTestDoubt,
  type SweatTestFault,
} from "./sweatTest";
