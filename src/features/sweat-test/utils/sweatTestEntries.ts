import { sweatTestFault } from "../../../engine";
import type { SweatTest, SweatTestEntries, SweatTestFields, Units } from "../../../models";
import { today } from "../../../services/clock";
import { readDay } from "../../../utils/dates";
import { FORMATTERS } from "../../../utils/format";
import { labEntryOf, readLabEntry } from "../../../utils/labEntry";
import { EMPTY_ENTRY, readEntry } from "../../../utils/numberEntry";
import { MASS, OPTIONAL_VOLUME, VOLUME } from "../../../utils/quantities";
import { readAll, type FormReading } from "../../../utils/reading";
import { DEFAULT_RUN, runReadings } from "../../common/utils/runEntries";
import { describeFault } from "./sweatTestWords";

export const blankEntries = (): SweatTestEntries => ({
  date: today(),
  preKg: EMPTY_ENTRY,
  ...DEFAULT_RUN,
  fluidL: EMPTY_ENTRY,
  urineL: EMPTY_ENTRY,
  postKg: EMPTY_ENTRY,
  saltMarks: false,
  eyeSting: false,
  saltyTaste: false,
  labSodiumMgL: labEntryOf(null),
  active: true,
});

export const entriesOf = (test: SweatTest, active: boolean): SweatTestEntries => ({
  ...test,
  labSodiumMgL: labEntryOf(test.labSodiumMgL),
  active,
});

/** An impossible test is reported on the weight after, the entry that completes the sum. */
export function readSweatTest(
  entries: SweatTestEntries,
  units: Units,
): FormReading<SweatTestFields> {
  const { values, errors } = readAll<SweatTestFields>({
    preKg: readEntry(entries.preKg, MASS, units),
    ...runReadings(entries, units),
    date: readDay(entries.date, today()),
    fluidL: readEntry(entries.fluidL, VOLUME, units),
    urineL: readEntry(entries.urineL, OPTIONAL_VOLUME, units),
    postKg: readEntry(entries.postKg, MASS, units),
    saltMarks: { value: entries.saltMarks },
    eyeSting: { value: entries.eyeSting },
    saltyTaste: { value: entries.saltyTaste },
    labSodiumMgL: readLabEntry(entries.labSodiumMgL),
  });
  const fault = values && sweatTestFault(values);
  if (!fault) return { values, errors };
  return { values: null, errors: { postKg: describeFault(fault, values, FORMATTERS[units]) } };
}
