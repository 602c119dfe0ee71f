import { test as base, expect } from "@playwright/test";

import { createAccount, type TestAccount } from "./api.ts";
import { IS_DEV_TARGET } from "./environment.ts";

export { expect };

/** Logged by the tools: Chromium reports each refused request, also one that the app handles. */
const TOOL_MESSAGE_PATTERN =
  /^(Failed to load resource|Service Worker registration blocked by Playwright)/;

export const test = base.extend<{ account: TestAccount; consoleProblems: string[] }>({
  /** A new, confirmed account. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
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
        if (isProblem && !TOOL_MESSAGE_PATTERN.test(message.text())) {
          problems.push(message.text());
        }
      });
      await provide(problems);
      expect(problems, "console errors and warnings").toEqual([]);
    },
    { auto: true },
  ],
});
