import type { Intensity, Sun } from "../../../models";
import type { Choices } from "../../../ui";

export const INTENSITY_CHOICES: Choices<Intensity> = {
  easy: { label: "Easy", hint: "Relaxed, you can chat freely" },
  moderate: { label: "Moderate", hint: "Steady, you talk in short sentences" },
  hard: { label: "Hard", hint: "Breathing heavily, a few words at a time" },
  race: { label: "Race", hint: "All you can hold, no breath to talk" },
};

export const SUN_CHOICES: Choices<Sun> = {
  shade: { label: "Shade", hint: "Overcast, trees or night" },
  partial: { label: "Partial", hint: "In and out of the sun" },
  full: { label: "Full", hint: "Direct sun all the way" },
};
