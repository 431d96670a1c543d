/** Both ends are included. */
export interface Range {
  min: number;
  max: number;
}

/** What forms, stored data, imports, sync and weather readings all accept. */
export const VALID = {
  massKg: { min: 30, max: 200 },
  durationMin: { min: 15, max: 1440 },
  tempC: { min: -20, max: 50 },
  humidityPct: { min: 0, max: 100 },
  cloudCoverPct: { min: 0, max: 100 },
  volumeL: { min: 0, max: 10 },
  labSodiumMgL: { min: 200, max: 3000 },
  /** Zero itself is refused too: a test that shows no sweat has a wrong entry. */
  testRateLph: { min: 0, max: 5 },
} as const satisfies Record<string, Range>;

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 200;

export const isWithin = (value: number, { min, max }: Range) => value >= min && value <= max;

export const clamp = (value: number, { min, max }: Range) => Math.min(Math.max(value, min), max);
