import { test as base, expect } from "@playwright/test";

import { createAccount, type TestAccount } from "./api.ts";
import { IS_DEV_TARGET } from "./environment.ts";

export { expect };

/** Chromium logs every refused or offline request itself, also when the app handles it. */
const NETWORK_LOG_PREFIX = "Failed to load resource";

export const test = base.extend<{ account: TestAccount; consoleProblems: string[] }>({
  /** A new, confirmed account. */
  account: async ({}, provide) => provide(await createAccount()),

  /** Fails every test whose pages log an error or a warning. */
  consoleProblems: [
    async ({ context }, provide) => {
      // Saving a file must not hot-reload a page under test.
      if (IS_DEV_TARGET) await context.routeWebSocket(/./, () => {});

      const problems: string[] = [];
      context.on("weberror", (webError) => problems.push(String(webError.error().stack)));
      context.on("console", (message) => {
        const isProblem = ["error", "warning"].includes(message.type());
        if (isProblem && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
          problems.push(message.text());
        }
      });
      await provide(problems);
      expect(problems, "console errors and warnings").toEqual([]);
    },
    { auto: true },
  ],
});
