import { use, useReducer, useRef } from "react";
import { ServicesContext } from "../../../contexts/ServicesContext";
import { useForm } from "../../../hooks/useForm";
import { useUnits } from "../../../hooks/useLibrary";
import type { Run, Workout } from "../../../models";
import { lookUpWeather } from "../../../services/weather/lookUpWeather";
import { readAll } from "../../../utils/reading";
import { runReadings } from "../../common/utils/runEntries";
import { INITIAL_PLANNER, plannerReducer } from "./plannerState";

export function usePlannerForm() {
  const { weatherSource } = use(ServicesContext);
  const [{ entries, weather }, dispatch] = useReducer(plannerReducer, INITIAL_PLANNER);
  const requests = useRef(0);
  const { values, errors } = readAll<Run>(runReadings(entries, useUnits()));
  const { field, validateFields } = useForm(
    entries,
    (patch) => dispatch({ type: "edited", patch }),
    errors,
  );

  async function fillFromWeather() {
    const request = ++requests.current;
    dispatch({ type: "asked", request });
    dispatch({ type: "answered", request, outcome: await lookUpWeather(weatherSource) });
  }

  /** The workout as entered, or null once its errors are on show. */
  function submit(): Workout | null {
    if (!validateFields() || !values) return null;
    return weather.status === "found"
      ? { ...values, weatherSource: "fetched", weatherFetchedAt: weather.fetchedAt }
      : { ...values, weatherSource: "manual", weatherFetchedAt: null };
  }

  return { field, weather, fillFromWeather, submit };
}
