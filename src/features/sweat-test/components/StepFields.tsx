import type { FieldBinder } from "../../../hooks/useForm";
import { SALTINESS_SIGNS, type SweatTestEntries, type Units } from "../../../models";
import { ChoiceGroup, NumberField } from "../../../ui";
import { MASS, OPTIONAL_VOLUME, VOLUME } from "../../../utils/quantities";
import { LabSodiumField } from "../../common/components/LabSodiumField";
import { RunFields } from "../../common/components/RunFields";
import { DayField } from "./DayField";

export interface StepFieldsProps {
  field: FieldBinder<SweatTestEntries>;
  units: Units;
}

const YES_OR_NO = { no: { label: "No" }, yes: { label: "Yes" } };
const SIGN_QUESTIONS = {
  saltMarks: "White salt marks on your clothing?",
  eyeSting: "Stinging eyes from your sweat?",
  saltyTaste: "Salty taste to your sweat?",
};

export function WeightBefore({ field, units }: StepFieldsProps) {
  return (
    <NumberField
      large
      label="Weight before"
      hint="Nude and dry, after the toilet."
      quantity={MASS}
      units={units}
      {...field("preKg")}
    />
  );
}

export function TestRun({ field }: StepFieldsProps) {
  return (
    <>
      <RunFields field={field} />
      <DayField {...field("date")} />
    </>
  );
}

export function Fluids({ field, units }: StepFieldsProps) {
  return (
    <>
      <NumberField
        large
        label="Fluid drunk"
        hint="Everything between the two weigh-ins. Enter 0 if you drank nothing."
        quantity={VOLUME}
        units={units}
        {...field("fluidL")}
      />
      <NumberField
        label="Urine passed"
        hint="Optional. Leave it empty if you didn’t go."
        quantity={OPTIONAL_VOLUME}
        units={units}
        {...field("urineL")}
      />
    </>
  );
}

export function WeightAfter({ field, units }: StepFieldsProps) {
  return (
    <NumberField
      large
      label="Weight after"
      hint="Nude and towelled dry, on the same scale."
      quantity={MASS}
      units={units}
      {...field("postKg")}
    />
  );
}

export function Saltiness({ field }: StepFieldsProps) {
  return (
    <>
      {SALTINESS_SIGNS.map((sign) => (
        <ChoiceGroup
          key={sign}
          label={SIGN_QUESTIONS[sign]}
          choices={YES_OR_NO}
          value={field(sign).value ? "yes" : "no"}
          onChange={(answer) => field(sign).onChange(answer === "yes")}
        />
      ))}
      <LabSodiumField {...field("labSodiumMgL")} />
    </>
  );
}
