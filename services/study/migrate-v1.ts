import {
  COLLECTIONS,
  createStudySession,
  reviewSchema,
  type SessionCard,
  type StudySession,
} from "@sumizora/core";
import { z } from "zod";

import type { StudyContext } from "./study-context";
import { STUDY_STORAGE_KEY, type SavedStudyState } from "./study-store";

const V1_STORAGE_KEY = "study.v1";

const v1SessionSchema = z.object({
  id: z.string(),
  mode: z.enum(["standard", "strengthen", "practice"]),
  cards: z.array(z.object({ kanjiId: z.string(), kind: z.enum(["lesson", "recall", "writing"]) })),
  cardIndex: z.int().min(0),
  /** "writing" is a lesson that was recorded and is now being traced. */
  phase: z.enum(["initial", "revealed", "writing"]),
  pendingAnswer: z.object({ result: reviewSchema.shape.result, durationMs: z.number() }).nullable(),
  reviews: z.array(reviewSchema),
  updatedOn: z.iso.date(),
});

const v1StateSchema = z.object({
  session: v1SessionSchema.nullable(),
  /** Newest first. */
  priorityIds: z.array(z.string()),
});

type V1Session = z.infer<typeof v1SessionSchema>;

/** Converts release 1.0's open session, and moves its "Learn this next" choices into `picks`. */
export function migrateStudyV1({ storage, collections }: StudyContext): void {
  const v1State = storage.read(V1_STORAGE_KEY, v1StateSchema);
  if (!v1State) return;

  const pickedIds = v1State.priorityIds.slice(0, COLLECTIONS.picks.maxCount);
  collections.picks.setValues(pickedIds.map((id, index) => [id, { order: -index }]));
  const state: SavedStudyState = { session: v1State.session && convertSession(v1State.session) };
  if (storage.write(STUDY_STORAGE_KEY, state)) storage.remove(V1_STORAGE_KEY);
}

function convertSession(v1Session: V1Session): StudySession {
  const { id, mode, cardIndex, phase, reviews, updatedOn } = v1Session;
  const cards = v1Session.cards.map(({ kanjiId, kind }, index): SessionCard => {
    const isTraced = kind === "writing" || (index === cardIndex && phase === "writing");
    if (isTraced) return { kanjiId, kind: "writing", hasGuide: true };
    return kind === "recall" ? { kanjiId, kind, isPrinted: false } : { kanjiId, kind };
  });
  return {
    ...createStudySession({ id, mode, cards, updatedOn }),
    cardIndex,
    reviews,
    isRevealed: phase === "revealed",
    writing: convertWriting(v1Session, cards[cardIndex]),
  };
}

function convertWriting(
  { reviews, pendingAnswer }: V1Session,
  card?: SessionCard,
): StudySession["writing"] {
  const lastReview = reviews.at(-1);
  if (lastReview?.kind === "writing" && lastReview.kanjiId === card?.kanjiId) {
    return { answer: { result: lastReview.result, durationMs: 0 }, isRecorded: true };
  }
  return pendingAnswer && { answer: pendingAnswer, isRecorded: false };
}
