import { foldReviews, MS_PER_DAY, REVIEW_KINDS, REVIEW_RESULTS } from "@sumizora/core";
import fc from "fast-check";
import { expect, test } from "vitest";

import { EMAIL } from "./support/device";
import { APP_COUNT, createSimulation } from "./support/simulation";

/** SYNC_HISTORY_COUNT raises the number of histories in each test. */
const PARAMETERS = { seed: 8, numRuns: Number(process.env.SYNC_HISTORY_COUNT ?? 60) };
const TIMEOUT_MS = PARAMETERS.numRuns * 3_000;
const KANJI_IDS = [..."日月木"];

function defineStep(weight: number, type: string, fields = {}) {
  const appIndex = fc.nat(APP_COUNT - 1);
  return { weight, arbitrary: fc.record({ type: fc.constant(type), appIndex, ...fields }) };
}

const kanjiId = fc.constantFrom(...KANJI_IDS);

const COMMON_STEPS = [
  defineStep(12, "recordReview", {
    kanjiId,
    kind: fc.constantFrom(...REVIEW_KINDS),
    result: fc.constantFrom(...REVIEW_RESULTS),
    undoable: fc.boolean(),
  }),
  defineStep(12, "advanceTime", { deltaMs: fc.constantFrom(100, 400, 1_000, 6_000, 30_000) }),
  defineStep(1, "uploadUnknownReview", { kanjiId }),
  defineStep(2, "undoReview"),
  defineStep(3, "enterForeground"),
  defineStep(2, "setOnline", { isOnline: fc.boolean() }),
  defineStep(2, "restartApp"),
  defineStep(3, "killDuringWrite", { writeCount: fc.nat(6) }),
  defineStep(2, "shiftClock", {
    deltaMs: fc.constantFrom(-400, -1, 1, 400).map((days) => days * MS_PER_DAY),
  }),
  defineStep(1, "signOutAndIn"),
  defineStep(1, "updateSettings", { dailySize: fc.integer({ min: 5, max: 50 }) }),
  defineStep(3, "saveStory", { kanjiId, text: fc.constantFrom("A tale.", "A fable.", null) }),
];

async function checkHistory(seed: number, steps) {
  const simulation = await createSimulation(seed);
  for (const step of steps) await simulation.runStep(step);
  const apps = await simulation.settle();

  const expectedReviews = simulation.listSavedReviews();
  const compareIds = (first, second) => first.id.localeCompare(second.id);
  const serverReviews = simulation.server.getAccount(EMAIL).reviews;
  expect(serverReviews.toSorted(compareIds)).toEqual(expectedReviews.toSorted(compareIds));

  const expectedLog = { progress: foldReviews(expectedReviews), unsentCount: 0, rejectedCount: 0 };
  const readEdits = ({ user }) => [
    user.settings.store.getState(),
    user.collections.stories.store.getState().values,
  ];
  for (const app of apps) {
    expect(app.user.reviewLog.store.getState()).toEqual(expectedLog);
    expect(readEdits(app)).toEqual(readEdits(apps[0]));
    const { reviews, omissions } = await app.user.exportData();
    expect(reviews.toSorted(compareIds)).toEqual(expectedReviews.toSorted(compareIds));
    expect(omissions).toBeNull();
  }
  for (const { key, editedAt } of apps[0].user.collections.stories.listLiveEdits()) {
    expect(editedAt).toBe(simulation.latestEditTimes.get(key));
  }
}

function assertConvergence(extraStep) {
  const steps = fc.array(fc.oneof(...COMMON_STEPS, extraStep), { maxLength: 120, size: "max" });
  return fc.assert(fc.asyncProperty(fc.nat(1e6), steps, checkHistory), PARAMETERS);
}

// A review survives the loss of the server's copy or of the devices' copies, but not of both.
test(
  "no review is lost, doubled or different when the server is restored from backups",
  { timeout: TIMEOUT_MS },
  () =>
    assertConvergence(
      defineStep(1, "restoreServer", { lostRowCount: fc.integer({ min: 1, max: 6 }) }),
    ),
);

test(
  "no review is lost, doubled or different when cached values are corrupted",
  { timeout: TIMEOUT_MS },
  () =>
    assertConvergence(
      defineStep(2, "corruptValue", { store: fc.constantFrom("chunks", "checkpoints") }),
    ),
);
