import type { Kanji, Word } from "../catalogue/types.ts";

/** A word that asks for a kanji without showing it. */
export interface WordCue {
  word: Word;
  /** The word's characters, with null for each occurrence of the kanji. */
  characters: (string | null)[];
}

/** Chooses among the words of the main readings, preferring one that is more than a blank. */
export function getWordCue(kanji: Kanji): WordCue | undefined {
  const spellings = [kanji.id, ...kanji.aliases];
  const cues = kanji.mainReadings
    .flatMap(({ word }) => word ?? [])
    // 森林 would show 林 inside 森.
    .filter((word) => !word.kanjiIds.some((id) => kanji.usedInIds.includes(id)))
    .map((word) => ({
      word,
      characters: Array.from(word.text, (character) =>
        spellings.includes(character) ? null : character,
      ),
    }));
  return cues.find(({ characters }) => characters.length > 1) ?? cues[0];
}
