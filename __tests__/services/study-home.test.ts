import { buildCalendar, getItemPosition, isDoneForToday, MS_PER_DAY } from "@sumizora/core";
import { describe, expect, test } from "vitest";

import { createSignedInApp, createSignedInPair } from "./support/device";
import { attachStudy, PASS, recordLessons, startLessons } from "./support/study";

describe("Done for today", () => {
  function isDone({ app, device }) {
    const { timeZone } = app.user.settings.store.getState();
    const calendar = buildCalendar(app.getProgress().days, { now: device.clock.now(), timeZone });
    const { values } = app.user.collections.finishTimes.store.getState();
    return isDoneForToday(values.get("session"), calendar);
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

  test("holds on another device, though the session had few answers", async () => {
    const [first, second] = (await createSignedInPair()).map(attachStudy);
    first.startSession("standard");
    first.answerCard(PASS);
    while (first.getCard().kind === "lesson") first.markCardKnown(0);
    await first.app.syncNow();
    await second.app.syncNow();
    expect(isDone(second)).toBe(true);
  });

  test("ends when the last item's answer is undone", async () => {
    const study = await startLessons();
    study.answerCard(PASS);
    while (study.getCard().kind === "lesson") study.markCardKnown(0);
    study.undoAnswer();
    expect(isDone(study)).toBe(false);
  });

  test("does not follow from practice", async () => {
    const study = attachStudy(await createSignedInApp());
    recordLessons(study.app, [..."一二三四五六七八九十人口日月木山"]);
    study.startPractice("meaning", []);
    while (study.getCard()) study.answerCard(PASS);
    expect(isDone(study)).toBe(false);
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
