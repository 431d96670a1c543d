import type { Units } from "./settings.model";

/**
 * What a number field holds: a metric value that nobody has touched, or text with the units it
 * was typed in. Neither is ever converted in place, so switching units can't make a figure drift.
 */
export type NumberEntry = number | { text: string; units: Units };

export const LAB_UNITS = ["mg/L", "mmol/L"] as const;
export type LabUnit = (typeof LAB_UNITS)[number];

/** An untouched value in mg/L, or text in the unit chosen beside the field. */
export interface LabEntry {
  value: number | string;
  unit: LabUnit;
}
