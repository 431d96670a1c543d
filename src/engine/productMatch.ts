import type { Category, Product, ProductMatch } from "../models";
import { allowedPerHour, doseLimits, type DoseContext } from "./doseLimits";
import { floorTo, roundTo } from "./rounding";

const SERVING_STEP = 0.5;
const SESSION_SERVING_STEP = 0.1;
const IDEAL_PER_HOUR: Record<Category, number> = {
  capsule: 1,
  tablet: 1,
  gel: 2,
  chew: 2,
  drink: 2,
  powder: 2,
};
const POINTS = { perfect: 100, perServingOffIdeal: 20, tooMuchFluid: 15 };

function scoreOf(product: Product, neededPerHour: number, fluidMaxMlh: number): number {
  const offIdeal = Math.abs(neededPerHour - IDEAL_PER_HOUR[product.category]);
  const tooMuchFluid = neededPerHour * (product.fluidMl ?? 0) > fluidMaxMlh;
  return (
    POINTS.perfect - offIdeal * POINTS.perServingOffIdeal - (tooMuchFluid ? POINTS.tooMuchFluid : 0)
  );
}

function matchProduct(product: Product, context: DoseContext): ProductMatch {
  const noPlan = {
    product,
    score: null,
    plannedPerHour: 0,
    requiresHalfServing: false,
    sessionServings: 0,
    coveragePct: 0,
  };
  if (product.sodiumMg === 0) return { ...noPlan, neededPerHour: null, limits: [] };

  const { advisedSodiumMg, fluidMaxMlh } = context.result;
  const hours = context.durationMin / 60;
  const caps = doseLimits(product, context).map((limit) => ({
    limit,
    perHour: allowedPerHour(product, limit, hours),
  }));
  const mostPerHour = Math.min(...caps.map((cap) => cap.perHour));
  const neededPerHour = roundTo(advisedSodiumMg / product.sodiumMg, SERVING_STEP);
  const plannedPerHour = Math.min(neededPerHour, floorTo(mostPerHour, SERVING_STEP));
  const tightest = caps.filter((cap) => floorTo(cap.perHour, SERVING_STEP) === plannedPerHour);
  const limits = plannedPerHour < neededPerHour ? tightest.map((cap) => cap.limit) : [];
  if (plannedPerHour === 0) return { ...noPlan, neededPerHour, limits };

  return {
    product,
    score: scoreOf(product, neededPerHour, fluidMaxMlh),
    neededPerHour,
    plannedPerHour,
    // The hourly caffeine limit is a single-dose limit, so it cannot be averaged over two hours.
    requiresHalfServing: caps.some(
      ({ limit, perHour }) =>
        limit.of === "caffeineMg" && limit.per === "hour" && Math.ceil(plannedPerHour) > perHour,
    ),
    // Rounding to one decimal must not be what takes the session past a limit.
    sessionServings: Math.min(
      roundTo(plannedPerHour * hours, SESSION_SERVING_STEP),
      floorTo(mostPerHour * hours, SESSION_SERVING_STEP),
    ),
    coveragePct: roundTo(((plannedPerHour * product.sodiumMg) / advisedSodiumMg) * 100),
    limits,
  };
}

/** Best score first, then nearest the advised sodium, then by name. No plan comes last. */
export function matchProducts(products: readonly Product[], context: DoseContext): ProductMatch[] {
  const sodiumGap = ({ plannedPerHour, product }: ProductMatch) =>
    Math.abs(plannedPerHour * product.sodiumMg - context.result.advisedSodiumMg);
  const byFit = (a: ProductMatch, b: ProductMatch) =>
    a.score === null || b.score === null
      ? Number(a.score === null) - Number(b.score === null)
      : b.score - a.score || sodiumGap(a) - sodiumGap(b);

  return products
    .map((product) => matchProduct(product, context))
    .sort((a, b) => byFit(a, b) || a.product.name.localeCompare(b.product.name, "en"));
}
