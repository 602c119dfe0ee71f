import { expect, type Page } from "@playwright/test";

import { downloadReviews, type TestAccount } from "./api.ts";

export async function expectFeedback(page: Page, text: string) {
  await expect(page.getByRole("status").filter({ hasText: text })).toBeVisible();
}

export async function expectWritingReviews(account: TestAccount, expected: object[]) {
  const downloadWritingReviews = async () =>
    (await downloadReviews(account)).filter(({ kind }) => kind === "writing");
  await expect.poll(downloadWritingReviews, { timeout: 15_000 }).toMatchObject(expected);
}
