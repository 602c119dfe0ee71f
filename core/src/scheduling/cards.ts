import { z } from "zod";

const baseCardSchema = z.object({
  /** For a word's card, its first kanji. */
  kanjiId: z.string(),
  /**
   * Absent on the cards that count as the session's items. A "check" asks for what was just
   * taught or miswritten, a "repeat" shows a forgotten card again without a grade, and an "extra"
   * belongs to the card before it.
   */
  role: z.enum(["check", "repeat", "extra"]).optional(),
});

const wordCardSchema = baseCardSchema.extend({ wordId: z.string(), kanjiIds: z.array(z.string()) });

/** Every kind of card. Each but "comparison" records the review kind of the same name. */
export const sessionCardSchema = z.discriminatedUnion("kind", [
  baseCardSchema.extend({ kind: z.literal("lesson") }),
  baseCardSchema.extend({ kind: z.literal("recall"), isPrinted: z.boolean() }),
  baseCardSchema.extend({ kind: z.literal("writing"), hasGuide: z.boolean() }),
  wordCardSchema.extend({ kind: z.literal("word-lesson") }),
  wordCardSchema.extend({ kind: z.literal("word-recall") }),
  baseCardSchema.extend({ kind: z.literal("comparison") }),
]);

export type SessionCard = z.infer<typeof sessionCardSchema>;
export type CardOfKind<Kind extends SessionCard["kind"]> = Extract<SessionCard, { kind: Kind }>;
