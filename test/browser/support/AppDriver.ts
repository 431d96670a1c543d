import { readFile } from "node:fs/promises";
import { storedValues } from "../../fixtures/records";

/** Finds a control in `scope` whose accessible name starts with `namePrefix`. */
function getControl(scope, role, namePrefix) {
  const escapedPrefix = namePrefix.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");
  return scope.getByRole(role, { name: new RegExp(`^${escapedPrefix}`) });
}

/** Page object that operates the app through roles, accessible names and visible text. */
export class AppDriver {
  constructor(page) {
    this.page = page;
    this.main = page.getByRole("main");
    this.title = page.getByRole("heading", { level: 1 });
    this.dialog = page.getByRole("dialog");
    this.alert = page.getByRole("alert");
    this.productRows = this.main.getByRole("button", { name: "mg sodium" });
    this.sessionRows = this.main.getByRole("button", { name: "mg/h" });
  }

  getButton(name) {
    return getControl(this.page, "button", name);
  }

  getField(name) {
    return getControl(this.page, "textbox", name);
  }

  getHeading(name) {
    return getControl(this.page, "heading", name);
  }

  getSwitch(name) {
    return getControl(this.page, "switch", name);
  }

  getTab(name) {
    return getControl(this.page, "tab", name);
  }

  getRadio(groupName, name) {
    return getControl(getControl(this.page, "radiogroup", groupName), "radio", name);
  }

  getDialogButton(name) {
    return this.dialog.getByRole("button", { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  async clickButton(name) {
    await this.getButton(name).click();
  }

  async clickDialogButton(name) {
    await this.getDialogButton(name).click();
  }

  async selectRadio(groupName, name) {
    await this.getRadio(groupName, name).click();
  }

  async selectTab(name) {
    await this.getTab(name).click();
  }

  async fillFields(textByFieldName) {
    for (const [name, text] of Object.entries(textByFieldName)) {
      await this.getField(name).fill(text);
    }
  }

  /** For each element of `steps`, fills its fields and clicks Next. */
  async completeWizardSteps(steps) {
    for (const textByFieldName of steps) {
      await this.fillFields(textByFieldName);
      await this.clickButton("Next");
    }
  }

  async selectProfileMenuItem(name) {
    await this.page.getByRole("button", { name: "switch profile" }).click();
    await getControl(this.dialog, "button", name).click();
  }

  async calculateAndSave() {
    await this.clickButton("Calculate");
    await this.clickButton("Save session");
    await this.getButton("Saved to History").waitFor();
  }

  async deleteAllData() {
    await this.clickButton("Delete all data");
    await this.fillFields({ "Type DELETE": "DELETE" });
    await this.clickDialogButton("Delete all data");
  }

  async selectImportFile(fileText) {
    const fileChooserEvent = this.page.waitForEvent("filechooser");
    await this.clickButton("Import data");
    const fileChooser = await fileChooserEvent;
    await fileChooser.setFiles({
      name: "saltmark.json",
      mimeType: "application/json",
      buffer: Buffer.from(fileText),
    });
  }

  /** Returns the text of the exported file. */
  async downloadExport() {
    const downloadEvent = this.page.waitForEvent("download");
    await this.clickButton("Export all data");
    const download = await downloadEvent;
    return readFile(await download.path(), "utf8");
  }

  /** Writes to localStorage from a same-origin document that does not start the app. */
  async seedStorage(valuesByKey) {
    await this.page.goto("/metadata.json");
    await this.page.evaluate((values) => {
      Object.assign(localStorage, values);
    }, valuesByKey);
  }

  /** Seeds storage with `data` (default: one 70 kg profile), then loads `path`. */
  async openPath(path, data = {}) {
    await this.seedStorage(storedValues(data));
    await this.page.goto(path);
  }

  readStorage() {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  /** Returns the stored records of `collection`, excluding tombstones. */
  async readRecords(collection) {
    const storage = await this.readStorage();
    const json = storage[`saltmark.${collection}`];
    return json ? JSON.parse(json).data.filter((record) => !record.deletedAt) : [];
  }
}
