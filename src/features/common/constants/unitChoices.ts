import type { Units } from "../../../models";
import type { Choices } from "../../../ui";

export const UNIT_CHOICES: Choices<Units> = {
  metric: { label: "Metric", hint: "kg, °C, L" },
  imperial: { label: "Imperial", hint: "lb, °F, US fl oz" },
};
