import { toRomaji } from "wanakana";

import type { Word } from "./types.ts";

/** Removes the okurigana dot and the affix hyphens from a dictionary reading. */
export function stripReadingMarks(reading: string): string {
  return reading.replace(/[.-]/g, "");
}

/** Returns the romaji of a dictionary reading, with its affix hyphens: "ama-" for あま-. */
export function formatRomaji(reading: string): string {
  const romaji = toRomaji(reading.replace(".", ""));
  // A final っ doubles the consonant that follows it in a word, and wanakana drops it.
  return /[っッ]-?$/.test(reading) ? romaji.replace(/-?$/, "t-") : romaji;
}

/** Returns a dictionary reading as plain text, with its affix hyphens: "あま- ama-". */
export function formatReading(reading: string, romajiEnabled: boolean): string {
  const kana = reading.replace(".", "");
  return romajiEnabled ? `${kana} ${formatRomaji(reading)}` : kana;
}

export function formatWordRomaji({ text, reading }: Pick<Word, "text" | "reading">): string {
  // A final は that is written in kana is the particle, as in 実は.
  return toRomaji(text.endsWith("は") ? reading.replace(/は$/, "わ") : reading);
}
