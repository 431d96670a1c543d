import { aHistory } from "../fixtures/arbitraries";
import { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const CLICK_DELAY_MS = 300;

async function openSecondTab(context, path) {
  const app = new AppDriver(await context.newPage());
  await app.page.goto(path);
  return app;
}

async function saveSessionAt(app, epochMs) {
  await app.getButton("Save session").evaluate((button, clickTime) => {
    setTimeout(() => button.click(), clickTime - Date.now());
  }, epochMs);
  await expect(app.getButton("Saved to History")).toBeVisible();
  await app.clickButton("Adjust");
}

test("a session saved in one tab appears in another", async ({ app, context }) => {
  await app.openPath("/");
  const secondApp = await openSecondTab(context, "/history");
  await expect(secondApp.getText("No saved sessions yet")).toBeVisible();
  await app.calculateAndSave();
  await expect(secondApp.sessionRows).toHaveCount(1);
});

test("simultaneous saves in two tabs are all stored", async ({ app, context }) => {
  // A large value takes longer to reach the other tab, which widens the race window.
  const initialSessionCount = 1000;
  const savesPerTab = 12;
  await app.openPath("/", aHistory(initialSessionCount));
  const tabs = [app, await openSecondTab(context, "/")];

  for (let iteration = 0; iteration < savesPerTab; iteration++) {
    await Promise.all(tabs.map((tab) => tab.clickButton("Calculate")));
    const epochMs = Date.now() + CLICK_DELAY_MS;
    await Promise.all(tabs.map((tab) => saveSessionAt(tab, epochMs)));
  }

  const expectedCount = initialSessionCount + tabs.length * savesPerTab;
  for (const tab of tabs) {
    await tab.selectTab("History");
    await expect(tab.main).toContainText(`${expectedCount} saved sessions`);
  }
});

test("deleting all data in one tab resets another", async ({ app, context }) => {
  await app.openPath("/settings");
  const secondApp = await openSecondTab(context, "/");
  await expect(secondApp.title).toHaveText("Planner");
  await app.deleteAllData();
  await expect(secondApp.getButton("I understand")).toBeVisible();
});
