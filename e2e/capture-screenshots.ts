import { chromium } from "@playwright/test";

import { grantSubscription, createAccount, listPathLessons, seedHistory } from "./support/api.ts";
import { openTab, signIn } from "./support/app.ts";
import { APP_URL, getLaunchOptions } from "./support/environment.ts";
import setUpServer from "./support/global-setup.ts";
import { writeKanji } from "./support/strokes.ts";
import {
  answerCard,
  closeSummary,
  endSession,
  getCurrentCard,
  startSession,
} from "./support/study.ts";

/** Writes the README's pictures to docs/images/. */

const LESSON_ID = "時";
const COMPOUND_WORD = /^[一-龯]{2}, /;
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
  await seedHistory(account, [
    ...lessons,
    { kanjiId: "土", kind: "lesson", daysAgo: 1 },
    { kanjiId: "土", kind: "writing", daysAgo: 1 },
  ]);
  await signIn(page, account);
  await captureScreen("study");

  await openTab(page, "Search");
  await page.getByRole("searchbox").fill("明日の試験は難しくなかった");
  await captureScreen("search");

  await page.goto("/constellation?focus=休");
  await captureScreen("constellation");

  await openTab(page, "Study");
  await startSession(page, "Writing");
  await writeKanji(page, "士");
  await captureScreen("writing");
  await endSession(page);
  await closeSummary(page);

  await startSession(page);
  while ((await getCurrentCard(page)).kanjiId !== LESSON_ID) await answerCard(page);
  await captureScreen("lesson");

  await answerCard(page);
  await endSession(page);
  await startSession(page, "Read words");
  while ((await page.getByRole("img", { name: COMPOUND_WORD }).count()) === 0)
    await answerCard(page);
  await captureScreen("word");
} finally {
  await browser.close();
  await stopServer();
}
