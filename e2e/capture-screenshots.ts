import { chromium } from "@playwright/test";

import { grantSubscription, createAccount, listPathLessons, seedHistory } from "./support/api.ts";
import { getButton, openTab, signIn } from "./support/app.ts";
import { APP_URL, getLaunchOptions } from "./support/environment.ts";
import setUpServer from "./support/global-setup.ts";
import { drawStrokes, getStrokePoints } from "./support/strokes.ts";
import { answerCard, getCurrentCard, startSession } from "./support/study.ts";

/** Writes the README's pictures to docs/images/. */

const LESSON_ID = "時";
const ANIMATION_TIME_MS = 3000;

const stopServer = await setUpServer();
const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage({
  baseURL: APP_URL,
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 1.5,
  timezoneId: "UTC",
});

async function captureScreen(name: string) {
  await page.waitForTimeout(ANIMATION_TIME_MS);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

try {
  const account = await createAccount();
  const lessonCount = listPathLessons(Infinity).findIndex(({ kanjiId }) => kanjiId === LESSON_ID);
  const lessons = listPathLessons(lessonCount).map((lesson, index) => ({
    ...lesson,
    daysAgo: Math.floor((lessonCount - index) / 25),
  }));
  await grantSubscription(account);
  await seedHistory(account, lessons);
  await signIn(page, account);
  await captureScreen("study");

  await openTab(page, "Search");
  await page.getByRole("searchbox").fill("sun");
  await captureScreen("search");

  await page.goto("/constellation?focus=休");
  await captureScreen("constellation");

  await openTab(page, "Study");
  await startSession(page);
  while ((await getCurrentCard(page)).kanjiId !== LESSON_ID) await answerCard(page);
  await captureScreen("lesson");

  await getButton(page, "Write it").click();
  const strokes = await getStrokePoints(LESSON_ID);
  await drawStrokes(page, [...strokes.slice(0, 4), strokes[5]]);
  await captureScreen("writing");
} finally {
  await browser.close();
  await stopServer();
}
