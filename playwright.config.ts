import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test",
  outputDir: "build/playwright",
  fullyParallel: true,
  forbidOnly: true,
  workers: "100%",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
