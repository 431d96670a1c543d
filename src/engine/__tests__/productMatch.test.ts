import * as fc from "fast-check";
import catalogue from "../../../assets/products.json";
import { anyInput, SEED } from "../../../test/fixtures/arbitraries";
import { cases, products } from "../../../test/fixtures/dosage-cases.json";
import { STAMP } from "../../../test/fixtures/records";
import { calculate, matchProducts } from "..";

test.each(cases)("reference case: $name", ({ input, expected }) => {
  const matches = matchProducts(products, input).map((match) => ({
    id: match.product.id,
    ...match,
  }));
  expect(matches).toMatchObject(expected);
});

test.each([
  ["salty-gel", 100, []],
  ["weak-gel", 12, [{ of: "carbsG", per: "hour", max: 90 }]],
  ["caffeine-gel", 83, [{ of: "caffeineMg", per: "hour", max: 200 }]],
  ["sports-drink", 53, [{ of: "fluidMl", per: "hour", max: 759 }]],
  ["weak-capsule", 27, [{ of: "servings", per: "hour", max: 4 }]],
])("at 600 mg/h, %s covers %i percent and names its limit", (id, coveragePct, limits) => {
  const match = matchProducts(products, cases[0].input).find(({ product }) => product.id === id);
  expect(match).toMatchObject({ coveragePct, limits });
});

function breaches(
  { product, plannedPerHour, neededPerHour, sessionServings },
  { result, massKg, durationMin },
) {
  const servings = Math.max(sessionServings, (plannedPerHour * durationMin) / 60);
  const amountsAndLimits = {
    need: [plannedPerHour, neededPerHour ?? 0],
    servings: [plannedPerHour, 4],
    "daily servings": [servings, product.maxPerDay ?? Infinity],
    sodium: [plannedPerHour * product.sodiumMg, 1.4 * result.advisedSodiumMg],
    fluid: [plannedPerHour * product.fluidMl, result.fluidMaxMlh],
    carbohydrate: [plannedPerHour * product.carbsG, 90],
    potassium: [plannedPerHour * product.potassiumMg, 500],
    "session potassium": [servings * product.potassiumMg, 3000],
    caffeine: [plannedPerHour * product.caffeineMg, Math.min(200, 3 * massKg)],
    "session caffeine": [servings * product.caffeineMg, Math.min(400, 5.7 * massKg)],
  };
  return Object.entries(amountsAndLimits)
    .filter(([, [amount, limit]]) => !(amount <= limit + 1e-6))
    .map(([name]) => `${product.name}: ${name}`);
}

test("no plan for any real product and valid input passes a limit", () => {
  const staysInside = (input) => {
    const result = calculate({ ...input, now: STAMP });
    const context = {
      result,
      massKg: input.profile.massKg,
      durationMin: input.workout.durationMin,
    };
    expect(matchProducts(catalogue, context).flatMap((match) => breaches(match, context))).toEqual(
      [],
    );
  };
  fc.assert(fc.property(anyInput, staysInside), { seed: SEED, numRuns: 500 });
});

test.each([
  { massKg: 30, advisedSodiumMg: 200, plannedPerHour: 0.5, requiresHalfServing: true },
  { massKg: 55, advisedSodiumMg: 400, plannedPerHour: 1.5, requiresHalfServing: true },
  { massKg: 70, advisedSodiumMg: 400, plannedPerHour: 1.5, requiresHalfServing: false },
])(
  "requiresHalfServing is $requiresHalfServing for a 100 mg caffeine gel at $massKg kg",
  ({ massKg, advisedSodiumMg, ...expected }) => {
    const caffeineGel = products.find(({ id }) => id === "caffeine-gel");
    const context = { result: { advisedSodiumMg, fluidMaxMlh: 500 }, durationMin: 60, massKg };
    expect(matchProducts([caffeineGel], context)).toMatchObject([expected]);
  },
);
