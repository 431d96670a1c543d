import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { getLaunchOptions } from "./test/browser/support/chromium";

const MAX_WORKER_COUNT = 4;

export default defineConfig({
  testDir: "test",
  outputDir: "build/playwright",
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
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
