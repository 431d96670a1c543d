import type { Stamped, Timestamp } from "./record.model";
import type { Result } from "./result.model";

export const INTENSITIES = ["easy", "moderate", "hard", "race"] as const;
export const SUN_LEVELS = ["shade", "partial", "full"] as const;
export const WEATHER_ORIGINS = ["manual", "fetched"] as const;

export type Intensity = (typeof INTENSITIES)[number];
export type Sun = (typeof SUN_LEVELS)[number];

export interface Conditions {
  tempC: number;
  humidityPct: number;
  sun: Sun;
}

/** What a planned session and a sweat test both say about the run. */
export interface Run extends Conditions {
  intensity: Intensity;
  durationMin: number;
}

export interface Workout extends Run {
  weatherSource: (typeof WEATHER_ORIGINS)[number];
  weatherFetchedAt: Timestamp | null;
}

export interface Session extends Workout, Stamped {
  profileId: string;
  createdAt: Timestamp;
  result: Result;
  note: string | null;
}

/** A fresh calculation. It already has its session's id, so saving it twice saves it once. */
export interface Plan {
  id: string;
  profileId: string;
  workout: Workout;
  result: Result;
  outlook: TemperatureOutlook;
}

export interface TemperatureOutlook {
  cooler: Result;
  hotter: Result;
}
