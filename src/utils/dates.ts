import type { CalendarDay, Timestamp } from "../models";
import type { Reading } from "./reading";

export const DAY_MS = 24 * 60 * 60 * 1000;

const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");
const TYPED_DAY = /^([12]\d{3})[-/.](\d{1,2})[-/.](\d{1,2})$/;

const twoDigits = (value: number | string) => String(value).padStart(2, "0");

/** The day that the device's own calendar shows at an instant. */
export function localDay(instant: Timestamp | number): CalendarDay {
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** Counted in UTC, where every day is as long as the next. */
export const shiftDay = (day: CalendarDay, days: number): CalendarDay =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const isCalendarDay = (text: string) =>
  !Number.isNaN(Date.parse(text)) && shiftDay(text, 0) === text;

export function readDay(text: string, latest: CalendarDay): Reading<CalendarDay> {
  const day = TYPED_DAY.exec(text.trim())?.slice(1).map(twoDigits).join("-");
  if (!day) return { error: `Enter the date as year-month-day, like ${latest}.` };
  if (!isCalendarDay(day)) return { error: `There is no ${day}. The order is year-month-day.` };
  return day > latest ? { error: "The date can’t be in the future." } : { value: day };
}

/** "9 Mar 2027" */
export function formatDay(day: CalendarDay): string {
  const [year, month = 1, dayOfMonth] = day.split("-").map(Number);
  return `${dayOfMonth} ${MONTHS[month - 1]} ${year}`;
}

/** "06:30" */
export function formatClock(instant: Timestamp | number): string {
  const date = new Date(instant);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

/** "9 Mar 2027, 06:30" */
export const formatMoment = (instant: Timestamp) =>
  `${formatDay(localDay(instant))}, ${formatClock(instant)}`;
