import { aSession, daysAgo } from "../fixtures/records";
import { expect, test } from "./support/fixtures";

test("the empty state links to the Planner", async ({ app }) => {
  await app.openPath("/history");
  await app.clickButton("Go to the Planner");
  await expect(app.title).toHaveText("Planner");
});

test("a period without sessions shows a message instead of the chart", async ({ app }) => {
  await app.openPath("/history", { sessions: [aSession({ createdAt: daysAgo(60) })] });
  await expect(app.getText(/No sessions in this period/)).toBeVisible();
});

for (const period of ["90 days", "All time"]) {
  test(`two points with equal time and value render without NaN over ${period}`, async ({
    app,
    page,
  }) => {
    const createdAt = daysAgo(60);
    const sessions = [aSession({ createdAt }), aSession({ id: "session-2", createdAt })];
    await app.openPath("/history", { sessions });
    await app.selectRadio("Period", period);
    const chart = page.getByRole("img", {
      name: "2 sessions. Sodium target 500 mg/h. Sweat rate 0.80 L/h",
    });
    await expect(chart.locator("circle").first()).toBeVisible();
    expect(await chart.innerHTML()).not.toContain("NaN");
  });
}

test("a saved note appears in the session's row", async ({ app }) => {
  await app.openPath("/history/session-1", { sessions: [aSession()] });
  await app.fillFields({ Note: "Windy on the ridge" });
  await app.clickButton("Save note");
  await expect(app.getText("Note saved")).toBeVisible();
  await app.clickButton("Back");
  await expect(app.sessionRows).toHaveText([/Windy on the ridge/]);
});
