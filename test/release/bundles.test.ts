import { readdirSync, readFileSync } from "node:fs";
import { expect, test } from "@playwright/test";
import { measureInitialScriptsKb } from "./bundleSize";

function listProjectModules(platform) {
  const directory = `build/bundles/_expo/static/js/${platform}`;
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`, "utf8")).sources)
    .filter((modulePath) => !modulePath.includes("node_modules"));
}

for (const platform of ["ios", "android", "web"]) {
  test(`the production ${platform} bundle contains no development or test module`, () => {
    const modulePaths = listProjectModules(platform);
    expect(modulePaths).toContain("/src/engine/calculate.ts");
    expect(modulePaths.filter((path) => /\/(dev|test|__tests__|data)\//.test(path))).toEqual([]);
  });
}

test("first-load JavaScript is at most 290 kB gzipped", () => {
  const sizeKb = measureInitialScriptsKb();
  expect(sizeKb).toBeGreaterThan(0);
  expect(sizeKb).toBeLessThanOrEqual(290);
});
