import { foldReviews } from "@sumizora/core";
import { describe, expect, test, vi } from "vitest";

import { createSignedInApp, createSignedInPair, SYNC_DELAY_MS } from "./support/device";
import { createAnswer, createAnswers, createHistory } from "./support/reviews";
import { failAfterRequests } from "./support/transports";

test("sign-in resolves with the account's progress already downloaded", async () => {
  const { server, account } = await createSignedInApp();
  account.reviews = createHistory(1_200);
  const { app } = await createSignedInApp({ server, seed: 2 });
  expect(app.getProgress()).toEqual(foldReviews(account.reviews));
});

test("uploads in batches of at most 200", async () => {
  const { app, device } = await createSignedInApp();
  app.recordReviews(createAnswers(450));
  await device.clock.advanceBy(SYNC_DELAY_MS);
  const uploads = device.requests.filter(({ path }) => path === "/reviews/batch");
  expect(uploads.map(({ body }) => body.length)).toEqual([200, 200, 50]);
});

test("sets a refused review aside and uploads the others", async () => {
  const { app, device, server, account } = await createSignedInApp();
  server.refusedKanjiIds.add("日");
  const [refused, accepted] = app.recordReviews([createAnswer("日"), createAnswer("月")]);
  await device.clock.advanceBy(SYNC_DELAY_MS);

  expect(account.reviews).toEqual([accepted]);
  expect(app.user.reviewLog.store.getState()).toMatchObject({ unsentCount: 0, rejectedCount: 1 });
  expect((await app.user.exportData()).rejectedReviews).toEqual([
    { reason: "kanjiId: refused", text: JSON.stringify({ review: refused }) },
  ]);
});

test.each([0, 1, 2, 3, 4])(
  "counts each review once after a kill at write %i of a sync",
  async (writeCount) => {
    const { app, device } = await createSignedInApp();
    const reviews = app.recordReviews(createAnswers(2));
    await device.clock.advanceBy(SYNC_DELAY_MS);
    reviews.push(...app.recordReviews(createAnswers(3)));
    app.killAfterWrites(writeCount);
    await device.clock.advanceBy(SYNC_DELAY_MS);

    expect(app.isAlive()).toBe(false);
    expect(app.restart().getProgress()).toEqual(foldReviews(reviews));
  },
);

describe("a review of an unknown kind with an unknown field", () => {
  async function downloadUnknownReview() {
    const setup = await createSignedInApp();
    const [lesson, other] = createHistory(2);
    const reviews = [lesson, { ...other, kind: "listening", voice: { pitch: [0, 1] } }];
    setup.account.reviews = [...reviews];
    await setup.app.syncNow();
    return { ...setup, app: setup.app.restart(), reviews };
  }

  test("is counted, and not graded", async () => {
    const { totals, itemStates } = (await downloadUnknownReview()).app.getProgress();
    expect([totals.reviews, itemStates.size]).toEqual([2, 1]);
  });

  test("is exported unchanged", async () => {
    const { app, reviews } = await downloadUnknownReview();
    expect((await app.user.exportData()).reviews).toEqual(reviews);
  });

  test("is resent unchanged to a restored server", async () => {
    const { app, account, reviews } = await downloadUnknownReview();
    account.reviews = [];
    await app.syncNow();
    expect(account.reviews).toEqual(reviews);
  });
});

describe("on a link that keeps dropping", () => {
  async function syncWithRestarts(app, attemptCount: number) {
    for (let attempt = 0; attempt < attemptCount; attempt++) await (app = app.restart()).syncNow();
    return app;
  }

  test("an upload keeps each batch across restarts", async () => {
    const { app, device, account } = await createSignedInApp();
    app.recordReviews(createAnswers(1_200));
    failAfterRequests(device, "/reviews", 4);
    await syncWithRestarts(app, 3);
    expect(account.reviews).toHaveLength(1_200);
  });

  test("a download keeps each page across restarts", async () => {
    const { app, device, account } = await createSignedInApp();
    account.reviews = createHistory(1_500);
    failAfterRequests(device, "/reviews", 1);
    expect((await syncWithRestarts(app, 3)).getProgress()).toEqual(foldReviews(account.reviews));
  });

  test("the repair of a restored server keeps each page and batch", async () => {
    const { app, device, account } = await createSignedInApp();
    account.reviews = createHistory(3_000);
    await app.syncNow();
    account.reviews.length = 2_000;
    failAfterRequests(device, "/reviews", 3);
    for (let attempt = 0; attempt < 5; attempt++) await app.syncNow();
    expect(account.reviews).toHaveLength(3_000);
  });
});

test("the replay of a long log yields at least once per 2,000 reviews", async () => {
  const { app, device, account } = await createSignedInApp();
  const [firstReview, ...otherReviews] = createHistory(6_000);
  account.reviews = otherReviews;
  await app.syncNow();
  account.reviews.push(firstReview);
  const yieldSpy = vi.spyOn(device, "yieldToUi");
  await app.syncNow();
  expect(yieldSpy.mock.calls.length).toBeGreaterThanOrEqual(3);
  expect(app.getProgress()).toEqual(foldReviews(account.reviews));
});

test("a sign-out while the cache is being replaced leaves every review cached", async () => {
  const { app, device, account } = await createSignedInApp();
  const reviews = (account.reviews = createHistory(2_500));
  await app.syncNow();
  account.reviews = reviews.slice(0, -1);
  const chunkCount = device.disk.findKeys("chunks").length;
  device.yieldToUi = async () => {
    if (device.disk.findKeys("chunks").length > chunkCount) app.auth.signOut();
  };
  await app.syncNow();
  expect(app.isSignedIn()).toBe(false);

  device.yieldToUi = async () => {};
  account.reviews = [];
  await app.signIn();
  expect(account.reviews).toHaveLength(2_500);
});

describe("when an earlier review arrives late", () => {
  async function uploadOutOfOrder() {
    const [late, current] = await createSignedInPair();
    late.device.setOnline(false);
    late.app.recordReviews([createAnswer()]);
    await current.device.clock.advanceBy(60_000);
    current.app.recordReviews([createAnswer("木", { kind: "recall", result: "fail" })]);
    await current.app.syncNow();
    late.device.setOnline(true);
    await late.app.syncNow();
    current.device.requests.length = 0;
    return current;
  }

  test("replays the cached log without downloading it", async () => {
    const { app, device } = await uploadOutOfOrder();
    await app.syncNow();
    expect(app.getProgress().itemStates.get("木").lapses).toBe(1);
    expect(device.requests.map(({ path }) => path)).not.toContain("/reviews?after=0");
  });

  test.each(["removeKeys", "corruptValue"])(
    "downloads the log after %s on its chunks",
    async (damage) => {
      const { app, device, account } = await uploadOutOfOrder();
      device.disk[damage]("chunks");
      await app.syncNow();
      expect(app.getProgress()).toEqual(foldReviews(account.reviews));
    },
  );
});

describe("when the server is restored from a backup", () => {
  test("resends the reviews that it lost", async () => {
    const { app, account } = await createSignedInApp();
    const reviews = app.recordReviews(createAnswers(10));
    await app.syncNow();
    account.reviews.length = 4;
    await app.syncNow();
    expect(account.reviews).toEqual(reviews);
  });

  test("keeps the reviews that it loses again during the repair", async () => {
    const { app, device, account } = await createSignedInApp();
    const reviews = app.recordReviews(createAnswers(3));
    await app.syncNow();

    const { transport } = device;
    device.transport = (request) => {
      account.reviews.length = 0;
      return transport(request);
    };
    await app.syncNow();
    device.transport = transport;
    await app.syncNow();
    expect(account.reviews).toEqual(reviews);
  });

  test("detects different reviews under an equal count", async () => {
    const [first, second] = await createSignedInPair();
    const lostReviews = first.app.recordReviews(createAnswers(3));
    await first.app.syncNow();
    first.account.reviews.length = 0;
    const newReviews = second.app.recordReviews(createAnswers(3));
    await second.app.syncNow();
    await first.app.syncNow();
    expect(first.account.reviews).toEqual([...newReviews, ...lostReviews]);
  });
});
