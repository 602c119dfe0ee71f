import { grantSubscription, listPathLessons, seedHistory } from "./support/api.ts";
import { expectAccessible, getButton, launchApp, openTab } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { answerCard, closeSummary, endSession, getTile, startSession } from "./support/study.ts";

/** A Sunday, so that today is the heatmap's bottom-right cell. */
const NOW = Date.parse("2026-03-01T12:00:00Z");

/** Opens Stats at NOW, with one lesson on each of the given days. */
async function openStats(page, account, daysAgoList) {
  const lessons = listPathLessons(daysAgoList.length);
  await seedHistory(
    account,
    lessons.map((lesson, index) => ({ ...lesson, daysAgo: daysAgoList[index] })),
    NOW,
  );
  await page.clock.install({ time: NOW });
  await launchApp(page, account);
  await openTab(page, "Stats");
}

test("acceptance 8: after a missed day the streak restarts at 1 and the longest stays", async ({
  page,
  account,
}) => {
  await openStats(page, account, [6, 5, 4, 3, 2]);
  await expect(getTile(page, "Streak: 0 days")).toBeVisible();

  await openTab(page, "Study");
  await startSession(page);
  // A skipped writing card records no review.
  while ((await answerCard(page)).kind === "writing");
  await endSession(page);
  await closeSummary(page);

  await openTab(page, "Stats");
  await expect(getTile(page, "Streak: 1 day")).toBeVisible();
  await expect(getTile(page, "Longest: 5 days")).toBeVisible();
});

test("yesterday's streak lasts until midnight passes with the app open", async ({
  page,
  account,
}) => {
  await openStats(page, account, [2, 1]);
  await page.clock.fastForward("11:50:00");
  await expect(getTile(page, "Streak: 2 days")).toBeVisible();
  await page.clock.fastForward("00:11:00");
  await expect(getTile(page, "Streak: 0 days")).toBeVisible();
});

test("touching a day of the heatmap shows its figures", async ({ page, account }) => {
  await openStats(page, account, [7, 7]);
  const grid = page.getByRole("img", { name: /Reviews by day/ }).last();
  const { width, height } = await grid.boundingBox();
  const pitch = width / 26;
  await grid.click({ position: { x: width - 1.5 * pitch, y: height - pitch / 2 } });

  await expect(page.getByText("Sunday 22 Feb 2026")).toBeVisible();
  await expect(page.getByText("2 reviews · 20 XP · 18 s")).toBeVisible();
  await expectAccessible(page);
});

test("a subscriber reads a chart's values by touch and by button", async ({ page, account }) => {
  await grantSubscription(account);
  await openStats(page, account, [3, 2]);
  await page
    .getByRole("img", { name: "Chart: Kanji learned" })
    .click({ position: { x: 45, y: 60 } });
  await expect(page.getByText("1 kanji in all")).toBeVisible();
  await getButton(page, "Kanji learned: later").click();
  await expect(page.getByText("2 kanji in all")).toBeVisible();
  await expectAccessible(page);
});
