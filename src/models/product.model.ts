export const CATEGORIES = ["drink", "gel", "chew", "tablet", "powder", "capsule"] as const;
export type Category = (typeof CATEGORIES)[number];

/** Null is unknown, or for fluid none: never zero. */
export interface Nutrients {
  sodiumMg: number;
  potassiumMg: number | null;
  carbsG: number | null;
  fluidMl: number | null;
  caffeineMg: number | null;
}

/** Nutrients are per serving. */
export interface Product extends Nutrients {
  id: string;
  name: string;
  category: Category;
  servingLabel: string;
  /** The maker's daily maximum, in servings. */
  maxPerDay: number | null;
  note: string | null;
}

export interface DoseLimit {
  of: keyof Nutrients | "servings";
  per: "hour" | "session";
  max: number;
}

export interface ProductMatch {
  product: Product;
  /** Raw, so it can be negative. Null where no serving can be planned. */
  score: number | null;
  /** Servings that would meet the advised sodium. Null where the product has none. */
  neededPerHour: number | null;
  /** Servings inside every limit: the only dose that is ever shown. */
  plannedPerHour: number;
  /** True if rounding `plannedPerHour` up to whole servings would exceed the hourly caffeine limit. */
  requiresHalfServing: boolean;
  sessionServings: number;
  /** The share of the advised sodium that the plan supplies. */
  coveragePct: number;
  /** The limits that held the plan below the needed servings. */
  limits: DoseLimit[];
}
