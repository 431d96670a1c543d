import type { Stamped, Timestamp } from "./record.model";

export const SEXES = ["female", "male"] as const;
export const FITNESS_LEVELS = ["beginner", "recreational", "trained", "elite"] as const;
export const ACCLIMATIZATION_LEVELS = ["none", "partial", "full"] as const;
export const DIETARY_SODIUM_LEVELS = ["low", "typical", "high"] as const;

export type Sex = (typeof SEXES)[number];
export type Fitness = (typeof FITNESS_LEVELS)[number];
export type Acclimatization = (typeof ACCLIMATIZATION_LEVELS)[number];
export type DietarySodium = (typeof DIETARY_SODIUM_LEVELS)[number];

/** What the calculation needs to know about a runner. */
export interface Physiology {
  massKg: number;
  sex: Sex;
  fitness: Fitness;
  heatAcclimatized: Acclimatization;
  dietarySodium: DietarySodium;
  labSodiumMgL: number | null;
}

export interface ProfileFields extends Physiology {
  label: string;
}

export interface Profile extends ProfileFields, Stamped {
  activeSweatTestId: string | null;
  createdAt: Timestamp;
}
