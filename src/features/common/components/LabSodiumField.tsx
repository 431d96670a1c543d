import { CONCENTRATION_MGL } from "../../../engine";
import type { FieldProps } from "../../../hooks/useForm";
import { clamp, isWithin, type LabEntry, type LabUnit } from "../../../models";
import { ChoiceGroup, Notice, Stack, TextField, type Choices } from "../../../ui";
import { labEntryText, readLabEntry } from "../../../utils/labEntry";
import { valueOf } from "../../../utils/reading";

const UNIT_CHOICES: Choices<LabUnit> = { "mg/L": { label: "mg/L" }, "mmol/L": { label: "mmol/L" } };

export function LabSodiumField({ value: entry, onChange, ...field }: FieldProps<LabEntry>) {
  const mgL = valueOf(readLabEntry(entry));
  const { min, max } = CONCENTRATION_MGL;
  return (
    <Stack gap="small">
      <TextField
        {...field}
        label="Lab sodium"
        unit={entry.unit}
        placeholder="Optional"
        keyboardType="decimal-pad"
        hint="Use the report’s whole-body value: a raw forearm patch reads high."
        value={labEntryText(entry)}
        onChange={(value) => onChange({ ...entry, value })}
      />
      <ChoiceGroup
        chips
        label="Unit on the report"
        choices={UNIT_CHOICES}
        value={entry.unit}
        onChange={(unit) => onChange({ ...entry, unit })}
      />
      {mgL !== null && !isWithin(mgL, CONCENTRATION_MGL) && (
        <Notice
          text={`Calculations keep to ${min}–${max} mg/L, so they will use ${clamp(mgL, CONCENTRATION_MGL)} mg/L.`}
        />
      )}
    </Stack>
  );
}
