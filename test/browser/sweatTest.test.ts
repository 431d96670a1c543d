import { aProfile, aSweatTest } from "../fixtures/records";
import { expect, test } from "./support/fixtures";

const WEIGH_IN_PATH = "/sweat-tests/new/2";
const ACTIVE_TEST_DATA = {
  profiles: [aProfile({ activeSweatTestId: "test-1" })],
  sweatTests: [aSweatTest()],
};

/** Returns the field values for wizard steps 2 to 6. */
function createSteps({
  before = "70",
  duration = "60",
  fluid = "0.5",
  after = "69",
  lab = "",
} = {}) {
  return [
    { "Weight before": before },
    { Duration: duration },
    { "Fluid drunk": fluid },
    { "Weight after": after },
    { "Lab sodium": lab },
  ];
}

/** Saves the test from the summary step and returns the stored record. */
async function saveSweatTest(app) {
  await app.clickButton("Save test");
  await expect(app.title).toHaveText("Sweat tests");
  const [record] = await app.readRecords("sweatTests");
  return record;
}

test("an imperial test is stored as 0.757 L/h", async ({ app }) => {
  await app.openPath(WEIGH_IN_PATH, { settings: { units: "imperial" } });
  await app.completeWizardSteps(
    createSteps({ before: "165", duration: "90", fluid: "20", after: "163.8" }),
  );
  await expect(app.getText("25.6 fl oz/h")).toBeVisible();
  const record = await saveSweatTest(app);
  expect(record.sweatRateLph).toBeCloseTo(0.757, 3);
});

test.describe("a metric test", () => {
  test.beforeEach(({ app }) => app.openPath(WEIGH_IN_PATH));

  test("accepts decimal commas and a thousands separator", async ({ app }) => {
    await app.completeWizardSteps(
      createSteps({ before: "70,4", fluid: "0,5", after: "69,6", lab: "1,200" }),
    );
    expect(await saveSweatTest(app)).toMatchObject({ sweatRateLph: 1.3, labSodiumMgL: 1200 });
  });

  test("summarizes rate, mass loss, concentration and sodium loss", async ({ app }) => {
    await app.completeWizardSteps(createSteps({ before: "70.4", after: "69.6", lab: "1200" }));
    for (const expectedText of ["1.30 L/h", "1.1%", "1200 mg/L", "1560 mg/h"]) {
      await expect(app.getText(expectedText)).toBeVisible();
    }
  });

  test("rejects a fluid volume of 500 and suggests 0.5 L", async ({ app }) => {
    await app.completeWizardSteps(createSteps({ fluid: "500" }).slice(0, 3));
    await expect(app.alert).toContainText("0.5 L");
  });

  test("rejects an impossible weight and names the field", async ({ app }) => {
    await app.completeWizardSteps(createSteps({ after: "96" }).slice(0, 4));
    await expect(app.alert).toContainText("Check Weight after (96 kg)");
  });

  test("rejects a lab value of 53 mg/L and suggests mmol/L", async ({ app }) => {
    await app.completeWizardSteps(createSteps({ lab: "53" }));
    await expect(app.alert).toContainText("choose mmol/L");
  });

  test("converts a lab value of 53 mmol/L to 1218 mg/L", async ({ app }) => {
    await app.completeWizardSteps(createSteps().slice(0, 4));
    await app.selectRadio("Unit on the report", "mmol/L");
    await app.completeWizardSteps([{ "Lab sodium": "53" }]);
    await expect(app.getText("1218 mg/L")).toBeVisible();
  });

  test("deletes its draft on save", async ({ app }) => {
    await app.completeWizardSteps(createSteps());
    await saveSweatTest(app);
    expect(await app.readRecords("drafts")).toEqual([]);
  });
});

test.describe("a draft at step 4", () => {
  test.beforeEach(async ({ app }) => {
    await app.openPath("/", { profiles: [aProfile(), aProfile({ id: "bo", label: "Bo" })] });
    await app.clickButton("Calculate");
    await app.clickButton("New sweat test");
    await app.completeWizardSteps([{}, { "Weight before": "71.3" }, {}]);
    await expect.poll(() => app.readRecords("drafts")).toMatchObject([{ step: 4 }]);
  });

  test("returns to step 3 on browser Back", async ({ app, page }) => {
    await page.goBack();
    await expect(app.main).toContainText("Step 3 of 7");
  });

  test("resumes with its values after a restart", async ({ app, page }) => {
    await page.goto("/");
    await app.clickButton("Resume");
    await expect(app.main).toContainText("Step 4 of 7");
    await app.clickButton("Back");
    await app.clickButton("Back");
    await expect(app.getField("Weight before")).toHaveValue("71.3");
  });

  test("is not offered to another profile", async ({ app, page }) => {
    await page.goto("/");
    await expect(app.getButton("Resume")).toBeVisible();
    await app.selectProfileMenuItem("Bo");
    await expect(app.getButton("Resume")).toBeHidden();
  });
});

const LOCAL_TIME_BY_ZONE = {
  "America/Los_Angeles": "2027-03-09T22:30:00-08:00",
  "Pacific/Auckland": "2027-03-09T06:30:00+13:00",
};

for (const [timezoneId, localTime] of Object.entries(LOCAL_TIME_BY_ZONE)) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test("a test saved on 9 March keeps its date after two edits", async ({ app, page }) => {
      await page.clock.setFixedTime(localTime);
      await app.openPath(WEIGH_IN_PATH);
      await app.completeWizardSteps(createSteps());
      await saveSweatTest(app);
      await app.clickButton("9 Mar 2027");
      for (const fluid of ["0.6", "0.7"]) {
        await app.clickButton("Edit test");
        await app.fillFields({ "Fluid drunk": fluid });
        await app.clickButton("Save test");
      }
      await expect(app.getText("Alex · 9 Mar 2027")).toBeVisible();
      expect(await app.readRecords("sweatTests")).toMatchObject([
        { date: "2027-03-09", sweatRateLph: 1.7 },
      ]);
    });
  });
}

test("a test's date can be edited", async ({ app }) => {
  await app.openPath("/sweat-tests/test-1", ACTIVE_TEST_DATA);
  await app.clickButton("Edit test");
  await app.clickButton("A day earlier");
  await app.clickButton("Save test");
  await expect(app.getText("Alex · 8 Mar 2026")).toBeVisible();
});

test("the Planner names a test once it is activated", async ({ app }) => {
  await app.openPath("/sweat-tests/test-1", { sweatTests: [aSweatTest()] });
  await app.getSwitch("Use for calculations").click();
  await app.selectTab("Planner");
  await expect(app.getText("Using the sweat test of 9 Mar 2026.")).toBeVisible();
});

test("deleting the active test clears activeSweatTestId", async ({ app }) => {
  await app.openPath("/sweat-tests/test-1", ACTIVE_TEST_DATA);
  await app.clickButton("Delete test");
  await app.clickDialogButton("Delete");
  await expect(app.getHeading("No sweat tests yet")).toBeVisible();
  expect(await app.readRecords("profiles")).toMatchObject([{ activeSweatTestId: null }]);
});

test("deactivating the active test discards the current result", async ({ app }) => {
  await app.openPath("/", ACTIVE_TEST_DATA);
  await app.clickButton("Calculate");
  await app.clickButton("Adjust");
  await app.clickButton("Sweat tests");
  await app.clickButton("9 Mar 2026");
  await app.getSwitch("Use for calculations").click();
  await app.selectTab("Products");
  await expect(app.main).toContainText("Sorted by name");
});
