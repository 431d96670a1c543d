import cases from "../../../test/fixtures/engine-cases.json";
import { aProfile, aWorkout, resultFor, STAMP } from "../../../test/fixtures/records";
import { calculate, nextStepToConfidence, sessionTotals, temperatureOutlook } from "..";

test.each(cases)("reference case: $name", ({ input, expected }) => {
  expect(calculate(input)).toMatchObject(expected);
});

test("a half rounds up even when the rate has no finite decimal", () => {
  // 1.25 L in 90 min is 5/6 L/h, and 5/6 × 900 × 0.7 is 525.
  expect(resultFor({ sweatTest: { fluidL: 0.25, durationMin: 90 } }).hourlySodiumMg).toBe(530);
});

test("89.6 °F is extreme heat", () => {
  expect(resultFor({ workout: { tempC: (89.6 - 32) / 1.8 } }).warnings).toEqual(["heat_extreme"]);
});

describe("the explanation", () => {
  test("records each factor that changed the estimate", () => {
    const result = resultFor({
      profile: {
        massKg: 63,
        sex: "female",
        fitness: "trained",
        heatAcclimatized: "full",
        dietarySodium: "high",
      },
      workout: { intensity: "hard", tempC: 30, humidityPct: 75, sun: "partial" },
    });
    expect(result.sweat).toEqual({
      base: 1.1,
      mass: 0.9,
      heat: 1.35,
      humidity: 1.1,
      sun: 1.08,
      acclim: 1.1,
      sex: 0.85,
      fitness: 1.05,
    });
    expect(result.salt).toEqual({ base: 900, acclim: 0.8, diet: 1.15 });
  });

  test("starts from a test's rate and records only the scaling", () => {
    const result = resultFor({
      profile: { massKg: 90 },
      workout: { tempC: 30 },
      sweatTest: { saltMarks: true, saltyTaste: true },
    });
    expect(result.sweat).toEqual({ base: 1.5, heat: 1.35 });
    expect(result.salt).toEqual({ base: 900, signs: 300 });
  });

  test.each([
    [{}, []],
    [
      { profile: { massKg: 30 }, workout: { intensity: "easy", tempC: 5 } },
      ["heat_min", "rate_min", "dose_min"],
    ],
    [
      { profile: { massKg: 200 }, workout: { intensity: "race" } },
      ["rate_max", "dose_max", "fluid_max"],
    ],
    [{ profile: { labSodiumMgL: 250 } }, ["salt_min", "dose_min"]],
    [{ profile: { labSodiumMgL: 2400 } }, ["salt_max"]],
    [
      { workout: { intensity: "easy" }, sweatTest: { intensity: "hard" } },
      ["easier_run", "dose_loss"],
    ],
    [{ workout: { intensity: "race", durationMin: 600 } }, ["long_run", "dose_loss"]],
  ])("names the limits that applied to %j", (input, limits) => {
    expect(resultFor(input).limits).toEqual(limits);
  });

  test.each([
    [{}, ["no_test", "no_lab", "typed_weather"], "sweat_test"],
    [
      { workout: { weatherSource: "fetched", weatherFetchedAt: STAMP } },
      ["no_test", "no_lab", "fresh_weather"],
      "sweat_test",
    ],
    [{ sweatTest: { tempC: 23 } }, ["test", "no_lab", "typed_weather"], "lab_sodium"],
    [{ sweatTest: { labSodiumMgL: 800 } }, ["test", "lab", "typed_weather"], null],
    [
      { sweatTest: { labSodiumMgL: 800, intensity: "race", tempC: 31 } },
      ["test", "lab", "typed_weather", "effort_gap", "weather_gap"],
      "repeat_test",
    ],
  ])("gives the confidence reasons and next step for %j", (input, reasons, nextStep) => {
    expect(resultFor(input).reasons).toEqual(reasons);
    expect(nextStepToConfidence(reasons)).toBe(nextStep);
  });
});

test("session totals use what to take, not the target", () => {
  // 0.845 L/h with advice held to 470 mg/h and 390–520 mL/h, for 10 h.
  const totals = sessionTotals(
    resultFor({ workout: { intensity: "race", durationMin: 600, tempC: 10 } }),
    600,
  );
  expect(totals).toMatchObject({ sodiumMg: 4700, fluidMinMl: 3900, fluidMaxMl: 5200 });
  expect(totals.massLossPct).toBeCloseTo(325 / 70);
});

test("the outlook is the same run 5 °C either way", () => {
  // 504 mg/h × 0.825 and × 1.175.
  expect(
    temperatureOutlook({ profile: aProfile(), workout: aWorkout(), sweatTest: null, now: STAMP }),
  ).toMatchObject({
    cooler: { hourlySodiumMg: 420 },
    hotter: { hourlySodiumMg: 590 },
  });
});
