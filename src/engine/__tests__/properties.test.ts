import * as fc from "fast-check";
import { anyInput, SEED } from "../../../test/fixtures/arbitraries";
import { STAMP } from "../../../test/fixtures/records";
import { resultSchema } from "../../services/records/resultSchema";
import { calculate } from "..";

const BASES = { easy: 0.5, moderate: 0.8, hard: 1.1, race: 1.3 };
const RANKS = { ...BASES, shade: 0, partial: 1, full: 2 };

const resultOf = (input) => calculate({ ...input, now: STAMP });
const always = (check) =>
  fc.assert(fc.property(anyInput, anyInput, check), { seed: SEED, numRuns: 2000 });

test("every result is finite, and can be stored and read back", () => {
  always((input) => {
    const result = resultOf(input);
    // JSON turns NaN and Infinity into null, which the schema refuses.
    expect(resultSchema(JSON.parse(JSON.stringify(result)))).toEqual(result);
  });
});

test.each([
  ["massKg", "profile"],
  ["tempC", "workout"],
  ["humidityPct", "workout"],
  ["sun", "workout"],
  ["intensity", "workout"],
])("more %s never lowers the sweat rate", (name, part) => {
  always((input, other) => {
    const [less, more] = [input[part][name], other[part][name]]
      .sort((a, b) => (RANKS[a] ?? a) - (RANKS[b] ?? b))
      .map((value) => resultOf({ ...input, [part]: { ...input[part], [name]: value } }));
    expect(more.sweatRateLph).toBeGreaterThanOrEqual(less.sweatRateLph);
  });
});

test("advice never passes its caps, or what is lost, by more than its rounding", () => {
  always((input) => {
    const { workout, sweatTest } = input;
    const result = resultOf(input);
    const today = Math.min(BASES[workout.intensity], workout.durationMin > 240 ? 0.8 : Infinity);
    const heldLph =
      result.sweatRateLph * Math.min(1, today / BASES[(sweatTest ?? workout).intensity]);

    expect(result.fluidMinMlh).toBeLessThanOrEqual(result.fluidMaxMlh);
    expect(result.fluidMaxMlh).toBeLessThanOrEqual(Math.min(800, heldLph * 1000 + 0.501));
    expect(result.advisedSodiumMg).toBeLessThanOrEqual(
      Math.min(1200, heldLph * result.sodiumConcMgL + 5.001),
    );
  });
});

test("the recorded factors multiply out to the rate wherever no clamp applied", () => {
  always((input) => {
    const { sweat, sweatRateLph, limits } = resultOf(input);
    fc.pre(!limits.includes("rate_min") && !limits.includes("rate_max"));
    expect(Math.abs(Object.values(sweat).reduce((a, b) => a * b) - sweatRateLph)).toBeLessThan(
      0.01,
    );
  });
});
