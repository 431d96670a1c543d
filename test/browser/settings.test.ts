import { expect, test } from "./support/fixtures";

test.beforeEach(({ app }) => app.openPath("/settings"));

test("the Light theme overrides a dark system color scheme", async ({ app, page }) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await app.selectRadio("Theme", "Light");
  await expect(app.getRadio("Theme", "Light")).toBeChecked();
  await expect(app.main).toHaveCSS("background-color", "rgb(248, 250, 252)");
});

test("Delete all data is disabled until DELETE is typed", async ({ app }) => {
  await app.clickButton("Delete all data");
  await app.fillFields({ "Type DELETE": "DELET" });
  await expect(app.getDialogButton("Delete all data")).toBeDisabled();
});

test("the sync switch is disabled when no SyncStore is injected", async ({ app }) => {
  await expect(app.getSwitch("Cloud sync")).toBeDisabled();
  await expect(app.getText(/^No cloud account/)).toBeVisible();
});
