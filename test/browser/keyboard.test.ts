import { aSession } from "../fixtures/records";
import { expect, test } from "./support/fixtures";

const MAX_TAB_PRESSES = 20;

async function focusWithTabKey(control) {
  for (let pressCount = 0; pressCount < MAX_TAB_PRESSES; pressCount++) {
    await control.page().keyboard.press("Tab");
    if (await control.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(control).toBeFocused();
}

async function activateWithKey(control, key) {
  await focusWithTabKey(control);
  await control.page().keyboard.press(key);
}

async function typeIntoField(field, text) {
  await focusWithTabKey(field);
  await field.page().keyboard.type(text);
}

test("the main flow works with only a keyboard", async ({ app, page }) => {
  await page.goto("/");
  await activateWithKey(app.getButton("I understand"), "Enter");
  await typeIntoField(app.getField("Name"), "Alex");
  await typeIntoField(app.getField("Body mass"), "70");
  await activateWithKey(app.getRadio("Biological sex", "Female"), "Space");
  await page.keyboard.press("ArrowRight");
  await activateWithKey(app.getButton("Save profile"), "Enter");
  await activateWithKey(app.getButton("Calculate"), "Enter");
  await activateWithKey(app.getButton("Save session"), "Space");
  await activateWithKey(app.getTab("History"), "Enter");
  await activateWithKey(app.sessionRows, "Enter");
  await expect(app.title).toHaveText("Saved session");
  await expect(app.getText("500 mg/h")).toBeVisible();
});

test("a failed validation focuses the first invalid field", async ({ app }) => {
  await app.openPath("/profile");
  await app.fillFields({ Name: "Bo" });
  await app.clickButton("Save profile");
  await expect(app.getField("Body mass")).toBeFocused();
  await expect(app.getField("Body mass")).toHaveAccessibleDescription(/30–200 kg/);
});

test("Escape closes a dialog and restores focus to its trigger", async ({ app, page }) => {
  await app.openPath("/history/session-1", { sessions: [aSession()] });
  await activateWithKey(app.getButton("Delete session"), "Enter");
  await expect(app.dialog).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(app.getButton("Delete session")).toBeFocused();
});
