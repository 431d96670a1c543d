export const BANDS = ["low", "moderate", "high", "very_high"] as const;
export const CONFIDENCE_LEVELS = ["low", "medium", "high"] as const;
export const WARNINGS = ["heat_extreme", "long_duration", "high_sweat", "cold"] as const;

export const CONFIDENCE_REASONS = [
  "test",
  "no_test",
  "lab",
  "no_lab",
  "fresh_weather",
  "old_weather",
  "typed_weather",
  "effort_gap",
  "weather_gap",
] as const;

/** The clamps and safety limits that can change a result. */
export const RESULT_LIMITS = [
  "heat_min",
  "rate_min",
  "rate_max",
  "salt_min",
  "salt_max",
  "easier_run",
  "long_run",
  "fluid_max",
  "dose_min",
  "dose_max",
  "dose_loss",
] as const;

export const WEATHER_FACTORS = ["heat", "humidity", "sun"] as const;
export const BODY_FACTORS = ["mass", "acclim", "sex", "fitness"] as const;

export type Band = (typeof BANDS)[number];
export type Confidence = (typeof CONFIDENCE_LEVELS)[number];
export type Warning = (typeof WARNINGS)[number];
export type ConfidenceReason = (typeof CONFIDENCE_REASONS)[number];
export type ResultLimit = (typeof RESULT_LIMITS)[number];
export type SweatFactor = (typeof WEATHER_FACTORS | typeof BODY_FACTORS)[number];

// Codes are short and factors that changed nothing are left out, because every session
// has to share one stored value of limited size.

/** A starting rate in L/h and the multipliers applied to it. */
export interface SweatFactors extends Partial<Record<SweatFactor, number>> {
  base: number;
}

/** A starting concentration and what saltiness signs added, in mg/L, then two multipliers. */
export interface SaltFactors {
  base: number;
  signs?: number;
  acclim?: number;
  diet?: number;
}

export interface Result {
  sweatRateLph: number;
  sodiumConcMgL: number;
  /** The formula's target, with no limit applied. */
  hourlySodiumMg: number;
  hourlyDisplay: string;
  /** What to take each hour. Session totals and product doses start from this. */
  advisedSodiumMg: number;
  totalSodiumLossMg: number;
  fluidMinMlh: number;
  fluidMaxMlh: number;
  confidence: Confidence;
  warnings: Warning[];
  band: Band;

  // The rest lets a saved result explain itself after its profile or test has changed.
  reasons: ConfidenceReason[];
  limits: ResultLimit[];
  massKg: number;
  sweat: SweatFactors;
  salt: SaltFactors;
  /** The rate that advice was held to, where it is below the sweat rate. */
  heldLph?: number;
}
