import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";
import { CATEGORIES, type Nutrients, type Product } from "../src/models";
import { foldText } from "../src/utils/text";

type Column =
  keyof Nutrients | "brand" | "name" | "category" | "servingLabel" | "maxPerDay" | "note";
type Row = Record<Column, string>;

/** Clauses that say how a figure was worked out, which is of no use at an aid station. */
const WORKING_NOTE = /^(scaled from|carbohydrate is the stated)/;

function amount(row: Row, column: Column): number | null {
  if (row[column] === "") return null;
  const value = Number(row[column]);
  if (!(value >= 0)) throw new Error(`${row.name}: ${column} "${row[column]}" is not an amount`);
  return value;
}

function noteForRunners(note: string): string | null {
  const kept = note
    .split("; ")
    .filter((clause) => !WORKING_NOTE.test(clause))
    // A note that opens with a capital and holds no figure names the flavour that was read.
    .map((clause, index) =>
      index === 0 && /^[A-Z]\D*$/.test(clause) ? `figures are for ${clause}` : clause,
    )
    .join("; ");
  return kept === "" ? null : `${kept.charAt(0).toUpperCase()}${kept.slice(1)}.`;
}

function toProduct(row: Row): Product {
  const name = row.name.startsWith(row.brand) ? row.name : `${row.brand} ${row.name}`;
  const category = CATEGORIES.find((known) => known === row.category);
  const sodiumMg = amount(row, "sodiumMg");
  if (!category || sodiumMg === null) throw new Error(`${name} needs a known category and sodium`);
  const words =
    foldText(name)
      .replaceAll("+", " plus ")
      .match(/[a-z0-9]+/g) ?? [];
  return {
    id: words.join("-"),
    name,
    category,
    servingLabel: row.servingLabel,
    sodiumMg,
    potassiumMg: amount(row, "potassiumMg"),
    carbsG: amount(row, "carbsG"),
    fluidMl: amount(row, "fluidMl"),
    caffeineMg: amount(row, "caffeineMg"),
    maxPerDay: amount(row, "maxPerDay"),
    note: noteForRunners(row.note),
  };
}

/** The app's catalogue, by name, from the table that also holds each product's sources. */
export function readCatalogue(): Product[] {
  return parse<Row>(readFileSync("data/product-facts.csv"), { columns: true, bom: true })
    .map(toProduct)
    .sort((a, b) => a.name.localeCompare(b.name, "en"));
}
