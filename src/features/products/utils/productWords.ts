import type { Category, DoseLimit, Nutrients, Product, ProductMatch } from "../../../models";
import { trimmed, type Formatter } from "../../../utils/format";

const CATEGORY_NAMES: Record<Category, string> = {
  drink: "Drink",
  gel: "Gel",
  chew: "Chew",
  tablet: "Tablet",
  powder: "Powder",
  capsule: "Capsule",
};

export const NUTRIENT_NAMES: Record<keyof Nutrients, string> = {
  sodiumMg: "Sodium",
  potassiumMg: "Potassium",
  carbsG: "Carbohydrate",
  fluidMl: "Fluid",
  caffeineMg: "Caffeine",
};

export const CHECK_THE_LABEL =
  "Check the label. Figures come from public listings, and formulas vary by flavour, country and year.";

const UNSPLITTABLE: Category[] = ["gel", "tablet", "capsule"];

export const describeServing = ({ category, servingLabel }: Product) =>
  `${CATEGORY_NAMES[category]} · ${servingLabel}`;

export function formatNutrient(
  nutrient: keyof Nutrients,
  amount: number | null,
  format: Formatter,
) {
  if (amount === null) return "—";
  if (nutrient === "fluidMl") return format.fluid(amount);
  return nutrient === "carbsG" ? `${trimmed(amount, 1)} g` : `${trimmed(amount)} mg`;
}

export function describeDose({
  product,
  plannedPerHour,
  requiresHalfServing,
}: ProductMatch): string {
  const usesTwoHourInterval =
    !Number.isInteger(plannedPerHour) &&
    UNSPLITTABLE.includes(product.category) &&
    !requiresHalfServing;
  return usesTwoHourInterval ? `${plannedPerHour * 2} every 2 hours` : `${plannedPerHour} per hour`;
}

function describeLimit({ of, per, max }: DoseLimit, format: Formatter): string {
  if (of === "servings") {
    return per === "hour"
      ? `the limit of ${max} servings an hour`
      : `the maker’s limit of ${max} a day`;
  }
  const period = per === "hour" ? "an hour" : "a session";
  return `the ${NUTRIENT_NAMES[of].toLowerCase()} limit of ${formatNutrient(of, max, format)} ${period}`;
}

export const describeLimits = ({ limits }: ProductMatch, format: Formatter) =>
  limits.map((limit) => describeLimit(limit, format)).join(" and ");

export function whyNoPlan(match: ProductMatch, format: Formatter): string {
  if (match.neededPerHour === null) return "No plan: it has no sodium.";
  if (match.limits.every((limit) => limit.of === "sodiumMg"))
    return "No plan: too strong for your target.";
  return `No plan: even half a serving an hour passes ${describeLimits(match, format)}.`;
}
