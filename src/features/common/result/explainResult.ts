import { BASE_RATE_LPH, REPLACED_SODIUM_SHARE } from "../../../engine";
import {
  BODY_FACTORS,
  WEATHER_FACTORS,
  type Result,
  type ResultLimit,
  type Run,
  type SweatFactor,
} from "../../../models";
import { fixed, trimmed, type Formatter } from "../../../utils/format";
import { limitWords } from "./resultWords";

export interface Step {
  label: string;
  value: string;
  /** How many times larger this step makes the target, where it varies between runners. */
  effect?: number;
}

interface Stage {
  steps: Step[];
  total: { label: string; value: string };
  limits: string[];
}

const multiplier = (label: string, effect = 1): Step => ({
  label,
  value: effect === 1 ? "no change" : `× ${trimmed(effect, 3)}`,
  effect,
});

function sweatSteps({ sweat, reasons }: Result, run: Run, format: Formatter): Step[] {
  const labels: Record<SweatFactor, string> = {
    heat: "Temperature",
    humidity: "Humidity",
    sun: "Sun",
    mass: "Body mass",
    acclim: "Acclimatization",
    sex: "Biological sex",
    fitness: "Fitness",
  };
  const value = format.sweatRate(sweat.base);
  if (reasons.includes("test")) {
    const scaling = WEATHER_FACTORS.map((name) =>
      multiplier(`${labels[name]} against the test’s`, sweat[name]),
    );
    return [{ label: "Measured in your sweat test", value }, ...scaling];
  }
  return [
    {
      label: `Base rate, ${run.intensity} effort`,
      value,
      effect: sweat.base / BASE_RATE_LPH.moderate,
    },
    ...[...WEATHER_FACTORS, ...BODY_FACTORS].map((name) => multiplier(labels[name], sweat[name])),
  ];
}

function saltSteps({ salt, reasons }: Result): Step[] {
  const value = `${fixed(salt.base, 0)} mg/L`;
  if (reasons.includes("lab")) return [{ label: "Your lab value", value }];
  const signs = salt.signs
    ? [
        {
          label: "Signs of salty sweat",
          value: `+ ${salt.signs} mg/L`,
          effect: 1 + salt.signs / salt.base,
        },
      ]
    : [];
  return [
    { label: "Typical sweat", value },
    ...signs,
    multiplier("Acclimatization", salt.acclim),
    multiplier("Dietary sodium", salt.diet),
  ];
}

/** A result's recorded factors and limits, as the stages from the base rate to the target. */
export function explainResult(result: Result, run: Run, format: Formatter): Stage[] {
  const words = limitWords(result, format);
  const applied = (...limits: ResultLimit[]) =>
    limits.filter((limit) => result.limits.includes(limit)).map((limit) => words[limit]);
  return [
    {
      steps: sweatSteps(result, run, format),
      total: { label: "You sweat", value: format.sweatRate(result.sweatRateLph) },
      limits: applied("heat_min", "rate_min", "rate_max"),
    },
    {
      steps: saltSteps(result),
      total: { label: "Sodium in your sweat", value: `${fixed(result.sodiumConcMgL, 0)} mg/L` },
      limits: applied("salt_min", "salt_max"),
    },
    {
      steps: [
        {
          label: "So each hour you lose",
          value: `${fixed(result.sweatRateLph * result.sodiumConcMgL, 0)} mg`,
        },
        { label: "Share to replace", value: `${fixed(REPLACED_SODIUM_SHARE * 100, 0)}%` },
      ],
      total: { label: "Hourly target, to the nearest 10", value: `${result.hourlySodiumMg} mg` },
      limits: applied("dose_min", "dose_max", "easier_run", "long_run", "dose_loss", "fluid_max"),
    },
  ];
}
