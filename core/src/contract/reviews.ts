import { z } from "zod";

import { downloadPageSchema } from "./sync.ts";
import { kanjiIdSchema, storableTextSchema } from "./text.ts";

export const MAX_REVIEW_BATCH_SIZE = 200;
export const REVIEW_PAGE_SIZE = 2_000;

/** The kinds that this release grades. "known" is "I already know this"; "unmark" reverts it. */
export const REVIEW_KINDS = [
  "lesson",
  "recall",
  "writing",
  "known",
  "unmark",
  "word-lesson",
  "word-recall",
] as const;
export const REVIEW_RESULTS = ["pass", "fail"] as const;

/** Accepts and keeps the kinds and fields of later releases. */
export const reviewSchema = z.looseObject({
  id: z.guid(),
  /** For a review of a word, its first kanji. */
  kanjiId: kanjiIdSchema,
  kind: z.string().regex(/^[\w-]{1,32}$/),
  result: z.enum(REVIEW_RESULTS),
  durationMs: z.int().min(0).max(86_400_000),
  xp: z.int().min(0).max(100),
  at: z.iso.datetime({ offset: true }),
  /** The local date when the review was made, so that a time zone change rewrites nothing. */
  day: z.iso.date(),
  /** max(now, the item's or word's last order + 1), so that a wrong clock cannot reorder answers. */
  order: z.int(),
  sessionId: z.guid().nullable(),
  /** The IANA zone of `day`. */
  timeZone: storableTextSchema.min(1).max(64).optional(),
  wordId: storableTextSchema.min(1).max(64).optional(),
  /** Present when a writing card grades the writing: whether it was written from memory. */
  remembered: z.boolean().optional(),
  /** The look-alike that was written in place of this kanji. */
  mistakenForId: kanjiIdSchema.optional(),
});

/** The server derives an omitted `day` and `order` from `at`. */
export const reviewUploadSchema = reviewSchema.partial({ day: true, order: true, sessionId: true });

/** Elements are validated one by one, so that an invalid review never blocks the others. */
export const reviewBatchRequestSchema = z.array(z.unknown()).max(MAX_REVIEW_BATCH_SIZE);

export const reviewBatchResponseSchema = z.object({
  /** Lower-case ids that the server now holds, whether new or resent. */
  acceptedIds: z.array(z.string()),
  rejected: z.array(z.object({ index: z.int(), id: z.string().nullable(), reason: z.string() })),
});

export const reviewPageSchema = downloadPageSchema.extend({ reviews: z.array(reviewSchema) });

export type Review = z.infer<typeof reviewSchema>;
export type ReviewKind = (typeof REVIEW_KINDS)[number];
export type ReviewResult = Review["result"];
export type ReviewUpload = z.infer<typeof reviewUploadSchema>;
export type ReviewBatchResponse = z.infer<typeof reviewBatchResponseSchema>;
export type ReviewPage = z.infer<typeof reviewPageSchema>;
