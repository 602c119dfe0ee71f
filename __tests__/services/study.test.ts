import {
  buildCalendar,
  getCatalogueIndex,
  getCurrentCard,
  getItemPosition,
  isDoneForToday,
  MS_PER_DAY,
} from "@sumizora/core";
import { describe, expect, test } from "vitest";

import { UNDO_WINDOW_MS } from "@/services/reviews/review-queue";

import { createSignedInApp, createSignedInPair, SYNC_DELAY_MS } from "./support/device";

const PASS = { result: "pass", durationMs: 3000.4 } as const;
const FAIL = { result: "fail", durationMs: 3000.4 } as const;

const { items } = getCatalogueIndex();

function recordLessons(app, kanjiIds) {
  app.recordReviews(
    kanjiIds.map((kanjiId) => ({ ...PASS, kanjiId, kind: "lesson", sessionId: null })),
  );
}

function attachStudy({ app, device, account }) {
  const study = app.user.study;
  return {
    ...study,
    app,
    device,
    account,
    getSavedSession: () => study.store.getState().session,
    getCard: () => getCurrentCard(study.store.getState().session),
    restartApp: () => attachStudy({ app: app.restart(), device, account }),
  };
}

/** Starts a new learner's first session, which holds only lessons. */
async function startLessons() {
  const study = attachStudy(await createSignedInApp());
  study.startSession("standard");
  return study;
}

/** Starts a session of three due recall cards. */
async function startRecalls() {
  const study = attachStudy(await createSignedInApp());
  recordLessons(study.app, ["木", "人", "一"]);
  study.device.clock.shiftWallTime(MS_PER_DAY / 2);
  study.startPractice("meaning", []);
  return study;
}

describe("resuming", () => {
  test("restores the same card and side after a restart", async () => {
    const study = await startRecalls();
    study.answerCard(PASS);
    study.revealAnswer();
    expect(study.restartApp().store.getState()).toMatchObject({
      session: study.getSavedSession(),
      isInterrupted: true,
    });
  });

  test("restores a session that has a pending answer", async () => {
    const study = await startLessons();
    study.answerLessonAndWrite(PASS);
    study.reportWriting(FAIL);
    expect(study.restartApp().getSavedSession()).toEqual(study.getSavedSession());
  });

  test("restores a queued repeat", async () => {
    const study = await startRecalls();
    const { kanjiId } = study.getCard();
    study.answerCard(FAIL);
    expect(study.restartApp().getSavedSession().cards.at(-1)).toMatchObject({
      kanjiId,
      role: "repeat",
    });
  });

  test("does not reopen a session that was ended", async () => {
    const study = await startLessons();
    study.endSession();
    expect(study.restartApp().store.getState().isInterrupted).toBe(false);
  });

  test("discards the session after a restart three days later", async () => {
    const study = await startLessons();
    study.device.clock.shiftWallTime(3 * MS_PER_DAY);
    expect(study.restartApp().getSavedSession()).toBeNull();
  });

  test("discards the session after three days in the background", async () => {
    const study = await startLessons();
    study.device.clock.shiftWallTime(3 * MS_PER_DAY);
    study.app.emitForeground();
    expect(study.getSavedSession()).toBeNull();
  });

  test("drops a lesson that was completed elsewhere", async () => {
    const [first, second] = await createSignedInPair();
    const study = attachStudy(first);
    study.startSession("standard");
    recordLessons(second.app, [items[0].id]);
    await second.app.syncNow();
    first.app.user.sync.requestSync("reviews");
    await first.device.clock.advanceBy(SYNC_DELAY_MS);
    expect(study.getCard()).toEqual({ kind: "lesson", kanjiId: items[1].id });
  });

  test("drops paid cards when the subscription lapses", async () => {
    const study = attachStudy(await createSignedInApp());
    async function setStatus(status) {
      const currentPeriodEnd = "2030-01-01T00:00:00.000Z";
      Object.assign(study.account.entitlement, { status, plan: "yearly", currentPeriodEnd });
      await study.app.user.entitlement.refresh();
    }
    await setStatus("active");
    recordLessons(study.app, ["木", "鬱"]);
    study.startPractice("meaning", []);
    expect(study.getSavedSession().cards).toHaveLength(2);

    await setStatus("canceled");
    expect(study.getSavedSession().cards).toMatchObject([{ kind: "recall", kanjiId: "木" }]);
  });
});

describe("answering", () => {
  test("stays on the card when the device is full", async () => {
    const study = await startLessons();
    study.device.disk.setFreeSpace(-10_000);
    study.answerCard(PASS);
    expect(study.getSavedSession()).toMatchObject({ cardIndex: 0, reviews: [] });
  });

  test("Write it records the lesson, then the writing", async () => {
    const study = await startLessons();
    study.answerLessonAndWrite(PASS);
    study.reportWriting(PASS);
    const kanjiId = items[0].id;
    expect(study.getSavedSession()).toMatchObject({
      reviews: [
        { kanjiId, kind: "lesson" },
        { kanjiId, kind: "writing" },
      ],
    });
  });
});

describe("a writing card", () => {
  async function startWriting() {
    const study = await startLessons();
    study.answerLessonAndWrite(PASS);
    async function syncResults() {
      await study.app.syncNow();
      return study.account.reviews
        .filter(({ kind }) => kind === "writing")
        .map(({ result }) => result);
    }
    return { ...study, syncResults };
  }

  test("records a pass before the learner moves on", async () => {
    const study = await startWriting();
    study.reportWriting(PASS);
    expect(await study.syncResults()).toEqual(["pass"]);
  });

  test("records one pass for a miss, two clean attempts and Continue", async () => {
    const study = await startWriting();
    study.reportWriting(FAIL);
    study.reportWriting(PASS);
    study.reportWriting(PASS);
    study.leaveCard(0);
    expect(await study.syncResults()).toEqual(["pass"]);
  });

  test("keeps a pass that did not fit on the device", async () => {
    const study = await startWriting();
    study.device.disk.setFreeSpace(-10_000);
    study.reportWriting(PASS);
    study.device.disk.setFreeSpace(Infinity);
    study.endSession();
    expect(await study.syncResults()).toEqual(["pass"]);
  });

  test.each(["endSession", "leaveCard"])("records a fail at %s", async (action) => {
    const study = await startWriting();
    study.reportWriting(FAIL);
    study[action](0);
    expect(await study.syncResults()).toEqual(["fail"]);
  });

  test("records a fail when another session starts", async () => {
    const study = await startWriting();
    study.reportWriting(FAIL);
    study.startSession("standard");
    expect(await study.syncResults()).toEqual(["fail"]);
  });
});

describe("undo", () => {
  test("restores the progress and the card", async () => {
    const study = await startRecalls();
    const expected = [study.app.getProgress(), study.getCard()];
    study.answerCard(FAIL);
    study.undoAnswer();
    expect([study.app.getProgress(), study.getCard()]).toEqual(expected);
  });

  test("removes the repeat that the grade queued", async () => {
    const study = await startRecalls();
    study.answerCard(FAIL);
    study.undoAnswer();
    expect(study.getSavedSession().cards).toHaveLength(3);
  });

  test("adds the undone answer's time to that card alone", async () => {
    const study = await startRecalls();
    study.answerCard({ ...FAIL, durationMs: 40_000 });
    study.undoAnswer();
    study.answerCard(PASS);
    study.answerCard(PASS);
    expect(study.getSavedSession().reviews).toMatchObject([
      { durationMs: 43_000 },
      { durationMs: 3000 },
    ]);
  });

  test("returns to a lesson that was marked as known", async () => {
    const study = await startLessons();
    study.markCardKnown(0);
    study.undoAnswer();
    expect(study.getCard()).toEqual({ kind: "lesson", kanjiId: items[0].id });
  });

  test("does not delay an upload beyond its window after a restart", async () => {
    const study = await startRecalls();
    study.answerCard(PASS);
    study.restartApp();
    await study.device.clock.advanceBy(SYNC_DELAY_MS);
    expect(study.account.reviews.at(-1).kind).toBe("recall");
  });

  test("lasts five seconds from the latest grade", async () => {
    const study = await startRecalls();
    study.answerCard(PASS);
    await study.device.clock.advanceBy(1000);
    study.answerCard(PASS);
    await study.device.clock.advanceBy(UNDO_WINDOW_MS - 1);
    expect(study.store.getState().undoTarget).not.toBeNull();
    await study.device.clock.advanceBy(1);
    expect(study.store.getState().undoTarget).toBeNull();
  });
});

describe("Done for today", () => {
  function isDone({ app, device, store }) {
    const { days, itemStates } = app.getProgress();
    const { timeZone, dailySize } = app.user.settings.store.getState();
    const calendar = buildCalendar(days, { now: device.clock.now(), timeZone });
    return isDoneForToday(store.getState().finishedAt, calendar, { itemStates, dailySize });
  }

  /** Answers cards until the lesson of the one-based `itemNumber` is recorded. */
  function answerThroughItem(study, itemNumber) {
    while (getItemPosition(study.getSavedSession()).number < itemNumber) study.answerCard(PASS);
    study.answerCard(PASS);
  }

  test("holds after a restart, for a session of one lesson and marks", async () => {
    const study = await startLessons();
    study.answerCard(PASS);
    while (study.getCard().kind === "lesson") study.markCardKnown(0);
    expect(isDone(study.restartApp())).toBe(true);
  });

  test("holds on another device", async () => {
    const [first, second] = (await createSignedInPair()).map(attachStudy);
    first.startSession("standard");
    answerThroughItem(first, 15);
    await first.app.syncNow();
    await second.app.syncNow();
    expect(isDone(second)).toBe(true);
  });

  test("does not count quick checks as items", async () => {
    const study = await startLessons();
    answerThroughItem(study, 14);
    study.endSession();
    expect(isDone(study)).toBe(false);
  });

  test("does not follow from marks alone", async () => {
    const study = await startLessons();
    recordLessons(study.app, ["山"]);
    while (study.getCard()) study.markCardKnown(0);
    expect(isDone(study)).toBe(false);
  });

  test("does not follow from the last quick check of yesterday's session", async () => {
    const study = await startLessons();
    answerThroughItem(study, 15);
    study.device.clock.shiftWallTime(MS_PER_DAY);
    study.app.emitForeground();
    study.answerCard(PASS);
    expect(isDone(study)).toBe(false);
  });

  test("does not return when a change of zone repeats the date", async () => {
    const study = await startLessons();
    answerThroughItem(study, 15);
    study.app.user.settings.updateSettings({ timeZone: "Pacific/Honolulu" });
    study.device.clock.shiftWallTime(MS_PER_DAY);
    study.answerCard(PASS);
    expect(isDone(study)).toBe(false);
  });
});

describe("picks", () => {
  test("put the newest choice first and withdraw a repeated one", async () => {
    const study = attachStudy(await createSignedInApp());
    ["休", "聞", "時", "聞"].forEach(study.lessonChoices.togglePick);
    expect(study.restartApp().lessonChoices.store.getState().pickedIds).toEqual(["時", "休"]);
  });

  test("lead the next session on another device", async () => {
    const [first, second] = (await createSignedInPair()).map(attachStudy);
    first.lessonChoices.togglePick("山");
    await first.app.syncNow();
    await second.app.syncNow();
    second.startSession("standard");
    expect(second.getCard().kanjiId).toBe("山");
  });
});

describe("the study state of release 1.0", () => {
  async function restartWithV1State(sessionFields) {
    const study = attachStudy(await createSignedInApp());
    recordLessons(study.app, ["木"]);
    study.app.user.storage.write("study.v1", {
      session: {
        id: study.device.createId(),
        mode: "standard",
        cards: [
          { kanjiId: "木", kind: "lesson" },
          { kanjiId: "人", kind: "lesson" },
        ],
        cardIndex: 1,
        phase: "initial",
        pendingAnswer: null,
        reviews: [],
        updatedOn: study.app.user.todayStore.getState(),
        ...sessionFields,
      },
      consecutiveStrengthenCount: 2,
      priorityIds: ["時", "休"],
    });
    return study.restartApp().restartApp();
  }

  test("reopens its session at the same card", async () => {
    expect((await restartWithV1State({})).getCard()).toEqual({ kanjiId: "人", kind: "lesson" });
  });

  test("keeps the pending answer of a lesson's tracing card", async () => {
    const study = await restartWithV1State({ cardIndex: 0, phase: "writing", pendingAnswer: FAIL });
    study.endSession();
    expect(study.getSavedSession().reviews).toMatchObject([
      { kanjiId: "木", kind: "writing", result: "fail" },
    ]);
  });

  test("keeps its Learn this next choices in order", async () => {
    const study = await restartWithV1State({});
    expect(study.lessonChoices.store.getState().pickedIds).toEqual(["時", "休"]);
  });
});
