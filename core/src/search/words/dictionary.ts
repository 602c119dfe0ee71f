import { readInteger, readWideInteger } from "../packed-integers.ts";
import { type Lexicon, type LexiconEntry, WORD_CLASSES } from "./types.ts";

/** What `npm run content` builds for reading text. Each field but `postings` is a list of lines. */
export interface DictionaryData {
  /** Spellings and readings, sorted. A key occurs once for each word that it may mean. */
  keys: string;
  /** For each key, the packed index of its entry (two units) and its packed cost. */
  postings: string;
  /** An index into WORD_CLASSES, a spelling, a reading and a gloss. */
  entries: string;
  /** A kanji outside the course, its readings and its meanings. */
  otherKanji: string;
}

const POSTING_LENGTH = 3;
export const ROW_SEPARATOR = "|";
export const CELL_SEPARATOR = "^";

/** A kanji that is not among the jōyō kanji. */
export interface OtherKanji {
  character: string;
  readings: string;
  meaning: string;
}

export interface Dictionary {
  lexicon: Lexicon;
  describeKanji(character: string): OtherKanji | undefined;
}

/** Returns the index of the first of the sorted `values` that is not less than `value`. */
function findLowerBound(values: readonly string[], value: string): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle]! < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

function openDictionary(data: DictionaryData): Dictionary {
  const keys = data.keys.split(ROW_SEPARATOR);
  const entries = data.entries.split(ROW_SEPARATOR);
  const otherKanji = data.otherKanji.split(ROW_SEPARATOR);

  function readEntry(keyIndex: number): LexiconEntry {
    const offset = keyIndex * POSTING_LENGTH;
    const entry = entries[readWideInteger(data.postings, offset)]!;
    const [classIndex, text = "", reading = "", gloss = ""] = entry.split(CELL_SEPARATOR);
    const cost = readInteger(data.postings, offset + 2);
    return { text, reading, gloss, wordClass: WORD_CLASSES[Number(classIndex)]!, cost };
  }

  return {
    lexicon(text) {
      const matches: LexiconEntry[] = [];
      for (let index = findLowerBound(keys, text); keys[index] === text; index++) {
        matches.push(readEntry(index));
      }
      return matches;
    },
    describeKanji(character) {
      const row = otherKanji[findLowerBound(otherKanji, character)] ?? "";
      const [rowCharacter, readings = "", meaning = ""] = row.split(CELL_SEPARATOR);
      return rowCharacter === character ? { character, readings, meaning } : undefined;
    },
  };
}

let dictionary: Dictionary | undefined;

/** On the web the first call is a download, so a failure is not memoised. */
export async function loadDictionary(): Promise<Dictionary> {
  const { default: data } = await import("../../../data/dictionary.js");
  return (dictionary ??= openDictionary(data));
}
