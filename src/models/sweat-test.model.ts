import type { LabEntry, NumberEntry } from "./entry.model";
import type { CalendarDay, Stamped } from "./record.model";
import type { Intensity, Run, Sun } from "./session.model";

export const SALTINESS_SIGNS = ["saltMarks", "eyeSting", "saltyTaste"] as const;
type SaltinessSigns = Record<(typeof SALTINESS_SIGNS)[number], boolean>;

export const WIZARD_STEP_COUNT = 7;

export interface WeighIn {
  preKg: number;
  postKg: number;
  fluidL: number;
  urineL: number;
  durationMin: number;
}

/** What the calculation needs to know about a sweat test. */
export interface SweatMeasurement extends WeighIn, Run, SaltinessSigns {
  labSodiumMgL: number | null;
}

export interface SweatTestFields extends SweatMeasurement {
  date: CalendarDay;
}

export interface SweatTest extends SweatTestFields, Stamped {
  profileId: string;
  sweatRateLph: number;
}

export interface RunEntries {
  intensity: Intensity;
  durationMin: NumberEntry;
  tempC: NumberEntry;
  humidityPct: NumberEntry;
  sun: Sun;
}

/** A sweat test as it stands in its form. */
export interface SweatTestEntries extends RunEntries, SaltinessSigns {
  date: string;
  preKg: NumberEntry;
  postKg: NumberEntry;
  fluidL: NumberEntry;
  urineL: NumberEntry;
  labSodiumMgL: LabEntry;
  active: boolean;
}

/** An unfinished test, kept while its runner is out on the road. */
export interface SweatTestDraft {
  profileId: string;
  step: number;
  entries: SweatTestEntries;
}
