import { z } from "zod";

import { createEditSchema, type Edit } from "./edits.ts";
import { goalSchema, savedListSchema, setSourceSchema } from "./sets.ts";
import { ownStoryTextSchema } from "./stories.ts";
import { addToDigest, downloadPageSchema, EMPTY_DIGEST, type SyncDigest } from "./sync.ts";
import { kanjiIdSchema } from "./text.ts";

/** A synced map in which the later edit of each key wins. */
export interface CollectionDefinition<Value = unknown> {
  keySchema: z.ZodType<string>;
  /** Must bound the size of a value, and must not accept null, which is a deletion. */
  valueSchema: z.ZodType<Value>;
  /** The most values that a device lets the learner keep. */
  maxCount: number;
  /** Shown to the learner when `maxCount` is reached. */
  limitMessage: string;
  /** Edits per upload. This many of the largest values must fit in a request body of 256 KiB. */
  batchSize: number;
}

/** The result of `getSetKey`. */
const setKeySchema = z.string().regex(/^[\w:-]{1,48}$/);

/** An entry here creates the collection's routes, server storage, device copy and export. */
export const COLLECTIONS = {
  stories: {
    keySchema: kanjiIdSchema,
    valueSchema: ownStoryTextSchema,
    maxCount: 5_000,
    limitMessage: "You’ve reached the limit of 5,000 stories.",
    batchSize: 50,
  },
  /** "Learn this next" choices. The highest `order` is taught first. */
  picks: {
    keySchema: kanjiIdSchema,
    valueSchema: z.object({ order: z.int() }),
    maxCount: 500,
    limitMessage: "You already have 500 kanji lined up. Learn some of them first.",
    batchSize: 500,
  },
  lists: {
    keySchema: z.uuid(),
    valueSchema: savedListSchema,
    maxCount: 500,
    limitMessage: "You’ve reached the limit of 500 lists. Delete one to make room.",
    batchSize: 10,
  },
  /** "Learn next" choices of whole sets. The highest `order` is taught first. */
  queuedSets: {
    keySchema: setKeySchema,
    valueSchema: z.object({ order: z.int(), source: setSourceSchema }),
    maxCount: 100,
    limitMessage: "You already have 100 sets lined up. Finish or cancel one first.",
    batchSize: 10,
  },
  goals: {
    keySchema: setKeySchema,
    valueSchema: goalSchema,
    maxCount: 5,
    limitMessage: "You already have a goal for every level.",
    batchSize: 5,
  },
  /** When a Start or Strengthen session was last finished, in epoch milliseconds. */
  finishTimes: {
    keySchema: z.literal("session"),
    valueSchema: z.int(),
    maxCount: 1,
    limitMessage: "We couldn’t note that today’s session is done.",
    batchSize: 1,
  },
} satisfies Record<string, CollectionDefinition>;

export type CollectionName = keyof typeof COLLECTIONS;
export type CollectionValue<Name extends CollectionName> = z.infer<
  (typeof COLLECTIONS)[Name]["valueSchema"]
>;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** Bounds the server's storage. It counts deleted keys too, since their deletions are kept. */
export const MAX_COLLECTION_KEY_COUNT = 5_000;

/** A null value is a deletion. It is kept so that other devices learn of it. */
export interface CollectionEdit extends Edit<unknown> {
  key: string;
}

export function createCollectionEditSchema({ keySchema, valueSchema }: CollectionDefinition) {
  return createEditSchema(valueSchema.nullable()).extend({ key: keySchema });
}

export const collectionBatchResponseSchema = z.object({
  /** New keys that were not stored because the collection has MAX_COLLECTION_KEY_COUNT keys. */
  rejectedKeys: z.array(z.string()),
});

/** Values are not validated here, so that one from a later release never fails a whole page. */
export const collectionPageSchema = downloadPageSchema.extend({
  edits: z.array(createEditSchema(z.unknown()).extend({ key: z.string() })),
});

export type CollectionBatchResponse = z.infer<typeof collectionBatchResponseSchema>;
export type CollectionPage = z.infer<typeof collectionPageSchema>;

/** `edits` holds the current edit of each key, deletions included. */
export function getCollectionDigest(edits: readonly CollectionEdit[]): SyncDigest {
  const versionIds = edits.map(({ key, editedAt }) => `${key}:${editedAt}`);
  return addToDigest(EMPTY_DIGEST, versionIds);
}
