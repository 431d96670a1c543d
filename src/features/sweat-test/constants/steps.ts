import type { ComponentType } from "react";
import type { SweatTestFields } from "../../../models";
import { Instructions } from "../components/Instructions";
import {
  Fluids,
  Saltiness,
  TestRun,
  WeightAfter,
  WeightBefore,
  type StepFieldsProps,
} from "../components/StepFields";

interface Step {
  title: string;
  /** The entries that must be right before the next step. */
  checks: readonly (keyof SweatTestFields)[];
  Body: ComponentType<StepFieldsProps>;
  /** Guidance for someone in the middle of the test. */
  tip?: string;
}

/** The steps that lead up to the summary. */
export const STEPS: readonly Step[] = [
  { title: "How it works", checks: [], Body: Instructions },
  {
    title: "Before the run",
    checks: ["preKg"],
    Body: WeightBefore,
    tip: "Then put the phone down and run. Your weight is kept even if the app closes, and the Planner offers to resume.",
  },
  { title: "The run", checks: ["durationMin", "tempC", "humidityPct", "date"], Body: TestRun },
  {
    title: "What you drank",
    checks: ["fluidL", "urineL"],
    Body: Fluids,
    tip: "Pour what is left in your bottles into a jug, and take that from what you set out with.",
  },
  {
    title: "After the run",
    checks: ["postKg"],
    Body: WeightAfter,
    tip: "Weigh yourself before you drink, eat or shower. Dry your hair too: it holds sweat.",
  },
  { title: "Saltiness", checks: ["labSodiumMgL"], Body: Saltiness },
];
