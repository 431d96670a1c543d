import type { RunEntries, Timestamp } from "../../../models";
import type { WeatherOutcome } from "../../../services/weather/lookUpWeather";
import { DEFAULT_RUN } from "../../common/utils/runEntries";

export type WeatherState =
  | { status: "manual" | "denied" | "unavailable" }
  | { status: "waiting"; request: number; sunChosen: boolean }
  | { status: "found"; fetchedAt: Timestamp };

interface PlannerState {
  entries: RunEntries;
  weather: WeatherState;
}

type PlannerEvent =
  | { type: "edited"; patch: Partial<RunEntries> }
  | { type: "asked"; request: number }
  | { type: "answered"; request: number; outcome: WeatherOutcome };

export const INITIAL_PLANNER: PlannerState = {
  entries: DEFAULT_RUN,
  weather: { status: "manual" },
};

/** Typing a temperature or humidity makes the weather manual, and drops a look-up under way. */
function weatherAfterEdit(weather: WeatherState, patch: Partial<RunEntries>): WeatherState {
  const fromWeather = weather.status === "waiting" || weather.status === "found";
  if (fromWeather && ("tempC" in patch || "humidityPct" in patch)) return { status: "manual" };
  return weather.status === "waiting" && patch.sun ? { ...weather, sunChosen: true } : weather;
}

export function plannerReducer(state: PlannerState, event: PlannerEvent): PlannerState {
  const { entries, weather } = state;
  switch (event.type) {
    case "edited":
      return {
        entries: { ...entries, ...event.patch },
        weather: weatherAfterEdit(weather, event.patch),
      };
    case "asked":
      return { entries, weather: { status: "waiting", request: event.request, sunChosen: false } };
    case "answered": {
      if (weather.status !== "waiting" || weather.request !== event.request) return state;
      if (event.outcome.status !== "found") return { entries, weather: event.outcome };
      const { conditions, ...found } = event.outcome;
      const sun = weather.sunChosen ? entries.sun : conditions.sun;
      return { entries: { ...entries, ...conditions, sun }, weather: found };
    }
  }
}
