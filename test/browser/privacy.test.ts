import { expect, FAKE_SERVICE_OPTIONS, test } from "./support/fixtures";

test("the production app requests only its own static files", async ({ app, context, baseURL }) => {
  const requests = [];
  context.on("request", (request) => requests.push(`${request.method()} ${request.url()}`));
  await app.openPath("/");
  await app.clickButton("Use my location weather");
  await app.calculateAndSave();
  for (const tabName of ["Products", "History", "Settings"]) await app.selectTab(tabName);
  await app.downloadExport();

  expect(requests).toContain(`GET ${baseURL}/`);
  expect(requests.filter((request) => !request.startsWith(`GET ${baseURL}/`))).toEqual([]);
});

test("the production app does not request a position", async ({ app, page }) => {
  await page.addInitScript(() => {
    window.positionRequestCount = 0;
    navigator.geolocation.getCurrentPosition = () => window.positionRequestCount++;
  });
  await app.openPath("/");
  await app.clickButton("Use my location weather");
  await expect(app.getText("Weather unavailable")).toBeVisible();
  expect(await page.evaluate(() => window.positionRequestCount)).toBe(0);
});

test.describe("with a WeatherSource", () => {
  test.use(FAKE_SERVICE_OPTIONS);

  test("storage contains no coordinates", async ({ app }) => {
    await app.openPath("/");
    await app.clickButton("Use my location weather");
    await expect(app.getText(/from weather/)).toBeVisible();
    await app.calculateAndSave();
    expect(await app.readRecords("sessions")).toMatchObject([{ weatherSource: "fetched" }]);

    const storedText = Object.values(await app.readStorage()).join();
    // The seconds of a timestamp can equal a coordinate.
    const textWithoutTimes = storedText.replace(/T[\d:.]+Z/g, "");
    expect(textWithoutTimes).not.toMatch(/45\.92|6\.8[67]/);
  });
});
