import type { DoseLimit, Product, Result } from "../models";

// Saltmark's own choices: no published hourly limit for sodium or potassium was found.
const MAX_SERVINGS_PER_HOUR = 4;
const MAX_SODIUM_OVER_ADVISED = 1.4;
const MAX_POTASSIUM_MG_PER_HOUR = 500;
/** From supplements, in a day (Norwegian Scientific Committee for Food Safety 2017). */
const MAX_POTASSIUM_MG_PER_SESSION = 3000;
/** From mixed sugars (Jeukendrup 2014). */
const MAX_CARBS_G_PER_HOUR = 90;
/** For healthy adults, at once and in a day (EFSA 2015). */
const MAX_CAFFEINE = { hour: { mg: 200, mgPerKg: 3 }, session: { mg: 400, mgPerKg: 5.7 } };

export interface DoseContext {
  result: Pick<Result, "advisedSodiumMg" | "fluidMaxMlh">;
  durationMin: number;
  massKg: number;
}

export function doseLimits(product: Product, { result, massKg }: DoseContext): DoseLimit[] {
  const caffeineMg = (per: DoseLimit["per"]) =>
    Math.min(MAX_CAFFEINE[per].mg, MAX_CAFFEINE[per].mgPerKg * massKg);
  return [
    { of: "servings", per: "hour", max: MAX_SERVINGS_PER_HOUR },
    { of: "servings", per: "session", max: product.maxPerDay ?? Infinity },
    { of: "sodiumMg", per: "hour", max: MAX_SODIUM_OVER_ADVISED * result.advisedSodiumMg },
    { of: "fluidMl", per: "hour", max: result.fluidMaxMlh },
    { of: "carbsG", per: "hour", max: MAX_CARBS_G_PER_HOUR },
    { of: "potassiumMg", per: "hour", max: MAX_POTASSIUM_MG_PER_HOUR },
    { of: "potassiumMg", per: "session", max: MAX_POTASSIUM_MG_PER_SESSION },
    { of: "caffeineMg", per: "hour", max: caffeineMg("hour") },
    { of: "caffeineMg", per: "session", max: caffeineMg("session") },
  ];
}

/** The most servings an hour that one limit allows. An unknown amount sets no limit. */
export function allowedPerHour(product: Product, limit: DoseLimit, hours: number): number {
  const perServing = limit.of === "servings" ? 1 : product[limit.of];
  if (!perServing) return Infinity;
  return limit.max / perServing / (limit.per === "session" ? hours : 1);
}
