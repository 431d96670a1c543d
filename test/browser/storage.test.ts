import { aSession, storedValues } from "../fixtures/records";
import { expect, test } from "./support/fixtures";

test("the app requests persistent storage", async ({ app, page }) => {
  await page.addInitScript(() => {
    window.persistRequestCount = 0;
    navigator.storage.persist = async () => window.persistRequestCount++;
  });
  await app.openPath("/");
  await expect.poll(() => page.evaluate(() => window.persistRequestCount)).toBe(1);
});

test.describe("with one corrupt session out of three", () => {
  const corruptSession = aSession({ id: "session-2", result: null });

  test.beforeEach(({ app }) =>
    app.openPath("/", { sessions: [aSession(), corruptSession, aSession({ id: "session-3" })] }),
  );

  test("the corrupt record is reported", async ({ app }) => {
    await expect(app.getText("1 stored record couldn’t be read")).toBeVisible();
  });

  test("the two valid sessions load", async ({ app }) => {
    await app.selectTab("History");
    await expect(app.sessionRows).toHaveCount(2);
  });

  test("a later write preserves the corrupt record", async ({ app }) => {
    await app.calculateAndSave();
    expect(await app.readRecords("sessions")).toContainEqual(corruptSession);
  });
});

test.describe("with a stored value that is not valid JSON", () => {
  const truncatedJson = '{"version":1,"data":[{';

  test.beforeEach(async ({ app, page }) => {
    await app.seedStorage({ ...storedValues(), "saltmark.sessions": truncatedJson });
    await page.goto("/");
  });

  test("an export contains the valid records and the raw value", async ({ app }) => {
    expect(JSON.parse(await app.downloadExport())).toMatchObject({
      profiles: [{ label: "Alex" }],
      unreadable: [truncatedJson],
    });
  });

  test("Retry opens the app once storage is readable", async ({ app, page }) => {
    await expect(app.title).toHaveText("Your data couldn’t be read");
    await page.evaluate(() => localStorage.removeItem("saltmark.sessions"));
    await app.clickButton("Retry");
    await expect(app.title).toHaveText("Planner");
  });
});

test.describe("with the localStorage quota exhausted", () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openPath("/profile/alex", { sessions: [aSession()] });
    await page.evaluate(() => {
      for (let chunkLength = 2 ** 23; chunkLength >= 1; chunkLength /= 2) {
        try {
          localStorage.padding = (localStorage.padding ?? "") + "x".repeat(chunkLength);
        } catch {
          // QuotaExceededError: the next iteration tries half the length.
        }
      }
    });
  });

  test("a failed save shows an error and preserves the form", async ({ app }) => {
    await app.fillFields({ Name: "Alexandra" });
    await app.clickButton("Save profile");
    await expect(app.alert).toContainText("Couldn’t save");
    await expect(app.getField("Name")).toHaveValue("Alexandra");
  });

  test("a profile can still be deleted", async ({ app }) => {
    await app.clickButton("Delete profile");
    await app.clickDialogButton("Delete");
    await expect(app.title).toHaveText("Create your profile");
  });
});
