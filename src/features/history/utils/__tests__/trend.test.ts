import { scaleTop, trendOver, trendPoints } from "../trend";

const DAY = 86_400_000;
const NOW = 1000 * DAY;
const sessionsFrom = (...daysAgo) =>
  daysAgo.map((days) => ({ createdAt: new Date(NOW - days * DAY).toISOString(), days }));

test.each([
  ["month", [30, 1], 30],
  ["quarter", [31, 30, 1], 90],
  ["all", [400, 31, 30, 1], 400],
])("the %s period holds its sessions on a real time axis", (period, days, spanDays) => {
  const { sessions, span } = trendOver(sessionsFrom(1, 30, 31, 400), period, NOW);
  expect(sessions.map((session) => session.days)).toEqual(days);
  expect(span).toEqual({ min: NOW - spanDays * DAY, max: NOW });
});

test("2,000 sessions become 40 averages", () => {
  const many = sessionsFrom(...Array.from({ length: 2000 }, (_, n) => n / 4));
  const { sessions, span } = trendOver(many, "all", NOW);
  const points = trendPoints(sessions, span, (session) => session.days);
  expect(points).toHaveLength(40);
  for (const { time, value } of points) expect(value).toBeCloseTo((NOW - time) / DAY);
});

test("a scale ends on a round number", () => {
  expect([0, 0.8, 2.1, 500, 1000, 4200].map((value) => scaleTop([{ value }]))).toEqual([
    1, 1, 3, 600, 1000, 6000,
  ]);
});
