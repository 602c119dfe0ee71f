import type { Review } from "./reviews.ts";

/** The server and the devices store each of these in a column of its own. Never add to this set. */
const BASE_FIELD_NAMES = new Set([
  "id",
  "kanjiId",
  "kind",
  "result",
  "durationMs",
  "xp",
  "at",
  "day",
  "order",
  "sessionId",
]);

export type ExtraFields = Record<string, unknown>;

/**
 * Returns the optional and unknown fields of `review`, or undefined if it has none. They are stored
 * together as JSON, so a new field needs no change to any store.
 */
export function getExtraFields(review: Partial<Review>): ExtraFields | undefined {
  let extraFields: ExtraFields | undefined;
  for (const name in review) {
    if (BASE_FIELD_NAMES.has(name) || review[name] === undefined) continue;
    extraFields ??= {};
    extraFields[name] = review[name];
  }
  return extraFields;
}
