import { roundTo } from "../engine";
import type { Units } from "../models";
import { FAHRENHEIT_PER_CELSIUS, UNITS } from "./units";

// Figures have no thousands separator, which half the world would read as a decimal mark.

/** Exactly `decimals` places: 0.80. */
export const fixed = (value: number, decimals: number) =>
  roundTo(value, 10 ** -decimals)
    .toFixed(decimals)
    .replace("-", "−");

/** At most `decimals` places: 70, 70.5. */
export const trimmed = (value: number, decimals = 0) =>
  String(roundTo(value, 10 ** -decimals)).replace("-", "−");

function createFormatter(units: Units) {
  const metric = units === "metric";
  const measure = (kind: keyof typeof UNITS, decimals: number) => (value: number) => {
    const { fromMetric, symbol } = UNITS[kind][units];
    return `${trimmed(fromMetric(value), decimals)} ${symbol}`;
  };
  const litres = UNITS.litres[units];
  const fluidDecimals = metric ? 0 : 1;
  const fluidFigure = (ml: number) =>
    trimmed(UNITS.millilitres[units].fromMetric(ml), fluidDecimals);
  const rateFigure = (lph: number) => fixed(litres.fromMetric(lph), metric ? 2 : 1);
  const rateUnit = `${litres.symbol}/h`;

  return {
    units,
    mass: measure("mass", metric ? 2 : 1),
    temperature: measure("temperature", 1),
    temperatureGap: (gapC: number) =>
      `${trimmed(metric ? gapC : gapC * FAHRENHEIT_PER_CELSIUS)} ${UNITS.temperature[units].symbol}`,
    litres: measure("litres", metric ? 3 : 1),
    fluid: measure("millilitres", fluidDecimals),
    fluidRange(minMl: number, maxMl: number) {
      const [min, max] = [fluidFigure(minMl), fluidFigure(maxMl)];
      return `${min === max ? "up to " : `${min}–`}${max} ${UNITS.millilitres[units].symbol}`;
    },
    rateUnit,
    sweatRateValue: rateFigure,
    sweatRate: (lph: number) => `${rateFigure(lph)} ${rateUnit}`,
    sweatRateRange: (minLph: number, maxLph: number) =>
      `${rateFigure(minLph)}–${rateFigure(maxLph)} ${rateUnit}`,
  };
}

/** Turns stored metric values into text in the user's units. */
export type Formatter = ReturnType<typeof createFormatter>;

export const FORMATTERS: Record<Units, Formatter> = {
  metric: createFormatter("metric"),
  imperial: createFormatter("imperial"),
};
