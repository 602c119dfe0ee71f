import { test as base, expect } from "@playwright/test";

import { createAccount, type TestAccount } from "./api.ts";
import { IS_DEV_TARGET } from "./environment.ts";

export { expect };

/** Logged by the tools: Chromium reports each refused request, also one that the app handles. */
const TOOL_MESSAGE_PATTERN =
  /^(Failed to load resource|Service Worker registration blocked by Playwright)/;

interface Fixtures {
  account: TestAccount;
  expectConsoleError: (text: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  /** A new, confirmed account. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  account: async ({}, provide) => provide(await createAccount()),

  /** Waits for an error that contains `text`. Any other error or warning fails the test. */
  expectConsoleError: [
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

      const expectedTexts: string[] = [];
      await provide(async (text) => {
        expectedTexts.push(text);
        await expect.poll(() => problems).toContainEqual(expect.stringContaining(text));
      });

      const isUnexpected = (problem) => !expectedTexts.some((text) => problem.includes(text));
      expect(problems.filter(isUnexpected), "console errors and warnings").toEqual([]);
    },
    { auto: true },
  ],
});
