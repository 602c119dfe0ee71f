import type { Page } from "@playwright/test";

import { callApi, downloadReviews, listPathLessons, seedHistory } from "./support/api.ts";
import {
  expectAccessible,
  getButton,
  getHeading,
  launchApp,
  openTab,
  signIn,
} from "./support/app.ts";
import { IS_DEV_TARGET } from "./support/environment.ts";
import { expect, test } from "./support/fixtures.ts";
import {
  answerCard,
  answerCards,
  closeSummary,
  endSession,
  getCard,
  getCurrentCard,
  getTile,
  startSession,
} from "./support/study.ts";

const REQUEST_TIMEOUT_MS = 20_000;

function setFault(account, fault: string | null) {
  return callApi("/dev/faults", account.token, { fault });
}

async function expectServerReviewCount(account, expectedCount: number) {
  await expect.poll(() => downloadReviews(account)).toHaveLength(expectedCount);
}

function fillLocalStorage(page: Page) {
  return page.evaluate(() => {
    for (let length = 2 ** 23; length >= 1; length /= 2) {
      try {
        localStorage.filler = (localStorage.filler ?? "") + "x".repeat(length);
      } catch {
        // Over the quota: the next iteration appends half as much.
      }
    }
  });
}

test("acceptance 9: ten offline reviews reach the server exactly once", async ({
  page,
  context,
  account,
}) => {
  await launchApp(page, account);
  await startSession(page);
  await context.setOffline(true);
  const cards = await answerCards(page, 10);
  await endSession(page);
  await closeSummary(page);
  await openTab(page, "Profile");
  await expect(page.getByText("Offline · 10 reviews to send")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);
  expect(await downloadReviews(account)).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText("Everything is synced")).toBeVisible();
  const listKanjiIds = (rows) => rows.map(({ kanjiId }) => kanjiId).sort();
  expect(listKanjiIds(await downloadReviews(account))).toEqual(listKanjiIds(cards));
});

test("a second browser shows identical progress", async ({ page, browser, account }) => {
  await launchApp(page, account);
  await startSession(page);
  await answerCards(page, 3);
  await endSession(page);
  await closeSummary(page);
  await expectServerReviewCount(account, 3);

  const secondPage = await browser.newPage();
  await signIn(secondPage, account);
  for (const eachPage of [page, secondPage]) {
    await openTab(eachPage, "Stats");
    await expect(getTile(eachPage, "Reviews: 3")).toBeVisible();
  }
  await expect(async () => {
    expect(await secondPage.innerText("body")).toBe(await page.innerText("body"));
  }).toPass();
  await secondPage.close();
});

test("a failed first sync shows no beginner's screen", async ({ page, account }) => {
  await seedHistory(account, listPathLessons(20));
  await setFault(account, "500");
  await signIn(page, account);
  await openTab(page, "Stats");
  await expect(getHeading(page, "Your progress isn’t here yet")).toBeVisible();
  await expect(getTile(page, "Reviews: 0")).toBeHidden();
  await expectAccessible(page);

  await setFault(account, null);
  await page.reload();
  await expect(getTile(page, "Reviews: 20")).toBeVisible();
});

test("a 500 shows a toast, and the upload is retried", async ({ page, account }) => {
  await launchApp(page, account);
  await startSession(page);
  await setFault(account, "500");
  await answerCard(page);
  await expect(page.getByRole("alert")).toContainText("Couldn’t sync");

  await setFault(account, null);
  await expectServerReviewCount(account, 1);
});

test("a toast in a session covers neither the kanji nor the buttons", async ({ page, account }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await launchApp(page, account);
  await startSession(page);
  await setFault(account, "500");
  await answerCard(page);
  const toast = await page.getByRole("alert").boundingBox();
  const figure = await page
    .getByTestId(/^card:/)
    .getByRole("img")
    .first()
    .boundingBox();
  const button = await getButton(page, "Got it").boundingBox();
  expect(toast.y).toBeGreaterThan(figure.y + figure.height);
  expect(toast.y + toast.height).toBeLessThan(button.y);
});

test("a timeout shows a toast, and the upload is retried", async ({ page, account }) => {
  await page.clock.install();
  await launchApp(page, account);
  await startSession(page);
  await setFault(account, "timeout");
  await Promise.all([page.waitForRequest("**/reviews/batch"), answerCard(page)]);
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expect(page.getByRole("alert")).toContainText("Couldn’t sync");

  await setFault(account, null);
  // A retry may already be waiting on the fault.
  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await expectServerReviewCount(account, 1);
});

test("a 401 signs out, and the next sign-in uploads the unsent review", async ({
  page,
  context,
  account,
}) => {
  await launchApp(page, account);
  await startSession(page);
  await context.setOffline(true);
  await answerCard(page);
  await endSession(page);
  await closeSummary(page);
  await setFault(account, "401");
  await context.setOffline(false);
  await expect(page.getByRole("alert")).toContainText("Please sign in again");
  await page.waitForURL("/welcome");

  await setFault(account, null);
  expect(await downloadReviews(account)).toEqual([]);
  await signIn(page, account);
  await expectServerReviewCount(account, 1);
});

test.describe("a newer tab", () => {
  async function openNewerTab(context, path = "/stats") {
    const tab = await context.newPage();
    await tab.goto(path);
    return tab;
  }

  async function answerWithoutUploading(page: Page, account) {
    await launchApp(page, account);
    await page.route("**/reviews/batch", () => {});
    await startSession(page);
    await answerCards(page, 2);
  }

  test("takes over the unsent answers of a frozen one", async ({ page, context, account }) => {
    await answerWithoutUploading(page, account);
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send("Page.setWebLifecycleState", { state: "frozen" });
    await expect(getTile(await openNewerTab(context), "Reviews: 2")).toBeVisible();
    await expectServerReviewCount(account, 2);

    await cdpSession.send("Page.setWebLifecycleState", { state: "active" });
    await expect(getButton(page, "Use here")).toBeVisible();
  });

  test("gives the session back to a tab that asks for it", async ({ page, context, account }) => {
    await answerWithoutUploading(page, account);
    const card = await getCurrentCard(page);
    const newerTab = await openNewerTab(context);
    await getButton(page, "Use here").click();
    await expect(getCard(page, card)).toBeVisible();
    await expect(getButton(newerTab, "Use here")).toBeVisible();
  });

  test("restores the typed text of an unsaved list", async ({ page, context, account }) => {
    await launchApp(page, account, "/edit-list");
    await page.getByLabel("List name").fill("Chapter 7");
    await page.getByLabel("Kanji to add").fill("山川");
    const newerTab = await openNewerTab(context, "/edit-list");
    await expect(newerTab.getByLabel("List name")).toHaveValue("Chapter 7");
    await expect(newerTab.getByLabel("Kanji to add")).toHaveValue("山川");
  });

  test("restores typed text, labelled as a draft", async ({ page, context, account }) => {
    await launchApp(page, account, "/story/山");
    await page.getByRole("textbox", { name: "Your story" }).fill("Three peaks");
    const newerTab = await openNewerTab(context, "/story/山");
    await expect(newerTab.getByRole("textbox", { name: "Your story" })).toHaveValue("Three peaks");
    await expect(newerTab.getByText("Unsaved draft")).toBeVisible();
  });
});

test("a full store loses no answer silently", async ({ page, context, account }) => {
  await seedHistory(account, listPathLessons(20));
  await launchApp(page, account);
  await startSession(page);
  await context.setOffline(true);

  await test.step("cached reviews give way to an answer", async () => {
    await fillLocalStorage(page);
    await answerCard(page);
  });

  await test.step("with nothing left to evict, the card stays and a toast explains why", async () => {
    await fillLocalStorage(page);
    const card = await getCurrentCard(page);
    await getButton(page, "Got it").click();
    await expect(page.getByRole("alert")).toContainText("out of space");
    await expect(getCard(page, card)).toBeVisible();
  });

  await page.evaluate(() => localStorage.removeItem("filler"));
  await answerCard(page);
  await context.setOffline(false);
  await expectServerReviewCount(account, 22);
});

test("a screen that failed to download opens after a retry", async ({ page, account }) => {
  test.skip(IS_DEV_TARGET, "Only a web export is split into several scripts.");
  const detailsScript = /catalogue-details/;
  await page.route(detailsScript, (route) => route.abort());
  await launchApp(page, account, "/story/山");
  await expect(page.getByText("This hasn’t downloaded yet")).toBeVisible();
  await expect(getButton(page, "Close")).toBeVisible();

  await page.unroute(detailsScript);
  await getButton(page, "Try again").click();
  await expect(page.getByRole("textbox", { name: "Your story" })).toBeVisible();
});

test.describe("with the service worker", () => {
  test.skip(IS_DEV_TARGET, "Only a web export has a service worker.");
  test.use({ serviceWorkers: "allow" });

  test("after one visit, the app reloads and studies offline", async ({
    page,
    context,
    account,
  }) => {
    await launchApp(page, account);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await (await context.newCDPSession(page)).send("Network.clearBrowserCache");
    await context.setOffline(true);

    await page.goto("/search");
    await page.getByRole("searchbox").or(page.getByRole("textbox")).fill("tree");
    await expect(page.getByText("木").first()).toBeVisible();

    await openTab(page, "Study");
    await expect(getHeading(page, "Study")).toBeVisible();
    await startSession(page);
    await answerCard(page);
    const fontStatuses = await page.evaluate(() => [...document.fonts].map(({ status }) => status));
    expect(fontStatuses).toContain("loaded");
    expect(fontStatuses).not.toContain("error");
  });
});
