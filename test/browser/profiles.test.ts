import { aProfile, aSession, daysAgo } from "../fixtures/records";
import { expect, test } from "./support/fixtures";

const TWO_PROFILES = [aProfile({ massKg: 100 }), aProfile({ id: "bo", label: "Bo", massKg: 50 })];

async function saveUnitsAndReopen(app, units) {
  await app.selectRadio("Units", units);
  await app.clickButton("Save profile");
  await app.clickButton("Edit profile");
}

test("163 lb is unchanged after ten unit switches", async ({ app }) => {
  await app.openPath("/profile/alex", { settings: { units: "imperial" } });
  await app.fillFields({ "Body mass": "163" });
  await saveUnitsAndReopen(app, "Imperial");
  for (let iteration = 0; iteration < 5; iteration++) {
    await saveUnitsAndReopen(app, "Metric");
    await saveUnitsAndReopen(app, "Imperial");
  }
  await expect(app.getField("Body mass")).toHaveValue("163");
});

test("editing only the name in imperial units leaves massKg at exactly 70", async ({ app }) => {
  await app.openPath("/profile/alex", { settings: { units: "imperial" } });
  await app.fillFields({ Name: "Zoë" });
  await app.clickButton("Save profile");
  await expect
    .poll(() => app.readRecords("profiles"))
    .toMatchObject([{ label: "Zoë", massKg: 70 }]);
});

test("markup in a name is rendered as text", async ({ app }) => {
  await app.openPath("/profile/alex");
  await app.fillFields({ Name: "<b>Zoë</b>" });
  await app.clickButton("Save profile");
  await expect(app.getText("<b>Zoë</b>")).toBeVisible();
});

test("cancelling the delete dialog leaves storage unchanged", async ({ app }) => {
  await app.openPath("/profile/alex", { sessions: [aSession()] });
  const initialStorage = await app.readStorage();
  await app.clickButton("Delete profile");
  await app.clickDialogButton("Cancel");
  expect(await app.readStorage()).toEqual(initialStorage);
});

test("deleting a profile also deletes its sessions", async ({ app }) => {
  await app.openPath("/profile/alex", { sessions: [aSession()] });
  await app.clickButton("Delete profile");
  await app.clickDialogButton("Delete");
  await expect(app.title).toHaveText("Create your profile");
  expect(await app.readRecords("sessions")).toEqual([]);
});

test("switching profiles clears the product order and doses", async ({ app }) => {
  await app.openPath("/", { profiles: TWO_PROFILES });
  await app.clickButton("Calculate");
  await app.clickButton("See matching products");
  await expect(app.main).toContainText("per hour");
  await app.selectProfileMenuItem("Bo");
  await expect(app.main).toContainText("Sorted by name");
  await expect(app.main).not.toContainText("per hour");
});

test("switching profiles clears the history and its chart", async ({ app, page }) => {
  await app.openPath("/history", {
    profiles: TWO_PROFILES,
    sessions: [aSession({ createdAt: daysAgo(1) })],
  });
  await expect(page.getByRole("img", { name: "Trend chart" })).toBeVisible();
  await app.selectProfileMenuItem("Bo");
  await expect(app.getText("No saved sessions yet")).toBeVisible();
  await expect(page.getByRole("img", { name: "Trend chart" })).toBeHidden();
});

test("switching profiles on Results returns to the Planner for the new profile", async ({
  app,
}) => {
  await app.openPath("/", { profiles: TWO_PROFILES });
  await app.clickButton("Calculate");
  await app.selectProfileMenuItem("Bo");
  await app.clickButton("Calculate");
  await expect(app.getText("360 mg/h")).toBeVisible();
});

test("each profile added from another tab becomes the active profile", async ({ app }) => {
  await app.openPath("/history");
  for (const profileName of ["Bo", "Cy"]) {
    await app.selectProfileMenuItem("Add profile");
    await app.fillFields({ Name: profileName, "Body mass": "50" });
    await app.selectRadio("Biological sex", "Female");
    await app.clickButton("Save profile");
    await expect(app.title).toHaveText("Planner");
    await expect(app.getButton(`${profileName}, switch profile`)).toBeVisible();
    await app.selectTab("Products");
  }
});

test("a missing radio selection is scrolled into view on a small phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openPath("/", { profiles: [] });
  await app.fillFields({ Name: "Alex", "Body mass": "70" });
  await app.clickButton("Save profile");
  await expect(app.alert).toBeInViewport({ ratio: 1 });
});
