import { foldReviews } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import { STORAGE_FULL_MESSAGE } from "@/services/storage/device-storage";

import { createSignedInApp } from "./support/device";
import { createAnswer, createAnswers, createHistory } from "./support/reviews";

async function createOfflineAppWithHistory() {
  const setup = await createSignedInApp();
  setup.account.reviews = createHistory(1_000);
  await setup.app.syncNow();
  setup.device.setOnline(false);
  return setup;
}

describe("a full store", () => {
  test("evicts the oldest chunk to save an answer, and keeps the progress", async () => {
    const { app, device, account } = await createOfflineAppWithHistory();
    const chunkKeys = device.disk.findKeys("chunks");
    device.disk.setFreeSpace(0);
    const reviews = app.recordReviews([createAnswer()]);

    expect(device.disk.findKeys("chunks")).toEqual(chunkKeys.slice(1));
    expect(app.restart().getProgress()).toEqual(foldReviews([...account.reviews, ...reviews]));
  });

  test("refuses a whole batch, with a toast, when nothing can be evicted", async () => {
    const { app, device } = await createSignedInApp();
    device.disk.setFreeSpace(1_000);

    expect(app.recordReviews(createAnswers(10))).toBeNull();
    expect(device.toasts).toEqual([STORAGE_FULL_MESSAGE]);
    expect(app.restart().getProgress()).toEqual(foldReviews([]));
  });

  test("holds the progress of a log that does not fit", async () => {
    const { app, device, account } = await createSignedInApp();
    device.disk.setFreeSpace(30_000);
    account.reviews = createHistory(3_000);
    await app.syncNow();
    expect(app.restart().getProgress()).toEqual(foldReviews(account.reviews));
  });

  test("empties a queue that has filled it", async () => {
    const { app, device } = await createSignedInApp();
    const reviews = app.recordReviews(createAnswers(20));
    device.disk.setFreeSpace(0);
    await app.syncNow();

    expect(device.disk.findKeys("queue/")).toEqual([]);
    expect(app.restart().getProgress()).toEqual(foldReviews(reviews));
  });
});

describe("a corrupt value", () => {
  test("in the checkpoint is rebuilt from the chunks, offline", async () => {
    const { app, device, account } = await createOfflineAppWithHistory();
    device.disk.corruptValue("checkpoints");
    expect(app.restart().getProgress()).toEqual(foldReviews(account.reviews));
  });

  test("in both the checkpoint and a chunk is repaired by the next sync", async () => {
    const { app, device, account } = await createOfflineAppWithHistory();
    device.disk.corruptValue("checkpoints");
    device.disk.corruptValue("chunks");
    const restartedApp = app.restart();
    device.setOnline(true);
    await restartedApp.syncNow();
    expect(restartedApp.getProgress()).toEqual(foldReviews(account.reviews));
  });

  test("in the queue is announced, reported and kept, and blocks no other answer", async () => {
    const { app, device, account } = await createSignedInApp();
    app.recordReviews(createAnswers(3));
    device.disk.corruptValue("queue/");
    await app.restart().syncNow();

    expect(account.reviews).toHaveLength(2);
    expect(device.toasts).toEqual([expect.stringContaining("set aside")]);
    expect(device.reportedErrors).toHaveLength(1);
    expect(device.disk.findKeys("rejected")).toHaveLength(1);
  });

  test("in the credentials signs out, and keeps the queue for the next sign-in", async () => {
    const { app, device, account } = await createSignedInApp();
    const reviews = app.recordReviews([createAnswer()]);
    device.disk.corruptValue("credentials");
    const restartedApp = app.restart();
    expect(restartedApp.isSignedIn()).toBe(false);
    await restartedApp.signIn();
    expect(account.reviews).toEqual(reviews);
  });
});
