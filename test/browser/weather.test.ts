import { expect, FAKE_SERVICE_OPTIONS, test } from "./support/fixtures";

const HOUR_MS = 3_600_000;

test.use(FAKE_SERVICE_OPTIONS);

async function fetchWeather(app) {
  await app.openPath("/");
  await app.clickButton("Use my location weather");
  await expect(app.getText(/from weather/)).toBeVisible();
}

test("fetched weather gives medium confidence", async ({ app }) => {
  await fetchWeather(app);
  await app.clickButton("Calculate");
  await expect(app.getHeading("Medium confidence")).toBeVisible();
});

test("editing the fetched temperature makes the weather manual", async ({ app }) => {
  await fetchWeather(app);
  await app.fillFields({ Temperature: "25" });
  await expect(app.getText(/from weather/)).toBeHidden();
  await app.clickButton("Calculate");
  await expect(app.getHeading("Low confidence")).toBeVisible();
});

test("a position request that never resolves times out at 8 s", async ({ app, page }) => {
  await page.clock.install();
  await page.addInitScript(() => {
    window.positionRequestCount = 0;
    navigator.geolocation.getCurrentPosition = () => window.positionRequestCount++;
  });
  await app.openPath("/");
  await expect(app.getButton("Calculate")).toBeVisible();
  await page.clock.pauseAt(Date.now() + HOUR_MS);
  await app.clickButton("Use my location weather");
  await expect.poll(() => page.evaluate(() => window.positionRequestCount)).toBe(1);

  await page.clock.runFor(7900);
  await expect(app.getText("Looking up the weather…")).toBeVisible();
  await expect(app.getField("Temperature")).toBeEditable();
  await page.clock.runFor(100);
  await expect(app.getText("Weather unavailable")).toBeVisible();
});

test("a denied permission shows how to allow location", async ({ app, context }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await app.openPath("/");
  await app.clickButton("Use my location weather");
  await expect(app.alert).toContainText("Location off – enter conditions manually");
  await expect(app.alert).toContainText("settings");
});
