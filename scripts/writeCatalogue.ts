import { writeFileSync } from "node:fs";
import { readCatalogue } from "./catalogue";

const lines = readCatalogue().map((product) => JSON.stringify(product));
writeFileSync("assets/products.json", `[\n${lines.join(",\n")}\n]\n`);
console.log(`Wrote ${lines.length} products to assets/products.json`);
