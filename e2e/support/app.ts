import { expect, type Page } from "@playwright/test";
import { DOUBLE_TAP_WINDOW_MS } from "@sumizora/core";
import type Axe from "axe-core";
import { readFileSync } from "node:fs";

import type { TestAccount } from "./api.ts";

declare const axe: typeof Axe;

const AXE_SCRIPT = readFileSync(new URL(import.meta.resolve("axe-core/axe.min.js")), "utf8");
const CREDENTIALS_KEY = "sumizora.secure\\credentials.v1";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole("heading", { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tablist", { name: "Sections" }).getByRole("tab", { name }).click();
}

/** Needed between two clicks on the same spot, which the app would take for a double tap. */
export function waitForDoubleTapWindow(page: Page) {
  return page.waitForTimeout(DOUBLE_TAP_WINDOW_MS);
}

export async function submitSignIn(page: Page, account: Pick<TestAccount, "email" | "password">) {
  await page.getByRole("tab", { name: "Sign in" }).click();
  await page.getByLabel("Email", { exact: true }).fill(account.email);
  await page.getByLabel("Password", { exact: true }).fill(account.password);
  await getButton(page, "Sign in").click();
}

/** Signs in through the Welcome screen, and waits for Study and the download of the reviews. */
export async function signIn(page: Page, account: Pick<TestAccount, "email" | "password">) {
  if (!page.url().endsWith("/welcome")) await page.goto("/");
  const download = page.waitForResponse((response) => response.url().includes("/reviews?"));
  await submitSignIn(page, account);
  await (await download).finished();
  await getHeading(page, "Study").waitFor();
}

/** Opens `url` on a device that is already signed in, and waits until the account is synced. */
export async function launchApp(page: Page, account: TestAccount, url = "/") {
  const credentials = JSON.stringify({ token: account.token, user: account });
  const script = await page.addInitScript(([key, value]) => localStorage.setItem(key, value), [
    CREDENTIALS_KEY,
    credentials,
  ] as const);
  await page.goto(url);
  await script.dispose();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()), { intervals: [100] })
    .toContain("last-synced-at");
}

/** Fails on any serious or critical axe violation, in light or in dark. */
export async function expectAccessible(page: Page) {
  await page.evaluate(AXE_SCRIPT);
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    // Only the colours differ between the two schemes.
    const rules = colorScheme === "dark" && { runOnly: ["color-contrast", "link-in-text-block"] };
    const violations = await page.evaluate(
      async (options) => (await axe.run({ ...options, resultTypes: ["violations"] })).violations,
      rules,
    );
    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => ({
        id,
        nodes: nodes.map((node) => node.html + node.failureSummary),
      }));
    expect(seriousViolations, `axe violations in ${colorScheme}`).toEqual([]);
  }
}
