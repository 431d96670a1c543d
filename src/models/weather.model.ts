import type { Timestamp } from "./record.model";

export interface WeatherReading {
  tempC: number;
  humidityPct: number;
  cloudCoverPct: number;
  isNight: boolean;
  fetchedAt: Timestamp;
}

/** Handed in by an entry point. Saltmark ships none. */
export interface WeatherSource {
  getCurrent(lat: number, lon: number): Promise<WeatherReading>;
}
