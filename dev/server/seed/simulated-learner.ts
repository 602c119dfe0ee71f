import {
  applyReviews,
  createEmptyProgress,
  createReview,
  foldReviews,
  getRecallProbability,
  type RandomSource,
  type Review,
  type SessionCard,
} from "@sumizora/core";

import { createFixedId } from "./fixed-id.ts";

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const MEAN_DURATION_MS = { lesson: 24_000, recall: 7_000, writing: 19_000 };
const MIN_PASS_PROBABILITY = 0.8;

/** Answers cards through the app's own rules, and collects the resulting review log. */
export class SimulatedLearner {
  readonly reviews: Review[] = [];
  progress = createEmptyProgress();

  constructor(private readonly random: RandomSource) {}

  /** `startTime` is in epoch milliseconds. */
  answerSession(cards: readonly SessionCard[], startTime: number): void {
    const sessionId = createFixedId(`session:${this.reviews.length}`);
    let now = startTime;
    const reviews = cards.map((card, index) => {
      const id = createFixedId(`review:${this.reviews.length + index}`);
      const durationMs = Math.round(MEAN_DURATION_MS[card.kind] * (0.5 + this.random()));
      now += durationMs;
      const result = this.random() < this.getPassProbability(card, now) ? "pass" : "fail";
      return createReview(
        { ...card, id, sessionId, result, durationMs, now, timeZone: TIME_ZONE },
        this.progress,
      );
    });
    this.reviews.push(...reviews);
    this.progress = applyReviews(this.progress, reviews) ?? foldReviews(this.reviews);
  }

  private getPassProbability({ kanjiId, kind }: SessionCard, now: number): number {
    const state = this.progress.itemStates.get(kanjiId);
    if (kind === "lesson" || !state) return 1;
    return MIN_PASS_PROBABILITY + (1 - MIN_PASS_PROBABILITY) * getRecallProbability(state, now);
  }
}
