import {
  buildSession,
  buildWordRound,
  createSeededRandom,
  getRecommendedMode,
  loadCatalogue,
  MS_PER_DAY,
  type Review,
} from "@sumizora/core";

import { SimulatedLearner } from "./simulated-learner.ts";

const RETURNING_ITEM_COUNT = 20;
const RETURNING_GAP_DAYS = 10;

export const YEAR_DAYS = 365;
const FINAL_STREAK_DAYS = 24;
const SKIPPED_DAY_PROBABILITY = 0.1;
const WORD_ROUND_PROBABILITY = 0.5;
const SESSION_INTERVAL_MS = 20 * 60_000;
/** The session sizes of each kind of day, chosen to reach every step of the heatmap. */
const DAY_PLANS = [[10], [15], [15], [20], [25], [20, 15], [25, 20], [25, 25, 20]];
const MARKED_KANJI = "寿鍵虹桜猫";

const catalogue = await loadCatalogue();

/** The first items of the path, all learned before a gap that ends at `now`. */
export function createReturningHistory(now: number): Review[] {
  const learner = new SimulatedLearner(catalogue, createSeededRandom(1));
  const startTime = now - RETURNING_GAP_DAYS * MS_PER_DAY - SESSION_INTERVAL_MS;
  const options = learner.getOptions(startTime, RETURNING_ITEM_COUNT);
  learner.answerSession(buildSession("standard", options), startTime);
  return learner.reviews;
}

/** A year of the recommended sessions and of word rounds, ending the day before `now`. */
export function createYearHistory(now: number): Review[] {
  const random = createSeededRandom(2);
  const learner = new SimulatedLearner(catalogue, random);

  for (const session of planSessions(now)) {
    const options = learner.getOptions(session.now, session.dailySize);
    const mode = getRecommendedMode({ ...options, isReturning: false });
    learner.answerSession(buildSession(mode, options), session.now);
    if (random() < WORD_ROUND_PROBABILITY) {
      learner.answerSession(buildWordRound(options), session.now + SESSION_INTERVAL_MS / 2);
    }
  }
  for (const kanjiId of MARKED_KANJI) {
    const mark = {
      kanjiId,
      kind: "known",
      result: "pass",
      durationMs: 0,
      sessionId: null,
    } as const;
    learner.recordReview(mark, now - MS_PER_DAY);
  }
  return learner.reviews;
}

function* planSessions(now: number) {
  const random = createSeededRandom(3);
  const todayNoon = new Date(now).setHours(12, 0, 0, 0);
  for (let daysAgo = YEAR_DAYS; daysAgo >= 1; daysAgo--) {
    if (daysAgo > FINAL_STREAK_DAYS && random() < SKIPPED_DAY_PROBABILITY) continue;
    const sessionSizes = DAY_PLANS[Math.floor(random() * DAY_PLANS.length)] ?? [];
    for (const [index, dailySize] of sessionSizes.entries()) {
      yield { dailySize, now: todayNoon - daysAgo * MS_PER_DAY + index * SESSION_INTERVAL_MS };
    }
  }
}
