import { findRows, type Row, type SortedTable } from "./sorted-table.ts";
import { type Lexicon, type LexiconEntry, WORD_CLASSES } from "./types.ts";

/** What `npm run content` builds for reading text. */
export interface DictionaryData {
  /** A row for each word that a spelling or a reading may mean. */
  words: SortedTable;
  /** A kanji outside the course, its readings and its meanings. */
  otherKanji: SortedTable;
}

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

/** Omits the spelling or the reading where it equals `key`. */
export function encodeWordRow(key: string, entry: LexiconEntry): Row {
  return [
    key,
    entry.text === key ? "" : entry.text,
    entry.reading === key ? "" : entry.reading,
    entry.gloss,
    String(WORD_CLASSES.indexOf(entry.wordClass)),
    String(Math.round(entry.cost)),
  ];
}

function decodeWordRow([key, text, reading, gloss = "", classIndex, cost]: Row): LexiconEntry {
  return {
    text: text || key,
    reading: reading || key,
    gloss,
    wordClass: WORD_CLASSES[Number(classIndex)]!,
    cost: Number(cost),
  };
}

/** On the web the first call is a download. */
export async function loadDictionary(): Promise<Dictionary> {
  const { words, otherKanji } = (await import("../../../data/dictionary.js")).default;
  return {
    lexicon: (text) => findRows(words, text).map(decodeWordRow),
    describeKanji(character) {
      const [row] = findRows(otherKanji, character);
      if (!row) return undefined;
      const [, readings = "", meaning = ""] = row;
      return { character, readings, meaning };
    },
  };
}
