import type { Range, Session } from "../../../models";
import { DAY_MS } from "../../../utils/dates";

const PERIOD_DAYS = { month: 30, quarter: 90, all: Infinity };
export type Period = keyof typeof PERIOD_DAYS;

/** More dots than this would merge into a smear on a phone. */
export const MAX_POINTS = 40;

export interface Point {
  time: number;
  value: number;
}

const timeOf = (session: Session) => Date.parse(session.createdAt);
const mean = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** A period's sessions, oldest first, and its time axis, which is never shorter than a day. */
export function trendOver(newestFirst: Session[], period: Period, nowMs: number) {
  const start = nowMs - PERIOD_DAYS[period] * DAY_MS;
  const sessions = newestFirst.filter((session) => timeOf(session) >= start).reverse();
  const times = sessions.map(timeOf);
  const span: Range = {
    min: Number.isFinite(start) ? start : Math.min(nowMs - DAY_MS, ...times),
    max: Math.max(nowMs, ...times),
  };
  return { sessions, span };
}

/** A point for each session or, where there are many, for the average of each slice of time. */
export function trendPoints(
  sessions: Session[],
  span: Range,
  valueOf: (session: Session) => number,
): Point[] {
  const points = sessions.map((session) => ({ time: timeOf(session), value: valueOf(session) }));
  if (points.length <= MAX_POINTS) return points;

  const slices = Array.from({ length: MAX_POINTS }, (): Point[] => []);
  for (const point of points) {
    const share = (point.time - span.min) / (span.max - span.min);
    slices[Math.round(share * (MAX_POINTS - 1))]?.push(point);
  }
  return slices
    .filter((slice) => slice.length > 0)
    .map((slice) => ({
      time: mean(slice.map((point) => point.time)),
      value: mean(slice.map((point) => point.value)),
    }));
}

/** The lowest round number that holds the points and has a round half. */
export function scaleTop(points: Point[]): number {
  const highest = Math.max(1, ...points.map((point) => point.value));
  const magnitude = 10 ** Math.floor(Math.log10(highest));
  return magnitude * ([1, 2, 3, 4, 6, 8].find((step) => step * magnitude >= highest) ?? 10);
}
