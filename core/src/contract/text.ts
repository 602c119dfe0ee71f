import { z } from "zod";

/** Replaces NUL and unpaired surrogates, which PostgreSQL cannot store, with U+FFFD. */
export const storableTextSchema = z
  .string()
  .overwrite((text) => text.replace(/[\0\uD800-\uDFFF]/gu, "\uFFFD"));

/** Not checked against the catalogue, since an app can be newer than its server. */
export const kanjiIdSchema = storableTextSchema.min(1).max(16);

/** Converts a Japanese keyboard's full-width forms, and removes whitespace and zero-width marks. */
export function normalizeTypedText(text: string): string {
  return text.normalize("NFKC").replace(/[\s\u200B-\u200F\u2060]/g, "");
}
