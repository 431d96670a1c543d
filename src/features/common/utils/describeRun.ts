import type { Run, Sun } from "../../../models";
import { formatDuration } from "../../../utils/duration";
import type { Formatter } from "../../../utils/format";
import { INTENSITY_CHOICES } from "../constants/runChoices";

const SUN_PHRASES: Record<Sun, string> = {
  shade: "shade",
  partial: "partial sun",
  full: "full sun",
};

export const summarizeRun = (run: Run, format: Formatter) =>
  `${INTENSITY_CHOICES[run.intensity].label} · ${formatDuration(run.durationMin)} · ${format.temperature(run.tempC)}`;

export const describeRun = (run: Run, format: Formatter) =>
  `${summarizeRun(run, format)} · ${run.humidityPct}% humidity · ${SUN_PHRASES[run.sun]}`;
