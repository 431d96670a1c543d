import { isWithin, VALID, type LabEntry, type LabUnit } from "../models";
import { editableText, readNumber } from "./numberEntry";
import { parseDecimal, parseGrouped } from "./parseNumber";
import type { NumberRules } from "./quantities";
import type { Reading } from "./reading";
import { CONCENTRATION_UNITS } from "./units";

const range = VALID.labSodiumMgL;

const suggest = (other: LabUnit) => (typed: number) =>
  isWithin(CONCENTRATION_UNITS[other].toMetric(typed), range) &&
  `If your report says ${typed} ${other}, choose ${other}.`;

const RULES: Record<LabUnit, NumberRules> = {
  "mg/L": { range, parse: parseGrouped, decimals: 0, hint: suggest("mmol/L") },
  "mmol/L": { range, parse: parseDecimal, decimals: 1, hint: suggest("mg/L") },
};

export const labEntryOf = (mgL: number | null): LabEntry => ({ value: mgL ?? "", unit: "mg/L" });

export const labEntryText = ({ value, unit }: LabEntry) =>
  typeof value === "string" ? value : editableText(value, RULES[unit], CONCENTRATION_UNITS[unit]);

/** Sodium in mg/L, or null for an empty field. */
export function readLabEntry({ value, unit }: LabEntry): Reading<number | null> {
  if (typeof value === "number") return { value };
  if (value.trim() === "") return { value: null };
  return readNumber(value, RULES[unit], CONCENTRATION_UNITS[unit]);
}
