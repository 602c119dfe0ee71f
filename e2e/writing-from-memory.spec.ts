import type { Page } from "@playwright/test";

import { grantSubscription, seedHistory, type TestAccount } from "./support/api.ts";
import {
  expectAccessible,
  getButton,
  getHeading,
  launchApp,
  waitForDoubleTapWindow,
} from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { getCanvas, writeKanji } from "./support/strokes.ts";
import { startSession } from "./support/study.ts";
import { expectFeedback, expectWritingReviews } from "./support/writing.ts";

const TRACING = { kind: "writing", result: "pass" } as const;

async function openMemoryCard(page: Page, account: TestAccount, kanjiId: string) {
  await seedHistory(account, [
    { kanjiId, kind: "lesson", daysAgo: 3 },
    { kanjiId, ...TRACING, daysAgo: 2 },
  ]);
  await launchApp(page, account);
  await startSession(page, "Writing");
  await expectFeedback(page, "Write it from memory");
}

async function showGuide(page: Page) {
  await getButton(page, "Hint").click();
  await waitForDoubleTapWindow(page);
  await getButton(page, "Show guide").click();
  await expect(page.getByTestId("guide")).toBeVisible();
}

test("the prompt blanks the kanji, also for a screen reader", async ({ page, account }) => {
  await openMemoryCard(page, account, "休");
  await expect(page.getByRole("img", { name: "Blank" })).toBeVisible();
  await expect(page.getByTestId("guide")).toHaveCount(0);
  expect(await page.getByTestId(/^card:/).ariaSnapshot()).not.toContain("休");
  await expectAccessible(page);
});

test("the first hint names the parts, and the kanji is still remembered", async ({
  page,
  account,
}) => {
  await openMemoryCard(page, account, "休");
  await getButton(page, "Hint").click();
  await expectFeedback(page, "tree");
  await expectAccessible(page);
  await writeKanji(page, "休");
  await expectWritingReviews(account, [TRACING, { result: "pass", remembered: true }]);
});

test("the second hint shows the guide, and a relaunch does not undo that", async ({
  page,
  account,
}) => {
  await openMemoryCard(page, account, "休");
  await showGuide(page);
  await page.reload();
  await writeKanji(page, "休");
  await expectWritingReviews(account, [TRACING, { result: "pass", remembered: false, xp: 8 }]);
});

test("a look-alike is shown beside the kanji, and kept with the review", async ({
  page,
  account,
}) => {
  await openMemoryCard(page, account, "土");
  await writeKanji(page, "士");
  await expectFeedback(page, "That is 士, samurai");
  await expect(page.getByRole("img", { name: "You wrote samurai" })).toBeVisible();
  await expectAccessible(page);

  await getButton(page, "Try again").click();
  await writeKanji(page, "土");
  await expectFeedback(page, "Well written");
  await expectWritingReviews(account, [
    TRACING,
    { result: "pass", remembered: false, mistakenForId: "士" },
  ]);
});

test("Practise writing records a look-alike that follows its pass", async ({ page, account }) => {
  await launchApp(page, account, "/write/土");
  await page.getByRole("tab", { name: "Trace" }).click();
  await writeKanji(page, "土");
  await getButton(page, "Next").click();
  await expectFeedback(page, "Write it from memory");
  await writeKanji(page, "士");
  await expectWritingReviews(account, [TRACING, { result: "fail", mistakenForId: "士", xp: 0 }]);
});

test("a long keyword leaves a small phone 240 points of canvas", async ({ page, account }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await grantSubscription(account);
  await openMemoryCard(page, account, "賀");
  await showGuide(page);

  const keyword = getHeading(page, "congratulations");
  expect(await keyword.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
  await getCanvas(page).hover({ trial: true });
  expect((await getCanvas(page).boundingBox()).width).toBeGreaterThanOrEqual(240);
});
