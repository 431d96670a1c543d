import { formatDay, readDay, shiftDay } from "../dates";
import { formatDuration } from "../duration";
import { FORMATTERS } from "../format";

const { metric, imperial } = FORMATTERS;

test("figures come in the user's units", () => {
  expect([metric.sweatRate(0.8), imperial.sweatRate(0.8)]).toEqual(["0.80 L/h", "27.1 fl oz/h"]);
  expect([metric.temperature(-20), imperial.temperature(-20)]).toEqual(["−20 °C", "−4 °F"]);
  expect([metric.temperatureGap(5), imperial.temperatureGap(5)]).toEqual(["5 °C", "9 °F"]);
  expect([metric.fluidRange(480, 640), imperial.fluidRange(480, 640)]).toEqual([
    "480–640 mL",
    "16.2–21.6 fl oz",
  ]);
  expect(metric.fluidRange(800, 800)).toBe("up to 800 mL");
});

test("halves round up as they would on paper", () => {
  expect([0.845, 1.005].map(metric.sweatRate)).toEqual(["0.85 L/h", "1.01 L/h"]);
});

test("durations", () => {
  expect([45, 225, 1440].map(formatDuration)).toEqual(["45 min", "3 h 45 min", "24 h"]);
});

test("calendar days", () => {
  expect(formatDay("2027-03-09")).toBe("9 Mar 2027");
  expect(shiftDay("2028-03-01", -1)).toBe("2028-02-29");
  expect(readDay(" 2027/3/9 ", "2027-03-09")).toEqual({ value: "2027-03-09" });
  expect(readDay("2027-03-10", "2027-03-09").error).toMatch("future");
  expect(readDay("2027-02-30", "2027-03-09").error).toMatch("There is no 2027-02-30");
  expect(readDay("09/03/2027", "2027-03-09").error).toMatch("year-month-day");
});
