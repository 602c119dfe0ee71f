import { z } from "zod";

export const MAX_REVIEW_BATCH_SIZE = 200;

/** "known" records the learner's "I already know this". */
export const REVIEW_KINDS = ["lesson", "recall", "writing", "known"] as const;
export const REVIEW_RESULTS = ["pass", "fail"] as const;

export const reviewSchema = z.object({
  id: z.guid(),
  kanjiId: z.string().min(1).max(16),
  kind: z.enum(REVIEW_KINDS),
  result: z.enum(REVIEW_RESULTS),
  durationMs: z.int().min(0).max(86_400_000),
  xp: z.int().min(0).max(100),
  at: z.iso.datetime({ offset: true }),
  /** The local date when the review was made, so that a time zone change rewrites nothing. */
  day: z.iso.date(),
  /** max(now, this kanji's last order + 1), so that a wrong clock cannot reorder answers. */
  order: z.int(),
  sessionId: z.guid().nullable(),
});

export type Review = z.infer<typeof reviewSchema>;
export type ReviewKind = Review["kind"];
export type ReviewResult = Review["result"];
