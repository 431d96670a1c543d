import { sweatTestFault, sweatTestRate } from "../../engine";
import {
  ACCLIMATIZATION_LEVELS,
  DIETARY_SODIUM_LEVELS,
  FITNESS_LEVELS,
  INTENSITIES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  SEXES,
  SUN_LEVELS,
  VALID,
  WEATHER_ORIGINS,
  type Collection,
  type Profile,
  type RecordOf,
  type Run,
  type Session,
  type SweatTest,
  type Tombstone,
} from "../../models";
import {
  calendarDay,
  flag,
  integerIn,
  isObject,
  numberIn,
  objectOf,
  oneOf,
  orNull,
  refined,
  textOf,
  timestamp,
  withDefault,
  type Schema,
  type Shape,
} from "../../utils/schema";
import { resultSchema } from "./resultSchema";

/** Half of the last place that a sweat rate is shown to. */
const RATE_TOLERANCE_LPH = 0.005;

export const id = textOf({ min: 1, max: 64 });
const mass = numberIn(VALID.massKg);
const volume = numberIn(VALID.volumeL);
const labSodiumMgL = orNull(numberIn(VALID.labSodiumMgL));

const run: Shape<Run> = {
  intensity: oneOf(INTENSITIES),
  durationMin: integerIn(VALID.durationMin),
  tempC: numberIn(VALID.tempC),
  humidityPct: integerIn(VALID.humidityPct),
  sun: withDefault(oneOf(SUN_LEVELS), "shade"),
};

const profile = objectOf<Profile>({
  id,
  label: textOf({ min: 1, max: MAX_NAME_LENGTH }),
  massKg: mass,
  sex: oneOf(SEXES),
  fitness: oneOf(FITNESS_LEVELS),
  heatAcclimatized: oneOf(ACCLIMATIZATION_LEVELS),
  dietarySodium: oneOf(DIETARY_SODIUM_LEVELS),
  labSodiumMgL,
  activeSweatTestId: orNull(id),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const sweatTest = refined(
  objectOf<SweatTest>({
    id,
    profileId: id,
    date: calendarDay,
    preKg: mass,
    postKg: mass,
    fluidL: volume,
    urineL: volume,
    ...run,
    saltMarks: flag,
    eyeSting: flag,
    saltyTaste: flag,
    labSodiumMgL,
    sweatRateLph: numberIn(VALID.testRateLph),
    updatedAt: timestamp,
  }),
  "sweatRateLph",
  "above zero and follow from the test’s weights, fluids and duration",
  (test) =>
    !sweatTestFault(test) &&
    Math.abs(test.sweatRateLph - sweatTestRate(test)) <= RATE_TOLERANCE_LPH,
);

const session = objectOf<Session>({
  id,
  profileId: id,
  createdAt: timestamp,
  ...run,
  weatherSource: oneOf(WEATHER_ORIGINS),
  weatherFetchedAt: orNull(timestamp),
  result: resultSchema,
  note: orNull(textOf({ min: 0, max: MAX_NOTE_LENGTH })),
  updatedAt: timestamp,
});

const tombstone = objectOf<Tombstone>({ id, updatedAt: timestamp, deletedAt: timestamp });

/** The one check for a record, whether it is being saved, loaded, imported or pulled. */
export const RECORD_SCHEMAS: { [C in Collection]: Schema<RecordOf[C]> } = {
  profiles: profile,
  sweatTests: sweatTest,
  sessions: session,
};

export const recordOrTombstone =
  <C extends Collection>(collection: C): Schema<RecordOf[C] | Tombstone> =>
  (input) =>
    isObject(input) && input.deletedAt ? tombstone(input) : RECORD_SCHEMAS[collection](input);
