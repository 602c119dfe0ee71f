import { randomUUID } from "node:crypto";

import { COLLECTIONS, getCatalogueIndex, MS_PER_DAY } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import { createSignedInApp, createSignedInPair } from "./support/device";

const LIST_ID = randomUUID();
const LIST = { type: "list", listId: LIST_ID };
const GOAL = { date: "2027-07-04", baseline: { endDate: "2027-01-01", dailySize: 15 } };

const { items } = getCatalogueIndex();

function saveList({ user }, kanji) {
  user.collections.lists.setValue(LIST_ID, { name: "Chapter 7", kanji, createdAt: 1 });
}

function queueList(app, kanji) {
  saveList(app, kanji);
  app.user.study.lessonChoices.queueSet(LIST);
}

function startLessons({ user: { study } }) {
  study.startSession("standard");
  const lessons = study.store.getState().session.cards.filter(({ kind }) => kind === "lesson");
  return lessons.map(({ kanjiId }) => kanjiId).join("");
}

describe("Learn next on a set", () => {
  test("teaches it first, each kanji after its parts", async () => {
    const { app } = await createSignedInApp();
    queueList(app, "男山");
    expect(startLessons(app)).toMatch(/^田力男山木/);
  });

  test("skips locked kanji", async () => {
    const { app } = await createSignedInApp();
    queueList(app, "鬱山");
    expect(startLessons(app)).toMatch(/^山木/);
  });

  test("takes no review slots", async () => {
    const { app, device } = await createSignedInApp();
    const lesson = { kind: "lesson", result: "pass", durationMs: 0, sessionId: null };
    app.recordReviews(items.slice(0, 20).map(({ id }) => ({ ...lesson, kanjiId: id })));
    await device.clock.advanceBy(MS_PER_DAY / 2);
    app.user.study.lessonChoices.queueSet({ type: "level", level: 5 });
    expect([...startLessons(app)]).toHaveLength(6);
  });

  test("puts the newest choice first", async () => {
    const { app } = await createSignedInApp();
    queueList(app, "山");
    app.user.study.lessonChoices.queueSet({ type: "unsaved", kanji: "川" });
    expect(startLessons(app.restart())).toMatch(/^川山/);
  });

  test("follows an edit of the list", async () => {
    const { app } = await createSignedInApp();
    queueList(app, "山");
    saveList(app, "川");
    expect(startLessons(app)).toMatch(/^川木/);
  });

  test("can be cancelled", async () => {
    const { app } = await createSignedInApp();
    const pathLessons = startLessons(app);
    queueList(app, "山");
    app.user.study.lessonChoices.dequeueSet(LIST);
    expect(startLessons(app)).toBe(pathLessons);
  });

  test("reaches another device after it was chosen offline", async () => {
    const [first, second] = await createSignedInPair();
    first.device.setOnline(false);
    queueList(first.app, "山");
    first.device.setOnline(true);
    await first.app.restart().syncNow();
    await second.app.syncNow();
    expect(startLessons(second.app)).toMatch(/^山/);
  });
});

test("a list can hold the whole catalogue", () => {
  const list = { name: "All", kanji: items.map(({ id }) => id).join(""), createdAt: 1 };
  expect(COLLECTIONS.lists.valueSchema.parse(list)).toEqual(list);
});

test("the export holds lists and goals", async () => {
  const { app } = await createSignedInApp();
  saveList(app, "山川");
  app.user.collections.goals.setValue("level:3", GOAL);
  expect(await app.user.exportData()).toMatchObject({
    lists: [{ value: { name: "Chapter 7", kanji: "山川" } }],
    goals: [{ key: "level:3", value: GOAL }],
  });
});
