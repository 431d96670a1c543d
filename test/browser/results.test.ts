import { expect, test } from "./support/fixtures";
import { openScreenState } from "./support/screenStates";

function getGaugeFillRatio(page) {
  return page
    .locator("path[stroke-dashoffset]")
    .evaluate(
      (arc) => 1 - parseFloat(getComputedStyle(arc).strokeDashoffset) / arc.getTotalLength(),
    );
}

test("the result is announced through a live region", async ({ app, page }) => {
  await app.openPath("/");
  await app.clickButton("Calculate");
  await expect(page.getByRole("status")).toHaveText("Take 500 milligrams of sodium an hour");
});

test("three warnings and the medical prompt fit a 320 × 568 viewport", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openScreenState(app, "results with warnings", "metric");
  await expect(app.getText(/Seek medical advice/)).toBeInViewport({ ratio: 1 });
});

test("an imperial result contains no metric unit", async ({ app }) => {
  await openScreenState(app, "results with warnings", "imperial");
  await expect(app.getText("9 °F hotter")).toBeVisible();
  expect(await app.main.innerText()).not.toMatch(/\d (kg|mL|L|°C)/);
});

test("a double click on Save stores one session", async ({ app }) => {
  await app.openPath("/");
  await app.clickButton("Calculate");
  await app.getButton("Save session").dblclick();
  await expect(app.getButton("Saved to History")).toBeVisible();
  expect(await app.readRecords("sessions")).toHaveLength(1);
});

for (const reducedMotion of ["no-preference", "reduce"]) {
  test(`the gauge fills to the target with reducedMotion=${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.openPath("/");
    await app.clickButton("Calculate");
    await expect.poll(() => getGaugeFillRatio(page)).toBeCloseTo(500 / 1200);
  });
}
