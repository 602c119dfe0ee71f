import { foldReviews, getCurrentCard, isMarked } from "@sumizora/core";
import { describe, expect, test } from "vitest";
import { z } from "zod";

import store100 from "./fixtures/mid-session-store-1.0.0.json";
import store110 from "./fixtures/mid-session-store-1.1.0.json";
import { createDevice, EMAIL, SYNC_DELAY_MS } from "./support/device";
import { createFakeServer } from "./support/fake-server";
import { createAnswer } from "./support/reviews";

/** Launches this release offline, on the fixture's store and at the time when it was saved. */
async function openStore({ savedAt, entries }) {
  const server = createFakeServer();
  const account = server.getAccount(EMAIL);
  server.accountsByToken.set("token-1", account);
  const device = createDevice(server, { entries });
  device.clock.shiftWallTime(Date.parse(savedAt) - device.clock.now());
  device.setOnline(false);
  const app = device.launchApp();
  await device.clock.advanceBy(SYNC_DELAY_MS);
  return { app, device, account };
}

// `entries` is what that release's services stored, and `expected` is what they reported. Never
// regenerate a fixture: migrate it in the app.
describe.each([
  ["1.0.0", store100],
  ["1.1.0", store110],
])("a store that release %s wrote in mid-session", (_, fixture) => {
  const { expected } = fixture;

  test("opens with the same progress", async () => {
    const { totals, itemStates } = (await openStore(fixture)).app.getProgress();
    expect(totals).toEqual(expected.totals);
    expect(Object.fromEntries(itemStates)).toMatchObject(expected.itemStates);
  });

  test("exports the same reviews, settings and collections", async () => {
    const { app } = await openStore(fixture);
    const { reviews, ...data } = await app.user.exportData();
    const { reviews: expectedReviews, settings, ...collections } = expected.exportedData;
    expect(new Set(reviews)).toEqual(new Set(expectedReviews));
    expect(data.settings).toMatchObject(settings);
    for (const [name, edits] of Object.entries(collections)) {
      expect(new Set(data[name])).toEqual(new Set(edits));
    }
  });

  test("resumes its session at the same card and side, also after a restart", async () => {
    const { study } = (await openStore(fixture)).app.restart().user;
    expect(study.store.getState()).toMatchObject({
      isInterrupted: true,
      session: expected.session,
    });
  });

  test("records the next answer in that session", async () => {
    const { study } = (await openStore(fixture)).app.user;
    const { id, cards, cardIndex } = expected.session;
    study.answerCard({ result: "pass", durationMs: 1_000 });
    expect(study.store.getState().session.reviews.at(-1)).toMatchObject({
      sessionId: id,
      kanjiId: cards[cardIndex].kanjiId,
    });
  });

  test("keeps its Learn this next choices in order", async () => {
    const { lessonChoices } = (await openStore(fixture)).app.user.study;
    expect(lessonChoices.store.getState().pickedIds).toEqual(expected.pickedIds);
  });

  test("keeps its story draft", async () => {
    const { storage } = (await openStore(fixture)).app.user;
    expect(storage.read("draft.story.v1.日", z.string())).toBe("Half a sto");
  });

  test("schedules the writing of each kanji that has a writing pass", async () => {
    const { itemStates } = (await openStore(fixture)).app.getProgress();
    for (const [kanjiId, { writingPasses }] of Object.entries(expected.itemStates)) {
      expect(itemStates.get(kanjiId).writing !== null).toBe(writingPasses > 0);
    }
  });

  test.each([
    ["a synced mark", "山", "unseen"],
    ["an unsent mark", "川", "unseen"],
    ["the mark of a learned item", "亻", "learning"],
  ])("reverts %s", async (_, kanjiId, stage) => {
    const { app } = await openStore(fixture);
    expect(isMarked(app.getProgress().itemStates.get(kanjiId))).toBe(true);
    app.recordReviews([createAnswer(kanjiId, { kind: "unmark" })]);
    expect(app.getProgress().itemStates.get(kanjiId).stage).toBe(stage);
  });

  test("uploads its unsent reviews", async () => {
    const { app, device, account } = await openStore(fixture);
    const { reviews } = expected.exportedData;
    account.reviews = reviews.slice(0, -expected.unsentCount);
    device.setOnline(true);
    await app.syncNow();
    expect(new Set(account.reviews)).toEqual(new Set(reviews));
  });
});

describe("a log from which release 1.0.0 dropped another device's fields", () => {
  async function syncWithFullLog() {
    const { app, device, account } = await openStore(store100);
    account.reviews = store100.expected.exportedData.reviews.map((review) =>
      review.kind === "writing" ? { ...review, remembered: false, mistakenForId: "体" } : review,
    );
    const restartedApp = app.restart();
    device.setOnline(true);
    await restartedApp.syncNow();
    return { app: restartedApp, device, account };
  }

  test("is graded with those fields after a sync", async () => {
    const { app, account } = await syncWithFullLog();
    expect(app.getProgress()).toEqual(foldReviews(account.reviews));
  });

  test("is exported with those fields", async () => {
    const { app, account } = await syncWithFullLog();
    expect((await app.user.exportData()).reviews).toEqual(account.reviews);
  });

  test("is downloaded only once", async () => {
    const { app, device } = await syncWithFullLog();
    device.requests.length = 0;
    await app.restart().syncNow();
    expect(device.requests.map(({ path }) => path)).not.toContain("/reviews?after=0");
  });
});

describe("the additions of release 1.1.0", () => {
  test("its session resumes inside a quick check", async () => {
    const { study } = (await openStore(store110)).app.user;
    expect(getCurrentCard(study.store.getState().session).role).toBe("check");
  });

  test("its words keep their progress", async () => {
    const { wordStates } = (await openStore(store110)).app.getProgress();
    expect(Object.fromEntries(wordStates)).toMatchObject(store110.expected.wordStates);
  });

  test("its queued list still supplies lessons", async () => {
    const { lessonChoices } = (await openStore(store110)).app.user.study;
    expect(lessonChoices.store.getState().queuedIds).toEqual(["男", "女", "子"]);
  });

  test("its chunks replay to the progress of its checkpoint", async () => {
    const { app, device } = await openStore(store110);
    device.disk.removeKeys("checkpoints");
    expect(app.restart().getProgress()).toEqual(app.getProgress());
  });
});
