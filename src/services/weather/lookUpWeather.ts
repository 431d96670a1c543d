import { Accuracy, getCurrentPositionAsync } from "expo-location";
import { roundTo } from "../../engine";
import {
  VALID,
  type Conditions,
  type Sun,
  type Timestamp,
  type WeatherReading,
  type WeatherSource,
} from "../../models";
import { flag, numberIn, objectOf, timestamp } from "../../utils/schema";
import { now } from "../clock";
import { withTimeout } from "../timeout";
import { askForLocation } from "./locationPermission";

const TIMEOUT_MS = 8000;
/** About a kilometre: enough for weather, too coarse for an address. */
const COORDINATE_STEP_DEGREES = 0.01;
/** Without `maximumAge`, a browser hands back a position of any age. */
const APPROXIMATE_FIX = { accuracy: Accuracy.Low, maximumAge: 10 * 60 * 1000 };
const MAX_CLOUD_PCT = { full: 25, partial: 70 };

export type WeatherOutcome =
  | { status: "found"; conditions: Conditions; fetchedAt: Timestamp }
  | { status: "denied" | "unavailable" };

const readingSchema = objectOf<WeatherReading>({
  tempC: numberIn(VALID.tempC),
  humidityPct: numberIn(VALID.humidityPct),
  cloudCoverPct: numberIn(VALID.cloudCoverPct),
  isNight: flag,
  fetchedAt: timestamp,
});

function suggestSun({ cloudCoverPct, isNight }: WeatherReading): Sun {
  const cloudPct = roundTo(cloudCoverPct);
  if (isNight || cloudPct > MAX_CLOUD_PCT.partial) return "shade";
  return cloudPct > MAX_CLOUD_PCT.full ? "partial" : "full";
}

async function readHere(source: WeatherSource): Promise<WeatherReading> {
  const { coords } = await getCurrentPositionAsync(APPROXIMATE_FIX);
  const blur = (degrees: number) => roundTo(degrees, COORDINATE_STEP_DEGREES);
  return readingSchema(await source.getCurrent(blur(coords.latitude), blur(coords.longitude)));
}

/** Never rejects. The timeout covers the fix and the source, but not the permission prompt. */
export async function lookUpWeather(source: WeatherSource | undefined): Promise<WeatherOutcome> {
  if (!source) return { status: "unavailable" };
  try {
    if (!(await askForLocation())) return { status: "denied" };
    const reading = await withTimeout(readHere(source), TIMEOUT_MS);
    const arrivedAt = now();
    return {
      status: "found",
      conditions: {
        tempC: reading.tempC,
        humidityPct: roundTo(reading.humidityPct),
        sun: suggestSun(reading),
      },
      // A source whose clock runs fast must not keep its weather fresh for longer.
      fetchedAt: reading.fetchedAt < arrivedAt ? reading.fetchedAt : arrivedAt,
    };
  } catch {
    return { status: "unavailable" };
  }
}
