import { expect, test } from "./support/fixtures";

test("−8 °C can be entered without a minus key", async ({ app }) => {
  await app.openPath("/");
  await app.fillFields({ Temperature: "8" });
  await app.clickButton("Plus or minus");
  await app.clickButton("Calculate");
  await expect(app.main).toContainText("−8 °C");
  await expect(app.getText("Freezing cold.")).toBeVisible();
});

test("a duration of 3:45 is echoed as 3 h 45 min", async ({ app }) => {
  await app.openPath("/");
  await app.fillFields({ Duration: "3:45" });
  await expect(app.getText("3 h 45 min")).toBeVisible();
});

test("89,6 °F triggers the extreme heat warning", async ({ app }) => {
  await app.openPath("/", { settings: { units: "imperial" } });
  await app.fillFields({ Temperature: "89,6" });
  await app.clickButton("Calculate");
  await expect(app.getText("Extreme heat.")).toBeVisible();
});

test("Adjust preserves the field values", async ({ app }) => {
  await app.openPath("/");
  await app.fillFields({ Temperature: "8", Duration: "3:45" });
  await app.clickButton("Calculate");
  await app.clickButton("Adjust");
  await expect(app.getField("Temperature")).toHaveValue("8");
  await expect(app.getField("Duration")).toHaveValue("3:45");
});
