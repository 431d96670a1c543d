import { settle } from "../engine";
import { parseDecimal, parseGrouped } from "./parseNumber";

const CLOCK = /^(\d+):([0-5]\d)$/;
const HOURS_AND_MINUTES = /^(\d+)\s*h\s*([0-5]?\d)\s*(?:m|min)?$/i;
const HOURS = /h$/i;
const MINUTES = /(m|min)$/i;

/** Minutes from "225", "225 min", "3:45", "3h45", "3 h 45 min" or "3.75 h". */
export function parseDuration(text: string): number | null {
  const trimmed = text.trim();
  const parts = CLOCK.exec(trimmed) ?? HOURS_AND_MINUTES.exec(trimmed);
  if (parts) return Number(parts[1]) * 60 + Number(parts[2]);
  if (!HOURS.test(trimmed)) return parseGrouped(trimmed.replace(MINUTES, ""));
  const hours = parseDecimal(trimmed.replace(HOURS, ""));
  return hours === null ? null : settle(hours * 60);
}

export function formatDuration(durationMin: number): string {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}
