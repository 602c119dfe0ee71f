import type { ItemState, Progress, WordState } from "../progress/types.ts";

/** Tells whether the kanji was remembered at its last due card without the guide. */
export function canWriteKanji(state: ItemState | undefined): boolean {
  return (state?.writing?.consecutivePasses ?? 0) > 0;
}

/** Tells whether the word was known when it was last asked. */
export function canReadWord(state: WordState | undefined): boolean {
  return state?.lastResult === "pass";
}

export function countSkills({ itemStates, wordStates }: Progress) {
  return {
    writableKanjiCount: [...itemStates.values()].filter(canWriteKanji).length,
    readableWordCount: [...wordStates.values()].filter(canReadWord).length,
  };
}
