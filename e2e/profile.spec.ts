import { readFile } from "node:fs/promises";

import { callApi, listPathLessons, seedHistory } from "./support/api.ts";
import { expectAccessible, getButton, getHeading, launchApp, openTab } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { answerCards, closeSummary, endSession, startSession } from "./support/study.ts";

async function openProfile(page, account) {
  await launchApp(page, account);
  await openTab(page, "Profile");
}

test("settings that were changed offline reach the account", async ({ page, context, account }) => {
  await openProfile(page, account);
  await expectAccessible(page);
  await context.setOffline(true);
  await getButton(page, "More items").click();
  await page.getByRole("switch", { name: "Writing in sessions" }).click();
  await page.getByRole("switch", { name: "Always show the guide" }).click();
  await page.getByText("Romaji beside readings").click();
  await getButton(page, /^Time zone/).click();
  await page.getByLabel("City or country").fill("kyoto");
  await expectAccessible(page);
  await getButton(page, /^Tokyo/).click();
  await expect(getButton(page, "Time zone Tokyo")).toBeVisible();

  await context.setOffline(false);
  await expect
    .poll(() => callApi("/settings", account.token))
    .toMatchObject({
      dailySize: { value: 16 },
      writingEnabled: { value: false },
      guideAlwaysShown: { value: true },
      romajiEnabled: { value: true },
      timeZone: { value: "Asia/Tokyo" },
    });
});

test("the export is one JSON file with the account and its reviews", async ({ page, account }) => {
  await seedHistory(account, listPathLessons(12));
  await openProfile(page, account);
  const download = page.waitForEvent("download");
  await getButton(page, "Export my data").click();

  const exported = JSON.parse(await readFile(await (await download).path(), "utf8"));
  expect(exported.account.email).toBe(account.email);
  expect(exported.reviews).toHaveLength(12);
});

test("signing out warns of unsent reviews", async ({ page, context, account }) => {
  await launchApp(page, account);
  await startSession(page);
  await context.setOffline(true);
  await answerCards(page, 2);
  await endSession(page);
  await closeSummary(page);
  await openTab(page, "Profile");
  await getButton(page, "Sign out").click();

  await expect(page.getByRole("dialog")).toContainText("2 unsent reviews");
  await getButton(page, "Sign out anyway").click();
  await expect(getHeading(page, "Sumizora")).toBeVisible();
});

test("About credits the data and opens the server's privacy page", async ({
  page,
  context,
  account,
}) => {
  await openProfile(page, account);
  await getButton(page, /^About and credits/).click();
  await expect(page.getByText("Ulrich Apel")).toBeVisible();
  await expectAccessible(page);

  const popup = context.waitForEvent("page");
  await getButton(page, "Privacy").click();
  await expect((await popup).getByRole("heading", { level: 1 })).toContainText("Privacy");
});
