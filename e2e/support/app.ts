import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

import type { TestAccount } from "./api.ts";

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole("heading", { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole("tablist", { name: "Sections" }).getByRole("tab", { name }).click();
}

/** Signs in through the Welcome screen, and waits for Study and the download of the reviews. */
export async function signIn(page: Page, account: Pick<TestAccount, "email" | "password">) {
  if (!page.url().endsWith("/welcome")) await page.goto("/");
  await page.getByRole("tab", { name: "Sign in" }).click();
  await page.getByLabel("Email", { exact: true }).fill(account.email);
  await page.getByLabel("Password", { exact: true }).fill(account.password);
  const download = page.waitForResponse((response) => response.url().includes("/reviews?"));
  await getButton(page, "Sign in").click();
  await (await download).finished();
  await getHeading(page, "Study").waitFor();
}

/** Fails on any serious or critical axe violation, in light or in dark. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ["dark", "light"] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const seriousViolations = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .map(({ id, nodes }) => ({
        id,
        nodes: nodes.map((node) => node.html + node.failureSummary),
      }));
    expect(seriousViolations, `axe violations in ${colorScheme}`).toEqual([]);
  }
}
