import type { Run, RunEntries, Units } from "../../../models";
import { readEntry } from "../../../utils/numberEntry";
import { DURATION, HUMIDITY, TEMPERATURE } from "../../../utils/quantities";
import type { Readings } from "../../../utils/reading";

export const DEFAULT_RUN: Run = {
  intensity: "moderate",
  durationMin: 60,
  tempC: 20,
  humidityPct: 50,
  sun: "shade",
};

export const runReadings = (entries: RunEntries, units: Units): Readings<Run> => ({
  intensity: { value: entries.intensity },
  durationMin: readEntry(entries.durationMin, DURATION, units),
  tempC: readEntry(entries.tempC, TEMPERATURE, units),
  humidityPct: readEntry(entries.humidityPct, HUMIDITY, units),
  sun: { value: entries.sun },
});
