import { describe, expect, test } from "vitest";

import { createSignedInApp } from "./support/device";
import { START_TIME } from "./support/fake-clock";
import { createAnswer, createHistory } from "./support/reviews";

test("includes the reviews and edits that this device had not yet downloaded", async () => {
  const { app, account } = await createSignedInApp();
  account.reviews = createHistory(20);
  account.editLogs.stories = [{ key: "休", value: "Rest.", editedAt: 1 }];
  expect(await app.user.exportData()).toMatchObject({
    omissions: null,
    reviews: account.reviews,
    stories: [{ kanjiId: "休", value: "Rest.", editedAt: 1 }],
  });
});

describe("when the sync fails", () => {
  test("says since when the changes of other devices are missing", async () => {
    const { app, device } = await createSignedInApp();
    device.setOnline(false);
    const reviews = app.recordReviews([createAnswer()]);
    await device.clock.advanceBy(60_000);
    const otherDevices = { since: new Date(START_TIME).toISOString() };
    expect(await app.user.exportData()).toMatchObject({ reviews, omissions: { otherDevices } });
  });

  test("says that all of them are missing before the first sync", async () => {
    const { app, device } = await createSignedInApp();
    device.setOnline(false);
    device.disk.removeKeys("checkpoints");
    const { omissions } = await app.restart().user.exportData();
    expect(omissions.otherDevices).toEqual({ since: null });
  });

  test("returns nothing when the failure is a sign-out", async () => {
    const { app, server } = await createSignedInApp();
    server.accountsByToken.clear();
    expect(await app.user.exportData()).toBeNull();
  });
});

describe("with an evicted chunk", () => {
  async function evictChunk() {
    const setup = await createSignedInApp();
    const history = (setup.account.reviews = createHistory(1_000));
    await setup.app.syncNow();
    setup.device.disk.setFreeSpace(0);
    return { ...setup, reviews: [...history, ...setup.app.recordReviews([createAnswer()])] };
  }

  test("downloads the evicted reviews", async () => {
    const { app, reviews } = await evictChunk();
    expect(await app.user.exportData()).toMatchObject({ reviews, omissions: null });
  });

  test("counts the evicted reviews as missing offline", async () => {
    const { app, device } = await evictChunk();
    device.setOnline(false);
    const { reviews, omissions } = await app.user.exportData();
    expect([reviews.length, omissions.evictedReviewCount]).toEqual([751, 250]);
  });
});
