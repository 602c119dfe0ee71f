import {
  addReview,
  advanceSession,
  appendReviews,
  createEmptyProgress,
  createReview,
  createReviewInput,
  createStudySession,
  getCurrentCard,
  getLocalDate,
  getRecallProbability,
  type Answer,
  type Catalogue,
  type RandomSource,
  type Review,
  type ReviewInput,
  type SessionCard,
  type SessionOptions,
  type WordScope,
} from "@sumizora/core";

import { createFixedId } from "./fixed-id.ts";

const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const MEAN_DURATION_MS: Record<SessionCard["kind"], number> = {
  lesson: 24_000,
  recall: 7_000,
  writing: 19_000,
  comparison: 12_000,
  "word-lesson": 10_000,
  "word-recall": 6_000,
};
const MIN_PASS_PROBABILITY = 0.8;
const WORD_PASS_PROBABILITY = 0.9;

/** Answers cards through the app's own rules, and collects the resulting review log. */
export class SimulatedLearner {
  readonly reviews: Review[] = [];
  private progress = createEmptyProgress();

  constructor(
    private readonly catalogue: Catalogue,
    private readonly random: RandomSource,
  ) {}

  getOptions(now: number, dailySize: number): SessionOptions & WordScope {
    const { catalogue, random } = this;
    return {
      ...this.progress,
      catalogue,
      words: catalogue.words,
      isLocked: () => false,
      writingEnabled: true,
      guideAlwaysShown: false,
      today: getLocalDate(now, TIME_ZONE),
      dailySize,
      now,
      random,
    };
  }

  /** `startTime` is in epoch milliseconds. */
  answerSession(cards: SessionCard[], startTime: number): void {
    const id = createFixedId(`session:${this.reviews.length}`);
    let now = startTime;
    let session = createStudySession({
      id,
      mode: "standard",
      cards,
      updatedOn: getLocalDate(now, TIME_ZONE),
    });

    for (let card = getCurrentCard(session); card; card = getCurrentCard(session)) {
      const input = createReviewInput(session, this.answerCard(card, now));
      if (input) {
        now += input.durationMs;
        const review = this.recordReview(input, now);
        session = addReview(session, review, this.progress.itemStates);
      }
      session = advanceSession(session, this.getOptions(now, cards.length));
    }
  }

  recordReview(input: ReviewInput, now: number): Review {
    const id = createFixedId(`review:${this.reviews.length}`);
    const review = createReview({ ...input, id, now, timeZone: TIME_ZONE }, this.progress);
    this.reviews.push(review);
    this.progress = appendReviews(this.progress, [review]);
    return review;
  }

  private answerCard(card: SessionCard, now: number): Answer {
    const durationMs = Math.round(MEAN_DURATION_MS[card.kind] * (0.5 + this.random()));
    const isPassed = this.random() < this.getPassProbability(card, now);
    if (card.kind !== "writing") return { result: isPassed ? "pass" : "fail", durationMs };
    if (card.hasGuide) return { result: "pass", durationMs };
    const lookAlikeId = this.catalogue.itemsById.get(card.kanjiId)?.rivals[0]?.id;
    const mistakenForId = isPassed ? undefined : lookAlikeId;
    return { result: "pass", durationMs, remembered: isPassed, mistakenForId };
  }

  private getPassProbability({ kanjiId, kind }: SessionCard, now: number): number {
    const state = this.progress.itemStates.get(kanjiId);
    if (kind === "lesson" || kind === "word-lesson" || !state) return 1;
    if (kind === "word-recall") return WORD_PASS_PROBABILITY;
    return MIN_PASS_PROBABILITY + (1 - MIN_PASS_PROBABILITY) * getRecallProbability(state, now);
  }
}
