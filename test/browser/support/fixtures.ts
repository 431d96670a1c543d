import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";
import { startStaticServer } from "./staticServer";

export { expect };

export const test = baseTest.extend({
  buildDirectory: ["dist", { option: true }],

  async baseURL({ buildDirectory }, runTest) {
    const server = await startStaticServer(buildDirectory);
    await runTest(server.url);
    server.close();
  },

  /** Also fails the test if the page throws an uncaught error. */
  async app({ page }, runTest) {
    const uncaughtErrors = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error.message));
    await runTest(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Options for `test.use` that select the entry point with injected fakes. */
export const FAKE_SERVICE_OPTIONS = {
  buildDirectory: "build/test-app",
  permissions: ["geolocation"],
  geolocation: { latitude: 45.923697, longitude: 6.869433 },
};
