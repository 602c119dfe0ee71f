import { foldReviews, getCatalogueIndex } from "@sumizora/core";

import { downloadReviews, listPathLessons, seedHistory } from "./support/api.ts";
import { expectAccessible, getButton, getHeading, launchApp } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import {
  answerCard,
  answerCards,
  closeSummary,
  finishSession,
  getTile,
  startSession,
} from "./support/study.ts";

const { items, itemsById } = getCatalogueIndex();
const FREE_ITEM_COUNT = items.filter(({ tier }) => tier === "free").length;
const BACKLOG_WORDS = /overdue|\bdue\b|backlog|behind/i;

test("acceptance 1: a new account learns parts before the kanji built from them", async ({
  page,
  account,
}) => {
  // A session across midnight would make a streak of two days.
  await page.clock.install({ time: "2026-03-01T12:00:00Z" });
  await launchApp(page, account);
  await expect(getButton(page, "Strengthen")).toBeHidden();
  await startSession(page);
  const cards = await finishSession(page);

  expect(cards.map(({ kind }) => kind)).toEqual(Array(15).fill("lesson"));
  const lessonIds = cards.map(({ kanjiId }) => kanjiId);
  const partLists = lessonIds.map((id) => itemsById.get(id).componentIds);
  expect(partLists.slice(0, 6).flat()).toEqual([]);
  expect(partLists.flat()).not.toEqual([]);
  for (const [index, partIds] of partLists.entries()) {
    expect(lessonIds.slice(0, index)).toEqual(expect.arrayContaining(partIds));
  }

  await expect(getHeading(page, "15 new stars")).toBeVisible();
  await closeSummary(page);
  await expect(getTile(page, "Streak: 1 day")).toBeVisible();
  await expect(page.getByText("Done for today")).toBeVisible();
  // Each item has a lesson and a recall card in a quick check.
  await expect.poll(() => downloadReviews(account)).toHaveLength(30);
});

test("acceptance 2: a session after a 10-day gap holds dailySize items, with no overdue count", async ({
  page,
  account,
}) => {
  await seedHistory(account, listPathLessons(20, 10));
  await launchApp(page, account);
  await expect(page.getByText("Welcome back")).toBeVisible();
  await expect(page.locator("#root")).not.toContainText(BACKLOG_WORDS);
  await expectAccessible(page);

  await startSession(page);
  const kinds = (await finishSession(page)).map(({ kind }) => kind);
  expect(kinds).toHaveLength(15);
  expect(kinds.filter((kind) => kind === "lesson")).toHaveLength(6);
  expect(kinds.filter((kind) => kind === "writing")).toHaveLength(1);
});

test("acceptance 3: Forgot multiplies stability by 0.4, adds a lapse and earns 1 XP", async ({
  page,
  account,
}) => {
  await seedHistory(account, [
    { kanjiId: "木", kind: "lesson", daysAgo: 9 },
    { kanjiId: "木", kind: "recall", daysAgo: 8 },
    { kanjiId: "木", kind: "recall", daysAgo: 5 },
  ]);
  const loadItemState = async () =>
    foldReviews(await downloadReviews(account)).itemStates.get("木");
  expect(await loadItemState()).toMatchObject({ stability: expect.closeTo(9.68), lapses: 0 });

  await launchApp(page, account);
  await startSession(page, "Meanings");
  await answerCard(page, "fail");
  await finishSession(page);
  await expect(getTile(page, "XP: +1")).toBeVisible();
  await expect(getHeading(page, "Worth another look")).toBeVisible();
  await expectAccessible(page);

  await expect.poll(loadItemState).toMatchObject({ stability: expect.closeTo(3.872), lapses: 1 });
});

test("Strengthen leads when weak items outnumber Start's review slots", async ({
  page,
  account,
}) => {
  await seedHistory(account, [...listPathLessons(9, 5), { kanjiId: "木", kind: "writing" }]);
  await launchApp(page, account);
  await expect(getButton(page, "Start")).toBeVisible();
  await expect(getButton(page, "Strengthen")).toBeHidden();

  await getButton(page, "Fewer items").click();
  await expect(page.getByText("mostly review, with 5 new")).toBeVisible();
  await expect(getButton(page, "Start")).toBeVisible();
  await startSession(page, "Strengthen");
  await expect(page.getByText("1 of 14", { exact: true })).toBeVisible();
});

test("Learn this next teaches a kanji's parts, then the kanji", async ({ page, account }) => {
  await launchApp(page, account, "/kanji/聞");
  await getButton(page, "Learn this next").click();
  await expect(page.getByText("In your next session, after 2 parts.")).toBeVisible();
  await page.goto("/");
  await startSession(page);
  const cards = await answerCards(page, 3);
  expect(cards.map(({ kanjiId }) => kanjiId)).toEqual(["門", "耳", "聞"]);
});

test("Space operates a control that is not a button", async ({ page, account }) => {
  await launchApp(page, account);
  await page.getByRole("tab", { name: "Not yet" }).press("Space");
  await expect(page.getByText("Romaji is on")).toBeVisible();
});

test("a beginner who cannot read kana gets romaji and an explanation of the readings", async ({
  page,
  account,
}) => {
  await launchApp(page, account);
  await page.getByRole("tab", { name: "Not yet" }).click();
  await expectAccessible(page);
  await startSession(page);
  await expect(page.getByText("moku").first()).toBeVisible();
  await expect(page.getByText("Kun is how")).toBeVisible();
});

test("the last free lesson ends with an invitation to upgrade", async ({ page, account }) => {
  await seedHistory(account, listPathLessons(FREE_ITEM_COUNT - 1));
  await launchApp(page, account);
  await startSession(page);
  await finishSession(page);
  await expect(getHeading(page, "You’ve finished the N5 path")).toBeVisible();

  await test.step("Space on the Paywall does not reach the summary below it", async () => {
    await getButton(page, "Upgrade").click();
    await expect(getHeading(page, "Open the whole sky")).toBeVisible();
    await page.keyboard.press("Space");
    await expect(getHeading(page, "Open the whole sky")).toBeVisible();
    await getButton(page, "Close").click();
  });

  await closeSummary(page);
  await getButton(page, "Upgrade").click();
  await expect(page).toHaveURL("/upgrade");
});
