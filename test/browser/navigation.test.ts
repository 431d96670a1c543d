import { aSession, aSweatTest } from "../fixtures/records";
import { expect, test } from "./support/fixtures";

const TITLE_BY_PATH = {
  "/": "Planner",
  "/profile": "New profile",
  "/profile/alex": "Edit profile",
  "/sweat-tests": "Sweat tests",
  "/sweat-tests/new/1": "How it works",
  "/sweat-tests/test-1": "Sweat test",
  "/sweat-tests/test-1/edit": "Edit sweat test",
  "/products": "Products",
  "/products/gatorade-g2": "Gatorade G2",
  "/products/gatorade-g2,nuun-sport": "Compare",
  "/history": "History",
  "/history/session-1": "Saved session",
  "/settings": "Settings",
  "/sources": "Sources",
  // Paths without a matching record or result redirect.
  "/results": "Planner",
  "/unknown": "Planner",
  "/profile/unknown": "Planner",
  "/sweat-tests/new/99": "Before the run",
  "/sweat-tests/unknown": "Sweat tests",
  "/products/unknown": "Products",
  "/history/unknown": "History",
};

for (const [path, expectedTitle] of Object.entries(TITLE_BY_PATH)) {
  test(`${path} shows "${expectedTitle}" on load and on reload`, async ({ app, page }) => {
    await app.openPath(path, { sessions: [aSession()], sweatTests: [aSweatTest()] });
    await expect(app.title).toHaveText(expectedTitle);
    await page.reload();
    await expect(app.title).toHaveText(expectedTitle);
  });
}

test("a deep link does not bypass the disclaimer", async ({ app, page }) => {
  await page.goto("/products");
  await expect(app.getButton("I understand")).toBeVisible();
});

test("Back from a reloaded Sources screen returns to the disclaimer", async ({ app, page }) => {
  await page.goto("/");
  await app.clickButton("Sources");
  await expect(page).toHaveURL("/sources");
  await page.reload();
  await app.clickButton("Back");
  await expect(app.getButton("I understand")).toBeVisible();
});

test("a source links to its DOI", async ({ app, page }) => {
  await app.openPath("/sources");
  await expect(page.getByRole("link").first()).toHaveAttribute(
    "href",
    "https://doi.org/10.1249/mss.0b013e31802ca597",
  );
});

test("browser Back revisits each screen in reverse order", async ({ app, page }) => {
  await app.openPath("/");
  await app.clickButton("Calculate");
  await app.clickButton("See matching products");
  await app.productRows.first().click();
  await app.selectTab("History");
  await app.selectTab("Settings");
  await app.clickButton("Sources");
  for (const expectedTitle of [
    "Settings",
    "History",
    "Product",
    "Products",
    "Results",
    "Planner",
  ]) {
    await page.goBack();
    await expect(page).toHaveTitle(`${expectedTitle} · Saltmark`);
  }
});

test.describe("leaving a form with unsaved changes", () => {
  test.beforeEach(async ({ app }) => {
    await app.openPath("/");
    await app.clickButton("Edit profile");
    await app.fillFields({ Name: "Alexandra" });
  });

  test("Keep editing cancels browser Back", async ({ app, page }) => {
    await page.evaluate(() => history.back());
    await app.clickDialogButton("Keep editing");
    await expect(app.getField("Name")).toHaveValue("Alexandra");
  });

  test("Discard completes the navigation", async ({ app }) => {
    await app.clickButton("Back");
    await app.clickDialogButton("Discard");
    await expect(app.title).toHaveText("Planner");
  });
});

test("a render error shows a recovery screen that restarts the app", async ({ app, page }) => {
  await app.openPath("/products");
  await expect(app.title).toHaveText("Products");
  // Product search calls String.prototype.normalize during render.
  await page.evaluate(() => delete String.prototype.normalize);
  await app.fillFields({ Search: "gel" });
  await expect(app.title).toHaveText("Something went wrong");
  await app.clickButton("Restart Saltmark");
  await expect(app.title).toHaveText("Planner");
});
