import type { Acclimatization, DietarySodium, Fitness, Sex } from "../../../models";
import type { Choices } from "../../../ui";

export const SEX_CHOICES: Choices<Sex> = { female: { label: "Female" }, male: { label: "Male" } };

export const FITNESS_CHOICES: Choices<Fitness> = {
  beginner: { label: "Beginner", hint: "New to running, or back after a break" },
  recreational: { label: "Recreational", hint: "You run two to four times a week" },
  trained: { label: "Trained", hint: "You follow a plan on most days" },
  elite: { label: "Elite", hint: "You compete at national level or above" },
};

export const ACCLIMATIZATION_CHOICES: Choices<Acclimatization> = {
  none: { label: "None", hint: "Under 5 hot runs in the last 14 days" },
  partial: { label: "Partial", hint: "5 to 9 hot runs in the last 14 days" },
  full: { label: "Full", hint: "10 or more hot runs in the last 14 days" },
};

export const DIET_CHOICES: Choices<DietarySodium> = {
  low: { label: "Low", hint: "Fresh food, little salt" },
  typical: { label: "Typical", hint: "Some salt and ready meals" },
  high: { label: "High", hint: "Salty food most days" },
};
