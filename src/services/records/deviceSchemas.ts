import {
  DEFAULT_SETTINGS,
  INTENSITIES,
  LAB_UNITS,
  SUN_LEVELS,
  THEME_CHOICES,
  UNIT_SYSTEMS,
  VALID,
  WIZARD_STEP_COUNT,
  type LabEntry,
  type NumberEntry,
  type Range,
  type Settings,
  type SweatTestDraft,
  type SweatTestEntries,
} from "../../models";
import {
  anyText,
  flag,
  integerIn,
  numberIn,
  objectOf,
  oneOf,
  orNull,
  type Schema,
} from "../../utils/schema";
import { id } from "./recordSchemas";

/** A setting that can't be read goes back to its default, and costs no other. */
const setting =
  <Name extends keyof Settings>(
    name: Name,
    schema: Schema<Settings[Name]>,
  ): Schema<Settings[Name]> =>
  (input) => {
    try {
      return schema(input);
    } catch {
      return DEFAULT_SETTINGS[name];
    }
  };

export const settingsSchema = objectOf<Settings>({
  units: setting("units", oneOf(UNIT_SYSTEMS)),
  theme: setting("theme", oneOf(THEME_CHOICES)),
  syncEnabled: setting("syncEnabled", flag),
  disclaimerVersionAccepted: setting(
    "disclaimerVersionAccepted",
    integerIn({ min: 0, max: Infinity }),
  ),
  activeProfileId: setting("activeProfileId", orNull(id)),
});

const numberOr =
  <Typed>(typed: Schema<Typed>, range: Range): Schema<number | Typed> =>
  (input) =>
    typeof input === "number" ? numberIn(range)(input) : typed(input);

const typedNumber = objectOf<Exclude<NumberEntry, number>>({
  text: anyText,
  units: oneOf(UNIT_SYSTEMS),
});

export const draftSchema = objectOf<SweatTestDraft>({
  profileId: id,
  step: integerIn({ min: 1, max: WIZARD_STEP_COUNT }),
  entries: objectOf<SweatTestEntries>({
    date: anyText,
    preKg: numberOr(typedNumber, VALID.massKg),
    postKg: numberOr(typedNumber, VALID.massKg),
    fluidL: numberOr(typedNumber, VALID.volumeL),
    urineL: numberOr(typedNumber, VALID.volumeL),
    intensity: oneOf(INTENSITIES),
    durationMin: numberOr(typedNumber, VALID.durationMin),
    tempC: numberOr(typedNumber, VALID.tempC),
    humidityPct: numberOr(typedNumber, VALID.humidityPct),
    sun: oneOf(SUN_LEVELS),
    saltMarks: flag,
    eyeSting: flag,
    saltyTaste: flag,
    labSodiumMgL: objectOf<LabEntry>({
      value: numberOr(anyText, VALID.labSodiumMgL),
      unit: oneOf(LAB_UNITS),
    }),
    active: flag,
  }),
});
