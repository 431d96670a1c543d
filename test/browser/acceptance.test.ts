import { aProfile, aSession, aSweatTest, daysAgo } from "../fixtures/records";
import { findAxeViolations } from "./support/audits";
import { expect, FAKE_SERVICE_OPTIONS, test } from "./support/fixtures";

const PRODUCT_COUNT = 148;

/** Scrolls through the virtualized list and returns the text of every row, in order. */
async function readAllProductRows(app) {
  const rowTexts = new Set();
  await expect(async () => {
    // Unlike innerText, textContent does not change if the list unmounts the row during the read.
    for (const rowText of await app.productRows.allTextContents()) rowTexts.add(rowText);
    await app.productRows.last().scrollIntoViewIfNeeded();
    expect(rowTexts.size).toBe(PRODUCT_COUNT);
  }).toPass({ intervals: [50] });
  return [...rowTexts];
}

async function expectSingleHistoryPoint(app) {
  const sodiumChart = app.page.getByRole("img", { name: "of 1 session" }).locator("svg").first();
  await expect(app.sessionRows).toHaveText([/500 mg\/h/]);
  await expect(sodiumChart.locator("circle")).toHaveCount(1);
}

test("1. Empty first run", async ({ app, page }) => {
  await page.goto("/");
  await expect(app.getHeading("Disclaimer")).toBeVisible();
  await app.clickButton("I understand");
  await expect(app.getField("Name")).toHaveValue("");
  await expect(app.getButton("Save profile")).toBeVisible();
  await app.selectTab("History");
  await expect(app.getText("No saved sessions yet")).toBeVisible();
});

test("2. Basic calculation, in six interactions from first launch", async ({ app, page }) => {
  await page.goto("/");
  await app.clickButton("I understand");
  await app.fillFields({ Name: "Alex", "Body mass": "70" });
  await app.selectRadio("Biological sex", "Male");
  await app.clickButton("Save profile");
  await app.clickButton("Calculate");
  for (const expectedText of ["0.80 L/h", "500 mg/h", "720 mg", "480–640 mL/h", "Low confidence"]) {
    await expect(app.getText(expectedText)).toBeVisible();
  }
});

test("3. Upper cap", async ({ app }) => {
  await app.openPath("/", { profiles: [aProfile({ massKg: 100, fitness: "elite" })] });
  await app.selectRadio("Intensity", "Race");
  await app.fillFields({ Temperature: "35", Humidity: "80" });
  await app.selectRadio("Sun exposure", "Full");
  await app.clickButton("Calculate");
  const expectedTexts = [
    "1200+ mg/h",
    "The formula gives 1890 mg/h",
    "Take 1200 mg/h",
    "Extreme heat.",
    /Seek medical advice/,
  ];
  for (const expectedText of expectedTexts) {
    await expect(app.getText(expectedText)).toBeInViewport({ ratio: 1 });
  }
});

test("4. Mass validation", async ({ app }) => {
  await app.openPath("/", { profiles: [] });
  const initialStorage = await app.readStorage();
  await app.fillFields({ Name: "Alex", "Body mass": "25" });
  await app.selectRadio("Biological sex", "Male");
  await app.clickButton("Save profile");
  await expect(app.alert).toHaveText("Enter 30–200 kg.");
  expect(await app.readStorage()).toEqual(initialStorage);
});

test.describe(() => {
  test.use({ ...FAKE_SERVICE_OPTIONS, timezoneId: "Europe/Paris" });

  test("5. Weather fill", async ({ app, page }) => {
    await page.clock.setFixedTime("2027-06-01T04:05:00Z");
    await app.openPath("/");
    await app.clickButton("Use my location weather");
    await expect(app.getText("from weather, fetched 06:05")).toBeVisible();
    await expect(app.getField("Temperature")).toHaveValue("27.5");
    await expect(app.getField("Humidity")).toHaveValue("64");
    await expect(app.getRadio("Sun exposure", "Full")).toBeChecked();
    await expect(app.getField("Temperature")).toBeEditable();
    await expect(app.getField("Humidity")).toBeEditable();
  });

  test("6. Weather offline", async ({ app, context }) => {
    await app.openPath("/");
    await context.setOffline(true);
    await app.clickButton("Use my location weather");
    await expect(app.getText("Weather unavailable")).toBeVisible();
    await app.clickButton("Calculate");
    await expect(app.getText("500 mg/h")).toBeVisible();
  });
});

test("7. Sweat test", async ({ app }) => {
  await app.openPath("/");
  await app.clickButton("Sweat tests");
  await app.clickButton("New sweat test");
  await app.completeWizardSteps([
    {},
    { "Weight before": "70.0" },
    { Duration: "60" },
    { "Fluid drunk": "0.5", "Urine passed": "0" },
    { "Weight after": "69.0" },
    {},
  ]);
  await expect(app.getSwitch("Use for calculations")).toBeChecked();
  await app.clickButton("Save test");
  await expect(app.getText("Used for calculations")).toBeVisible();
  expect(await app.readRecords("sweatTests")).toMatchObject([{ sweatRateLph: 1.5 }]);

  await app.clickButton("Back");
  await app.clickButton("Calculate");
  await expect(app.getText("950 mg/h")).toBeVisible();
  await expect(app.getHeading("Medium confidence")).toBeVisible();
});

// No catalogue gel has 300 mg of sodium, so the Jest product tests cover that case with a fixture.
test("8. Product sorting", async ({ app }) => {
  await app.openPath("/", { profiles: [aProfile({ massKg: 83 })] });
  await app.clickButton("Calculate");
  await app.clickButton("See matching products");
  await expect(app.getText(/Sorted by match for 600 mg\/h/)).toBeVisible();

  const rowTexts = await readAllProductRows(app);
  // A product without a plan has no score and must sort after a score of 0.
  const scores = rowTexts.map((rowText) => Number(/Match (\d+)/.exec(rowText)?.[1] ?? -1));
  expect(scores[0]).toBe(100);
  expect(scores).toEqual(scores.toSorted((a, b) => b - a));
  expect(rowTexts.find((rowText) => rowText.includes("300 mg sodium"))).toContain("2 per hour");
});

test("9. Compare", async ({ app, page }) => {
  await app.openPath("/products");
  for (const name of ["Gatorade G2", "SaltStick FastChews", "Maurten Gel 160"]) {
    await app.fillFields({ Search: name });
    await page.getByRole("checkbox", { name }).click();
  }
  await app.clickButton("Compare");
  const getCells = (rowName) => page.getByRole("row", { name: rowName }).getByRole("cell");
  await expect(getCells("Sodium")).toHaveText(["160 mg", "100 mg", "30 mg"]);
  await expect(getCells("Potassium")).toHaveText(["45 mg", "30 mg", "—"]);
  await expect(getCells("Carbohydrate")).toHaveText(["8 g", "2 g", "40 g"]);
  await expect(getCells("Fluid")).toHaveText(["355 mL", "—", "—"]);
});

test("10. History and trend", async ({ app, page }) => {
  const sessions = [
    aSession({ createdAt: daysAgo(3) }),
    aSession({ id: "hard", createdAt: daysAgo(1), workout: { intensity: "hard" } }),
  ];
  await app.openPath("/history", { sessions });
  await expect(app.sessionRows).toHaveText([/690 mg\/h/, /500 mg\/h/]);
  await app.sessionRows.first().click();
  await app.clickButton("Delete session");
  await app.clickDialogButton("Delete");
  await expectSingleHistoryPoint(app);
  await page.reload();
  await expectSingleHistoryPoint(app);
});

test("11. Theme", async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await app.openPath("/");
  await expect(app.main).toHaveCSS("background-color", "rgb(17, 24, 39)");
  expect(await findAxeViolations(page)).toEqual([]);
});

test("12. Delete all", async ({ app }) => {
  await app.openPath("/settings", { sessions: [aSession()], sweatTests: [aSweatTest()] });
  await app.deleteAllData();
  await expect(app.getButton("I understand")).toBeVisible();
  expect(await app.readStorage()).toEqual({});
  await app.clickButton("I understand");
  await expect(app.title).toHaveText("Create your profile");
});
