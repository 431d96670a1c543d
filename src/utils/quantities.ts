import { isWithin, VALID, type Range, type Units } from "../models";
import { formatDuration, parseDuration } from "./duration";
import { trimmed } from "./format";
import { parseDecimal, parseGrouped } from "./parseNumber";
import { UNITS, type Unit } from "./units";

/** How one kind of number is typed and checked. */
export interface NumberRules {
  /** In metric. */
  range: Range;
  parse(text: string): number | null;
  /** Places shown for a stored value. With none, only whole numbers are taken. */
  decimals: number;
  /** What an empty field means. Without it, the field is required. */
  whenEmpty?: number;
  /** A guess at what a number that is out of range was meant to be. */
  hint?(typed: number, unit: Unit): string | false;
  /** Other ways to write it, for text that can't be read. */
  formats?: string;
}

export interface Quantity extends NumberRules {
  unit: Record<Units, Unit>;
}

export const MASS: Quantity = {
  range: VALID.massKg,
  unit: UNITS.mass,
  parse: parseDecimal,
  decimals: 2,
};

export const TEMPERATURE: Quantity = {
  range: VALID.tempC,
  unit: UNITS.temperature,
  parse: parseDecimal,
  decimals: 1,
};

export const HUMIDITY: Quantity = {
  range: VALID.humidityPct,
  unit: UNITS.percent,
  parse: parseGrouped,
  decimals: 0,
};

export const DURATION: Quantity = {
  range: VALID.durationMin,
  unit: UNITS.minutes,
  parse: parseDuration,
  decimals: 0,
  formats: "Hours work too, as 3:45 or 3h45.",
  hint: (typed) =>
    typed > VALID.durationMin.max &&
    `Past ${formatDuration(VALID.durationMin.max)}, plan the run in legs.`,
};

export const VOLUME: Quantity = {
  range: VALID.volumeL,
  unit: UNITS.litres,
  parse: parseDecimal,
  decimals: 3,
  hint: (typed, { fromMetric, symbol }) =>
    isWithin(typed / 1000, VALID.volumeL) &&
    `If you mean ${typed} mL, that is ${trimmed(fromMetric(typed / 1000), 2)} ${symbol}.`,
};

export const OPTIONAL_VOLUME: Quantity = { ...VOLUME, whenEmpty: 0 };
