import { useMemo } from "react";
import { matchProducts } from "../../../engine";
import type { Product, ProductMatch } from "../../../models";
import { CATALOGUE } from "../../../services/catalogue";
import { usePlanStore } from "../../../store/usePlanStore";

export interface Listing {
  product: Product;
  /** Absent while there is no current result. */
  match?: ProductMatch;
}

/** The whole catalogue: by match where there is a current result, and otherwise by name. */
export function useMatches() {
  const plan = usePlanStore((state) => state.plan);
  const listings = useMemo((): Listing[] => {
    if (!plan) return CATALOGUE.map((product) => ({ product }));
    const { result, workout } = plan;
    const context = { result, durationMin: workout.durationMin, massKg: result.massKg };
    return matchProducts(CATALOGUE, context).map((match) => ({ product: match.product, match }));
  }, [plan]);
  return { plan, listings };
}
