import { getCurrentCard, MS_PER_DAY } from "@sumizora/core";

import { createSignedInApp } from "./device";

export const PASS = { result: "pass", durationMs: 3000.4 } as const;
export const FAIL = { result: "fail", durationMs: 3000.4 } as const;

export function recordLessons(app, kanjiIds) {
  app.recordReviews(
    kanjiIds.map((kanjiId) => ({ ...PASS, kanjiId, kind: "lesson", sessionId: null })),
  );
}

export function attachStudy({ app, device, account }) {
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
export async function startLessons() {
  const study = attachStudy(await createSignedInApp());
  study.startSession("standard");
  return study;
}

/** Starts a session of three due recall cards. */
export async function startRecalls() {
  const study = attachStudy(await createSignedInApp());
  recordLessons(study.app, ["木", "人", "一"]);
  study.device.clock.shiftWallTime(MS_PER_DAY / 2);
  study.startPractice("meaning", []);
  return study;
}
