import { foldReviews, MS_PER_DAY } from "@sumizora/core";
import { describe, expect, test, vi } from "vitest";

import { UNDO_WINDOW_MS } from "@/services/reviews/review-queue";

import { createSignedInApp, SYNC_DELAY_MS } from "./support/device";
import { createAnswer, createAnswers, createHistory } from "./support/reviews";

describe("recordReviews", () => {
  test("saves an answer before it returns", async () => {
    const { app } = await createSignedInApp();
    const reviews = app.recordReviews([createAnswer()]);
    expect(app.restart().getProgress()).toEqual(foldReviews(reviews));
  });

  test("orders answers to one kanji as they were given, within one call", async () => {
    const { app } = await createSignedInApp();
    const [lesson, recall] = app.recordReviews([
      createAnswer(),
      createAnswer("木", { kind: "recall" }),
    ]);
    expect(recall.order).toBeGreaterThan(lesson.order);
  });

  test("orders answers as they were given when the clock is set back", async () => {
    const { app, device } = await createSignedInApp();
    const [lesson] = app.recordReviews([createAnswer()]);
    device.clock.shiftWallTime(-MS_PER_DAY);
    const [recall] = app.recordReviews([createAnswer("木", { kind: "recall" })]);
    expect(recall.order).toBeGreaterThan(lesson.order);
  });

  test("dates an answer in the time zone of the settings", async () => {
    const { app } = await createSignedInApp();
    app.user.settings.updateSettings({ timeZone: "Pacific/Honolulu" });
    expect(app.recordReviews([createAnswer()])[0].day).toBe("2026-03-09");
  });
});

describe("undo", () => {
  async function recordUndoableReview() {
    const setup = await createSignedInApp();
    const [review] = setup.app.recordReviews([createAnswer()], { undoable: true });
    return { ...setup, review };
  }

  test("removes the review from the progress and from the upload", async () => {
    const { app, device, account, review } = await recordUndoableReview();
    expect(app.user.reviewLog.undoReview(review.id)).toBe(true);
    expect(app.getProgress()).toEqual(foldReviews([]));
    await device.clock.advanceBy(SYNC_DELAY_MS);
    expect(account.reviews).toEqual([]);
  });

  test("holds the upload for the undo window, even when a sync runs", async () => {
    const { app, device, account, review } = await recordUndoableReview();
    await device.clock.advanceBy(UNDO_WINDOW_MS - 1);
    await app.syncNow();
    expect(account.reviews).toEqual([]);
    await device.clock.advanceBy(1_000);
    expect(account.reviews).toEqual([review]);
  });

  test("is refused after the undo window", async () => {
    const { app, device, review } = await recordUndoableReview();
    await device.clock.advanceBy(UNDO_WINDOW_MS);
    expect(app.user.reviewLog.undoReview(review.id)).toBe(false);
  });

  test("holds the upload no longer after a restart with the clock set back", async () => {
    const { app, device, account, review } = await recordUndoableReview();
    device.clock.shiftWallTime(-MS_PER_DAY);
    app.restart();
    await device.clock.advanceBy(SYNC_DELAY_MS);
    expect(account.reviews).toEqual([review]);
  });
});

describe("with a long history", () => {
  async function createAppWithHistory() {
    const setup = await createSignedInApp();
    setup.account.reviews = createHistory(1_100);
    await setup.app.syncNow();
    const readSpy = vi.spyOn(setup.device.disk.entries, "get");
    const listReadChunks = () =>
      new Set(readSpy.mock.calls.flat().filter((key) => key.includes("chunks")));
    return { ...setup, listReadChunks };
  }

  test("launch reads no chunk", async () => {
    const { app, account, listReadChunks } = await createAppWithHistory();
    expect(app.restart().getProgress()).toEqual(foldReviews(account.reviews));
    expect(listReadChunks().size).toBe(0);
  });

  test("an answer writes one key", async () => {
    const { app, device } = await createAppWithHistory();
    const writeSpy = vi.spyOn(device.disk.entries, "set");
    const [review] = app.recordReviews([createAnswer()]);
    expect(writeSpy).toHaveBeenCalledExactlyOnceWith(
      expect.stringContaining(review.id),
      JSON.stringify({ review }),
    );
  });

  test("a routine sync reads only the last chunk", async () => {
    const { app, device, listReadChunks } = await createAppWithHistory();
    app.recordReviews(createAnswers(15));
    await device.clock.advanceBy(SYNC_DELAY_MS);
    expect([...listReadChunks()]).toEqual(device.disk.findKeys("chunks").slice(-1));
  });
});
