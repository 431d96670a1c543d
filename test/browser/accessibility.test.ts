import {
  findAxeViolations,
  findClippedWords,
  findUndersizedControls,
  waitForRender,
} from "./support/audits";
import { expect, test } from "./support/fixtures";
import { openScreenState, SCREEN_STATES } from "./support/screenStates";

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const DEVICES = [
  { deviceName: "phone", viewport: { width: 390, height: 844 }, units: "metric" },
  { deviceName: "desktop", viewport: { width: 1280, height: 800 }, units: "imperial" },
];

for (const stateName of Object.keys(SCREEN_STATES)) {
  test.describe(stateName, () => {
    for (const { deviceName, viewport, units } of DEVICES) {
      test(`has no axe violation on a ${deviceName} in either theme`, async ({ app, page }) => {
        await page.setViewportSize(viewport);
        await openScreenState(app, stateName, units);
        for (const colorScheme of ["light", "dark"]) {
          await page.emulateMedia({ colorScheme });
          await waitForRender(page);
          expect(await findAxeViolations(page)).toEqual([]);
        }
      });
    }

    test("has no touch target under 44 px", async ({ app, page }) => {
      await page.setViewportSize(SMALL_PHONE_VIEWPORT);
      await openScreenState(app, stateName, "metric");
      await waitForRender(page);
      expect(await findUndersizedControls(page)).toEqual([]);
    });

    test("clips no text at 200% font size and 320 px width", async ({ app, page, context }) => {
      await page.setViewportSize(SMALL_PHONE_VIEWPORT);
      const cdpSession = await context.newCDPSession(page);
      await cdpSession.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
      await openScreenState(app, stateName, "imperial");
      await waitForRender(page);
      await expect(app.title).toHaveCSS("font-size", "52px");
      expect(await findClippedWords(page)).toEqual([]);
    });
  });
}
