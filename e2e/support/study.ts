import { expect, type Page } from "@playwright/test";
import type { ReviewResult, SessionCard } from "@sumizora/core";

import { getButton, getHeading, waitForDoubleTapWindow } from "./app.ts";

const CARD_TEST_ID = /^card:/;

export function getCard(page: Page, { kind, kanjiId }: SessionCard) {
  return page.getByTestId(`card:${kind}:${kanjiId}`);
}

/** Locates a tile of Study home or the summary by its label and value, as in "XP: +10". */
export function getTile(page: Page, name: string | RegExp) {
  return page.getByRole("group", { name, exact: true });
}

export async function getCurrentCard(page: Page): Promise<SessionCard> {
  const testId = await page.getByTestId(CARD_TEST_ID).getAttribute("data-testid");
  const [, kind, kanjiId] = String(testId).split(":");
  return { kind, kanjiId } as SessionCard;
}

export async function startSession(page: Page, buttonName = "Start") {
  await getButton(page, buttonName).click();
  await expect(page.getByTestId(CARD_TEST_ID)).toBeVisible();
}

/** Completes a lesson, grades a card that asks for a grade with `result`, or moves on. */
export async function answerCard(page: Page, result: ReviewResult = "pass") {
  const card = await getCurrentCard(page);
  const element = await getCard(page, card).elementHandle();
  const recallNames = ["Show answer", result === "pass" ? /^(Knew it|Continue)$/ : "Forgot"];
  const buttonNames = {
    lesson: ["Got it"],
    recall: recallNames,
    writing: ["Skip"],
    comparison: ["Continue"],
    "word-lesson": ["Got it"],
    "word-recall": recallNames,
  }[card.kind];
  // A dispatched click has no position, so quick answers are not taken for a double tap.
  for (const name of buttonNames) await getButton(page, name).dispatchEvent("click");
  await element.waitForElementState("hidden");
  return card;
}

export async function answerCards(page: Page, count: number) {
  const cards: SessionCard[] = [];
  while (cards.length < count) cards.push(await answerCard(page));
  return cards;
}

/** Answers every remaining card, and returns those that are not part of a quick check. */
export async function finishSession(page: Page) {
  const cards: SessionCard[] = [];
  while (await getButton(page, "End session").isVisible()) {
    const isQuickCheck = await page.getByText("Quick check", { exact: true }).isVisible();
    const card = await answerCard(page);
    if (!isQuickCheck) cards.push(card);
  }
  await expect(getButton(page, "Done")).toBeVisible();
  return cards;
}

export async function endSession(page: Page) {
  await getButton(page, "End session").click();
  await expect(getButton(page, "Done")).toBeVisible();
}

export async function closeSummary(page: Page) {
  await getButton(page, "Done").click();
  // The tab bar takes this button's place.
  await waitForDoubleTapWindow(page);
  await expect(getHeading(page, "Study")).toBeVisible();
}
