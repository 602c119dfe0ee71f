import { defineConfig } from "@playwright/test";

import { APP_URL, getLaunchOptions, IS_DEV_TARGET } from "./e2e/support/environment.ts";

export default defineConfig({
  testDir: "e2e",
  testIgnore: "release/**",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000, toPass: { timeout: 15_000 } },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    // Precaching the whole app is slow, so only the tests of offline reloads allow it.
    serviceWorkers: "block",
    launchOptions: getLaunchOptions(),
  },
  globalSetup: IS_DEV_TARGET ? undefined : "./e2e/support/global-setup.ts",
});
