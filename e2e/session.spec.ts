import type { Locator, Page } from "@playwright/test";
import { getCatalogueIndex, getPartName } from "@sumizora/core";

import { downloadReviews, listPathLessons, seedHistory } from "./support/api.ts";
import { expectAccessible, getButton, getHeading, launchApp } from "./support/app.ts";
import { expect, test } from "./support/fixtures.ts";
import { writeKanji } from "./support/strokes.ts";
import {
  answerCard,
  answerCards,
  endSession,
  finishSession,
  getCard,
  getCurrentCard,
  getTile,
  startSession,
} from "./support/study.ts";

const { items, itemsById } = getCatalogueIndex();

async function expectPosition(page: Page, position: string) {
  await expect(page.getByText(position, { exact: true })).toBeVisible();
}

async function setPageVisibility(page: Page, visibilityState: DocumentVisibilityState) {
  await page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { value, configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

/** Keeps an undo window open on a slow machine. Online, the jump would time an upload out. */
async function pauseClock(page: Page) {
  await page.context().setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await page.clock.pauseAt(Date.now() + 60_000);
}

/** Delivers both clicks at once, as after a busy main thread, with timestamps `intervalMs` apart. */
async function clickTwice(page: Page, target: Locator, intervalMs: number) {
  const { x, y } = await target.boundingBox();
  const click = { x: x + 20, y: y + 20, button: "left", clickCount: 1 };
  const client = await page.context().newCDPSession(page);
  for (const time of [Date.now() - intervalMs, Date.now()]) {
    for (const type of ["mousePressed", "mouseReleased"]) {
      await client.send("Input.dispatchMouseEvent", { ...click, type, timestamp: time / 1000 });
    }
  }
}

test("a tapped part opens in a sheet over the lesson", async ({ page, account }) => {
  const compound = items.find(({ componentIds }) => componentIds.length > 0);
  const part = itemsById.get(compound.componentIds[0]);
  await seedHistory(account, listPathLessons(compound.pathOrder - 1));
  await launchApp(page, account);
  await startSession(page);
  await expectAccessible(page);

  await getButton(page, `Part: ${getPartName(part)}`).click();
  await expect(page.getByRole("dialog").getByRole("img", { name: part.id })).toBeVisible();
  await getButton(page, "Close").click();
  await expect(getHeading(page, compound.keyword)).toBeVisible();
});

test("Tab and screen readers skip the covered screen", async ({ page, context, account }) => {
  await launchApp(page, account);
  const client = await context.newCDPSession(page);
  await client.send("Accessibility.enable");
  await startSession(page);

  const { nodes } = await client.send("Accessibility.getFullAXTree");
  const headings = nodes.filter(({ role }) => role?.value === "heading");
  expect(headings.map(({ name }) => name.value).sort()).toEqual(["New kanji", "tree"]);

  const hiddenFocus = page.locator("[aria-hidden=true] :focus");
  await getButton(page, "End session").press("Shift+Tab");
  await expect(hiddenFocus).toHaveCount(0);
  await getButton(page, "Got it").press("Tab");
  await expect(hiddenFocus).toHaveCount(0);
});

test("a relaunched app returns to the same card", async ({ page, account }) => {
  await launchApp(page, account);
  await startSession(page);
  await answerCards(page, 2);
  const card = await getCurrentCard(page);

  await page.goto("/");
  await expect(getCard(page, card)).toBeVisible();
  await expectPosition(page, "3 of 15");
  await endSession(page);
  await expect(getTile(page, "XP: +20")).toBeVisible();
});

test("ending a session before any answer returns to Study", async ({ page, account }) => {
  await launchApp(page, account);
  await startSession(page);
  await getButton(page, "End session").click();
  await expect(getHeading(page, "Study")).toBeVisible();
});

test("Undo takes a grade back, even from the summary", async ({ page, account }) => {
  await seedHistory(account, listPathLessons(1, 1));
  await page.clock.install();
  await launchApp(page, account);
  await startSession(page, "Meanings");
  await pauseClock(page);
  await answerCard(page);

  await getButton(page, "Undo").click();
  await page.clock.resume();
  await page.context().setOffline(false);
  await expectAccessible(page);
  await getButton(page, "Forgot").click();
  await endSession(page);
  await expect(getTile(page, "XP: +1")).toBeVisible();
});

test("a quick check survives a relaunch, and one tap skips it", async ({ page, account }) => {
  await launchApp(page, account);
  await startSession(page);
  await answerCards(page, 6);

  await page.goto("/");
  await expect(page.getByText("Quick check", { exact: true })).toBeVisible();
  await expectPosition(page, "2 of 6");
  await expectAccessible(page);
  await getButton(page, "Skip quick check").click();
  await expectPosition(page, "6 of 15");
});

test("a repeated miss shows the kanji beside its learned look-alike", async ({ page, account }) => {
  await seedHistory(account, [
    { kanjiId: "人", kind: "lesson", daysAgo: 3 },
    { kanjiId: "入", kind: "lesson", daysAgo: 3 },
    { kanjiId: "人", kind: "recall", result: "fail", daysAgo: 2 },
    { kanjiId: "入", kind: "recall", result: "fail", daysAgo: 2 },
  ]);
  await launchApp(page, account);
  await startSession(page, "Meanings");
  await answerCard(page, "fail");

  await expect(getHeading(page, "Easy to mix up")).toBeVisible();
  await expect(page.getByRole("img", { name: /^[人入]$/ })).toHaveCount(2);
  await expectAccessible(page);
});

test("a kanji that was traced yesterday is written from memory", async ({ page, account }) => {
  await seedHistory(account, [
    ...listPathLessons(1, 1),
    { kanjiId: "木", kind: "writing", daysAgo: 1 },
  ]);
  await launchApp(page, account);
  await startSession(page, "Writing");
  await writeKanji(page, "木");
  await expect
    .poll(() => downloadReviews(account))
    .toContainEqual(expect.objectContaining({ kind: "writing", remembered: true, xp: 8 }));
});

for (const { intervalMs, answerCount } of [
  { intervalMs: 150, answerCount: 1 },
  { intervalMs: 350, answerCount: 2 },
]) {
  test(`two taps ${intervalMs} ms apart count as ${answerCount}`, async ({ page, account }) => {
    await launchApp(page, account);
    await startSession(page);
    await clickTwice(page, getButton(page, "Got it"), intervalMs);
    await endSession(page);
    await expect(getTile(page, `Items: ${answerCount}`)).toBeVisible();
  });
}

test("a double tap on a stepper counts twice", async ({ page, account }) => {
  await launchApp(page, account);
  await clickTwice(page, getButton(page, "More items"), 150);
  await expect(page.getByText("17 items").filter({ visible: true })).toBeVisible();
});

test("Space reveals a card, and 1 and 2 grade it", async ({ page, account }) => {
  await seedHistory(account, listPathLessons(3, 1));
  await launchApp(page, account);
  await startSession(page, "Meanings");
  for (const gradeKey of ["1", "2", "2"]) {
    await expect(getButton(page, "Show answer")).toBeVisible();
    await page.keyboard.press("Space");
    await expect(getButton(page, "Knew it")).toBeVisible();
    await page.keyboard.press(gradeKey);
  }
  await endSession(page);
  await expect(getTile(page, "XP: +11")).toBeVisible();
});

test("the summary names the new words and leads to a round of them", async ({ page, account }) => {
  await launchApp(page, account);
  await startSession(page);
  await answerCard(page);
  await endSession(page);
  await expect(getHeading(page, "You can now read")).toBeVisible();

  await startSession(page, "Read words");
  await expect(page.getByRole("img", { name: "木, き" })).toBeVisible();
  await expectAccessible(page);
  await finishSession(page);
  await expect
    .poll(() => downloadReviews(account))
    .toContainEqual(expect.objectContaining({ kind: "word-recall", wordId: "木:き", xp: 5 }));
});

test("a session of marks alone claims no day of the streak", async ({ page, account }) => {
  await seedHistory(account, [{ kanjiId: "山", kind: "writing", daysAgo: 1 }]);
  await launchApp(page, account);
  await startSession(page);
  await getButton(page, "I already know this").click();
  await endSession(page);
  await expect(page.getByText("of your streak")).toBeHidden();
  await expect(getTile(page, /^Time: (?!0:00)/)).toBeVisible();
});

test("I already know this skips a lesson without XP", async ({ page, account }) => {
  await launchApp(page, account);
  await startSession(page);
  await getButton(page, "I already know this").click();
  await expectPosition(page, "2 of 15");
  await expect.poll(() => downloadReviews(account)).toMatchObject([{ kind: "known", xp: 0 }]);
});

test("time in the background is not counted", async ({ page, account }) => {
  await page.clock.install();
  await launchApp(page, account);
  await startSession(page);
  await getButton(page, "Got it").hover();

  await page.clock.fastForward("01:00");
  await setPageVisibility(page, "hidden");
  await page.clock.fastForward("01:00");
  await setPageVisibility(page, "visible");
  await answerCard(page);
  await endSession(page);
  await expect(getTile(page, /^Time: 1:\d\d$/)).toBeVisible();
});
