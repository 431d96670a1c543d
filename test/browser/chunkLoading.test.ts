import { expect, test } from "./support/fixtures";

// page.route does not intercept requests that a service worker handles.
test.use({ serviceWorkers: "block" });

test("a screen whose chunk failed to download loads on Retry", async ({ app, page }) => {
  await page.route("**/secondaryScreens-*.js", (route) => route.abort());
  await app.openPath("/products");
  await expect(app.title).toHaveText("Couldn’t load this screen");
  await page.unrouteAll();
  await app.clickButton("Retry");
  await expect(app.title).toHaveText("Products");
});

test("the gauge renders without animation when its chunk fails to download", async ({
  app,
  page,
}) => {
  await page.route("**/SweepingArc-*.js", (route) => route.abort());
  await app.openPath("/");
  await app.clickButton("Calculate");
  await expect(page.locator("path[stroke-dashoffset]")).toBeVisible();
});
