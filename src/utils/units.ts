import type { LabUnit, Units } from "../models";

export interface Unit {
  symbol: string;
  toMetric(value: number): number;
  fromMetric(value: number): number;
}

const KG_PER_LB = 0.45359237;
const ML_PER_US_FL_OZ = 29.5735295625;
const SODIUM_MG_PER_MMOL = 22.99;
export const FAHRENHEIT_PER_CELSIUS = 1.8;

const unit = (symbol: string, metricSize = 1): Unit => ({
  symbol,
  toMetric: (value) => value * metricSize,
  fromMetric: (value) => value / metricSize,
});

const FAHRENHEIT: Unit = {
  symbol: "°F",
  toMetric: (value) => (value - 32) / FAHRENHEIT_PER_CELSIUS,
  fromMetric: (value) => value * FAHRENHEIT_PER_CELSIUS + 32,
};

export const UNITS = {
  mass: { metric: unit("kg"), imperial: unit("lb", KG_PER_LB) },
  temperature: { metric: unit("°C"), imperial: FAHRENHEIT },
  litres: { metric: unit("L"), imperial: unit("fl oz", ML_PER_US_FL_OZ / 1000) },
  millilitres: { metric: unit("mL"), imperial: unit("fl oz", ML_PER_US_FL_OZ) },
  percent: { metric: unit("%"), imperial: unit("%") },
  minutes: { metric: unit("min"), imperial: unit("min") },
} satisfies Record<string, Record<Units, Unit>>;

export const CONCENTRATION_UNITS: Record<LabUnit, Unit> = {
  "mg/L": unit("mg/L"),
  "mmol/L": unit("mmol/L", SODIUM_MG_PER_MMOL),
};
