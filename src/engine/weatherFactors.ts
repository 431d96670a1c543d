import type { Conditions, Sun } from "../models";
import { settle } from "./rounding";

// These multipliers are Saltmark's own.
const NEUTRAL_TEMP_C = 20;
const RISE_PER_DEGREE = 0.035;
const MIN_HEAT_FACTOR = 0.6;
const NEUTRAL_HUMIDITY_PCT = 50;
const RISE_PER_HUMIDITY_PCT = 0.004;
const SUN_FACTOR: Record<Sun, number> = { shade: 1, partial: 1.08, full: 1.15 };

const rawHeatFactor = (tempC: number) => 1 + RISE_PER_DEGREE * (tempC - NEUTRAL_TEMP_C);

export const isHeatFactorHeld = ({ tempC }: Conditions) =>
  settle(rawHeatFactor(tempC)) < MIN_HEAT_FACTOR;

export function weatherFactors({ tempC, humidityPct, sun }: Conditions) {
  return {
    heat: Math.max(rawHeatFactor(tempC), MIN_HEAT_FACTOR),
    humidity: 1 + RISE_PER_HUMIDITY_PCT * (humidityPct - NEUTRAL_HUMIDITY_PCT),
    sun: SUN_FACTOR[sun],
  };
}

/** The multipliers that carry a rate measured in one weather over to another. */
export function weatherScaling(measuredIn: Conditions, today: Conditions) {
  const then = weatherFactors(measuredIn);
  const now = weatherFactors(today);
  return {
    heat: now.heat / then.heat,
    humidity: now.humidity / then.humidity,
    sun: now.sun / then.sun,
  };
}

export const productOf = (factors: Record<string, number>) =>
  Object.values(factors).reduce((product, factor) => product * factor, 1);
