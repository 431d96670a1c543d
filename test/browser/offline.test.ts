import { cpSync, readFileSync, writeFileSync } from "node:fs";
import { writeServiceWorker } from "../../scripts/serviceWorker";
import { test as baseTest, expect } from "./support/fixtures";

const test = baseTest.extend({
  /** A per-test copy of the build, so a test can modify it. */
  async buildDirectory({ buildDirectory }, runTest, { outputDir }) {
    const copyDirectory = `${outputDir}/site`;
    cpSync(buildDirectory, copyDirectory, { recursive: true });
    await runTest(copyDirectory);
  },
});

test.beforeEach(async ({ app, page }) => {
  await app.openPath("/");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
});

test("after one visit, a screen that was never opened loads offline", async ({
  app,
  page,
  context,
}) => {
  await context.setOffline(true);
  await page.goto("/products");
  await expect(app.getText(/^148 products/)).toBeVisible();
});

test("after one visit, the app reloads and calculates offline", async ({ app, page, context }) => {
  await context.setOffline(true);
  await page.reload();
  await app.clickButton("Calculate");
  await expect(app.getText("500 mg/h")).toBeVisible();
});

test("the app is installable", async ({ page, context }) => {
  const cdpSession = await context.newCDPSession(page);
  const { installabilityErrors } = await cdpSession.send("Page.getInstallabilityErrors");
  // Playwright contexts are incognito, which always reports "in-incognito".
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

test("a new release replaces the cached one", async ({ page, buildDirectory }) => {
  const indexPath = `${buildDirectory}/index.html`;
  const indexHtml = readFileSync(indexPath, "utf8");
  writeFileSync(indexPath, indexHtml.replace("<body>", '<body data-release="next">'));
  await writeServiceWorker(buildDirectory);
  await expect(async () => {
    await page.reload();
    expect(await page.locator("body").getAttribute("data-release")).toBe("next");
  }).toPass({ intervals: [3000] });
});
