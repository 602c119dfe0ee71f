import { toKatakana } from "wanakana";

import type { TextWord } from "./types.ts";

/** A piece of text, with the reading to print above it if it needs one. */
export interface RubyRun {
  text: string;
  reading?: string;
}

/** ヶ and ヵ are not kana here: they stand for a kanji. */
const KANA_RUN = /([ぁ-ゔァ-ヴー]+)/;

/** Puts each part of `reading` over its own kanji: 食べ物 has た, nothing and もの. */
export function alignRuby(text: string, reading: string): RubyRun[] {
  const pieces = text.split(KANA_RUN).filter((piece) => piece !== "");
  const pattern = pieces.map((piece) => `(${KANA_RUN.test(piece) ? toKatakana(piece) : ".+?"})`);
  const match = new RegExp(`^${pattern.join("")}$`).exec(toKatakana(reading));
  if (!match) return [{ text, reading }];
  let end = 0;
  return pieces.map((piece, index) => {
    const start = end;
    end += match[index + 1]!.length;
    return KANA_RUN.test(piece)
      ? { text: piece }
      : { text: piece, reading: reading.slice(start, end) };
  });
}

/** Returns all of `text` as runs, with the readings of its `words`. */
export function annotateText(text: string, words: readonly TextWord[]): RubyRun[] {
  const runs = words.flatMap(({ start, end, reading }, index) => [
    { text: text.slice(words[index - 1]?.end ?? 0, start) },
    ...alignRuby(text.slice(start, end).normalize("NFKC"), reading),
  ]);
  return [...runs, { text: text.slice(words.at(-1)?.end ?? 0) }].filter((run) => run.text !== "");
}
