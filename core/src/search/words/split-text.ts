import { removeInvisibleCharacters } from "../normalize.ts";
import { type IndexData, toStandardForm } from "../search-index.ts";
import { deinflect } from "./deinflect.ts";
import type { Token } from "./lattice.ts";
import { tokenize } from "./tokenize.ts";
import type { Lexicon, TextWord, WordMatch } from "./types.ts";

/** A character with its separately encoded voicing mark, if it has one. */
const CLUSTER = /[^][\udc00-\udfff]?[\u3099\u309a\uff9e\uff9f]?/g;
const KANA_ONLY = /^[ぁ-ー]+$/;
const FINAL_KANA = /[ぁ-ゖ]*$/;
const KURU_ROOTS = ["く", "き", "こ"];

/** Folds widths and variants. `offsets` maps each offset of the result to one of `text`. */
function standardizeText(text: string, searchIndex: IndexData) {
  let standardText = "";
  const offsets: number[] = [];
  for (const { 0: cluster, index } of text.matchAll(CLUSTER)) {
    standardText += toStandardForm(
      searchIndex,
      removeInvisibleCharacters(cluster).normalize("NFKC"),
    );
    while (offsets.length < standardText.length) offsets.push(index);
  }
  return { standardText, offsets: [...offsets, text.length] };
}

/** Swaps the headword's okurigana for those of `surface`, the word as it is written. */
function getSurfaceReading(surface: string, type: Token["type"], match: WordMatch): string {
  const { text, reading } = match.headword;
  if (KANA_ONLY.test(surface)) return surface;
  if (match.forms.length === 0) return reading;
  const ending = FINAL_KANA.exec(surface)![0];
  const root = reading.slice(0, reading.length - FINAL_KANA.exec(text)![0].length);
  if (type !== "kuru" || !text.endsWith("来る")) return root + ending;

  // 来 is the one kanji whose reading changes with its ending.
  const kuruRoot = KURU_ROOTS.find((kana) =>
    deinflect(kana + ending).some((form) => form.wordClass === "kuru" && form.text === "くる"),
  );
  return root.slice(0, -1) + kuruRoot + ending;
}

/** Returns the words of `text`, without its particles, its punctuation and whatever is unknown. */
export function splitText(text: string, lexicon: Lexicon, index: IndexData): TextWord[] {
  const { standardText, offsets } = standardizeText(text, index);
  return tokenize(standardText, lexicon, index.counters).flatMap(({ start, end, type, match }) => {
    if (!match) return [];
    const reading = getSurfaceReading(standardText.slice(start, end), type, match);
    return { start: offsets[start]!, end: offsets[end]!, reading, ...match };
  });
}
