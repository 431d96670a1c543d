import {
  MAX_NAME_LENGTH,
  type LabEntry,
  type NumberEntry,
  type Profile,
  type ProfileFields,
  type Sex,
  type Units,
} from "../../../models";
import { labEntryOf, readLabEntry } from "../../../utils/labEntry";
import { EMPTY_ENTRY, readEntry } from "../../../utils/numberEntry";
import { MASS } from "../../../utils/quantities";
import { readAll, readText } from "../../../utils/reading";

interface ProfileEntries extends Omit<ProfileFields, "massKg" | "sex" | "labSodiumMgL"> {
  massKg: NumberEntry;
  sex: Sex | null;
  labSodiumMgL: LabEntry;
  units: Units;
}

export const profileEntries = (profile: Profile | null, units: Units): ProfileEntries => ({
  label: "",
  massKg: EMPTY_ENTRY,
  sex: null,
  fitness: "recreational",
  heatAcclimatized: "none",
  dietarySodium: "typical",
  ...profile,
  labSodiumMgL: labEntryOf(profile?.labSodiumMgL ?? null),
  units,
});

export const readProfile = (entries: ProfileEntries) =>
  readAll<ProfileFields>({
    label: entries.label.trim()
      ? readText(entries.label, MAX_NAME_LENGTH)
      : { error: "Enter a name." },
    massKg: readEntry(entries.massKg, MASS, entries.units),
    sex: entries.sex
      ? { value: entries.sex }
      : { error: "Choose one. It changes the sweat estimate." },
    fitness: { value: entries.fitness },
    heatAcclimatized: { value: entries.heatAcclimatized },
    dietarySodium: { value: entries.dietarySodium },
    labSodiumMgL: readLabEntry(entries.labSodiumMgL),
  });
