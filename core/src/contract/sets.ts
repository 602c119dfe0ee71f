import { z } from "zod";

import { JLPT_LEVELS } from "../catalogue/types.ts";
import { MAX_DAILY_SIZE } from "./settings.ts";
import { storableTextSchema } from "./text.ts";

const MAX_LIST_NAME_LENGTH = 60;

/** One character for each item. The bound exceeds the size of the catalogue. */
const kanjiTextSchema = storableTextSchema.max(3_000);

export const listNameSchema = storableTextSchema
  .trim()
  .min(1, "Give your list a name.")
  .max(MAX_LIST_NAME_LENGTH, `Keep the name to ${MAX_LIST_NAME_LENGTH} characters.`);

export const savedListSchema = z.object({
  name: listNameSchema,
  kanji: kanjiTextSchema,
  /** Epoch milliseconds. */
  createdAt: z.int(),
});

/** Identifies a set of kanji. Only an unsaved set holds its members. */
export const setSourceSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("level"), level: z.literal(JLPT_LEVELS) }),
  z.object({ type: z.literal("list"), listId: z.uuid() }),
  z.object({ type: z.literal("unsaved"), kanji: kanjiTextSchema }),
  z.object({ type: z.literal("tricky") }),
  z.object({ type: z.literal("marked") }),
]);

export const goalSchema = z.object({
  date: z.iso.date(),
  /** The mean session size through `endDate`, which a later change of the setting must not alter. */
  baseline: z.object({ endDate: z.iso.date(), dailySize: z.number().min(1).max(MAX_DAILY_SIZE) }),
});

export type SavedList = z.infer<typeof savedListSchema>;
export type SetSource = z.infer<typeof setSourceSchema>;
export type Goal = z.infer<typeof goalSchema>;
