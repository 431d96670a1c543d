import { aHistory } from "../fixtures/arbitraries";
import { anExport, aSession, aSweatTest, storedValues } from "../fixtures/records";
import { expect, test } from "./support/fixtures";

async function importFile(app, fileText) {
  await app.selectImportFile(fileText);
  await app.clickDialogButton("Import");
  await expect(app.getText("Data imported")).toBeVisible();
}

test("export, delete all and import restores every record", async ({ app }) => {
  const { profiles, sessions } = aHistory(2000);
  const sweatTests = [aSweatTest({ profileId: profiles[0].id })];
  await app.openPath("/settings", { profiles, sessions, sweatTests });
  const fileText = await app.downloadExport();
  await app.deleteAllData();
  await app.clickButton("I understand");
  await app.clickButton("Moving from another device?");
  await importFile(app, fileText);

  expect(await app.readRecords("profiles")).toEqual(profiles);
  expect(await app.readRecords("sweatTests")).toEqual(sweatTests);
  expect(await app.readRecords("sessions")).toEqual(sessions);
});

test("the import preview lists the changes without applying them", async ({ app }) => {
  await app.openPath("/settings");
  await app.selectImportFile(JSON.stringify(anExport()));
  await expect(app.dialog).toContainText("Adds 1 session");
  expect(await app.readStorage()).toEqual(storedValues());
});

test("importing the same file twice creates no duplicates", async ({ app }) => {
  await app.openPath("/settings");
  await importFile(app, JSON.stringify(anExport()));
  await importFile(app, JSON.stringify(anExport()));
  expect(await app.readRecords("sessions")).toEqual([aSession()]);
});

test("a byte-order mark, indentation and CRLF do not affect an import", async ({ app }) => {
  await app.openPath("/settings");
  await importFile(app, `\uFEFF${JSON.stringify(anExport(), null, 2).replaceAll("\n", "\r\n")}`);
  expect(await app.readRecords("sessions")).toEqual([aSession()]);
});

test("a truncated file is rejected with its cause", async ({ app }) => {
  await app.openPath("/settings");
  await app.selectImportFile(JSON.stringify(anExport()).slice(0, 500));
  await expect(app.alert).toContainText("cut short");
  expect(await app.readStorage()).toEqual(storedValues());
});
