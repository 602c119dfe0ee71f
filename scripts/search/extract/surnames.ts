import type { SearchRow } from "../files.ts";
import type { Morpheme } from "./ipadic.ts";

const SURNAME_COUNT = 4000;
/** An ENAMDICT entry in kanji with the tag "s". */
const SURNAME_ENTRY = /^([\p{Script=Han}]+) \[(\S+)\] .*\((?:\w+,)*s(?:,\w+)*\)/u;

/** Returns the surnames that both sources have, in IPAdic's order: ENAMDICT has no frequencies. */
export function extractSurnames(
  enamdictLines: readonly string[],
  morphemes: readonly Morpheme[],
): SearchRow<"surnames">[] {
  const confirmed = new Set(enamdictLines.map((line) => SURNAME_ENTRY.exec(line)?.slice(1).join()));
  return morphemes
    .filter(({ partOfSpeech }) => partOfSpeech.endsWith("人名,姓"))
    .filter(({ text, reading }) => confirmed.has([text, reading].join()))
    .slice(0, SURNAME_COUNT)
    .map(({ text, reading }) => ({ word: text, reading }));
}
