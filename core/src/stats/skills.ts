import type { ItemState, Progress, WordState } from "../progress/types.ts";

/** Tells whether the kanji was remembered at its last due card without the guide. */
export function canWriteKanji(state: ItemState | undefined): boolean {
  return (state?.writing?.consecutivePasses ?? 0) > 0;
}

/** Tells whether the word has been studied, and passed again after any lapse. */
export function canReadWord(state: WordState | undefined): boolean {
  return state !== undefined && (state.lapses === 0 || state.consecutivePasses > 0);
}

export function countSkills({ itemStates, wordStates }: Progress) {
  return {
    writableKanjiCount: [...itemStates.values()].filter(canWriteKanji).length,
    readableWordCount: [...wordStates.values()].filter(canReadWord).length,
  };
}
