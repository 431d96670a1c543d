import {
  clamp,
  SALTINESS_SIGNS,
  type Acclimatization,
  type DietarySodium,
  type Physiology,
  type Range,
  type ResultLimit,
  type SaltFactors,
  type SweatMeasurement,
} from "../models";
import { codesThatApply, effectiveFactors, roundFactor } from "./explanation";

// These figures are Saltmark's own. Baker et al. 2016 measured 825 ± 239 mg/L in 506 athletes.
const TYPICAL_MGL = 900;
const PER_SIGN_MGL = 150;
const ACCLIMATIZATION_FACTOR: Record<Acclimatization, number> = {
  none: 1,
  partial: 0.9,
  full: 0.8,
};
const DIET_FACTOR: Record<DietarySodium, number> = { low: 0.85, typical: 1, high: 1.15 };
export const CONCENTRATION_MGL: Range = { min: 300, max: 2000 };

interface Concentration {
  mgL: number;
  fromLab: boolean;
  factors: SaltFactors;
  limits: ResultLimit[];
}

function estimated(profile: Physiology, test: SweatMeasurement | null) {
  const signs = PER_SIGN_MGL * SALTINESS_SIGNS.filter((sign) => test?.[sign]).length;
  const acclim = ACCLIMATIZATION_FACTOR[profile.heatAcclimatized];
  const diet = DIET_FACTOR[profile.dietarySodium];
  return {
    rawMgL: (TYPICAL_MGL + signs) * acclim * diet,
    factors: {
      base: TYPICAL_MGL,
      ...(signs > 0 && { signs }),
      ...effectiveFactors({ acclim, diet }),
    },
  };
}

const measured = (labMgL: number) => ({ rawMgL: labMgL, factors: { base: roundFactor(labMgL) } });

/** Sodium in sweat. A lab value takes no other factor, and a test's wins over the profile's. */
export function sodiumConcentration(
  profile: Physiology,
  test: SweatMeasurement | null,
): Concentration {
  const labMgL = test?.labSodiumMgL ?? profile.labSodiumMgL;
  const fromLab = typeof labMgL === "number";
  const { rawMgL, factors } = fromLab ? measured(labMgL) : estimated(profile, test);
  return {
    mgL: clamp(rawMgL, CONCENTRATION_MGL),
    fromLab,
    factors,
    limits: codesThatApply({
      salt_min: rawMgL < CONCENTRATION_MGL.min,
      salt_max: rawMgL > CONCENTRATION_MGL.max,
    }),
  };
}
