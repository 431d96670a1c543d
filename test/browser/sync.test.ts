import { aProfile, aSession } from "../fixtures/records";
import { expect, FAKE_SERVICE_OPTIONS, test } from "./support/fixtures";

test.use(FAKE_SERVICE_OPTIONS);

test.beforeEach(({ app }) => app.openPath("/settings"));

async function enableSync(app) {
  await app.getSwitch("Cloud sync").click();
  await expect(app.getText(/^Synced at/)).toBeVisible();
}

test("enabling sync pushes local records", async ({ app, page }) => {
  await enableSync(app);
  const { records } = await page.evaluate(() => window.fakes.syncStore.pull(null));
  expect(records).toEqual([{ collection: "profiles", version: 1, record: aProfile() }]);
});

test("enabling sync pulls remote records", async ({ app, page }) => {
  const remoteRecords = [{ collection: "sessions", version: 1, record: aSession() }];
  await page.evaluate((records) => window.fakes.syncStore.push(records), remoteRecords);
  await enableSync(app);
  expect(await app.readRecords("sessions")).toEqual([aSession()]);
});

test("a failed sync is reported and leaves storage unchanged", async ({ app, page }) => {
  await enableSync(app);
  const initialStorage = await app.readStorage();
  await page.evaluate(() => {
    window.fakes.syncStore.failing = true;
    document.dispatchEvent(new Event("visibilitychange"));
  });
  await expect(app.getText(/sync failed/)).toBeVisible();
  expect(await app.readStorage()).toEqual(initialStorage);
});
