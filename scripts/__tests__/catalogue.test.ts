import products from "../../assets/products.json";
import { readCatalogue } from "../catalogue";

test("the bundled catalogue is up to date with its table", () => {
  expect(products).toEqual(readCatalogue());
});

test("it holds 148 distinct products in six categories, and none of their sources", () => {
  const counts = {};
  for (const { category } of products) counts[category] = (counts[category] ?? 0) + 1;
  expect(counts).toEqual({ drink: 11, gel: 58, chew: 12, tablet: 15, powder: 42, capsule: 10 });
  expect(new Set(products.map(({ id }) => id)).size).toBe(148);
  expect(JSON.stringify(products)).not.toContain("http");
});

test("an unknown amount stays null, and a zero stays zero", () => {
  expect(products.find(({ name }) => name === "GU Roctane Electrolyte Capsules")).toMatchObject({
    sodiumMg: 140,
    potassiumMg: null,
    carbsG: 0,
    caffeineMg: null,
  });
});
