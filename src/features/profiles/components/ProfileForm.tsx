import type { PropsWithChildren } from "react";
import type { Profile } from "../../../models";
import {
  Button,
  ChoiceGroup,
  ErrorText,
  NumberField,
  Screen,
  TextField,
  type ScreenProps,
} from "../../../ui";
import { MASS } from "../../../utils/quantities";
import { DamageNotice } from "../../common/components/DamageNotice";
import { LabSodiumField } from "../../common/components/LabSodiumField";
import { LeaveGuard } from "../../common/components/LeaveGuard";
import { Redirect } from "../../common/components/Redirect";
import { UNIT_CHOICES } from "../../common/constants/unitChoices";
import {
  ACCLIMATIZATION_CHOICES,
  DIET_CHOICES,
  FITNESS_CHOICES,
  SEX_CHOICES,
} from "../constants/profileChoices";
import { useProfileForm } from "../hooks/useProfileForm";

interface ProfileFormProps extends Pick<ScreenProps, "title" | "onBack">, PropsWithChildren {
  profile: Profile | null;
}

export function ProfileForm({ profile, children, ...screen }: ProfileFormProps) {
  const { field, units, save, isEdited, isSaved, error } = useProfileForm(profile);
  return (
    <Screen
      {...screen}
      subtitle="Only name, body mass and sex are required."
      footer={
        <>
          <ErrorText message={error} />
          <Button label="Save profile" onPress={save} />
        </>
      }
    >
      <DamageNotice />
      <TextField label="Name" autoCapitalize="words" {...field("label")} />
      <ChoiceGroup label="Units" choices={UNIT_CHOICES} {...field("units")} />
      <NumberField label="Body mass" quantity={MASS} units={units} {...field("massKg")} />
      <ChoiceGroup label="Biological sex" choices={SEX_CHOICES} {...field("sex")} />
      <ChoiceGroup label="Fitness" choices={FITNESS_CHOICES} {...field("fitness")} />
      <ChoiceGroup
        label="Heat acclimatization"
        choices={ACCLIMATIZATION_CHOICES}
        {...field("heatAcclimatized")}
      />
      <ChoiceGroup label="Dietary sodium" choices={DIET_CHOICES} {...field("dietarySodium")} />
      <LabSodiumField {...field("labSodiumMgL")} />
      {children}
      <LeaveGuard when={isEdited && !isSaved} />
      {isSaved && <Redirect to="Planner" />}
    </Screen>
  );
}
