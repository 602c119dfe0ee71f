import { act, screen } from "expo-router/testing-library";

import { getTimeAfter, makeReview } from "../../core/test/progress/fixtures";
import { SYNC_DELAY_MS } from "../services/support/device";
import {
  advanceTime,
  expectText,
  launchApp,
  pressButtons,
  relaunchApp,
  setOnline,
  SUBSCRIPTION,
} from "./support/app";
import { openTab } from "./support/navigation";
import { finishSession, getCurrentCard, passCard } from "./support/session";

const SHORT_SESSIONS = { dailySize: { value: 5, editedAt: 1 } };

test("a completed session uploads a pass for each card", async () => {
  const { account } = await launchApp("/", { settings: SHORT_SESSIONS });
  await pressButtons("Start");
  const cards = await finishSession();
  await advanceTime(SYNC_DELAY_MS);

  expectText("5 new stars");
  expect(account.reviews).toMatchObject(cards.map((card) => ({ ...card, result: "pass" })));
});

test("a written card is uploaded as a pass", async () => {
  const { account } = await launchApp("/");
  await pressButtons("Start", "Write it");
  const { kanjiId } = await passCard();
  await advanceTime(SYNC_DELAY_MS);
  expect(account.reviews.at(-1)).toMatchObject({ kanjiId, kind: "writing", result: "pass" });
});

test("a recalled card is uploaded as a pass", async () => {
  const { account } = await launchApp("/");
  await pressButtons("Start", "Got it", "End session", "Done", "Meanings");
  const { kanjiId } = await passCard();
  await advanceTime(SYNC_DELAY_MS);
  expect(account.reviews.at(-1)).toMatchObject({ kanjiId, kind: "recall", result: "pass" });
});

test("a subscriber's charts show a lesson", async () => {
  await launchApp("/", { entitlement: SUBSCRIPTION });
  await pressButtons("Start", "Got it", "End session", "Done");
  await openTab("Stats");
  expect(screen.getByRole("img", { name: "Chart: Kanji learned" })).toBeOnTheScreen();
});

describe("a quick check", () => {
  async function reachQuickCheck() {
    await launchApp("/");
    await pressButtons("Start", ...Array(5).fill("Got it"));
  }

  test("resumes at its own count after a relaunch", async () => {
    await reachQuickCheck();
    await passCard();
    await relaunchApp();
    expectText("Quick check");
    expectText("2 of 6");
  });

  test("is skipped with one tap", async () => {
    await reachQuickCheck();
    await pressButtons("Skip quick check");
    expectText("6 of 15");
  });

  test("has one Skip button on its tracing card", async () => {
    await reachQuickCheck();
    while (getCurrentCard().kind === "recall") await passCard();
    expect(screen.getAllByRole("button", { name: /^Skip/ })).toHaveLength(1);
  });
});

describe("a word round", () => {
  async function startWordRound() {
    const { account } = await launchApp("/");
    await pressButtons("Start", "Got it", "End session", "Read words");
    return account;
  }

  test("shows a new word, and then asks for it", async () => {
    const account = await startWordRound();
    await finishSession();
    await advanceTime(SYNC_DELAY_MS);
    expect(account.reviews.filter(({ wordId }) => wordId === "木:き")).toMatchObject([
      { kind: "word-lesson", xp: 0 },
      { kind: "word-recall", xp: 5 },
    ]);
  });

  test("names a kanji's other reading as the one that it has on its own", async () => {
    const reviews = [..."電車"].map((kanjiId) => makeReview({ kind: "known", kanjiId }));
    await launchApp("/lists/new?kanji=電", { reviews });
    await pressButtons("Practise", "Words");
    expectText("シャ here, and くるま on its own");
  });

  test("gives a kanji's reading as it sounds in the word", async () => {
    const reviews = [makeReview({ kind: "known", kanjiId: "休" })];
    await launchApp("/lists/new?kanji=休", { reviews });
    await pressButtons("Practise", "Words");
    expectText("やす here, from やすむ");
  });

  test("gives that reading in romaji too, if that is on", async () => {
    const reviews = [makeReview({ kind: "known", kanjiId: "休" })];
    const { services } = await launchApp("/lists/new?kanji=休", { reviews });
    const { settings } = services.auth.store.getState().userServices;
    act(() => settings.updateSettings({ romajiEnabled: true }));
    await pressButtons("Practise", "Words");
    expectText("やす yasu here, from やすむ yasumu");
  });

  test("is offered as a review while it has no new word", async () => {
    const reviews = [makeReview(), makeReview({ kind: "word-lesson", wordId: "木:き" })];
    await launchApp("/", { reviews });
    await pressButtons("Meanings", "Show answer", "Knew it");
    expectText("Review words");
  });

  test("lists a forgotten word in its summary", async () => {
    await startWordRound();
    await pressButtons("Got it", "Show answer", "Forgot", "End session");
    expectText("Worth another look");
  });

  test("hides the reading until Show answer", async () => {
    await startWordRound();
    while (getCurrentCard().kind === "word-lesson") await pressButtons("Got it");
    expect(screen.queryByText("き")).toBeNull();
    await pressButtons("Show answer");
    expect(screen.getByRole("img", { name: "木, き" })).toBeOnTheScreen();
  });
});

test("the first-day card returns when every mark is undone", async () => {
  await launchApp("/", {
    reviews: [makeReview({ kind: "known" }), makeReview({ kind: "unmark", now: getTimeAfter(1) })],
  });
  expectText("Can you read kana?");
});

describe("Undo", () => {
  async function undoFirstRecall() {
    const { account } = await launchApp("/");
    await pressButtons("Start", "Got it", "Got it", "End session", "Done", "Meanings");
    const card = await passCard();
    await pressButtons("Undo");
    return { account, card };
  }

  test("returns to the answered card", async () => {
    const { card } = await undoFirstRecall();
    expect(getCurrentCard()).toEqual(card);
  });

  test("keeps the answer from the server", async () => {
    const { account } = await undoFirstRecall();
    await advanceTime(SYNC_DELAY_MS);
    expect(account.reviews.map(({ kind }) => kind)).toEqual(["lesson", "lesson"]);
  });
});

test("a relaunch resumes at the same card", async () => {
  await launchApp("/");
  await pressButtons("Start", "Got it");
  const card = getCurrentCard();
  await relaunchApp();
  expect(getCurrentCard()).toEqual(card);
});

test("offline answers survive a relaunch, and are uploaded once on reconnection", async () => {
  const { account } = await launchApp("/", { settings: SHORT_SESSIONS });
  await setOnline(false);
  await pressButtons("Start");
  const cards = await finishSession();
  // The undo windows must end first: `renderRouter` discards the timers that a launch starts.
  await advanceTime(SYNC_DELAY_MS);
  await relaunchApp();
  await advanceTime(SYNC_DELAY_MS);
  expect(account.reviews).toEqual([]);

  await setOnline(true);
  await advanceTime(SYNC_DELAY_MS);
  expect(account.reviews).toMatchObject(cards);
});
