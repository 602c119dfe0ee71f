import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config.mts";

/** Tests what ships: the output of `npm run build`, and the phone bundles. */
export default defineConfig({
  use: baseConfig.use,
  expect: baseConfig.expect,
  outputDir: "../../test-results",
  reporter: "list",
  workers: 1,
  timeout: 30 * 60_000,
});
