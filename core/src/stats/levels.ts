import { JLPT_LEVELS, type CatalogueIndex, type JlptLevel } from "../catalogue/types.ts";
import type { ItemStates } from "../progress/types.ts";
import { getSetProgress, type SetProgress } from "../sets/status.ts";

export interface LevelProgress extends SetProgress {
  level: JlptLevel;
  /** The share of recall cards that were passed, or null before the first one. */
  recallRate: number | null;
}

/** Returns the easiest level that still has a kanji to learn. */
export function getCurrentLevelProgress(
  catalogue: CatalogueIndex,
  itemStates: ItemStates,
): LevelProgress | undefined {
  for (const level of JLPT_LEVELS) {
    const progress = summarizeLevel(level, catalogue, itemStates);
    if (progress.learnedCount < progress.kanjiCount) return progress;
  }
  return undefined;
}

/** Returns one entry for each level, N5 first. Parts that are not kanji have no level. */
export function getLevelProgress(
  catalogue: CatalogueIndex,
  itemStates: ItemStates,
): LevelProgress[] {
  return JLPT_LEVELS.map((level) => summarizeLevel(level, catalogue, itemStates));
}

function summarizeLevel(
  level: JlptLevel,
  { items }: CatalogueIndex,
  itemStates: ItemStates,
): LevelProgress {
  const kanji = items.filter((item) => item.jlptLevel === level);
  const states = kanji.flatMap(({ id }) => itemStates.get(id) ?? []);
  const passCount = states.reduce((sum, state) => sum + state.recallPasses, 0);
  const attemptCount = states.reduce((sum, state) => sum + state.lapses, passCount);
  return {
    level,
    ...getSetProgress(kanji, itemStates),
    recallRate: attemptCount === 0 ? null : passCount / attemptCount,
  };
}
