import { getWordId } from "../../../core/src/catalogue/words.ts";
import { toOfficialForms } from "../sources/kanjidic.ts";
import { splitList, type TsvRow } from "../tsv.ts";

/** A word as one row lists it. Only one of a word's entries has its gloss and tier. */
export interface WordEntry {
  id: string;
  text: string;
  reading: string;
  gloss: string;
  /** Usefulness, from 1 (a beginner's first words) to 5 (advanced or rare). */
  tier: number;
  /** The entry as written, for error messages. */
  notation: string;
}

export interface VocabularyRow extends TsvRow<"item"> {
  mainReadings: string[];
  words: WordEntry[];
}

export const VOCABULARY_COLUMNS = ["item", "readings", "words"] as const;

/** Parses "日本|にほん|Japan|1", or "日本|にほん" for a word that another row glosses. */
function parseWordEntry(notation: string): WordEntry {
  const [spelling = "", reading = "", gloss = "", tier] = splitList(notation, "|");
  const text = toOfficialForms(spelling);
  return { id: getWordId(text, reading), text, reading, gloss, tier: Number(tier), notation };
}

export function parseVocabularyRow(
  row: TsvRow<(typeof VOCABULARY_COLUMNS)[number]>,
): VocabularyRow {
  return {
    file: row.file,
    line: row.line,
    item: row.item,
    mainReadings: splitList(row.readings, " "),
    words: splitList(row.words, ";").map(parseWordEntry),
  };
}

export function listGlossedEntries(row: VocabularyRow): WordEntry[] {
  return row.words.filter((entry) => entry.gloss !== "");
}
