import { getCatalogueIndex, MS_PER_DAY } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import { UNDO_WINDOW_MS } from "@/services/reviews/review-queue";

import { createSignedInApp, createSignedInPair, SYNC_DELAY_MS } from "./support/device";
import {
  attachStudy,
  FAIL,
  PASS,
  recordLessons,
  startLessons,
  startRecalls,
} from "./support/study";

const { items } = getCatalogueIndex();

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

  async function cancelDuringSession() {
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
    return study;
  }

  test("shows a toast when an ended subscription removes cards", async () => {
    const { device } = await cancelDuringSession();
    expect(device.toasts).toEqual([expect.stringContaining("subscription has ended")]);
  });

  test("drops paid cards when the subscription lapses", async () => {
    const study = await cancelDuringSession();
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
