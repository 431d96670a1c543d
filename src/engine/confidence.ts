import {
  isWithin,
  type Conditions,
  type Confidence,
  type ConfidenceReason,
  type Range,
  type SweatMeasurement,
  type Timestamp,
  type Workout,
} from "../models";
import { codesThatApply } from "./explanation";
import { settle } from "./rounding";
import { productOf, weatherScaling } from "./weatherFactors";

const FRESH_WEATHER_MS: Range = { min: 0, max: 60 * 60 * 1000 };
// What counts as far from a test's weather is Saltmark's own choice.
const FAR_TEMP_GAP_C = 10;
const NEAR_SCALING: Range = { min: 0.8, max: 1.25 };

export type NextStep = "sweat_test" | "lab_sodium" | "repeat_test";

interface Evidence {
  workout: Workout;
  test: SweatMeasurement | null;
  fromLab: boolean;
  now: Timestamp;
}

function weatherReason({ weatherSource, weatherFetchedAt }: Workout, now: Timestamp) {
  if (weatherSource === "manual" || !weatherFetchedAt) return "typed_weather";
  const ageMs = Date.parse(now) - Date.parse(weatherFetchedAt);
  return isWithin(ageMs, FRESH_WEATHER_MS) ? "fresh_weather" : "old_weather";
}

const isWeatherFar = (test: Conditions, today: Conditions) =>
  settle(Math.abs(today.tempC - test.tempC)) >= FAR_TEMP_GAP_C ||
  !isWithin(settle(productOf(weatherScaling(test, today))), NEAR_SCALING);

export function confidenceReasons({ workout, test, fromLab, now }: Evidence): ConfidenceReason[] {
  const gaps = test
    ? codesThatApply({
        effort_gap: test.intensity !== workout.intensity,
        weather_gap: isWeatherFar(test, workout),
      })
    : [];
  return [
    test ? "test" : "no_test",
    fromLab ? "lab" : "no_lab",
    weatherReason(workout, now),
    ...gaps,
  ];
}

export function confidenceFrom(reasons: ConfidenceReason[]): Confidence {
  const has = (reason: ConfidenceReason) => reasons.includes(reason);
  if (has("test") && has("lab")) return "high";
  return has("test") || has("lab") || has("fresh_weather") ? "medium" : "low";
}

/** The one thing that would most improve a result, or null where nothing would. */
export function nextStepToConfidence(reasons: ConfidenceReason[]): NextStep | null {
  if (reasons.includes("no_test")) return "sweat_test";
  if (reasons.includes("no_lab")) return "lab_sodium";
  if (reasons.includes("effort_gap") || reasons.includes("weather_gap")) return "repeat_test";
  return null;
}
