import products from "../../assets/products.json";
import type { Category, Product } from "../models";
import { foldText } from "../utils/text";

/** In order of name. */
export const CATALOGUE = products as readonly Product[];

/** A test for products whose name or form has every word of the query, in any order. */
export function productFilter(query: string, category: Category | "all") {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return (product: Product) =>
    (category === "all" || product.category === category) &&
    words.every((word) => foldText(`${product.name} ${product.category}`).includes(word));
}
